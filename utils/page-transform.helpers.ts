import type { Point } from '@/@types/geometry'
import type { Matrix, PageFrame } from '@/@types/pdfium'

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

export const transformPoint = (
  [a, b, c, d, e, f]: Matrix,
  { x, y }: Point,
): Point => ({
  x: a * x + c * y + e,
  y: b * x + d * y + f,
})
