import type { ComponentProps, ReactElement } from 'react'
import { View } from 'react-native'

import { Label } from '@/components/ui/label'
import { halvesOf } from '@/utils/library/title.helpers'

export interface ItemTitleProps extends Pick<
  ComponentProps<typeof Label>,
  'kind' | 'tone' | 'className' | 'maxFontSizeMultiplier'
> {
  title: string
  lines?: 1 | 2
}

/** A title that loses its middle where it does not fit, since many differ only at the end. */
export const ItemTitle = ({
  title,
  lines = 1,
  ...look
}: ItemTitleProps): ReactElement => {
  // Android shortens anywhere but at the end only in a text of one line.
  const halves = lines === 2 && halvesOf(title, lines)
  if (!halves)
    return (
      <Label
        {...look}
        numberOfLines={lines}
        ellipsizeMode={lines === 1 ? 'middle' : 'tail'}>
        {title}
      </Label>
    )
  return (
    <View accessible aria-label={title} className='flex-row flex-wrap'>
      <Label {...look} numberOfLines={1}>
        {halves[0]}
      </Label>
      <Label {...look} numberOfLines={1} ellipsizeMode='head'>
        {halves[1]}
      </Label>
    </View>
  )
}
