import type { Point } from '@/@types/geometry'
import type {
  PageBox,
  PageColumn,
  PageLayout,
  Position,
  Scale,
  Scene,
} from '@/@types/viewport'
import {
  END_CLEARANCE,
  FIT_MARGIN,
  MAX_ZOOM,
  PAGE_GAP,
} from '@/constants/viewport'
import { clamp } from '@/utils/common/number.helpers'
import { centreLineOf, widthZoom, zoomOf } from '@/utils/viewport/fit.helpers'
import {
  lastPageIn,
  layoutAround,
  sizeIn,
} from '@/utils/viewport/page-layout.helpers'
import { currentPage, visibleRange } from '@/utils/viewport/page-window.helpers'
import { pageAt, pageBox, pointUnder } from '@/utils/viewport/scene.helpers'

/** Zooming out stops at half the fitted size, but always reaches 100%. */
export const allowedZoom = (scene: Scene, zoom: number): number => {
  'worklet'
  const page = currentPage(scene)
  const least = Math.min(widthZoom(scene, page) / 2, 1, zoomOf(scene, page))
  return clamp(zoom, least, MAX_ZOOM)
}

const withPosition = (scene: Scene, change: Partial<Position>): Scene => {
  'worklet'
  const position = { ...scene.position, ...change }
  position.zoom = zoomOf({ ...scene, position }, position.page)
  return { ...scene, position }
}

/** The same view, with its position given in another page's points. */
const anchoredAt = (scene: Scene, page: number): Scene => {
  'worklet'
  const { position } = scene
  if (page === position.page) return scene
  const { y, zoom } = pageBox(scene, page) as PageBox
  const offsetX = position.offsetX * (position.zoom / zoom)
  return withPosition(scene, { page, offsetX, offsetY: -y / zoom })
}

/** How far sideways the view can go before it passes every visible page's edge. */
const sideReach = (scene: Scene): number => {
  'worklet'
  const { first, last } = visibleRange(scene)
  let widest = 0
  for (let page = first; page <= last; page++) {
    const left = centreLineOf(scene, page)
    const side = Math.max(left, sizeIn(scene.layout, page).width - left)
    widest = Math.max(widest, (side + scene.overhang) * zoomOf(scene, page))
  }
  const beyond = widest - scene.view.width / 2 + FIT_MARGIN
  return beyond > 0.01 ? beyond / scene.position.zoom : 0
}

/** The last page can always reach the top bar, so that every page can be jumped to. */
const stoppedAtEnd = (scene: Scene): Scene => {
  'worklet'
  const { layout, view, lift, overhang, footroom } = scene
  const page = lastPageIn(layout)
  if (pageAt(scene, lift) < page) return scene
  const { y, height, zoom } = pageBox(scene, page) as PageBox
  const bottom = height + overhang * zoom
  const clearance = Math.max(END_CLEARANCE, footroom)
  const highest = Math.min(lift, view.height - clearance - bottom)
  if (y >= highest) return scene
  return withPosition(anchoredAt(scene, page), { offsetY: 0 - highest / zoom })
}

/** Keeps a position inside the document and names it by the page at the top. */
const placed = (wanted: Scene, slack: number): Scene => {
  'worklet'
  if (wanted.layout.endless) return wanted
  const stopped = stoppedAtEnd(wanted)
  const scene = anchoredAt(stopped, pageAt(stopped, 0))
  const { headroom, lift, overhang, position } = scene
  const start = -PAGE_GAP - overhang - (headroom + lift) / position.zoom
  const offsetY = Math.max(position.offsetY, start)
  const reach = Math.max(sideReach(withPosition(scene, { offsetY })), slack)
  const offsetX = reach > 0 ? clamp(position.offsetX, -reach, reach) : 0
  return withPosition(scene, { offsetX, offsetY })
}

/** Moves the view by pixels. */
export const scrolled = (scene: Scene, by: Point): Scene => {
  'worklet'
  const { offsetX, offsetY, zoom, fit } = scene.position
  // Once a wide page has scrolled away, the view drifts back to the centre.
  const slack = Math.max(Math.abs(offsetX) - Math.abs(by.y) / zoom, 0)
  // So does fitted text, which only a sideways drag moves off the centre.
  const centres =
    fit !== null && !scene.layout.endless && Math.abs(by.y) > Math.abs(by.x)
  const moved = withPosition(scene, {
    offsetX: centres ? Math.sign(offsetX) * slack : offsetX + by.x / zoom,
    offsetY: offsetY + by.y / zoom,
  })
  return placed(moved, slack)
}

/** Zooms so that what was under `from` comes to lie under `to`. A new fit is centred. */
export const zoomed = (
  scene: Scene,
  { zoom, fit }: Scale,
  from: Point,
  to: Point,
): Scene => {
  'worklet'
  const { page, x, y } = pointUnder(scene, from)
  const scaled = withPosition(scene, { page, zoom, fit })
  const after = scaled.position.zoom
  const aside = (to.x - scene.view.width / 2) / after
  const centres = fit !== null && !scene.layout.endless
  const offsetX = centres ? 0 : x - centreLineOf(scaled, page) - aside
  return placed(withPosition(scaled, { offsetX, offsetY: y - to.y / after }), 0)
}

/** Lets the view grow upwards or shrink back, and holds the pages still on the screen. */
export const lifted = (scene: Scene, lift: number): Scene => {
  'worklet'
  const { view, position } = scene
  const by = lift - scene.lift
  const grown = { ...scene, lift, view: { ...view, height: view.height + by } }
  const offsetY = position.offsetY - by / position.zoom
  return placed(withPosition(grown, { offsetY }), Math.abs(position.offsetX))
}

/** The same place, named by the page being read and not by the one at the top. */
export const fromCurrentPage = (scene: Scene): Position => {
  'worklet'
  return anchoredAt(scene, currentPage(scene)).position
}

/** Takes a new layout, and holds the page being read still on the screen. */
export const withLayout = (scene: Scene, layout: PageLayout): Scene => {
  'worklet'
  const held = fromCurrentPage(scene)
  const page = clamp(held.page, layout.first, lastPageIn(layout))
  const moved = withPosition({ ...scene, layout }, { ...held, page })
  return placed(moved, Math.abs(held.offsetX))
}

/** A page's top, `headroom` pixels below the view's. */
export const topOfPage = (
  from: Position,
  page: number,
  headroom = 0,
): Position => ({
  ...from,
  page,
  offsetX: from.fit === null ? from.offsetX : 0,
  offsetY: (page === 0 ? -PAGE_GAP : 0) - headroom / from.zoom,
})

/** The top of the first page, fitted to the width. */
export const OPENING_POSITION: Position = {
  page: 0,
  offsetX: 0,
  offsetY: -PAGE_GAP,
  zoom: 1,
  fit: 'width',
}

/** Shows a stored position in a view of any size. */
export const sceneAt = (
  column: PageColumn,
  position: Position,
  view: Scene['view'],
  { headroom = 0, footroom = 0, overhang = 0, lift = 0 }: Partial<Scene> = {},
): Scene => {
  const page = clamp(position.page, 0, column.pageCount - 1)
  const layout = layoutAround(column, page)
  const scene = { position, layout, view, headroom, footroom, overhang, lift }
  return placed(withPosition(scene, { page }), 0)
}
