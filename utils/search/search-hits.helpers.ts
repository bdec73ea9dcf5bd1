import type { Rect } from '@/@types/geometry'
import type { PageGlyphs, SearchHit } from '@/@types/pdf/page-text'
import type { PageColumn, Position, Scene } from '@/@types/viewport'
import { findHits } from '@/utils/search/search-pattern.helpers'
import { lineBoxes } from '@/utils/text/text-boxes.helpers'
import { centreLineOf, zoomOf } from '@/utils/viewport/fit.helpers'
import { pageBox } from '@/utils/viewport/scene.helpers'
import { sceneAt } from '@/utils/viewport/scene-moves.helpers'

/** A search keeps one count for each page, and this for a page that it has yet to read. */
export const UNREAD = -1

const EDGE_PIXELS = 12

/** The next or previous hit, wrapping. Null where there is none, or an unread page comes first. */
export const hitBeside = (
  counts: Int32Array,
  from: SearchHit,
  direction: 1 | -1,
): SearchHit | null => {
  if (counts[from.page] === UNREAD) return null
  const onPage = from.onPage + direction
  if (onPage >= 0 && onPage < counts[from.page]) return { ...from, onPage }
  for (let step = 1; step <= counts.length; step++) {
    const page = (from.page + step * direction + counts.length) % counts.length
    if (counts[page] === UNREAD) return null
    if (counts[page] > 0)
      return { page, onPage: direction === 1 ? 0 : counts[page] - 1 }
  }
  return null
}

/** For each page, how many of the hits found so far come before it. The last entry is their total. */
export const runningTotals = (counts: Int32Array): Int32Array => {
  const totals = new Int32Array(counts.length + 1)
  for (let page = 0; page < counts.length; page++)
    totals[page + 1] = totals[page] + Math.max(counts[page], 0)
  return totals
}

export const totalOf = (totals: Int32Array): number => totals[totals.length - 1]

export const indexOfHit = (totals: Int32Array, hit: SearchHit): number =>
  totals[hit.page] + hit.onPage

export const hitAtIndex = (totals: Int32Array, index: number): SearchHit => {
  let [page, after] = [0, totals.length - 1]
  while (after - page > 1) {
    const middle = (page + after) >> 1
    if (totals[middle] <= index) page = middle
    else after = middle
  }
  return { page, onPage: index - totals[page] }
}

/** For each hit on a page, a box for each of its lines. */
export const hitBoxes = (glyphs: PageGlyphs, pattern: RegExp): Rect[][] =>
  findHits(glyphs.text, pattern).map(({ start, end }) =>
    lineBoxes(glyphs, start, end),
  )

/** Brings boxes of a page into the top `clearHeight` pixels of the view. Null if they are there. */
export const positionShowing = (
  scene: Scene,
  { page, column, boxes }: { page: number; column: PageColumn; boxes: Rect[] },
  clearHeight: number,
): Position | null => {
  const { position, view } = scene
  const [first] = boxes
  if (!first) return { ...position, page, offsetY: 0 }

  const there = sceneAt(column, { ...position, page, offsetY: 0 }, view)
  const zoom = zoomOf(there, page)
  const centre = first.x + first.width / 2 - centreLineOf(there, page)
  const aside = centre * zoom - position.offsetX * position.zoom
  const fitsAcross =
    Math.abs(aside) + (first.width / 2) * zoom <= view.width / 2
  const top = pageBox(scene, page)?.y ?? Infinity
  const fitsDown = boxes.every(
    ({ y, height }) =>
      top + y * zoom >= EDGE_PIXELS &&
      top + (y + height) * zoom <= clearHeight - EDGE_PIXELS,
  )
  if (fitsAcross && fitsDown) return null
  const above = Math.max(clearHeight / zoom - first.height, 0) / 3
  return {
    ...position,
    ...(!fitsAcross && { offsetX: centre }),
    ...(!fitsDown && { page, offsetY: first.y - above }),
  }
}
