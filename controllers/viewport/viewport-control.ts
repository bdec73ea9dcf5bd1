import { createRef, type RefObject } from 'react'
import type { View } from 'react-native'
import { makeMutable } from 'react-native-reanimated'
import type { StoreApi } from 'zustand'
import { shallow } from 'zustand/shallow'

import type { Point, Size } from '@/@types/geometry'
import type { PageColumn, Position, Scene } from '@/@types/viewport'
import type { LiveScene, MotionValues } from '@/controllers/viewport/motion'
import { createNeighbourGate } from '@/controllers/viewport/neighbour-gate'
import { createScrubber } from '@/controllers/viewport/scrubber'
import {
  createViewStateStore,
  type ViewState,
  viewStateOf,
} from '@/controllers/viewport/view-state.store'
import { layoutAround } from '@/utils/viewport/page-layout.helpers'
import {
  lifted,
  sceneAt,
  scrolled,
  topOfPage,
  withLayout,
} from '@/utils/viewport/scene-moves.helpers'
import { sharpSpeed } from '@/utils/viewport/sharp-speed.helpers'

/** Pages that the reader may stray from the layout's middle before it follows. */
const LAYOUT_DRIFT = 12

export interface ViewportSetup {
  column: PageColumn
  start: Position
  /** A guess, so that the first render has pages. `resize` corrects it. */
  view: Size
  headroom?: number
  /** Hears of every jump and stop, and twice a second in motion. */
  onPosition: (position: Position) => void
  /** Hears of the place that a jump has left. */
  onLeave: (position: Position) => void
}

/** React's side of one viewport. Gestures move it through `motion`. */
export interface ViewportControl {
  column: PageColumn
  element: RefObject<View | null>
  motion: MotionValues
  viewState: StoreApi<ViewState>
  scene: () => Scene
  goTo: (position: Position) => void
  /** Goes there, and adds the place left to the history. So does `goToPage`. */
  jumpTo: (position: Position) => void
  goToPage: (page: number) => void
  /** Passes over a page in a slider drag, which `goToPage` ends. */
  scrub: (page: number) => void
  /** Takes a slider drag back, to where it began. */
  cancelScrub: () => void
  scrollBy: (by: Point) => void
  /** Says that a page is sharp, so that its neighbours may start. */
  releaseNeighbours: () => void
  /** Keeps the place at the top of the view. */
  resize: (view: Size, lift?: number) => void
  setHeadroom: (pixels: number) => void
  setFootroom: (pixels: number) => void
  setOverhang: (points: number) => void
  /** Takes or gives back the top bar's room, even in mid-fling. */
  setLift: (pixels: number) => void
  /** Follows the column's sizes. Returns the way to stop. */
  connect: () => () => void
}

