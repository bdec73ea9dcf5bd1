import { makeMutable, type SharedValue } from 'react-native-reanimated'
import { createStore, type StoreApi } from 'zustand'

import type { Point, Rect } from '@/@types/geometry'
import type {
  InkEdit,
  InkHistory,
  InkPage,
  InkSheet,
  Ruler,
  Trace,
  UndoWay,
} from '@/@types/ink'
import { strokesOn, useInkStore } from '@/controllers/stores/ink.store'
import type { ViewState } from '@/controllers/viewport/view-state.store'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { changeInk } from '@/services/ink/shown-ink.service'
import { canStep, nextStep, withEdit } from '@/utils/ink/ink-history.helpers'
import { includesPage } from '@/utils/viewport/page-layout.helpers'

/** What the lasso holds. Each edit of it makes a new one. */
export interface Selection {
  id: string
  strokeIds: Set<string>
  /** The box around the strokes, in the points of this page. */
  page: number
  box: Rect
  /** Page points by which a drag has moved it so far. */
  shift: SharedValue<Point>
}

/** Surfaces follow it without React. */
export type TraceStore = StoreApi<Trace | null>

export interface InkPaneState {
  /** What the eraser has done since it came down: shown, and not yet saved. */
  draft: InkEdit | null
  selection: Selection | null
  trails: { id: string; trace: TraceStore }[]
  /** Where the floating palette is open, in the view's pixels. */
  palette: Point | null
  rulerShown: boolean
}

interface InkPaneSetup {
  control: ViewportControl
  sheetOf: (page: number) => InkSheet
  onEdited: () => void
}

/** The ink of one viewport, for as long as that is on screen. */
export interface InkPane extends InkPaneSetup {
  state: StoreApi<InkPaneState>
  /** What is under the pen now. */
  trace: TraceStore
  ruler: SharedValue<Ruler>
}

export const createTraceStore = (): TraceStore =>
  createStore<Trace | null>(() => null)

export const createInkPane = (setup: InkPaneSetup): InkPane => ({
  ...setup,
  state: createStore<InkPaneState>(() => ({
    draft: null,
    selection: null,
    trails: [],
    palette: null,
    rulerShown: false,
  })),
  trace: createTraceStore(),
  ruler: makeMutable({ x: 0, y: 0, angle: 0, length: 0 }),
})

/** The visible pages and one on each side, whose ink may reach over the edge. */
export const pagesWithInk = (
  { pages }: ViewState,
  pageCount: number,
): number[] => {
  const near = pages.flatMap(({ page, visible }) =>
    visible ? [page - 1, page, page + 1] : [],
  )
  return [...new Set(near)].filter((page) => page >= 0 && page < pageCount)
}

export const inkInReach = ({ control, sheetOf }: InkPane): InkPage[] => {
  const { layout } = control.scene()
  return pagesWithInk(control.viewState.getState(), control.column.pageCount)
    .filter((page) => includesPage(layout, page))
    .map((page) => {
      const sheet = sheetOf(page)
      return { page, sheet, strokes: strokesOn(sheet) }
    })
}

const make = (pane: InkPane, edit: InkEdit, history: InkHistory): void => {
  void changeInk(edit).then((saved) => saved && pane.onEdited())
  useInkStore.setState({ history })
  pane.state.setState({ draft: null, selection: null })
}

export const editInk = (pane: InkPane, edit: InkEdit): void => {
  if (edit.removed.length + edit.added.length === 0) return
  make(pane, edit, withEdit(useInkStore.getState().history, edit))
}

const sheetsInView = ({ control, sheetOf }: InkPane): InkSheet[] =>
  control.viewState
    .getState()
    .pages.flatMap(({ page, visible }) => (visible ? sheetOf(page) : []))

export const canTakeStep = (pane: InkPane, way: UndoWay): boolean =>
  canStep(useInkStore.getState().history, way, sheetsInView(pane))

export const takeStep = (pane: InkPane, way: UndoWay): void => {
  const step = nextStep(useInkStore.getState().history, way, sheetsInView(pane))
  if (step) make(pane, step.edit, step.history)
}

export const togglePalette = ({ state }: InkPane, at: Point): void =>
  state.setState(({ palette }) => ({ palette: palette ? null : at }))
