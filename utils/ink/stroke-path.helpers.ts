import { getStrokeOutlinePoints, getStrokePoints } from 'perfect-freehand'

import type { Point } from '@/@types/geometry'
import type { Line } from '@/@types/ink'
import { POINTS_PER_MM } from '@/constants/ink'

/** The library's tolerances suit a line this wide, so each is scaled to it. */
const WORKING_WIDTH = 16

/** The closed outline of a stroke, in page points. Fill it by the nonzero rule. */
export const strokeOutline = ({ tool, widthMm, points }: Line): Point[] => {
  const scale = WORKING_WIDTH / (widthMm * POINTS_PER_MM)
  const spine = getStrokePoints(
    points.map(({ x, y, pressure }) => [x * scale, y * scale, pressure]),
    { size: 1, streamline: 0.25, last: true },
  )
  return getStrokeOutlinePoints(spine, {
    size: WORKING_WIDTH,
    thinning: tool === 'pen' ? 0.5 : 0,
    smoothing: 0.2,
    simulatePressure: false,
    last: true,
  }).map(([x, y]) => ({ x: x / scale, y: y / scale }))
}

const DECIMALS = Array.from(
  { length: 100 },
  (_, n) => `.${n < 10 ? 0 : ''}${n}`,
)

// Whole numbers are written several times faster than fractions.
const twoPlaces = (value: number): string => {
  const hundredths = Math.round(Math.abs(value) * 100)
  const sign = value < 0 ? '-' : ''
  return sign + Math.floor(hundredths / 100) + DECIMALS[hundredths % 100]
}

const pair = (x: number, y: number): string => `${twoPlaces(x)} ${twoPlaces(y)}`

/** That outline with its corners rounded, as SVG path data: M, then Qs, then Z. */
export const strokePath = (line: Line): string => {
  const outline = strokeOutline(line)
  const middleAfter = (index: number): string => {
    const from = outline[index]
    const to = outline[(index + 1) % outline.length]
    return pair((from.x + to.x) / 2, (from.y + to.y) / 2)
  }
  const curves = outline.map(
    ({ x, y }, index) => `Q${pair(x, y)} ${middleAfter(index)}`,
  )
  return `M${middleAfter(outline.length - 1)}${curves.join('')}Z`
}
