import type { Point } from '@/@types/geometry'
import type { Ruler } from '@/@types/ink'
import { RULER_WIDTH } from '@/constants/ink'

/** Pixels from the ruler within which a stroke that starts follows it. */
const PULL = 24
const DEGREE = Math.PI / 180

/** The angle at which a ruler lies: whole degrees, drawn to each multiple of 45. */
export const rulerDegrees = ({ angle }: Ruler): number => {
  'worklet'
  const degrees = Math.round(angle / DEGREE)
  const notch = Math.round(degrees / 45) * 45
  return Math.abs(degrees - notch) <= 1 ? notch : degrees
}

/**
 * For a stroke that starts by a ruler, what moves each of its points onto a line
 * `clearance` pixels outside the nearer edge. Null for a stroke elsewhere.
 */
export const straightener = (
  ruler: Ruler,
  start: Point,
  clearance: number,
): ((point: Point) => Point) | null => {
  const cos = Math.cos(rulerDegrees(ruler) * DEGREE)
  const sin = Math.sin(rulerDegrees(ruler) * DEGREE)
  const along = ({ x, y }: Point): number =>
    (x - ruler.x) * cos + (y - ruler.y) * sin
  const across = (start.y - ruler.y) * cos - (start.x - ruler.x) * sin
  if (Math.abs(across) > RULER_WIDTH / 2 + PULL) return null
  if (Math.abs(along(start)) > ruler.length / 2 + PULL) return null
  const edge = (across > 0 ? 1 : -1) * (RULER_WIDTH / 2 + clearance)
  return (point) => ({
    x: ruler.x + along(point) * cos - edge * sin,
    y: ruler.y + along(point) * sin + edge * cos,
  })
}
