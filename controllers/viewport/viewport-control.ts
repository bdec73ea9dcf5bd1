import { createRef, type RefObject } from 'react'
import type { View } from 'react-native'
import { makeMutable } from 'react-native-reanimated'
import { scheduleOnUI } from 'react-native-worklets'
import type { StoreApi } from 'zustand'
import { shallow } from 'zustand/shallow'

import type { Point, Size } from '@/@types/geometry'
import type { PageColumn, Position, Scene } from '@/@types/viewport'
import {
  glideToZoom,
  type LiveScene,
  type MotionValues,
} from '@/controllers/viewport/motion'
import {
  createViewStateStore,
  type ViewState,
  viewStateOf,
} from '@/controllers/viewport/view-state.store'
import { layoutAround } from '@/utils/viewport/page-layout.helpers'
import { currentPage } from '@/utils/viewport/page-window.helpers'
import { pointUnder } from '@/utils/viewport/scene.helpers'
import {
  allowedZoom,
  fittedZoom,
  openingPosition,
  sceneAt,
  scrolled,
  topOfPage,
  withLayout,
  zoomed,
} from '@/utils/viewport/scene-moves.helpers'

/** Pages that the reader may stray from the layout's middle before it follows. */
const LAYOUT_DRIFT = 12
const DOUBLE_TAP_FACTOR = 2
/** Milliseconds between the jumps of a slider drag: time for a preview to show. */
const SCRUB_EVERY = 100
/** Milliseconds by which visible pages start before their neighbours. */
const NEIGHBOUR_DELAY = 50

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
  scrollBy: (by: Point) => void
  /** Sets a zoom, or fits the current page, and stays on that page. */
  zoomTo: (zoom: number | 'fit') => void
  /** Fits the page under a point or, if it is fitted, zooms in on that point. */
  toggleZoom: (focus: Point) => void
  resize: (view: Size) => void
  setHeadroom: (pixels: number) => void
  setOverhang: (points: number) => void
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
  let known: LiveScene = { ...sceneAt(column, start, view, headroom), jump: 0 }
  let previewOnly = false
  let layoutMiddle = known.position.page
  // The last jump's target until the reader moves, free of this view's limits.
  let target: Position | null = start
  let scrubbed: number | null = null
  let scrubTimer: ReturnType<typeof setTimeout> | undefined
  let scrubStart: Position | null = null
  let neighbourTimer: ReturnType<typeof setTimeout> | undefined
  let connected = true
  const viewState = createViewStateStore(column, known)
  const live = makeMutable(known)

  const releaseNeighboursSoon = (): void => {
    if (!viewState.getState().neighboursWait) return
    neighbourTimer ??= setTimeout(() => {
      neighbourTimer = undefined
      viewState.setState({ neighboursWait: false })
      publish()
    }, NEIGHBOUR_DELAY)
  }

  const publish = (): void => {
    const seen = viewStateOf(column, known, previewOnly, viewState.getState())
    viewState.setState({ ...seen, currentPage: scrubbed ?? seen.currentPage })
    releaseNeighboursSoon()
    onPosition(known.position)
  }

  const scene = (): LiveScene => {
    const now = live.get()
    return now.jump === known.jump ? now : known
  }

  const layOutAgain = (): boolean => {
    layoutMiddle = known.position.page
    const layout = layoutAround(column, layoutMiddle)
    const { first, tops, widths } = known.layout
    const same =
      first === layout.first &&
      shallow(tops, layout.tops) &&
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
    watching: makeMutable(false),
    claimed: makeMutable(false),
    oneFingerScrolls: makeMutable(true),
    report: (position, isPreviewOnly, jump) => {
      if (!connected || jump !== known.jump) return
      if (target && shallow(position, known.position)) return
      target = null
      known = { ...known, position }
      previewOnly = isPreviewOnly
      if (Math.abs(position.page - layoutMiddle) > LAYOUT_DRIFT) layOutAgain()
      publish()
    },
  }

  const show = (
    position: Position,
    isPreviewOnly: boolean,
    size: Size,
  ): void => {
    clearTimeout(scrubTimer)
    scrubbed = null
    target = position
    known = {
      ...sceneAt(column, position, size, known.headroom, known.overhang),
      jump: known.jump + 1,
    }
    layoutMiddle = known.position.page
    previewOnly = isPreviewOnly
    motion.animation.set(0)
    live.set(known)
    publish()
  }
  const goTo = (position: Position): void => show(position, false, known.view)
  const jumpTo = (position: Position): void => {
    const left = scrubStart ?? scene().position
    scrubStart = null
    goTo(position)
    if (!shallow(left, known.position)) onLeave(left)
  }

  const fitting = (page: number): Pick<Position, 'zoom' | 'fitWidth'> => {
    const fitWidth = column.sizeOf(page).width
    return { zoom: fittedZoom(known.view, fitWidth), fitWidth }
  }

  return {
    column,
    element: createRef(),
    motion,
    viewState,
    scene,
    goTo,
    jumpTo,
    goToPage: (page) => jumpTo(topOfPage(scene().position, page)),
    scrub: (page) => {
      scrubStart ??= scene().position
      if (scrubbed === null) {
        scrubTimer = setTimeout(() => {
          show(topOfPage(known.position, scrubbed ?? page), true, known.view)
        }, SCRUB_EVERY)
      }
      scrubbed = page
      viewState.setState({ currentPage: page })
    },
    scrollBy: (by) => goTo(scrolled(scene(), by).position),
    zoomTo: (zoom) => {
      if (zoom === 'fit' && column.endless)
        return jumpTo(openingPosition(column))
      const now = scene()
      const page = currentPage(now)
      const scale =
        zoom === 'fit'
          ? fitting(page)
          : { zoom: allowedZoom(now, zoom), fitWidth: null }
      const focus = { x: now.view.width / 2, y: 0 }
      const after = zoomed(now, scale, focus, focus)
      const strayed = currentPage(after) !== page
      goTo(strayed ? topOfPage(after.position, page) : after.position)
    },
    toggleZoom: (focus) => {
      const now = scene()
      const fit = fitting(pointUnder(now, focus).page)
      const zoom = allowedZoom(now, fit.zoom * DOUBLE_TAP_FACTOR)
      const isFitted = Math.abs(now.position.zoom / fit.zoom - 1) < 0.05
      const scale = isFitted ? { zoom, fitWidth: null } : fit
      scheduleOnUI(glideToZoom, motion, scale, focus)
    },
    resize: (size) => {
      // A screen that is covered measures nothing in the browser.
      if (size.width * size.height === 0 || shallow(size, known.view)) return
      show(target ?? scene().position, false, size)
    },
    setHeadroom: (pixels) => {
      if (pixels === known.headroom) return
      known = { ...known, headroom: pixels }
      goTo(scene().position)
    },
    setOverhang: (overhang) => {
      if (overhang === (known.overhang ?? 0)) return
      known = { ...known, overhang }
      live.modify((value) => {
        'worklet'
        return { ...value, overhang }
      })
    },
    connect: () => {
      connected = true
      const stop = column.onSizesChanged(() => {
        if (layOutAgain()) publish()
      })
      if (layOutAgain()) publish()
      releaseNeighboursSoon()
      return () => {
        stop()
        clearTimeout(neighbourTimer)
        neighbourTimer = undefined
        clearTimeout(scrubTimer)
        onPosition(scene().position)
        motion.animation.set(0)
        motion.pinching.set(false)
        connected = false
      }
    },
  }
}
