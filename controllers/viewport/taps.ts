import type { Point } from '@/@types/geometry'
import type { TapAnswer } from '@/@types/pane'

const DOUBLE_TAP_TIME = 300
const DOUBLE_TAP_REACH = 40

export interface TapCounter {
  tap: (point: Point, time: number) => void
  /** Gives up what waits for a second tap. */
  cancel: () => void
}

/** Tells single taps from double ones. Only an answer that asks to wait does. */
export const createTapCounter = (
  onTap: (point: Point) => TapAnswer,
  onDoubleTap: (point: Point) => void,
): TapCounter => {
  let first: (Point & { time: number }) | null = null
  let timer: ReturnType<typeof setTimeout> | undefined
  const cancel = (): void => {
    clearTimeout(timer)
    first = null
  }
  return {
    cancel,
    tap: (point, time) => {
      const isSecond =
        first !== null &&
        time - first.time <= DOUBLE_TAP_TIME &&
        Math.hypot(point.x - first.x, point.y - first.y) < DOUBLE_TAP_REACH
      cancel()
      if (isSecond) return onDoubleTap(point)
      const answer = onTap(point)
      if (answer === true) return
      first = { ...point, time }
      if (answer) timer = setTimeout(answer, DOUBLE_TAP_TIME)
    },
  }
}
