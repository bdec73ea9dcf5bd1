import type { CSSProperties, ReactElement } from 'react'

import type { ItemTitleProps } from '@/components/title/item-title'
import { Label } from '@/components/ui/label'
import { halvesOf } from '@/utils/library/title.helpers'

const ELLIPSIZED: CSSProperties = {
  overflow: 'hidden',
  whiteSpace: 'pre',
  textOverflow: 'ellipsis',
}

/** Letters that do not fit wrap out of sight, so none is cut in half. */
const CLIPPED: CSSProperties = {
  overflow: 'hidden',
  whiteSpace: 'break-spaces',
  lineBreak: 'anywhere',
  height: '1lh',
}

const ROW = {
  1: { display: 'flex', flexDirection: 'row' },
  2: { display: 'flex', flexDirection: 'row', flexWrap: 'wrap' },
} as const

/** CSS shortens only at a line's end, so the second half lies on a line that runs backwards. */
export const ItemTitle = ({
  title,
  lines = 1,
  ...look
}: ItemTitleProps): ReactElement => {
  const halves = halvesOf(title, lines)
  if (!halves)
    return (
      <Label {...look} numberOfLines={lines}>
        {title}
      </Label>
    )
  return (
    <Label {...look} style={ROW[lines]}>
      <span style={lines === 1 ? CLIPPED : ELLIPSIZED}>{halves[0]}</span>
      <span dir='rtl' style={ELLIPSIZED}>
        <bdi>{halves[1]}</bdi>
      </span>
    </Label>
  )
}
