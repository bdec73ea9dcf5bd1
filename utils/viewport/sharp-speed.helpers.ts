import { clamp } from '@/utils/common/number.helpers'

// Speeds are pixels a millisecond, and times milliseconds.
const UNTIMED_SPEED = 2.4
const SLOWEST = 1.2
/** No one reads faster than this, so sharp pages would be wasted work. */
const FASTEST = 6
const FRAME = 1000 / 60
/** One long stall counts as no more missed frames than this. */
const LONGEST_STALL = 3
/** The weight of one frame in the share of missed ones. */
const FRAME_WEIGHT = 0.015
/** Five missed frames close together pass this, and so does one in ten over a longer scroll. */
const TOO_MANY_SLOW = 0.07

/**
 * The speed up to which pages are drawn sharp. A page is mounted one page ahead
 * of the view, so it has to be drawn in the time that this page takes to pass.
 */
export const sharpSpeed = (pageHeight: number, drawTime?: number): number =>
  drawTime === undefined
    ? UNTIMED_SPEED
    : clamp(pageHeight / Math.max(drawTime, 1), SLOWEST, FASTEST)

/** A running share of missed frames, after one more that took `elapsed`. */
export const slowShareAfter = (share: number, elapsed: number): number => {
  'worklet'
  const missed = clamp(Math.round(elapsed / FRAME) - 1, 0, LONGEST_STALL)
  return share + FRAME_WEIGHT * (missed - share)
}

/** A device that drops frames to draw at speed gets previews sooner. */
export const speedLimit = (sharpUpTo: number, slowShare: number): number => {
  'worklet'
  return slowShare > TOO_MANY_SLOW
    ? Math.min(sharpUpTo, UNTIMED_SPEED)
    : sharpUpTo
}
