import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import { makeMutable } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Point } from '@/@types/geometry'
import type { TextRange } from '@/@types/pdf/page-text'
import type { Selector } from '@/controllers/markup/selector'
import type { MotionValues } from '@/controllers/viewport/motion'
import { zoomOf } from '@/utils/viewport/fit.helpers'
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
  /** Returns the page that the drag is on. */
  onStart: (at: Point) => number,
): PanGesture => {
  // Measured on the screen, because a handle moves under its own finger.
  const origin = makeMutable<(Point & { zoom: number }) | null>(null)
  return Gesture.Pan()
    .maxPointers(1)
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      if (pinching.get() || claimed.get()) return
      claimed.set(true)
      const zoom = zoomOf(scene.get(), onStart({ x, y }))
      origin.set({ x: absoluteX, y: absoluteY, zoom })
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const from = origin.get()
      if (!from) return
      scheduleOnRN(dragBy, {
        x: (absoluteX - from.x) / from.zoom,
        y: (absoluteY - from.y) / from.zoom,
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
    const under = pointUnder(now, at)
    scheduleOnRN(press, under, PRESS_REACH / zoomOf(now, under.page))
    return under.page
  })
    .withTestId('select-text')
    .activateAfterLongPress(HOLD_TIME)
    .minDistance(OUT_OF_REACH)
}

export const handleGesture = (
  motion: MotionValues,
  selector: Selector,
  edge: keyof TextRange,
  page: number,
): PanGesture => {
  const { grab } = selector
  return selectingDrag(motion, selector, () => {
    'worklet'
    scheduleOnRN(grab, edge)
    return page
  })
    .withTestId(`drag-selection-${edge}`)
    .minDistance(0)
}
