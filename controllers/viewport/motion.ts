import type { SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Point } from '@/@types/geometry'
import type { PageBox, Position, Scale, Scene } from '@/@types/viewport'
import { clamp } from '@/utils/common/number.helpers'
import { zoomOf } from '@/utils/viewport/fit.helpers'
import { includesPage } from '@/utils/viewport/page-layout.helpers'
import { visibleRangeKey } from '@/utils/viewport/page-window.helpers'
import {
  pageBox,
  pointInView,
  pointUnder,
} from '@/utils/viewport/scene.helpers'
import { scrolled, zoomed } from '@/utils/viewport/scene-moves.helpers'
import {
  slowShareAfter,
  speedLimit,
} from '@/utils/viewport/sharp-speed.helpers'

// Speeds are pixels a millisecond, and times milliseconds.
/** Once only previews are drawn, the speed must fall to this share of its limit. */
const SHARP_AGAIN = 2 / 3
const SPEED_SMOOTHING = 100
const FLING_DECAY = 450
const FLING_TOP_SPEED = 12
const FLING_END_SPEED = 0.03
const ZOOM_TIME = 180
const STILL_AFTER = 80
const AT_REST_AFTER = 500
const REPORT_EVERY = 400

/** A scene, and the count of the jumps before it, by which stale news is told. */
export interface LiveScene extends Scene {
  jump: number
}

/** What the UI thread needs to move one viewport. */
export interface MotionValues {
  scene: SharedValue<LiveScene>
  /** The running fling or zoom. Changing it ends that animation; 0 is none. */
  animation: SharedValue<number>
  pinching: SharedValue<boolean>
  /** Above this speed only previews are drawn. */
  sharpUpTo: SharedValue<number>
  watching: SharedValue<boolean>
  /** True while a layer has the touch. No finger that is down meanwhile scrolls or taps. */
  claimed: SharedValue<boolean>
  /** False while one finger draws, and only two scroll. */
  oneFingerScrolls: SharedValue<boolean>
  report: (position: Position, previewOnly: boolean, jump: number) => void
}

const travelled = (before: LiveScene, after: LiveScene): number => {
  'worklet'
  const { position } = before
  if (before.jump !== after.jump || !includesPage(after.layout, position.page))
    return 0
  const was = -position.offsetY * position.zoom - before.lift
  return was - ((pageBox(after, position.page) as PageBox).y - after.lift)
}

/**
 * Follows the scene frame by frame until it rests. It speaks to React only when
 * the window or the pace changes, and often enough to save the position.
 */
const watch = (motion: MotionValues, from: LiveScene): void => {
  'worklet'
  motion.watching.set(true)
  let before = from
  let lastFrame: number | null = null
  let stillFor = 0
  let silentFor = 0
  let speed = 0
  let fast = false
  let slowShare = 0
  let zooming = false
  let told = ''

  const frame = (now: number): void => {
    const elapsed = lastFrame === null ? 16 : Math.max(now - lastFrame, 1)
    lastFrame = now
    const scene = motion.scene.get()
    const distance = travelled(before, scene)
    if (scene.jump !== before.jump) stillFor = AT_REST_AFTER
    else stillFor = scene.position === before.position ? stillFor + elapsed : 0
    const still = stillFor >= STILL_AFTER
    const atRest = stillFor >= AT_REST_AFTER && !motion.pinching.get()

    // A finger's speed jitters, and a fling's does not.
    const glides = motion.animation.get() !== 0 && distance !== 0
    const kept = glides ? 0 : Math.exp(-elapsed / SPEED_SMOOTHING)
    speed = still ? 0 : speed * kept + (distance / elapsed) * (1 - kept)
    if (!fast) slowShare = slowShareAfter(slowShare, elapsed)
    const limit = speedLimit(motion.sharpUpTo.get(), slowShare)
    fast = Math.abs(speed) > (fast ? SHARP_AGAIN * limit : limit)
    if (still) zooming = zooming && motion.pinching.get()
    else if (scene.position.fit === null)
      zooming = zooming || scene.position.zoom !== before.position.zoom
    before = scene

    const previewOnly = fast || zooming
    const viewState = visibleRangeKey(
      scene,
      !previewOnly || scene.layout.endless,
    )
    const news = `${previewOnly} ${still} ${viewState}`
    silentFor += elapsed
    if (news !== told || (silentFor >= REPORT_EVERY && !still)) {
      told = news
      silentFor = 0
      scheduleOnRN(motion.report, scene.position, previewOnly, scene.jump)
    }
    if (atRest) motion.watching.set(false)
    else requestAnimationFrame(frame)
  }
  requestAnimationFrame(frame)
}

export const moveTo = (motion: MotionValues, position: Position): void => {
  'worklet'
  const before = motion.scene.get()
  motion.scene.set({ ...before, position })
  if (!motion.watching.get()) watch(motion, before)
}

export const moveBy = (motion: MotionValues, by: Point): void => {
  'worklet'
  moveTo(motion, scrolled(motion.scene.get(), by).position)
}

/** Calls `step` each frame with the time since the start, until it says false. */
const animate = (
  motion: MotionValues,
  step: (time: number) => boolean,
): void => {
  'worklet'
  const id = Math.random() + 1
  motion.animation.set(id)
  let start: number | null = null
  const frame = (now: number): void => {
    if (motion.animation.get() !== id) return
    start = start ?? now - 16
    if (step(now - start)) requestAnimationFrame(frame)
    else motion.animation.set(0)
  }
  requestAnimationFrame(frame)
}

/** Glides on from a finger's velocity, slowing as a native list does. */
export const fling = (motion: MotionValues, velocity: Point): void => {
  'worklet'
  const x = clamp(velocity.x, -FLING_TOP_SPEED, FLING_TOP_SPEED)
  const y = clamp(velocity.y, -FLING_TOP_SPEED, FLING_TOP_SPEED)
  let left = 1
  animate(motion, (time) => {
    const before = motion.scene.get()
    const remaining = Math.exp(-time / FLING_DECAY)
    const reach = (left - remaining) * FLING_DECAY
    left = remaining
    moveBy(motion, { x: x * reach, y: y * reach })
    const after = motion.scene.get()
    const blocked =
      reach > 0 &&
      travelled(before, after) === 0 &&
      before.position.offsetX === after.position.offsetX
    return !blocked && Math.hypot(x, y) * left > FLING_END_SPEED
  })
}

export const glideToZoom = (
  motion: MotionValues,
  scale: Scale,
  focus: Point,
): void => {
  'worklet'
  const start = motion.scene.get()
  const end = zoomed(start, scale, focus, focus)
  const held = pointUnder(start, focus)
  const [first, last] = [zoomOf(start, held.page), zoomOf(end, held.page)]
  const { x, y } = pointInView(end, held.page, held)
  animate(motion, (time) => {
    const done = time >= ZOOM_TIME
    const eased = 1 - (1 - time / ZOOM_TIME) ** 3
    const zoom = first * (last / first) ** eased
    const to = {
      x: focus.x + (x - focus.x) * eased,
      y: focus.y + (y - focus.y) * eased,
    }
    const reached = done ? end : zoomed(start, { zoom, fit: null }, focus, to)
    moveTo(motion, reached.position)
    return !done
  })
}
