import type { Point, Rect } from '@/@types/geometry'
import type { PagePoint, Scene } from '@/@types/viewport'
import { PAGE_GAP } from '@/constants/viewport'
import {
  includesPage,
  pageAt,
  sizeIn,
  topIn,
} from '@/utils/viewport/page-layout.helpers'

/** The height in the strip of the view's top edge. */
export const viewTop = ({ layout, position }: Scene): number => {
  'worklet'
  return topIn(layout, position.page) + position.offsetY
}

/**
 * A page's box in the view's pixels, or null for a page far away. This is the
 * one transform: a page point p is at the box's corner plus p × zoom.
 */
export const pageBox = (scene: Scene, page: number): Rect | null => {
  'worklet'
  const { layout, view, position } = scene
  if (!includesPage(layout, page)) return null
  const { width, height } = sizeIn(layout, page)
  return {
    x: view.width / 2 - (position.offsetX + width / 2) * position.zoom,
    y: (topIn(layout, page) - viewTop(scene)) * position.zoom,
    width: width * position.zoom,
    height: height * position.zoom,
  }
}

/** A point of the view in the points of a page nearby. */
export const pointOnPage = (
  scene: Scene,
  page: number,
  point: Point,
): PagePoint => {
  'worklet'
  const box = pageBox(scene, page) as Rect
  const { zoom } = scene.position
  return { page, x: (point.x - box.x) / zoom, y: (point.y - box.y) / zoom }
}

/** A point of the view in the points of the page nearest to it. */
export const pointUnder = (scene: Scene, point: Point): PagePoint => {
  'worklet'
  const y = viewTop(scene) + point.y / scene.position.zoom
  return pointOnPage(scene, pageAt(scene.layout, y + PAGE_GAP / 2), point)
}
