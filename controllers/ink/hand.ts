import type { InkPoint, Tool } from '@/@types/ink'
import { startEraser } from '@/controllers/ink/eraser'
import type { InkPane } from '@/controllers/ink/ink-pane'
import { startLaser } from '@/controllers/ink/laser'
import { startLasso } from '@/controllers/ink/lasso'
import { startPen } from '@/controllers/ink/pen'
import type { ToolRun, ToolStart } from '@/controllers/ink/tracing'
import { hasPenStyle, useTools } from '@/controllers/stores/tools.store'
import { distance } from '@/utils/ink/stroke-geometry.helpers'

/** Pixels of movement below which a sample is only the sensor's tremor. */
const TREMOR = 1

/** Works the chosen tool with the points of one pointer, in the view's pixels. */
export interface Hand {
  press: (at: InkPoint) => void
  move: (to: InkPoint) => void
  /** Ends the stroke, and keeps it or leaves no mark. */
  lift: (keep: boolean) => void
}

const startOf = (tool: Tool): ToolStart =>
  hasPenStyle(tool)
    ? startPen(tool)
    : { eraser: startEraser, lasso: startLasso, laser: startLaser }[tool]

export const createHand = (pane: InkPane): Hand => {
  let work: { run: ToolRun; first: InkPoint; last: InkPoint } | null = null
  let framePending = false

  const showSoon = (): void => {
    if (framePending) return
    framePending = true
    requestAnimationFrame(() => {
      framePending = false
      work?.run.show()
    })
  }

  return {
    press: (at) => {
      const start = startOf(useTools.getState().tool)
      work = { run: start(pane, pane.control.scene(), at), first: at, last: at }
      showSoon()
    },
    move: (to) => {
      if (!work || distance(work.last, to) < TREMOR) return
      work.last = to
      work.run.move(to)
      showSoon()
    },
    lift: (keep) => {
      if (!work) return
      const { run, first, last } = work
      work = null
      // A tap beside the palette only closes it.
      const dismisses = pane.state.getState().palette && first === last
      if (keep && !dismisses) run.finish()
      else run.abandon?.()
      if (keep) pane.state.setState({ palette: null })
      pane.trace.setState(null)
    },
  }
}
