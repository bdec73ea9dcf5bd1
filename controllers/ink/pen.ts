import { randomUUID } from 'expo-crypto'

import type { InkPoint, NibTool, Stroke } from '@/@types/ink'
import { editInk } from '@/controllers/ink/ink-pane'
import { onPage, type ToolStart, traceOnPage } from '@/controllers/ink/tracing'
import { useTools } from '@/controllers/stores/tools.store'
import { straightener } from '@/utils/ruler.helpers'
import { pointUnder } from '@/utils/scene.helpers'
import { halfWidth } from '@/utils/stroke-geometry.helpers'

export const startPen =
  (tool: NibTool): ToolStart =>
  (pane, scene, start) => {
    const nib = useTools.getState().nibs[tool]
    const clearance = halfWidth(nib) * scene.position.zoom
    const straighten = pane.state.getState().rulerShown
      ? straightener(pane.ruler.get(), start, clearance)
      : null
    const guided = (at: InkPoint): InkPoint => ({ ...at, ...straighten?.(at) })

    let last = guided(start)
    let { page } = pointUnder(scene, last)
    const begin = (): Stroke => ({
      ...pane.sheetOf(page),
      ...nib,
      id: randomUUID(),
      tool: tool === 'highlighter' ? tool : 'pen',
      points: [onPage(scene, page, last)],
      createdAt: Date.now(),
    })
    let stroke = begin()
    const finish = (): void => editInk(pane, { removed: [], added: [stroke] })

    return {
      move: (to) => {
        const next = guided(to)
        const reached = pointUnder(scene, next).page
        // A page's ink shows only as far as its neighbours, so a longer line goes on as a new one.
        if (Math.abs(reached - page) > 1) {
          finish()
          page = reached
          stroke = begin()
        }
        last = next
        stroke.points.push(onPage(scene, page, next))
      },
      show: () => pane.trace.setState(traceOnPage(scene, page, stroke)),
      finish,
    }
  }
