import {
  type ComposedGesture,
  Gesture,
  type TouchData,
} from 'react-native-gesture-handler'
import { makeMutable } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Point } from '@/@types/geometry'
import type { TapAnswer } from '@/@types/pane'
import type { Position } from '@/@types/viewport'
import { fling, moveBy, moveTo } from '@/controllers/viewport/motion'
import type { TapCounter } from '@/controllers/viewport/taps'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { eventTime } from '@/services/ui/event-time.service'
import { zoomOf } from '@/utils/viewport/fit.helpers'
import { pointUnder } from '@/utils/viewport/scene.helpers'
import { allowedZoom, zoomed } from '@/utils/viewport/scene-moves.helpers'

const SLOP = 8
/** Two fingers that spread by less than this share only scroll. */
const PINCH_SLACK = 0.05
/** A drag that starts this much steeper than wide keeps to the vertical. */
const UPRIGHT_SLOPE = 2.5
/** Milliseconds after its last move in which a lifted finger still flings. */
const FLING_WITHIN = 100
/** Pixels that a finger scrolls onwards before it counts as reading on. */
const READ_ON_AFTER = 24
const SWIPE_REACH = 50

export interface TouchHandlers {
  onTap: (point: Point) => TapAnswer
  /** A finger has begun to scroll towards the end. */
  onReadOn: () => void
  /** Three fingers have swept sideways. */
  onSwipe: (toRight: boolean) => void
}

interface Grip {
  middle: Point
  spread: number
}

interface Touching {
  /** The most fingers that were down at once. */
  fingers: number
  start: Point
  /** The touch stopped a fling, so it is no tap. */
  caught: boolean
  /** A layer has claimed the touch at some time since it began. */
  yielded: boolean
  /** Fingers that landed after that claim ended, beside a hand that still rests. */
  late: number[]
  /** Where the one late finger last moved the pages to, or where it landed. */
  lateAt: (Point & { dragging: boolean }) | null
  upright: boolean
  readsOn: boolean
  movedAt: number
  pinch: (Grip & { position: Position; jump: number }) | null
}

const UNTOUCHED: Touching = {
  fingers: 0,
  start: { x: 0, y: 0 },
  caught: false,
  yielded: false,
  late: [],
  lateAt: null,
  upright: true,
  readsOn: false,
  movedAt: 0,
  pinch: null,
}

const gripOf = ([one, other]: TouchData[]): Grip => {
  'worklet'
  return {
    middle: { x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 },
    spread: Math.max(Math.hypot(one.x - other.x, one.y - other.y), 1),
  }
}

/**
 * Drag, fling, pinch and tap, on the UI thread. The pinch reads the drag's own
 * touches, so that one calculation holds the page under both fingers.
 */
