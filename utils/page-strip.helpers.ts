import type { Size } from '@/@types/geometry'
import type { PageColumn, Strip } from '@/@types/viewport'
import { PAGE_GAP, STRIP_REACH } from '@/constants/viewport'

export const stripAround = (column: PageColumn, page: number): Strip => {
  const first = Math.max(0, page - STRIP_REACH)
  const last = Math.min(column.pageCount - 1, page + STRIP_REACH)
  const { endless = false } = column
  const strip: Strip = { first, tops: [0], widths: [], endless }
  for (let each = first; each <= last; each++) {
    const { width, height } = column.sizeOf(each)
    strip.tops.push(strip.tops[each - first] + height + PAGE_GAP)
    strip.widths.push(width)
  }
  return strip
}

export const lastIn = (strip: Strip): number => {
  'worklet'
  return strip.first + strip.widths.length - 1
}

export const holds = (strip: Strip, page: number): boolean => {
  'worklet'
  return page >= strip.first && page <= lastIn(strip)
}

export const topIn = (strip: Strip, page: number): number => {
  'worklet'
  return strip.tops[page - strip.first]
}

export const sizeIn = (strip: Strip, page: number): Size => {
  'worklet'
  return {
    width: strip.widths[page - strip.first],
    height: topIn(strip, page + 1) - topIn(strip, page) - PAGE_GAP,
  }
}

/** The page at a height in the strip. A gap belongs to the page above it. */
export const pageAt = (strip: Strip, y: number): number => {
  'worklet'
  let low = 0
  let high = strip.widths.length - 1
  while (low < high) {
    const middle = Math.ceil((low + high) / 2)
    if (strip.tops[middle] <= y) low = middle
    else high = middle - 1
  }
  return strip.first + low
}
