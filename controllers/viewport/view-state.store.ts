import { createStore, type StoreApi } from 'zustand'
import { shallow } from 'zustand/shallow'

import type { PageColumn, PageView, Scene } from '@/@types/viewport'
import { zoomOf } from '@/utils/viewport/fit.helpers'
import {
  areaInView,
  currentPage,
  visibleRange,
  windowRange,
} from '@/utils/viewport/page-window.helpers'

/** What React shows of one viewport. */
export interface ViewState {
  pages: PageView[]
  currentPage: number
  /** The current page's zoom when the view last settled. */
  zoom: number
  /** Visible pages have just started to draw, and the neighbours are held back. */
  neighboursWait: boolean
}

/** Keeps the old object where nothing in it changed, so that React skips it. */
const kept = <Value>(old: Value | undefined, fresh: Value): Value =>
  old !== undefined && shallow(old, fresh) ? old : fresh

export const viewStateOf = (
  column: PageColumn,
  scene: Scene,
  previewOnly: boolean,
  before?: ViewState,
): ViewState => {
  const current = currentPage(scene)
  const seen = visibleRange(scene)
  const { first, last } = windowRange(seen, column.pageCount)

  const oldView = (page: number): PageView | undefined =>
    before?.pages.find((each) => each.page === page)

  const viewOf = (page: number): PageView => {
    const old = oldView(page)
    const zoom = previewOnly && old ? old.zoom : zoomOf(scene, page)
    const size = kept(old?.size, column.sizeOf(page))
    const visible = page >= seen.first && page <= seen.last
    const wanted = visible
      ? (areaInView(scene, page) ?? { x: 0, y: 0, ...size })
      : null
    // A whiteboard has no paper beyond its area, so that keeps up at any pace.
    const waits = visible && previewOnly && !column.endless
    const area = waits && old?.area ? old.area : kept(old?.area, wanted)
    return kept(old, { page, size, zoom, visible, previewOnly, area })
  }

  const startsDrawing = ({ page, zoom }: PageView): boolean =>
    oldView(page)?.previewOnly !== false || oldView(page)?.zoom !== zoom

  const views = Array.from({ length: last - first + 1 }, (_, index) =>
    viewOf(first + index),
  )
  const neighboursWait =
    !previewOnly &&
    (before?.neighboursWait ||
      views.some((view) => view.visible && startsDrawing(view)))
  const pages = views.flatMap((view) => {
    if (view.visible || !neighboursWait || !startsDrawing(view)) return view
    const old = oldView(view.page)
    return old ? kept(old, { ...view, previewOnly: true }) : []
  })
  return {
    pages: kept(before?.pages, pages),
    currentPage: current,
    zoom: previewOnly && before ? before.zoom : zoomOf(scene, current),
    neighboursWait,
  }
}

export const createViewStateStore = (
  column: PageColumn,
  scene: Scene,
): StoreApi<ViewState> => createStore(() => viewStateOf(column, scene, false))
