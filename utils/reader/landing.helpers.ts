import type { PageColumn, Position, Scene } from '@/@types/viewport'
import { sceneAt } from '@/utils/viewport/scene-moves.helpers'

/** Points to spare, so that rounding cannot tip the view to the next page. */
const SPARE = 2

/** Stops a jump to a place low on a page before `currentPage` would name the next one. */
export const keptOnPage = (
  place: Position,
  { view }: Scene,
  column: PageColumn,
): Position => {
  const { zoom } = sceneAt(column, { ...place, offsetY: 0 }, view).position
  const { height } = column.sizeOf(place.page)
  const lowest = height - Math.min(height, view.height / zoom) / 2 - SPARE
  return { ...place, offsetY: Math.min(place.offsetY, lowest) }
}
