import type { Point, Size } from '@/@types/geometry'
import type { PageColumn, PageLayout, Position, Scene } from '@/@types/viewport'
import {
  END_CLEARANCE,
  FIT_MARGIN,
  MAX_ZOOM,
  PAGE_GAP,
} from '@/constants/viewport'
import { clamp } from '@/utils/common/number.helpers'
import {
  lastPageIn,
  layoutAround,
  pageAt,
  sizeIn,
  topIn,
} from '@/utils/viewport/page-layout.helpers'
import { currentPage, visibleRange } from '@/utils/viewport/page-window.helpers'
import { viewTop } from '@/utils/viewport/scene.helpers'

export const fittedZoom = (view: Size, width: number): number => {
  'worklet'
  return Math.min(Math.max(view.width - 2 * FIT_MARGIN, 1) / width, MAX_ZOOM)
}

/** Zooming out stops at half the fitted size, but always reaches 100%. */
export const allowedZoom = (scene: Scene, zoom: number): number => {
  'worklet'
  const { width } = sizeIn(scene.layout, currentPage(scene))
  const half = fittedZoom(scene.view, width) / 2
  return clamp(zoom, Math.min(half, 1, scene.position.zoom), MAX_ZOOM)
}

/** How far sideways the view can go before it passes every visible page's edge. */
const sideReach = (scene: Scene): number => {
  'worklet'
  const { first, last } = visibleRange(scene)
  let widest = 0
  for (let page = first; page <= last; page++) {
    widest = Math.max(widest, sizeIn(scene.layout, page).width)
  }
  widest += 2 * (scene.overhang ?? 0)
  const shown = (scene.view.width - 2 * FIT_MARGIN) / scene.position.zoom
  return widest - shown > 0.01 ? (widest - shown) / 2 : 0
}

/**
 * Keeps a position inside the document and names it by the page at the top.
 * The last page can always reach the top, so that every page can be jumped to.
 */
const placed = (scene: Scene, wanted: Position, slack: number): Scene => {
  'worklet'
  const { layout, view, headroom, overhang = 0 } = scene
  if (layout.endless) return { ...scene, position: wanted }
  const last = lastPageIn(layout)
  const shown = (view.height - END_CLEARANCE) / wanted.zoom
  const end =
    topIn(layout, last) +
    Math.max(0, sizeIn(layout, last).height + overhang - shown)
  const asked = viewTop({ ...scene, position: wanted })
  const start = -PAGE_GAP - overhang - headroom / wanted.zoom
  const top = clamp(asked, start, end)
  const page = pageAt(layout, top)
  const unmoved = top === asked && page === wanted.page
  const offsetY = unmoved ? wanted.offsetY : top - topIn(layout, page)
  const position = { ...wanted, page, offsetY }
  const reach = Math.max(sideReach({ ...scene, position }), slack)
  const offsetX = reach > 0 ? clamp(wanted.offsetX, -reach, reach) : 0
  return { ...scene, position: { ...position, offsetX } }
}

/** Moves the view by pixels. */
export const scrolled = (scene: Scene, by: Point): Scene => {
  'worklet'
  const { offsetX, offsetY, zoom } = scene.position
  // Once a wide page has scrolled away, the view drifts back to the centre.
  const slack = Math.abs(offsetX) - Math.abs(by.y) / zoom
  return placed(
    scene,
    {
      ...scene.position,
      offsetX: offsetX + by.x / zoom,
      offsetY: offsetY + by.y / zoom,
    },
    slack,
  )
}

/** Zooms so that what was under `from` comes to lie under `to`. */
export const zoomed = (
  scene: Scene,
  scale: Pick<Position, 'zoom' | 'fitWidth'>,
  from: Point,
  to: Point,
): Scene => {
  'worklet'
  const { page, offsetX, offsetY, zoom: before } = scene.position
  const { zoom, fitWidth } = scale
  const middle = scene.view.width / 2
  return placed(
    scene,
    {
      page,
      zoom,
      fitWidth,
      offsetX: offsetX + (from.x - middle) / before - (to.x - middle) / zoom,
      offsetY: offsetY + from.y / before - to.y / zoom,
    },
    0,
  )
}

/** The same place, named by the page being read and not by the one at the top. */
export const fromCurrentPage = (scene: Scene): Position => {
  'worklet'
  const { layout, position } = scene
  const page = currentPage(scene)
  const between = topIn(layout, page) - topIn(layout, position.page)
  return { ...position, page, offsetY: position.offsetY - between }
}

/** Takes a new layout, and holds the page being read still on the screen. */
export const withLayout = (scene: Scene, layout: PageLayout): Scene => {
  'worklet'
  const held = fromCurrentPage(scene)
  const page = clamp(held.page, layout.first, lastPageIn(layout))
  return placed({ ...scene, layout }, { ...held, page }, Math.abs(held.offsetX))
}

export const topOfPage = (from: Position, page: number): Position => ({
  ...from,
  page,
  offsetY: page === 0 ? -PAGE_GAP : 0,
})

/** The top of the first page, fitted to the width. */
export const openingPosition = (column: PageColumn): Position => ({
  page: 0,
  offsetX: 0,
  offsetY: -PAGE_GAP,
  zoom: 1,
  fitWidth: column.sizeOf(0).width,
})

/** Shows a stored position in a view of any size. */
export const sceneAt = (
  column: PageColumn,
  position: Position,
  view: Size,
  headroom = 0,
  overhang = 0,
): Scene => {
  const page = clamp(position.page, 0, column.pageCount - 1)
  const zoom =
    position.fitWidth === null
      ? position.zoom
      : fittedZoom(view, position.fitWidth)
  const wanted = { ...position, page, zoom }
  const layout = layoutAround(column, page)
  const scene = { position: wanted, layout, view, headroom, overhang }
  return placed(scene, wanted, 0)
}
