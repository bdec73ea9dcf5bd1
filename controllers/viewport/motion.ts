import type { SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Point } from '@/@types/geometry'
import type { Position, Scene } from '@/@types/viewport'
import { clamp } from '@/utils/number.helpers'
import { holds } from '@/utils/page-strip.helpers'
import { sightKey } from '@/utils/page-window.helpers'
import { viewTop } from '@/utils/scene.helpers'
import { scrolled, zoomed } from '@/utils/scene-moves.helpers'

// Speeds are pixels a millisecond, and times milliseconds.
const HURRY_ABOVE = 2.4
const CALM_BELOW = 1.6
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
export interface Rig {
  scene: SharedValue<LiveScene>
  /** The running fling or zoom. Changing it ends that animation; 0 is none. */
  animation: SharedValue<number>
  pinching: SharedValue<boolean>
  watching: SharedValue<boolean>
  /** True while a layer has the touch. No finger that is down meanwhile scrolls or taps. */
  claimed: SharedValue<boolean>
  /** False while one finger draws, and only two scroll. */
  oneFingerScrolls: SharedValue<boolean>
  report: (position: Position, hurried: boolean, jump: number) => void
}

const travelled = (before: LiveScene, after: LiveScene): number => {
  'worklet'
  const { position } = before
  if (before.jump !== after.jump || !holds(after.strip, position.page)) return 0
  return (viewTop(after) - viewTop({ ...after, position })) * position.zoom
}

/**
 * Follows the scene frame by frame until it rests. It speaks to React only when
 * the window or the pace changes, and often enough to save the position.
 */
const watch = (rig: Rig, from: LiveScene): void => {
  'worklet'
  rig.watching.set(true)
  let before = from
  let lastFrame: number | null = null
  let stillFor = 0
  let silentFor = 0
  let speed = 0
  let fast = false
  let zooming = false
  let told = ''

  const frame = (now: number): void => {
    const elapsed = lastFrame === null ? 16 : Math.max(now - lastFrame, 1)
    lastFrame = now
    const scene = rig.scene.get()
    const distance = travelled(before, scene)
    if (scene.jump !== before.jump) stillFor = AT_REST_AFTER
    else stillFor = scene.position === before.position ? stillFor + elapsed : 0
    const still = stillFor >= STILL_AFTER
    const atRest = stillFor >= AT_REST_AFTER && !rig.pinching.get()

    const kept = Math.exp(-elapsed / SPEED_SMOOTHING)
    speed = still ? 0 : speed * kept + (distance / elapsed) * (1 - kept)
    fast = Math.abs(speed) > (fast ? CALM_BELOW : HURRY_ABOVE)
    if (still) zooming = zooming && rig.pinching.get()
    else if (scene.position.zoom !== before.position.zoom) zooming = true
    before = scene

    const hurried = fast || zooming
    const sight = sightKey(scene, !hurried || scene.strip.endless)
    const news = `${hurried} ${still} ${sight}`
    silentFor += elapsed
    if (news !== told || (silentFor >= REPORT_EVERY && !still)) {
      told = news
      silentFor = 0
      scheduleOnRN(rig.report, scene.position, hurried, scene.jump)
    }
    if (atRest) rig.watching.set(false)
    else requestAnimationFrame(frame)
  }
  requestAnimationFrame(frame)
}

export const moveTo = (rig: Rig, position: Position): void => {
  'worklet'
  const before = rig.scene.get()
  rig.scene.set({ ...before, position })
  if (!rig.watching.get()) watch(rig, before)
}

export const moveBy = (rig: Rig, by: Point): void => {
  'worklet'
  moveTo(rig, scrolled(rig.scene.get(), by).position)
}

/** Calls `step` each frame with the time since the start, until it says false. */
const animate = (rig: Rig, step: (time: number) => boolean): void => {
  'worklet'
  const id = Math.random() + 1
  rig.animation.set(id)
  let start: number | null = null
  const frame = (now: number): void => {
    if (rig.animation.get() !== id) return
    start = start ?? now - 16
    if (step(now - start)) requestAnimationFrame(frame)
    else rig.animation.set(0)
  }
  requestAnimationFrame(frame)
}

/** Glides on from a finger's velocity, slowing as a native list does. */
export const fling = (rig: Rig, velocity: Point): void => {
  'worklet'
  const x = clamp(velocity.x, -FLING_TOP_SPEED, FLING_TOP_SPEED)
  const y = clamp(velocity.y, -FLING_TOP_SPEED, FLING_TOP_SPEED)
  let left = 1
  animate(rig, (time) => {
    const before = rig.scene.get()
    const remaining = Math.exp(-time / FLING_DECAY)
    const reach = (left - remaining) * FLING_DECAY
    left = remaining
    moveBy(rig, { x: x * reach, y: y * reach })
    const after = rig.scene.get()
    const blocked =
      reach > 0 &&
      travelled(before, after) === 0 &&
      before.position.offsetX === after.position.offsetX
    return !blocked && Math.hypot(x, y) * left > FLING_END_SPEED
  })
}

export const glideToZoom = (
  rig: Rig,
  scale: Pick<Position, 'zoom' | 'fitWidth'>,
  focus: Point,
): void => {
  'worklet'
  const { position } = rig.scene.get()
  animate(rig, (time) => {
    const done = time >= ZOOM_TIME
    const eased = 1 - (1 - time / ZOOM_TIME) ** 3
    const zoom = position.zoom * (scale.zoom / position.zoom) ** eased
    const from = { ...rig.scene.get(), position }
    const reached = done ? scale : { zoom, fitWidth: null }
    moveTo(rig, zoomed(from, reached, focus, focus).position)
    return !done
  })
}
