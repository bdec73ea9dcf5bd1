import { randomUUID } from 'expo-crypto'

import type { InkPoint, Line, PenTool } from '@/@types/ink'
import { editInk } from '@/controllers/ink/ink-pane'
import { type ToolStart, traceOnPages } from '@/controllers/ink/tracing'
import { useTools } from '@/controllers/stores/tools.store'
import { piecesOnPaper } from '@/utils/ink/ink-paper.helpers'
import { straightener } from '@/utils/ink/ruler.helpers'
import { halfWidth } from '@/utils/ink/stroke-geometry.helpers'
import { zoomOf } from '@/utils/viewport/fit.helpers'
import { pointUnder } from '@/utils/viewport/scene.helpers'

export const startPen =
  (tool: PenTool): ToolStart =>
  (pane, scene, start) => {
    const penStyle = useTools.getState().nibs[tool]
    const look: Omit<Line, 'points'> = {
      ...penStyle,
      tool: tool === 'highlighter' ? tool : 'pen',
    }
    const clearance =
      halfWidth(penStyle) * zoomOf(scene, pointUnder(scene, start).page)
    const straighten = pane.state.getState().rulerShown
      ? straightener(pane.ruler.get(), start, clearance)
      : null
    const guided = (at: InkPoint): InkPoint => ({ ...at, ...straighten?.(at) })
    const path = [guided(start)]
    const createdAt = Date.now()

    return {
      move: (to) => void path.push(guided(to)),
      show: () =>
        pane.trace.setState(
          traceOnPages(scene, look, piecesOnPaper(scene, path)),
        ),
      finish: () =>
        editInk(pane, {
          removed: [],
          added: piecesOnPaper(scene, path).map(({ page, points }) => ({
            ...pane.sheetOf(page),
            ...look,
            id: randomUUID(),
            points,
            createdAt,
          })),
        }),
    }
  }
