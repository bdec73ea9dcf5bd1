/**
 * Every generated page carries its number as a strip of black and white cells,
 * coarse enough to read from a thumbnail. Lengths are fractions of the page's
 * shown width, from its top left corner.
 */
const STRIP = { left: 0.1, top: 0.03, cell: 0.04, height: 0.03 }
const BITS = 17
const PATTERN = /^10([01]{17})1$/

export const markOperators = (
  pageNumber: number,
  width: number,
  height: number,
): string => {
  const cells = `10${pageNumber.toString(2).padStart(BITS, '0')}1`
  const bottom = height - (STRIP.top + STRIP.height) * width
  const boxes = [...cells.matchAll(/1+/g)].map((run) =>
    [
      (STRIP.left + run.index * STRIP.cell) * width,
      bottom,
      run[0].length * STRIP.cell * width,
      STRIP.height * width,
    ]
      .map((length) => length.toFixed(2))
      .join(' '),
  )
  return `0 g ${boxes.join(' re ')} re f\n`
}

/**
 * The page number (from 1) in a picture of a page, or null if it has no mark.
 * `brightnessAt` gives 0–255 for a pixel counted from the page's top left corner.
 */
export const readPageMark = (
  brightnessAt: (x: number, y: number) => number,
  pageWidth: number,
): number | null => {
  const y = Math.floor((STRIP.top + STRIP.height / 2) * pageWidth)
  const cells = Array.from({ length: BITS + 3 }, (_, index) => {
    const x = Math.floor((STRIP.left + (index + 0.5) * STRIP.cell) * pageWidth)
    return brightnessAt(x, y) < 128 ? '1' : '0'
  })
  const bits = PATTERN.exec(cells.join(''))?.[1]
  return bits ? parseInt(bits, 2) : null
}
