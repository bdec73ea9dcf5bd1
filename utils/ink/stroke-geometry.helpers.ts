import type { Point, Rect } from '@/@types/geometry'
import type { InkPoint, Line } from '@/@types/ink'
import { POINTS_PER_MM } from '@/constants/ink'
import { weakMemo } from '@/utils/common/weak-memo.helpers'

export const hundredths = (value: number): number =>
  Math.round(value * 100) / 100

/** As exact as a point is stored. */
export const rounded = ({ x, y, pressure }: InkPoint): InkPoint => ({
  x: hundredths(x),
  y: hundredths(y),
  pressure: hundredths(pressure),
})

export const distance = (one: Point, other: Point): number => {
  'worklet'
  return Math.hypot(one.x - other.x, one.y - other.y)
}

export const boxAround = (points: Point[], margin: number): Rect => {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity]
  for (const { x, y } of points) {
    left = Math.min(left, x - margin)
    top = Math.min(top, y - margin)
    right = Math.max(right, x + margin)
    bottom = Math.max(bottom, y + margin)
  }
  return { x: left, y: top, width: right - left, height: bottom - top }
}

export const halfWidth = ({ widthMm }: Pick<Line, 'widthMm'>): number =>
  (widthMm * POINTS_PER_MM) / 2

/** Works something out once for each line, and forgets it with the line. */
export const onceForLine = <Value>(
  make: (line: Line) => Value,
): ((line: Line) => Value) => weakMemo(make)

// Full pressure makes a line half as wide again.
export const boxOf = onceForLine((line) =>
  boxAround(line.points, 1.5 * halfWidth(line)),
)

export const cornersOf = ({ x, y, width, height }: Rect): Point[] => [
  { x, y },
  { x: x + width, y: y + height },
]

/** The box that holds all that these lines paint. */
export const boxOfLines = (lines: Line[]): Rect =>
  boxAround(lines.map(boxOf).flatMap(cornersOf), 0)

export const overlap = (one: Rect, other: Rect): boolean =>
  one.x <= other.x + other.width &&
  other.x <= one.x + one.width &&
  one.y <= other.y + other.height &&
  other.y <= one.y + one.height

export const partWay = (
  from: InkPoint,
  to: InkPoint,
  share: number,
): InkPoint =>
  rounded({
    x: from.x + (to.x - from.x) * share,
    y: from.y + (to.y - from.y) * share,
    pressure: from.pressure + (to.pressure - from.pressure) * share,
  })

/** The shares of the way along a segment at which it enters and leaves a disc. */
const spanInDisc = (
  from: Point,
  to: Point,
  centre: Point,
  radius: number,
): [number, number] | null => {
  const length = distance(from, to)
  if (length === 0) return distance(from, centre) < radius ? [0, 1] : null
  const [x, y] = [(to.x - from.x) / length, (to.y - from.y) / length]
  const along = (centre.x - from.x) * x + (centre.y - from.y) * y
  const aside = (centre.x - from.x) * y - (centre.y - from.y) * x
  if (Math.abs(aside) >= radius) return null
  const half = Math.sqrt(radius ** 2 - aside ** 2)
  const [enters, leaves] = [(along - half) / length, (along + half) / length]
  return enters < 1 && leaves > 0 ? [enters, leaves] : null
}

const outsideDisc = (
  points: InkPoint[],
  centre: Point,
  radius: number,
): InkPoint[][] => {
  const pieces: InkPoint[][] = [[]]
  points.forEach((to, index) => {
    const from = points[index - 1] ?? to
    const span = spanInDisc(from, to, centre, radius)
    const piece = pieces[pieces.length - 1]
    if (!span) return void piece.push(to)
    const [enters, leaves] = span
    if (enters > 0) piece.push(partWay(from, to, enters))
    pieces.push(leaves < 1 ? [partWay(from, to, leaves), to] : [])
  })
  return pieces.length === 1
    ? [points]
    : pieces.filter((piece) => piece.length > 1)
}

/** The pieces of a line that a round eraser's sweep leaves, or null if it misses. */
export const leftByEraser = (
  line: Line,
  from: InkPoint,
  to: InkPoint,
  radius: number,
): InkPoint[][] | null => {
  if (!overlap(boxOf(line), boxAround([from, to], radius))) return null
  const reach = radius + halfWidth(line)
  const steps = Math.ceil((2 * distance(from, to)) / radius) || 1
  let pieces = [line.points]
  for (let step = 0; step <= steps; step++) {
    const centre = partWay(from, to, step / steps)
    pieces = pieces.flatMap((piece) => outsideDisc(piece, centre, reach))
  }
  return pieces[0] === line.points ? null : pieces
}

/** Whether the sweep comes as far as the line's middle, and not only over its edge. */
export const reachesMiddle = (
  line: Line,
  from: InkPoint,
  to: InkPoint,
  radius: number,
): boolean => leftByEraser({ ...line, widthMm: 0 }, from, to, radius) !== null

// Counting turns, and not crossings, lets a hand go round more than once.
const encircles = (loop: Point[], { x, y }: Point): boolean => {
  let turns = 0
  loop.forEach((from, index) => {
    const to = loop[(index + 1) % loop.length]
    if (from.y <= y === to.y <= y) return
    const crossing = from.x + ((y - from.y) / (to.y - from.y)) * (to.x - from.x)
    if (crossing > x) turns += Math.sign(to.y - from.y)
  })
  return turns !== 0
}

/** Points of a line's length that are judged together. */
const LASSO_STEP = 2

const isMostlyInside = (loop: Point[], { points }: Line): boolean => {
  let balance = 0
  points.slice(1).forEach((to, index) => {
    const length = distance(points[index], to)
    const steps = Math.ceil(length / LASSO_STEP)
    for (let step = 0.5; step < steps; step++) {
      const inside = encircles(loop, partWay(points[index], to, step / steps))
      balance += (inside ? length : -length) / steps
    }
  })
  // A dot has no length.
  return balance === 0 ? encircles(loop, points[0]) : balance > 0
}

/** The lines that have most of their length inside a loop. */
export const caughtByLasso = <Each extends Line>(
  lines: Each[],
  loop: Point[],
): Each[] => {
  const box = boxAround(loop, 0)
  return lines.filter(
    (line) => overlap(boxOf(line), box) && isMostlyInside(loop, line),
  )
}
