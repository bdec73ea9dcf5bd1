import type { Matrix, Point, Rect } from '@/@types/geometry'
import type { Destination } from '@/@types/pdf/navigation'
import type { PageFrame } from '@/@types/pdf/pdfium'

/** Maps PDF user space to page points. */
export const pageTransform = ({
  box,
  quarterTurns,
  userUnit,
}: PageFrame): Matrix => {
  const { left, bottom, right, top } = box
  const byTurns: Matrix[] = [
    [1, 0, 0, -1, -left, top],
    [0, 1, 1, 0, -bottom, -left],
    [-1, 0, 0, 1, right, -bottom],
    [0, -1, -1, 0, top, right],
  ]
  return byTurns[quarterTurns].map((term) => term * userUnit) as Matrix
}

export const inverseOf = ([a, b, c, d, e, f]: Matrix): Matrix =>
  [d, -b, -c, a, c * f - d * e, b * e - a * f].map(
    (term) => term / (a * d - b * c),
  ) as Matrix

export const transformPoint = (
  [a, b, c, d, e, f]: Matrix,
  { x, y }: Point,
): Point => ({
  x: a * x + c * y + e,
  y: b * x + d * y + f,
})

/** Maps a box that is given by two opposite corners. */
export const transformBox = (
  matrix: Matrix,
  [x1, y1, x2, y2]: number[],
): Rect => {
  const from = transformPoint(matrix, { x: x1, y: y1 })
  const to = transformPoint(matrix, { x: x2, y: y2 })
  return {
    x: Math.min(from.x, to.x),
    y: Math.min(from.y, to.y),
    width: Math.abs(to.x - from.x),
    height: Math.abs(to.y - from.y),
  }
}

type Place = Omit<Destination, 'page'>

/** An open coordinate stays open, and on a page that lies on its side it is the other one. */
export const transformPlace = (matrix: Matrix, { x, y }: Place): Place => {
  const point = transformPoint(matrix, { x: x ?? 0, y: y ?? 0 })
  const [forX, forY] = matrix[0] === 0 ? [y, x] : [x, y]
  return {
    x: forX === null ? null : Math.max(point.x, 0),
    y: forY === null ? null : Math.max(point.y, 0),
  }
}
