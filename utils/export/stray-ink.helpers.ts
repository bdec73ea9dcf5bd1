import type { Rect, Size } from '@/@types/geometry'
import type { Stroke } from '@/@types/ink'
import { PAGE_GAP } from '@/constants/viewport'
import {
  boundsOf,
  centreOf,
  distanceTo,
  leastBy,
} from '@/utils/common/rect.helpers'
import { boxOf } from '@/utils/ink/stroke-geometry.helpers'

/** A page, and where it lies in the points of the page that stores a stroke. */
export interface Paper extends Rect {
  page: number
}

export const wholePage = ({ width, height }: Size): Rect => ({
  x: 0,
  y: 0,
  width,
  height,
})

/** The page above or below. Pages lie centred in a column. */
export const paperNextTo = (from: Paper, way: 1 | -1, size: Size): Paper => ({
  page: from.page + way,
  x: from.x + (from.width - size.width) / 2,
  y: from.y + way * (PAGE_GAP + (way > 0 ? from.height : size.height)),
  width: size.width,
  height: size.height,
})

const touches = (paper: Rect, { points }: Stroke): boolean =>
  points.some((point) => distanceTo(paper, point) === 0)

/** A stroke on each page that shows it, or else on the nearest one. */
export const placeStroke = (stroke: Stroke, papers: Paper[]): Stroke[] => {
  const movedTo = ({ page, x, y }: Paper): Stroke => ({
    ...stroke,
    pageIndex: page,
    points: stroke.points.map((at) => ({ ...at, x: at.x - x, y: at.y - y })),
  })
  const touched = papers.filter((paper) => touches(paper, stroke))
  if (touched.length > 0) return touched.map(movedTo)
  const middle = centreOf(boxOf(stroke))
  const nearest = leastBy(papers, (paper) =>
    distanceTo({ ...paper, x: middle.x }, middle),
  )
  return [movedTo(nearest)]
}

/** What a page must grow to, so that ink which lies wholly off it can be seen. */
export const widenedFor = (size: Size, strokes: Stroke[]): Rect | null => {
  const paper = wholePage(size)
  const beside = strokes.filter((stroke) => !touches(paper, stroke))
  return beside.length > 0 ? boundsOf([paper, ...beside.map(boxOf)]) : null
}
