import { randomUUID } from 'expo-crypto'

import type { InkEdit, InkPoint, Stroke } from '@/@types/ink'
import { INK_COLORS } from '@/constants/ink'
import { editInk, inkInReach } from '@/controllers/ink/ink-pane'
import { type ToolStart, traceInView } from '@/controllers/ink/tracing'
import { useTools } from '@/controllers/stores/tools.store'
import { onPage } from '@/utils/ink/ink-paper.helpers'
import {
  leftByEraser,
  reachesMiddle,
} from '@/utils/ink/stroke-geometry.helpers'
import { zoomOf } from '@/utils/viewport/fit.helpers'

/** Its width is in pixels, so zooming in makes it finer. */
const TIP = { width: 20, colorHex: INK_COLORS.black, opacity: 0.15 }

export const startEraser: ToolStart = (pane, scene, start) => {
  const leavesPieces = useTools.getState().eraserMode === 'area'
  const pages = inkInReach(pane)
  const removed: Stroke[] = []
  const added = new Set<Stroke>()
  let last = start
  let changed = false

  const cut = (stroke: Stroke, left: InkPoint[][]): Stroke[] => {
    changed = true
    if (!added.delete(stroke)) removed.push(stroke)
    const pieces = leavesPieces
      ? left.map((points) => ({ ...stroke, id: randomUUID(), points }))
      : []
    for (const piece of pieces) added.add(piece)
    return pieces
  }
  const move = (next: InkPoint): void => {
    for (const each of pages) {
      const radius = TIP.width / 2 / zoomOf(scene, each.page)
      const from = onPage(scene, each.page, last)
      const to = onPage(scene, each.page, next)
      each.strokes = each.strokes.flatMap((stroke) => {
        const left = leftByEraser(stroke, from, to, radius)
        if (!left) return stroke
        // A cut takes a line's whole width, so a graze must not start one.
        const grazes =
          leavesPieces &&
          !added.has(stroke) &&
          !reachesMiddle(stroke, from, to, radius)
        return grazes ? stroke : cut(stroke, left)
      })
    }
    last = next
  }
  const edit = (): InkEdit => ({ removed: [...removed], added: [...added] })

  move(start)
  return {
    move,
    show: () => {
      pane.trace.setState(traceInView([last], TIP))
      if (changed) pane.state.setState({ draft: edit() })
      changed = false
    },
    finish: () => editInk(pane, edit()),
    abandon: () => pane.state.setState({ draft: null }),
  }
}
