import type { Point } from '@/@types/geometry'
import type { PageBox, PagePoint, Scene } from '@/@types/viewport'
import { PAGE_GAP } from '@/constants/viewport'
import { centreLineOf, zoomOf } from '@/utils/viewport/fit.helpers'
import {
  includesPage,
  lastPageIn,
  sizeIn,
} from '@/utils/viewport/page-layout.helpers'

/** Pixels from a page's top edge to the next page's. */
const pitchOf = (scene: Scene, page: number): number => {
  'worklet'
  return (sizeIn(scene.layout, page).height + PAGE_GAP) * zoomOf(scene, page)
}

/**
 * A page's box in the view's pixels, or null for a page far away. This is the
 * one transform: a page point p is at the box's corner plus p × the box's zoom.
 */
export const pageBox = (scene: Scene, page: number): PageBox | null => {
  'worklet'
  const { layout, view, position } = scene
  if (!includesPage(layout, page)) return null
  let y = -position.offsetY * position.zoom
  for (let at = position.page; at < page; at++) y += pitchOf(scene, at)
  for (let at = position.page; at > page; at--) y -= pitchOf(scene, at - 1)
  const { width, height } = sizeIn(layout, page)
  const zoom = zoomOf(scene, page)
  const centre = view.width / 2 - position.offsetX * position.zoom
  const x = centre - centreLineOf(scene, page) * zoom
  return { x, y, width: width * zoom, height: height * zoom, zoom }
}

/** The page at a height in the view. A gap belongs to the page above it. */
export const pageAt = (scene: Scene, y: number): number => {
  'worklet'
  const { layout, position } = scene
  let page = position.page
  let below = y + position.offsetY * position.zoom
  if (below < 0) {
    while (below < 0 && page > layout.first) below += pitchOf(scene, --page)
    return page
  }
  while (page < lastPageIn(layout) && below >= pitchOf(scene, page))
    below -= pitchOf(scene, page++)
  return page
}

/** A point of the view in the points of a page nearby. */
export const pointOnPage = (
  scene: Scene,
  page: number,
  point: Point,
): PagePoint => {
  'worklet'
  const { x, y, zoom } = pageBox(scene, page) as PageBox
  return { page, x: (point.x - x) / zoom, y: (point.y - y) / zoom }
}

/** A point of a page nearby in the view's pixels. */
export const pointInView = (scene: Scene, page: number, at: Point): Point => {
  'worklet'
  const { x, y, zoom } = pageBox(scene, page) as PageBox
  return { x: x + at.x * zoom, y: y + at.y * zoom }
}

/** A point of the view in the points of the page nearest to it. */
export const pointUnder = (scene: Scene, point: Point): PagePoint => {
  'worklet'
  const halfGap = (PAGE_GAP / 2) * zoomOf(scene, pageAt(scene, point.y))
  return pointOnPage(scene, pageAt(scene, point.y + halfGap), point)
}
