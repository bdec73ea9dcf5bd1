import { clamp } from '@/utils/common/number.helpers'

// Speeds are pixels a millisecond, and times milliseconds.
const UNTIMED_SPEED = 2.4
const SLOWEST = 1.2
/** No one reads faster than this, so sharp pages would be wasted work. */
const FASTEST = 6
const SLOW_FRAME = 25
/** The weight of one frame in the share of slow ones. */
const FRAME_WEIGHT = 0.03
/** Three slow frames close together pass this, and one or two do not. */
const TOO_MANY_SLOW = 0.07

/**
 * The speed up to which pages are drawn sharp. A page is mounted one page ahead
 * of the view, so it has to be drawn in the time that this page takes to pass.
 */
export const sharpSpeed = (pageHeight: number, drawTime?: number): number =>
  drawTime === undefined
    ? UNTIMED_SPEED
    : clamp(pageHeight / Math.max(drawTime, 1), SLOWEST, FASTEST)

/** A running share of slow frames, after one more that took `elapsed`. */
export const slowShareAfter = (share: number, elapsed: number): number => {
  'worklet'
  return share + FRAME_WEIGHT * (Number(elapsed > SLOW_FRAME) - share)
}

/** A device that drops frames to draw at speed gets previews sooner. */
export const speedLimit = (sharpUpTo: number, slowShare: number): number => {
  'worklet'
  return slowShare > TOO_MANY_SLOW
    ? Math.min(sharpUpTo, UNTIMED_SPEED)
    : sharpUpTo
}
