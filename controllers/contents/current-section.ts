import type { OutlineEntry } from '@/@types/pdf/navigation'
import type { Position } from '@/@types/viewport'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { firstPlaceIn, sectionInView } from '@/utils/contents/outline.helpers'
import { DESTINATION_MARGIN, positionFor } from '@/utils/links/links.helpers'
import { fromCurrentPage } from '@/utils/viewport/scene-moves.helpers'

/** Several sections can share one view, so the one that led to it is remembered. */
const lastOpened = new WeakMap<ViewportControl, Position & { index: number }>()

/** An entry that names no place leads where the first one under it does. */
export const openSection = (
  control: ViewportControl,
  outline: OutlineEntry[],
  index: number,
): void => {
  const destination = firstPlaceIn(outline, index)
  if (!destination) return
  control.jumpTo(positionFor(destination, control.scene(), control.column))
  lastOpened.set(control, { ...fromCurrentPage(control.scene()), index })
}

/** A section's index, or -1, for a position from `fromCurrentPage`. */
export const sectionBeingRead = (
  control: ViewportControl,
  outline: OutlineEntry[],
  { page, offsetY }: Position,
): number => {
  const opened = lastOpened.get(control)
  if (opened?.page === page && Math.abs(opened.offsetY - offsetY) < 1)
    return opened.index
  const y = Math.max(offsetY, 0) + DESTINATION_MARGIN + 1
  return sectionInView(outline, page, y)
}
