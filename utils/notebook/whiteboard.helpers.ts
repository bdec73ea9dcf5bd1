import type { Size } from '@/@types/geometry'
import type { Line } from '@/@types/ink'
import type { Position, Scene } from '@/@types/viewport'
import { PILL_ROW } from '@/constants/viewport'
import { boundsOf, centreOf } from '@/utils/common/rect.helpers'
import { boxAround, halfWidth } from '@/utils/ink/stroke-geometry.helpers'

/** In pixels. */
const MARGIN = 24

/** The view of a whiteboard with all of these lines between its bars, at 100% or less. */
export const positionShowing = (
  lines: Line[],
  paper: Size,
  { view, headroom }: Pick<Scene, 'view' | 'headroom'>,
): Position => {
  const ink = boundsOf(
    lines.map((line) => boxAround(line.points, halfWidth(line))),
  )
  const free = view.height - headroom - PILL_ROW
  const zoom = Math.min(
    1,
    (view.width - 2 * MARGIN) / ink.width,
    Math.max(free - 2 * MARGIN, MARGIN) / ink.height,
  )
  const { x, y } = centreOf(ink)
  return {
    page: 0,
    zoom,
    fit: null,
    offsetX: x - paper.width / 2,
    offsetY: y - (headroom + free / 2) / zoom,
  }
}
