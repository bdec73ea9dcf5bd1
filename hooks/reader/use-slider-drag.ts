import { useEffect, useMemo, useState } from 'react'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import { type SharedValue, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { usePalmGuardStore } from '@/controllers/stores/palm-guard.store'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { clamp } from '@/utils/common/number.helpers'
import { pagesPerPixel } from '@/utils/reader/page-slider.helpers'
import { currentPage } from '@/utils/viewport/page-window.helpers'

export const THUMB_SIZE = 22
/** Pixels that a finger at rest on the thumb may wobble by. */
const SLOP = 4

interface SliderDrag {
  gesture: PanGesture
  dragging: boolean
  /** The page under the finger, with its fraction; null outside a drag. */
  held: SharedValue<number | null>
}

/** Skims the viewport under a drag along a track of this width, then jumps. */
export const useSliderDrag = (
  control: ViewportControl,
  trackWidth: number,
): SliderDrag => {
  const [dragging, setDragging] = useState(false)
  const held = useSharedValue<number | null>(null)
  const finger = useSharedValue({ x: 0, y: 0 })
  const hasLeftPage = useSharedValue(false)
  const isResting = useSharedValue(false)

  // A stroke takes back the drag of a hand that reached the slider first.
  useEffect(
    () =>
      usePalmGuardStore.subscribe(({ writers }) => {
        if (writers.length === 0) return
        held.set(null)
        setDragging(false)
        control.cancelScrub()
      }),
    [control, held],
  )

  const gesture = useMemo(() => {
    const { scrub, goToPage } = control
    const { scene, claimed } = control.motion
    const { pageCount } = control.column
    const last = pageCount - 1
    const end = (): void => {
      'worklet'
      const page = held.get()
      if (page === null || claimed.get()) return
      held.set(null)
      scheduleOnRN(setDragging, false)
      if (hasLeftPage.get()) scheduleOnRN(goToPage, Math.round(page))
    }
    return Gesture.Pan()
      .withTestId('slider-drag')
      .minDistance(0)
      .maxPointers(1)
      .onBegin(({ x, absoluteX, absoluteY }) => {
        if (claimed.get()) return
        const rate = pagesPerPixel(pageCount, trackWidth, 0)
        const touched = clamp((x - THUMB_SIZE / 2) * rate, 0, last)
        const current = currentPage(scene.get())
        const onThumb = Math.abs(touched - current) <= THUMB_SIZE * rate
        const page = onThumb ? current : touched
        held.set(page)
        finger.set({ x: absoluteX, y: absoluteY })
        isResting.set(onThumb)
        hasLeftPage.set(!onThumb)
        scheduleOnRN(setDragging, true)
        if (!onThumb) scheduleOnRN(scrub, Math.round(page))
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        const before = held.get()
        if (before === null || claimed.get()) return
        const { x, y } = finger.get()
        if (isResting.get() && Math.abs(absoluteX - x) <= SLOP) return
        isResting.set(false)
        const away = Math.abs(absoluteY - y)
        const rate = pagesPerPixel(pageCount, trackWidth, away)
        const page = clamp(before + (absoluteX - x) * rate, 0, last)
        held.set(page)
        finger.set({ x: absoluteX, y })
        if (Math.round(page) !== Math.round(before)) {
          hasLeftPage.set(true)
          scheduleOnRN(scrub, Math.round(page))
        }
      })
      .onFinalize(end)
  }, [control, trackWidth, held, finger, hasLeftPage, isResting])

  return { gesture, dragging, held }
}

/** Calls back once a drag has stayed on one page for a moment. */
export const usePrefetchOnPause = (
  page: number | null,
  onPrefetch?: (page: number) => void,
): void => {
  useEffect(() => {
    if (page === null || !onPrefetch) return
    const timer = setTimeout(() => onPrefetch(page), 90)
    return () => clearTimeout(timer)
  }, [page, onPrefetch])
}
