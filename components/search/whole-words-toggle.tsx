import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'

/** On a narrower screen, or in larger type, the count needs the room of its name. */
const NAMED_FROM = 375

interface WholeWordsToggleProps {
  selected: boolean
  onPress: () => void
}

export const WholeWordsToggle = ({
  selected,
  onPress,
}: WholeWordsToggleProps): ReactElement => {
  const { t } = useTranslation()
  const { width, fontScale } = useWindowDimensions()
  const label = t('search.wholeWords')
  const shared = { testID: 'search-whole-words', onPress }
  if (width / fontScale < NAMED_FROM)
    return (
      <IconButton
        {...shared}
        icon='format-letter-matches'
        label={label}
        selected={selected}
      />
    )
  return (
    <Pressable
      {...shared}
      role='button'
      // Browsers read the first of these and phones the second.
      aria-pressed={selected}
      accessibilityState={{ selected }}
      className={`min-h-11 justify-center rounded-full px-3 active:opacity-60 ${selected ? 'bg-accent' : 'bg-tint'}`}>
      <Label kind='control' tone={selected ? 'inverse' : 'accent'}>
        {label}
      </Label>
    </Pressable>
  )
}
