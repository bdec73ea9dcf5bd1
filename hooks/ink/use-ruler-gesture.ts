import { useMemo } from 'react'
import {
  Gesture,
  type PanGesture,
  type RotationGesture,
} from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'

import type { Point, Size } from '@/@types/geometry'
import type { InkPane } from '@/controllers/ink/ink-pane'
import { clamp } from '@/utils/common/number.helpers'

/** Pixels at each end of the ruler where a drag turns it. */
const RULER_HANDLE = 48

interface RulerGestures {
  /** For a view that covers the pane: platforms disagree on places in a turned one. */
  drag: PanGesture
  twist: RotationGesture
}

/** Moves the ruler by its middle, and turns it by an end or with two fingers. */
export const useRulerGesture = (
  { ruler, control }: InkPane,
  { width, height }: Size,
): RulerGestures => {
  const { claimed } = control.motion

  const grip = useSharedValue({ x: 0, y: 0, fingers: 1 })
  // From the ruler's middle to a finger that holds an end.
  const arm = useSharedValue<Point | null>(null)

  return useMemo(() => {
    const turnBy = (angle: number): void => {
      'worklet'
      ruler.set({ ...ruler.get(), angle: ruler.get().angle + angle })
    }
    const twist = Gesture.Rotation().onChange(({ rotationChange }) => {
      if (!claimed.get()) turnBy(rotationChange)
    })
    const drag = Gesture.Pan()
      .simultaneousWithExternalGesture(twist)
      .minDistance(4)
      .averageTouches(true)
      .onBegin(({ x, y, absoluteX, absoluteY }) => {
        const now = ruler.get()
        const reach = { x: x - now.x, y: y - now.y }
        const atEnd =
          Math.hypot(reach.x, reach.y) > now.length / 2 - RULER_HANDLE
        arm.set(atEnd ? reach : null)
        grip.set({ x: absoluteX, y: absoluteY, fingers: 1 })
      })
      .onUpdate(({ absoluteX, absoluteY, numberOfPointers: fingers }) => {
        const before = grip.get()
        grip.set({ x: absoluteX, y: absoluteY, fingers })
        // The hand that steadies the ruler does not move it under a stroke.
        if (claimed.get() || fingers !== before.fingers) return
        const by = { x: absoluteX - before.x, y: absoluteY - before.y }
        const from = arm.get()
        if (from && fingers === 1) {
          const to = { x: from.x + by.x, y: from.y + by.y }
          arm.set(to)
          return turnBy(Math.atan2(to.y, to.x) - Math.atan2(from.y, from.x))
        }
        const now = ruler.get()
        const x = clamp(now.x + by.x, 0, width)
        ruler.set({ ...now, x, y: clamp(now.y + by.y, 0, height) })
      })
    return { drag, twist }
  }, [ruler, claimed, grip, arm, width, height])
}
