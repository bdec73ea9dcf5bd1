import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import { makeMutable } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Point } from '@/@types/geometry'
import type { TextRange } from '@/@types/page-text'
import type { Selector } from '@/controllers/markup/selector'
import type { MotionValues } from '@/controllers/viewport/motion'
import { pointUnder } from '@/utils/viewport/scene.helpers'

/** Milliseconds. Longer than the viewport's longest tap. */
const HOLD_TIME = 450
/** Pixels by which a press may miss a word. */
const PRESS_REACH = 24
/** A press fails long before this. At the default, a drag of exactly the slop would start it. */
const OUT_OF_REACH = 1000

/** A one-finger drag that keeps the pages still, and tells the selector how far it has come. */
const selectingDrag = (
  { scene, claimed, pinching }: MotionValues,
  { dragBy, drop }: Selector,
  onStart: (at: Point) => void,
): PanGesture => {
  // Measured on the screen, because a handle moves under its own finger.
  const origin = makeMutable<Point | null>(null)
  return Gesture.Pan()
    .maxPointers(1)
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      if (pinching.get() || claimed.get()) return
      claimed.set(true)
      origin.set({ x: absoluteX, y: absoluteY })
      onStart({ x, y })
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const from = origin.get()
      if (!from) return
      const { zoom } = scene.get().position
      scheduleOnRN(dragBy, {
        x: (absoluteX - from.x) / zoom,
        y: (absoluteY - from.y) / zoom,
      })
    })
    .onFinalize(() => {
      if (!origin.get()) return
      origin.set(null)
      claimed.set(false)
      scheduleOnRN(drop)
    })
}

/** A long press selects a word, and dragging on adds words. */
export const pressGesture = (
  motion: MotionValues,
  selector: Selector,
): PanGesture => {
  const { scene } = motion
  const { press } = selector
  return selectingDrag(motion, selector, (at) => {
    'worklet'
    const now = scene.get()
    scheduleOnRN(press, pointUnder(now, at), PRESS_REACH / now.position.zoom)
  })
    .withTestId('select-text')
    .activateAfterLongPress(HOLD_TIME)
    .minDistance(OUT_OF_REACH)
}

export const handleGesture = (
  motion: MotionValues,
  selector: Selector,
  edge: keyof TextRange,
): PanGesture => {
  const { grab } = selector
  return selectingDrag(motion, selector, () => {
    'worklet'
    scheduleOnRN(grab, edge)
  })
    .withTestId(`drag-selection-${edge}`)
    .minDistance(0)
}