export const viewportGesture = (
  control: ViewportControl,
  { onSwipe, onReadOn }: Omit<TouchHandlers, 'onTap'>,
  { tap: onTap, cancel: cancelTap }: TapCounter,
): ComposedGesture => {
  const { motion } = control
  const touching = makeMutable(UNTOUCHED)
  const note = (change: Partial<Touching>): void => {
    'worklet'
    touching.set({ ...touching.get(), ...change })
  }

  const pinchTo = (grip: Grip): void => {
    'worklet'
    const { pinch } = touching.get()
    const scene = motion.scene.get()
    if (pinch?.jump !== scene.jump) {
      note({ pinch: { ...grip, position: scene.position, jump: scene.jump } })
      motion.pinching.set(true)
      return
    }
    const from = { ...scene, position: pinch.position }
    const ratio = grip.spread / pinch.spread
    const { page } = pointUnder(from, pinch.middle)
    const zoom = allowedZoom(from, zoomOf(from, page) * ratio)
    const scale =
      Math.abs(ratio - 1) < PINCH_SLACK ? pinch.position : { zoom, fit: null }
    moveTo(motion, zoomed(from, scale, pinch.middle, grip.middle).position)
  }

  const endPinch = (): void => {
    'worklet'
    note({ pinch: null, lateAt: null })
    motion.pinching.set(false)
  }

  // The pan's own travel is an average with the resting hand's, so this reads the touch.
  const dragLate = ({ x, y }: Point): void => {
    'worklet'
    const from = touching.get().lateAt
    if (!from) return note({ lateAt: { x, y, dragging: false } })
    const by = { x: from.x - x, y: from.y - y }
    if (!from.dragging && Math.hypot(by.x, by.y) < SLOP) return
    note({ lateAt: { x, y, dragging: true } })
    if (motion.oneFingerScrolls.get()) moveBy(motion, by)
  }

  const follow = (allTouches: TouchData[]): void => {
    'worklet'
    const { yielded, late, fingers } = touching.get()
    const free = allTouches.filter(({ id }) => !yielded || late.includes(id))
    if (free.length === 2 && (yielded || fingers === 2)) pinchTo(gripOf(free))
    else if (free.length === 1 && yielded) dragLate(free[0])
  }

  const drag = Gesture.Pan()
    .withTestId('viewport-drag')
    .minDistance(SLOP)
    .averageTouches(true)
    .onTouchesDown(({ numberOfTouches, changedTouches, allTouches }) => {
      if (numberOfTouches === changedTouches.length) {
        const { x, y } = changedTouches[0]
        const caught = motion.animation.get() !== 0
        const yielded = motion.claimed.get()
        touching.set({ ...UNTOUCHED, start: { x, y }, caught, yielded })
        // A claim can come and go between two of this gesture's own events.
        motion.claimed.addListener(0, (claimed) => {
          if (claimed) note({ yielded: true, late: [] })
        })
        motion.animation.set(0)
      } else if (touching.get().yielded && !motion.claimed.get()) {
        const ids = changedTouches.map(({ id }) => id)
        note({ late: [...touching.get().late, ...ids] })
      }
      note({ fingers: Math.max(touching.get().fingers, numberOfTouches) })
      endPinch()
      follow(allTouches)
    })
    .onTouchesMove(({ allTouches }) => follow(allTouches))
    .onTouchesUp(endPinch)
    .onStart(() => scheduleOnRN(cancelTap))
    .onChange(({ numberOfPointers, x, y, changeX, changeY, translationY }) => {
      const { fingers, start, yielded, readsOn, upright: was } = touching.get()
      if (yielded || numberOfPointers > 1 || fingers > 2) return
      if (!motion.oneFingerScrolls.get()) return
      const upright =
        was && Math.abs(y - start.y) > UPRIGHT_SLOPE * Math.abs(x - start.x)
      note({ upright, movedAt: eventTime() })
      moveBy(motion, { x: upright ? 0 : -changeX, y: -changeY })
      if (readsOn || fingers > 1 || translationY > -READ_ON_AFTER) return
      note({ readsOn: true })
      scheduleOnRN(onReadOn)
    })
    .onEnd(({ velocityX, velocityY, translationX, translationY }, lifted) => {
      const { fingers, yielded, upright, movedAt } = touching.get()
      if (!lifted || yielded) return
      const reach = Math.max(SWIPE_REACH, Math.abs(translationY))
      if (fingers === 3 && Math.abs(translationX) > reach) {
        scheduleOnRN(onSwipe, translationX > 0)
      }
      if (fingers > 1 || eventTime() - movedAt > FLING_WITHIN) return
      fling(motion, {
        x: upright ? 0 : -velocityX / 1000,
        y: -velocityY / 1000,
      })
    })
    .onFinalize(endPinch)

  const tap = Gesture.Tap()
    .withTestId('viewport-tap')
    .maxDistance(SLOP)
    .maxDuration(350)
    .onEnd(({ x, y }, tapped) => {
      const { fingers, caught, yielded } = touching.get()
      if (tapped && fingers <= 1 && !caught && !yielded) {
        scheduleOnRN(onTap, { x, y }, eventTime())
      }
    })

  return Gesture.Simultaneous(drag, tap)
}
