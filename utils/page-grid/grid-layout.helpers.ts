import type { Size } from '@/@types/geometry'
import { clamp } from '@/utils/common/number.helpers'

const FEWEST_COLUMNS = 3
const USUAL_CELL_WIDTH = 124
/** A low view gets narrower cells, so that it still shows two rows. */
const CELL_WIDTHS_IN_HEIGHT = 3.4
const CELL_PADDING = 6
const CAPTION_HEIGHT = 20
/** A picture's room is between these many times as high as wide. */
const FLATTEST = 0.6
const TALLEST = 1.45
/** Rows mounted above the top row, and below a view's worth. Half a row of each may show. */
const SPARE_ROWS = 1

/** Equal cells in rows. Sizes are in pixels, and an offset runs from the first row's top. */
export interface GridLayout {
  view: Size
  cellCount: number
  columns: number
  cell: Size
  /** The part of a cell that is for the picture. */
  room: Size
  /** Mounted rows. One that leaves the view comes back at its other end. */
  slots: number
  rowCount: number
  maxOffset: number
}

/** `shape` is a usual page's height over its width. */
export const gridLayout = (
  view: Size,
  cellCount: number,
  shape: number,
  fontScale = 1,
): GridLayout => {
  const wanted = Math.min(USUAL_CELL_WIDTH, view.height / CELL_WIDTHS_IN_HEIGHT)
  const columns = Math.max(FEWEST_COLUMNS, Math.round(view.width / wanted))
  const width = Math.floor(view.width / columns)
  const across = width - 2 * CELL_PADDING
  const down = Math.round(across * clamp(shape, FLATTEST, TALLEST))
  const height = down + 2 * CELL_PADDING + Math.ceil(CAPTION_HEIGHT * fontScale)
  const rowCount = Math.ceil(cellCount / columns)
  const rowsInView = Math.ceil(view.height / height)
  return {
    view,
    cellCount,
    columns,
    cell: { width, height },
    room: { width: across, height: down },
    slots: Math.min(rowsInView + 2 * SPARE_ROWS, rowCount),
    rowCount,
    maxOffset: Math.max(0, rowCount * height - view.height),
  }
}

/** The row whose top is nearest to the view's. */
export const topRowAt = (layout: GridLayout, offset: number): number => {
  'worklet'
  return Math.round(offset / layout.cell.height)
}

/** Each slot keeps its row for as long as that is near the view. */
export const rowInSlot = (
  { slots, rowCount }: GridLayout,
  topRow: number,
  slot: number,
): number => {
  'worklet'
  const first = clamp(topRow - SPARE_ROWS, 0, rowCount - slots)
  return first + ((slot - (first % slots) + slots) % slots)
}

/** From the view's top. It stays small however far down the grid is. */
export const slotTop = (
  layout: GridLayout,
  offset: number,
  slot: number,
): number => {
  'worklet'
  const row = rowInSlot(layout, topRowAt(layout, offset), slot)
  return row * layout.cell.height - offset
}

/** Brings a cell's row as near to the view's middle as it can come. */
export const offsetShowing = (layout: GridLayout, index: number): number => {
  const middle = (Math.floor(index / layout.columns) + 0.5) * layout.cell.height
  return clamp(middle - layout.view.height / 2, 0, layout.maxOffset)
}

/** The first cell of the row in the view's middle. */
export const middleCell = (layout: GridLayout, offset: number): number => {
  const row = Math.floor((offset + layout.view.height / 2) / layout.cell.height)
  return Math.min(row, layout.rowCount - 1) * layout.columns
}

/** The largest box of this shape in the room. */
export const paperIn = (room: Size, shape: number): Size => {
  const width = Math.min(room.width, room.height / shape)
  return { width: Math.ceil(width), height: Math.ceil(width * shape) }
}