export const createViewportControl = ({
  column,
  start,
  view,
  headroom,
  onPosition,
  onLeave,
}: ViewportSetup): ViewportControl => {
  // On a phone the UI thread's scene and this copy are each briefly behind.
  let known: LiveScene = {
    ...sceneAt(column, start, view, { headroom }),
    jump: 0,
  }
  let previewOnly = false
  let layoutMiddle = known.position.page
  // The last jump's target until the reader moves, free of this view's limits.
  let target: Position | null = start
  let connected = true
  const viewState = createViewStateStore(column, known)
  const live = makeMutable(known)
  const scrubber = createScrubber((page) =>
    show(topOfPage(known.position, page), true),
  )
  const neighbours = createNeighbourGate(viewState, () => publish())

  const publish = (): void => {
    const seen = viewStateOf(column, known, previewOnly, viewState.getState())
    const currentPage = scrubber.pendingPage() ?? seen.currentPage
    viewState.setState({ ...seen, currentPage })
    neighbours.releaseInTime()
    onPosition(known.position)
  }

  const scene = (): LiveScene => {
    const now = live.get()
    return now.jump === known.jump ? now : known
  }

  const layOutAgain = (): boolean => {
    layoutMiddle = known.position.page
    const layout = layoutAround(column, layoutMiddle)
    const { first, widths, heights } = known.layout
    const same =
      first === layout.first &&
      shallow(heights, layout.heights) &&
      shallow(widths, layout.widths)
    if (same) return false
    known = { ...known, ...withLayout(known, layout) }
    live.modify((value) => {
      'worklet'
      return { ...value, ...withLayout(value, layout) }
    })
    return true
  }

  const motion: MotionValues = {
    scene: live,
    animation: makeMutable(0),
    pinching: makeMutable(false),
    sharpUpTo: makeMutable(sharpSpeed(0)),
    watching: makeMutable(false),
    claimed: makeMutable(false),
    oneFingerScrolls: makeMutable(true),
    report: (position, isPreviewOnly, jump) => {
      if (!connected || jump !== known.jump) return
      if (target && shallow(position, known.position)) return
      target = null
      known = { ...known, position }
      previewOnly = isPreviewOnly
      const height = column.sizeOf(position.page).height * position.zoom
      motion.sharpUpTo.set(sharpSpeed(height, column.drawTime?.()))
      if (Math.abs(position.page - layoutMiddle) > LAYOUT_DRIFT) layOutAgain()
      publish()
      neighbours.releaseSoon()
    },
  }

  const show = (
    position: Position,
    isPreviewOnly: boolean,
    size = known.view,
  ): void => {
    if (!connected) return
    scrubber.dropPending()
    target = position
    known = {
      ...sceneAt(column, position, size, known),
      jump: known.jump + 1,
    }
    layoutMiddle = known.position.page
    previewOnly = isPreviewOnly
    motion.animation.set(0)
    live.set(known)
    publish()
  }
  const goTo = (position: Position): void => show(position, false)
  const jumpTo = (position: Position): void => {
    const left = scrubber.end() ?? scene().position
    goTo(position)
    if (!shallow(left, known.position)) onLeave(left)
  }

  return {
    column,
    element: createRef(),
    motion,
    viewState,
    scene,
    goTo,
    jumpTo,
    goToPage: (page) =>
      jumpTo(topOfPage(scene().position, page, known.headroom)),
    scrub: (page) => {
      scrubber.passOver(page, () => scene().position)
      viewState.setState({ currentPage: page })
    },
    cancelScrub: () => {
      const began = scrubber.end()
      if (began) goTo(began)
    },
    scrollBy: (by) => goTo(scrolled(scene(), by).position),
    releaseNeighbours: neighbours.releaseSoon,
    resize: (size, lift = known.lift) => {
      // A screen that is covered measures nothing in the browser.
      if (size.width <= 0 || size.height <= 0) return
      if (shallow(size, known.view) && lift === known.lift) return
      known = { ...known, lift }
      show(target ?? scene().position, false, size)
    },
    setHeadroom: (pixels) => {
      if (pixels === known.headroom) return
      known = { ...known, headroom: pixels }
      goTo(scene().position)
    },
    setFootroom: (footroom) => {
      known = { ...known, footroom }
      goTo(scene().position)
    },
    setOverhang: (overhang) => {
      if (overhang === known.overhang) return
      known = { ...known, overhang }
      live.modify((value) => {
        'worklet'
        return { ...value, overhang }
      })
    },
    setLift: (pixels) => {
      if (pixels === known.lift) return
      known = { ...known, ...lifted(scene(), pixels) }
      target = null
      live.modify((value) => {
        'worklet'
        return { ...value, ...lifted(value, pixels) }
      })
      publish()
    },
    connect: () => {
      connected = true
      const stop = column.onSizesChanged(() => {
        if (layOutAgain()) publish()
      })
      if (layOutAgain()) publish()
      neighbours.releaseInTime()
      return () => {
        stop()
        neighbours.stop()
        scrubber.dropPending()
        onPosition(scene().position)
        motion.animation.set(0)
        motion.pinching.set(false)
        connected = false
      }
    },
  }
}
