import { useMemo, useState } from 'react'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { GridScroll } from '@/controllers/page-grid/grid-scroll'
import { pagesPerPixel } from '@/utils/reader/page-slider.helpers'

export const THUMB_HEIGHT = 48
/** With none, a browser starts the drag before the sheet's own, which then takes it over. */
const SLOP = 1

interface ScrollerDrag {
  gesture: PanGesture
  dragging: boolean
}

/** Like the page slider, it jumps to a touch, and gets finer as the finger moves away. */
export const useScrollerDrag = ({
  layout,
  offset,
  scrollBy,
}: GridScroll): ScrollerDrag => {
  const [dragging, setDragging] = useState(false)
  const finger = useSharedValue({ x: 0, y: 0 })

  const gesture = useMemo(() => {
    const { maxOffset, cell, view } = layout
    const track = view.height - THUMB_HEIGHT
    const stops = maxOffset / cell.height + 1
    return Gesture.Pan()
      .withTestId('scroller-drag')
      .minDistance(SLOP)
      .maxPointers(1)
      .onBegin(({ x, y }) => {
        const away = y - THUMB_HEIGHT / 2 - (offset.get() / maxOffset) * track
        const isOnThumb = Math.abs(away) <= THUMB_HEIGHT / 2
        scrollBy(isOnThumb ? 0 : (away / track) * maxOffset)
        finger.set({ x, y })
        scheduleOnRN(setDragging, true)
      })
      .onUpdate(({ x, y }) => {
        const last = finger.get()
        const rows = pagesPerPixel(stops, track, Math.abs(x - last.x))
        scrollBy((y - last.y) * rows * cell.height)
        finger.set({ x: last.x, y })
      })
      .onFinalize(() => scheduleOnRN(setDragging, false))
  }, [layout, offset, scrollBy, finger])

  return { gesture, dragging }
}
