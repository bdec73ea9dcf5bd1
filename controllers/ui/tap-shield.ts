import type { GestureResponderEvent } from 'react-native'
import { create } from 'zustand'

import type { Point } from '@/@types/geometry'

/** Milliseconds after a tap in which a change on the screen counts as its doing. */
const TAP_EFFECT_TIME = 1000

/** A place in the window, and when it was touched. */
export type Tap = Point & { time: number }

/** The place that takes no tap for a moment. */
export const useShieldedPlace = create<Point | null>(() => null)

let lastTap: Tap | null = null

/** Null for a press by a key or a screen reader, which has no place. */
export const tapOf = (event?: GestureResponderEvent): Tap | null => {
  const { pageX: x, pageY: y = 0 } = event?.nativeEvent ?? {}
  return x ? { x, y, time: Date.now() } : null
}

export const setLastTap = (tap: Tap | null): void => {
  lastTap = tap
}

/** Keeps a second tap at that place from whatever the first one brought there. */
export const shieldTap = (tap = lastTap): void => {
  if (!tap || Date.now() - tap.time >= TAP_EFFECT_TIME) return
  // The finger may have moved on since, and it is there that a second tap lands.
  const { x, y } = lastTap && lastTap.time > tap.time ? lastTap : tap
  useShieldedPlace.setState({ x, y }, true)
}

export const lowerShield = (): void => useShieldedPlace.setState(null, true)
