import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import {
  makeMutable,
  type SharedValue,
  withDecay,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { createStore, type StoreApi } from 'zustand'

import { eventTime } from '@/services/ui/event-time.service'
import { clamp } from '@/utils/common/number.helpers'
import {
  type GridLayout,
  middleCell,
  offsetShowing,
  topRowAt,
} from '@/utils/page-grid/grid-layout.helpers'

// Speeds are pixels a millisecond, and times milliseconds.
/** Less than the sheet's own, so that a drag in the grid never pulls the sheet down. */
const SLOP = 6
const FLING_WITHIN = 100
const NO_PICTURES_ABOVE = 1.6
const CLICK_FOLLOWS_WITHIN = 100

export interface GridWindow {
  topRow: number
  /** The top row when the grid last moved slowly. Only that window's rows get pictures. */
  settledRow: number
}

/**
 * The grid scrolls itself, as the viewport does. A native list of 100,000 pages
 * would be millions of pixels long, where a phone's floats lose whole pixels.
 */
export interface GridScroll {
  layout: GridLayout
  offset: SharedValue<number>
  mounted: StoreApi<GridWindow>
  drag: PanGesture
  scrollBy: (pixels: number) => void
  /** Call it when the offset has reached another row. */
  followOffset: () => void
  /** The cell that another layout should start with. */
  cellInView: () => number
  /** The latest touch dragged the grid or stopped a fling, so it is no tap. */
  wasScrolling: () => boolean
}

export const createGridScroll = (
  layout: GridLayout,
  startCell: number,
): GridScroll => {
  const { maxOffset } = layout
  const start = offsetShowing(layout, startCell)
  const startRow = topRowAt(layout, start)
  const mounted = createStore<GridWindow>(() => ({
    topRow: startRow,
    settledRow: startRow,
  }))
  const offset = makeMutable(start)
  const gliding = makeMutable(false)
  const movedAt = makeMutable(0)

  let rowChangedAt = -Infinity
  let settleTimer: ReturnType<typeof setTimeout> | undefined
  const followOffset = (): void => {
    // Read afresh, so that reports which have queued up behind a render cost nothing.
    const topRow = topRowAt(layout, offset.get())
    const rows = Math.abs(topRow - mounted.getState().topRow)
    if (rows === 0) return
    const slowRowTime = layout.cell.height / NO_PICTURES_ABOVE
    const isSlow = performance.now() - rowChangedAt >= rows * slowRowTime
    const settle = (): void => mounted.setState({ topRow, settledRow: topRow })
    rowChangedAt = performance.now()
    clearTimeout(settleTimer)
    if (isSlow) return settle()
    mounted.setState({ topRow })
    settleTimer = setTimeout(settle, slowRowTime)
  }

  let scrollsUntil = 0
  const noteScrolling = (): void => void (scrollsUntil = Infinity)
  const noteLift = (): void => {
    scrollsUntil = Math.min(scrollsUntil, Date.now() + CLICK_FOLLOWS_WITHIN)
  }

  const scrollBy = (pixels: number): void => {
    'worklet'
    offset.set(clamp(offset.get() + pixels, 0, maxOffset))
  }

  const drag = Gesture.Pan()
    .withTestId('grid-drag')
    .minDistance(SLOP)
    .averageTouches(true)
    .onBegin(() => {
      if (gliding.get()) scheduleOnRN(noteScrolling)
      scrollBy(0)
    })
    .onStart(() => scheduleOnRN(noteScrolling))
    .onChange(({ changeY }) => {
      movedAt.set(eventTime())
      scrollBy(-changeY)
    })
    .onEnd(({ velocityY }, lifted) => {
      if (!lifted || eventTime() - movedAt.get() > FLING_WITHIN) return
      gliding.set(true)
      offset.set(
        withDecay({ velocity: -velocityY, clamp: [0, maxOffset] }, () =>
          gliding.set(false),
        ),
      )
    })
    .onFinalize(() => scheduleOnRN(noteLift))

  return {
    layout,
    offset,
    mounted,
    drag,
    scrollBy,
    followOffset,
    cellInView: () =>
      Math.abs(offset.get() - start) < layout.cell.height
        ? startCell
        : middleCell(layout, offset.get()),
    wasScrolling: () => Date.now() < scrollsUntil,
  }
}
