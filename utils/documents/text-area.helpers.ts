import type { PrintedSpan } from '@/@types/engine'
import type { Pixels } from '@/@types/pdf/pdfium'
import type { TextArea } from '@/@types/viewport'

/** Of 255, how much darker than the paper print is. Scanners' shading is less. */
const CONTRAST = 56
/** A row or column that is this dark all along is a scan's border or a picture. */
const SOLID = 0.85
/** The share of the print at each side that may be specks or a lone long line. */
const STRAY = 0.003
/** The share of the width within which print continues a line. */
const WORD_GAP = 0.008
const SPREAD_PAIRS = 4
/** Text narrower than this share of the page is a title or a verse. */
const NARROWEST = 0.4

const paperLevel = ({ data }: Pixels): number => {
  const counts = new Uint32Array(256)
  for (let at = 1; at < data.length; at += 4) counts[data[at]]++
  let level = 255
  for (let seen = counts[level]; seen < data.length / 16;)
    seen += counts[--level]
  return level
}

/** For each column of pixels, how many are print. */
const printByColumn = (pixels: Pixels): number[] => {
  const { data, width, height } = pixels
  const limit = paperLevel(pixels) - CONTRAST
  const columns = new Array<number>(width).fill(0)
  let rows = 0
  for (let y = 0; y < height; y++) {
    const dark: number[] = []
    for (let x = 0; x < width; x++)
      if (data[(y * width + x) * 4 + 1] < limit) dark.push(x)
    if (dark.length > SOLID * width) continue
    rows++
    for (const x of dark) columns[x]++
  }
  return columns.map((count) => (count > SOLID * rows ? 0 : count))
}

const firstPrinted = (columns: number[], total: number): number => {
  let edge = 0
  for (let seen = columns[0]; seen <= STRAY * total;) seen += columns[++edge]
  const gap = WORD_GAP * columns.length
  for (let x = edge - 1; x >= 0 && edge - x <= gap; x--)
    if (columns[x] > 2) edge = x
  return edge / columns.length
}

/** From a picture of a whole page. Null for a blank one. */
export const printedSpan = (pixels: Pixels): PrintedSpan | null => {
  const columns = printByColumn(pixels)
  const total = columns.reduce((sum, count) => sum + count, 0)
  if (total < pixels.width) return null
  return {
    left: firstPrinted(columns, total),
    right: 1 - firstPrinted([...columns].reverse(), total),
  }
}

/** Left and right pages, around one page and through the document. */
export const pagesToSample = (page: number, pageCount: number): number[] => {
  const spread = Array.from({ length: SPREAD_PAIRS }, (_, index) =>
    Math.floor((pageCount * (index + 0.5)) / SPREAD_PAIRS),
  )
  const pairs = [page - 2, page, ...spread].flatMap((one) => [one, one + 1])
  return [...new Set(pairs)].filter((one) => one >= 0 && one < pageCount)
}

/** Of four or more, the second: one cover or stray table must not shrink a book. */
const nearlyLeast = (values: number[]): number =>
  [...values].sort((a, b) => a - b)[values.length > 3 ? 1 : 0]

/** What the sampled pages have in common, or null where none has print. */
export const textAreaOf = (
  samples: (PrintedSpan & { page: number })[],
  pageWidth: number,
): TextArea | null => {
  if (samples.length === 0) return null
  const [even, odd] = [0, 1].map((side) => {
    const own = samples.filter(({ page }) => page % 2 === side)
    const spans = own.length > 1 ? own : samples
    return {
      left: nearlyLeast(spans.map(({ left }) => left)),
      right: -nearlyLeast(spans.map(({ right }) => -right)),
    }
  })
  return {
    pageWidth,
    share: Math.max(even.right - even.left, odd.right - odd.left, NARROWEST),
    centres: [(even.left + even.right) / 2, (odd.left + odd.right) / 2],
  }
}
