import type { InkPoint, Line, PagePiece, Trace } from '@/@types/ink'
import type { PageBox, Scene } from '@/@types/viewport'
import {
  EVEN_PRESSURE,
  HIGHLIGHTER_OPACITY,
  POINTS_PER_MM,
} from '@/constants/ink'
import type { InkPane } from '@/controllers/ink/ink-pane'
import { onOtherPage } from '@/utils/ink/ink-transform.helpers'
import { strokePath } from '@/utils/ink/stroke-path.helpers'
import { zoomOf } from '@/utils/viewport/fit.helpers'
import { pageBox } from '@/utils/viewport/scene.helpers'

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

/** The pieces of one line as one shape, in the points of the first piece's page. */
export const traceOnPages = (
  scene: Scene,
  look: Omit<Line, 'points'>,
  pieces: PagePiece[],
): Trace | null => {
  if (pieces.length === 0) return null
  const home = pieces[0].page
  const origin = pageBox(scene, home) as PageBox
  const paths = pieces.map(({ page, points }) =>
    strokePath({
      ...look,
      widthMm: (look.widthMm * zoomOf(scene, page)) / origin.zoom,
      points: onOtherPage(scene, [page, home], points),
    }),
  )
  return {
    path: paths.join(''),
    colorHex: look.colorHex,
    opacity: look.tool === 'highlighter' ? HIGHLIGHTER_OPACITY : 1,
    origin,
    zoom: origin.zoom,
  }
}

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
