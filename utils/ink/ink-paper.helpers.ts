import type { Point, Size } from '@/@types/geometry'
import type { InkPoint, Line, PagePiece } from '@/@types/ink'
import type { PageColumn, Scene } from '@/@types/viewport'
import { centreOf } from '@/utils/common/rect.helpers'
import {
  boxAround,
  boxOf,
  boxOfLines,
  cornersOf,
  partWay,
  rounded,
} from '@/utils/ink/stroke-geometry.helpers'
import { sizeIn } from '@/utils/viewport/page-layout.helpers'
import { pointOnPage, pointUnder } from '@/utils/viewport/scene.helpers'

/** A point of the view in the points of a page. */
export const onPage = (scene: Scene, page: number, at: InkPoint): InkPoint =>
  rounded({ ...pointOnPage(scene, page, at), pressure: at.pressure })

/** The shares of the way along a segment at which it enters and leaves a page. */
const spanOnPage = (
  from: Point,
  to: Point,
  { width, height }: Size,
): [number, number] | null => {
  let [enters, leaves] = [0, 1]
  for (const [start, by, end] of [
    [from.x, to.x - from.x, width],
    [from.y, to.y - from.y, height],
  ]) {
    if (by === 0) {
      if (start < 0 || start > end) return null
      continue
    }
    const edges = [-start / by, (end - start) / by]
    enters = Math.max(enters, Math.min(...edges))
    leaves = Math.min(leaves, Math.max(...edges))
  }
  return enters < leaves ? [enters, leaves] : null
}

const clippedTo = (size: Size, points: InkPoint[]): InkPoint[][] => {
  const pieces: InkPoint[][] = []
  let onPaper = false
  points.forEach((to, index) => {
    const from = points[index - 1] ?? to
    const span = spanOnPage(from, to, size)
    if (span) {
      if (!onPaper) pieces.push(index > 0 ? [partWay(from, to, span[0])] : [])
      pieces[pieces.length - 1].push(partWay(from, to, span[1]))
    }
    onPaper = span?.[1] === 1
  })
  return pieces
}

/**
 * What a pen's path through the view leaves on each page. The desk takes no ink,
 * so a page's ink goes wherever that page goes.
 */
export const piecesOnPaper = (scene: Scene, path: InkPoint[]): PagePiece[] => {
  const [first, last] = cornersOf(boxAround(path, 0)).map(
    (corner) => pointUnder(scene, corner).page,
  )
  const pieces: PagePiece[] = []
  for (let page = first; page <= last; page++) {
    const whole = path.map((at) => onPage(scene, page, at))
    const parts = scene.layout.endless
      ? [whole]
      : clippedTo(sizeIn(scene.layout, page), whole)
    for (const points of parts) pieces.push({ page, points })
  }
  return pieces
}

/**
 * Points by which a page's lines reach past the column of pages. Only those count
 * whose middle is out there: 0.1.0 drew them, or the lasso left them by a narrow page.
 */
export const overhangOf = (
  column: PageColumn,
  page: number,
  lines: Line[],
): number => {
  const { width, height } = column.sizeOf(page)
  const isLast = page === column.pageCount - 1
  const beyond = ({ x, y }: Point): number =>
    Math.max(0, -x, x - width, page === 0 ? -y : 0, isLast ? y - height : 0)
  const strays = lines.filter((line) => beyond(centreOf(boxOf(line))) > 0)
  if (strays.length === 0) return 0
  return Math.max(...cornersOf(boxOfLines(strays)).map(beyond))
}
