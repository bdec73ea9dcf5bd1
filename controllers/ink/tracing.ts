import type { Rect } from '@/@types/geometry'
import type { InkPoint, Line, Trace } from '@/@types/ink'
import type { Scene } from '@/@types/viewport'
import {
  EVEN_PRESSURE,
  HIGHLIGHTER_OPACITY,
  POINTS_PER_MM,
} from '@/constants/ink'
import type { InkPane } from '@/controllers/ink/ink-pane'
import { pageBox, pointOnPage } from '@/utils/scene.helpers'
import { rounded } from '@/utils/stroke-geometry.helpers'
import { strokePath } from '@/utils/stroke-path.helpers'

/** One tool from touch-down to lift. Points come in the view's pixels. */
export interface ToolRun {
  move: (to: InkPoint) => void
  /** Shows the work so far. It is called at most once a frame. */
  show: () => void
  finish: () => void
  /** Takes back what was shown, other than the pane's trace. */
  abandon?: () => void
}

export type ToolStart = (pane: InkPane, scene: Scene, at: InkPoint) => ToolRun

export const onPage = (scene: Scene, page: number, at: InkPoint): InkPoint =>
  rounded({ ...pointOnPage(scene, page, at), pressure: at.pressure })

export const traceOnPage = (scene: Scene, page: number, line: Line): Trace => ({
  path: strokePath(line),
  colorHex: line.colorHex,
  opacity: line.tool === 'highlighter' ? HIGHLIGHTER_OPACITY : 1,
  origin: pageBox(scene, page) as Rect,
  zoom: scene.position.zoom,
})

/** An even line through points of the view, as wide at any zoom. */
export const traceInView = (
  points: InkPoint[],
  look: Pick<Trace, 'colorHex' | 'opacity'> & { width: number },
): Trace => ({
  path: strokePath({
    tool: 'pen',
    colorHex: look.colorHex,
    widthMm: look.width / POINTS_PER_MM,
    points: points.map((point) => ({ ...point, pressure: EVEN_PRESSURE })),
  }),
  colorHex: look.colorHex,
  opacity: look.opacity,
  origin: { x: 0, y: 0 },
  zoom: 1,
})
