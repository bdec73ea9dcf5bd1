import type { Size } from '@/@types/geometry'
import { clamp } from '@/utils/common/number.helpers'

/** From this width, the count and its buttons stand beside the field. */
const ONE_ROW_FROM = 660
const FIELD_ROW = 60
/** The pixels of the page that the list leaves in view, and its share of the room at most. */
const LEAST_CLEAR = 130
const LIST_SHARE = 0.36
/** Half a row shows that the list goes on. */
const MOST_ROWS = 6.5

/** What the search sheet shares with the page, in pixels. */
export interface SearchRoom {
  window: Size
  fontScale: number
  /** Where the pane starts in the window. */
  paneTop: number
  /** What the keyboard and the home bar take. */
  bottom: number
  /** A line under the count says that it is incomplete. */
  hasNote: boolean
}

export interface SearchLayout {
  isOneRow: boolean
  /** Of the field and the count. */
  controlsHeight: number
  rowHeight: number
  /** 0 where not even a row fits. */
  listHeight: number
  /** How much of the pane's bottom is hidden. */
  coveredHeight: number
}

/** The list takes only what the current hit can spare. */
export const searchLayout = ({
  window,
  fontScale,
  paneTop,
  bottom,
  hasNote,
}: SearchRoom): SearchLayout => {
  const line = 20 * Math.max(fontScale, 1)
  const isOneRow = window.width >= ONE_ROW_FROM && fontScale <= 1
  const rowHeight = Math.ceil(2 * line + 8)
  const controlsHeight =
    FIELD_ROW + (isOneRow ? 6 : rowHeight + 4) + (hasNote ? line : 0)
  const room = window.height - paneTop - bottom
  const spare = room - controlsHeight - LEAST_CLEAR
  const wanted = clamp(
    room * LIST_SHARE,
    3.5 * rowHeight,
    MOST_ROWS * rowHeight,
  )
  const listHeight = spare < rowHeight ? 0 : Math.floor(Math.min(spare, wanted))
  const coveredHeight = controlsHeight + listHeight + bottom
  return { isOneRow, controlsHeight, rowHeight, listHeight, coveredHeight }
}
