import type { Rect } from '@/@types/geometry'
import type { PageBox, Scene } from '@/@types/viewport'
import { NEIGHBOURS, PAGE_GAP } from '@/constants/viewport'
import { clamp } from '@/utils/common/number.helpers'
import { lastPageIn, sizeIn } from '@/utils/viewport/page-layout.helpers'
import { pageAt, pageBox } from '@/utils/viewport/scene.helpers'

/** A large page's area grows in cells of this many pixels, a margin ahead. */
const AREA_CELL = 256
const AREA_MARGIN = 64
const PAGES_AHEAD = 2

export interface PageRange {
  first: number
  last: number
}

export const visibleRange = (scene: Scene): PageRange => {
  'worklet'
  const first = pageAt(scene, PAGE_GAP * scene.position.zoom)
  return { first, last: Math.max(first, pageAt(scene, scene.view.height)) }
}

/** The top page while half of it, or half a view of it, shows; then the next. */
export const currentPage = ({ layout, position, view }: Scene): number => {
  'worklet'
  const { height } = sizeIn(layout, position.page)
  const enough = Math.min(height, view.height / position.zoom) / 2
  return height - position.offsetY >= enough
    ? position.page
    : Math.min(position.page + 1, lastPageIn(layout))
}

/**
 * The visible pages and one each side. It follows the position alone, since on
 * a phone every page that enters it is a new native view.
 */
export const windowRange = (
  visible: PageRange,
  pageCount: number,
): PageRange => {
  const span = visible.last - visible.first + NEIGHBOURS
  const wanted = visible.first - NEIGHBOURS / 2
  const first = clamp(wanted, 0, Math.max(0, pageCount - 1 - span))
  return { first, last: Math.min(first + span, pageCount - 1) }
}

/** 1 where the view has scrolled onwards, -1 backwards, and 0 after a jump or a zoom. */
export const headingOf = (before: PageRange, now: PageRange): number => {
  if (now.first > before.last + 1 || now.last < before.first - 1) return 0
  const [top, bottom] = [now.first - before.first, now.last - before.last]
  return Math.sign(Math.sign(top) + Math.sign(bottom))
}

/** The pages that enter the window next on this heading. */
export const pagesAhead = (
  visible: PageRange,
  heading: number,
  pageCount: number,
): number[] => {
  if (heading === 0) return []
  const edge = windowRange(visible, pageCount)[heading > 0 ? 'last' : 'first']
  return Array.from(
    { length: PAGES_AHEAD },
    (_, step) => edge + heading * (step + 1),
  ).filter((page) => page >= 0 && page < pageCount)
}

/**
 * The part of a visible page that should be sharp, or null for all of it.
 * A page up to about its size when fitted to the view's longer side is taken
 * whole, so that ordinary scrolling never changes what a page is asked for.
 */
export const areaInView = (scene: Scene, page: number): Rect | null => {
  'worklet'
  const { view, layout } = scene
  const box = pageBox(scene, page) as PageBox
  const side = Math.max(view.width, view.height)
  if (!layout.endless && box.width * box.height <= 1.5 * side * side)
    return null

  const size = sizeIn(layout, page)
  const cell = AREA_CELL / box.zoom
  const within = (cells: number, limit: number): number =>
    layout.endless ? cells * cell : clamp(cells * cell, 0, limit)
  const from = (corner: number, limit: number): number =>
    within(Math.floor((-corner - AREA_MARGIN) / AREA_CELL), limit)
  const to = (reach: number, limit: number): number =>
    within(Math.ceil((reach + AREA_MARGIN) / AREA_CELL), limit)
  const x = from(box.x, size.width)
  const y = from(box.y, size.height)
  return {
    x,
    y,
    width: to(view.width - box.x, size.width) - x,
    height: to(view.height - box.y, size.height) - y,
  }
}

/** Equal for two scenes that need the same from React. */
export const visibleRangeKey = (scene: Scene, withAreas: boolean): string => {
  'worklet'
  const { first, last } = visibleRange(scene)
  let key = `${first} ${last} ${currentPage(scene)}`
  for (let page = first; withAreas && page <= last; page++) {
    const area = areaInView(scene, page)
    if (area) key += ` ${area.x} ${area.y} ${area.width} ${area.height}`
  }
  return key
}
