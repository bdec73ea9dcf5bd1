import { randomUUID } from 'expo-crypto'

import { createTraceStore } from '@/controllers/ink/ink-pane'
import { type ToolStart, traceInView } from '@/controllers/ink/tracing'

const BEAM = { width: 5, colorHex: '#ff1f3d', opacity: 1 }
/** Milliseconds from the lift until the trail fades, and that the fade takes. */
const GLOW = 2000
const FADE = 200

export const startLaser: ToolStart = ({ state }, _scene, start) => {
  const trail = { id: randomUUID(), trace: createTraceStore() }
  const points = [start]
  state.setState(({ trails }) => ({ trails: [...trails, trail] }))

  const show = (): void => trail.trace.setState(traceInView(points, BEAM))
  const remove = (): void =>
    state.setState(({ trails }) => ({
      trails: trails.filter((each) => each !== trail),
    }))
  const fadeUntil = (end: number): void => {
    const opacity = (end - Date.now()) / FADE
    if (opacity <= 0) return remove()
    trail.trace.setState({ opacity })
    requestAnimationFrame(() => fadeUntil(end))
  }

  return {
    move: (to) => void points.push(to),
    show,
    finish: () => {
      show()
      setTimeout(() => fadeUntil(Date.now() + FADE), GLOW)
    },
    abandon: remove,
  }
}
