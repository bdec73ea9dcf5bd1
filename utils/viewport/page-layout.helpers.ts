import type { Size } from '@/@types/geometry'
import type { PageColumn, PageLayout } from '@/@types/viewport'
import { LAYOUT_REACH, PAGE_GAP } from '@/constants/viewport'

export const layoutAround = (column: PageColumn, page: number): PageLayout => {
  const first = Math.max(0, page - LAYOUT_REACH)
  const last = Math.min(column.pageCount - 1, page + LAYOUT_REACH)
  const { endless = false } = column
  const layout: PageLayout = { first, tops: [0], widths: [], endless }
  for (let each = first; each <= last; each++) {
    const { width, height } = column.sizeOf(each)
    layout.tops.push(layout.tops[each - first] + height + PAGE_GAP)
    layout.widths.push(width)
  }
  return layout
}

export const lastPageIn = (layout: PageLayout): number => {
  'worklet'
  return layout.first + layout.widths.length - 1
}

export const includesPage = (layout: PageLayout, page: number): boolean => {
  'worklet'
  return page >= layout.first && page <= lastPageIn(layout)
}

export const topIn = (layout: PageLayout, page: number): number => {
  'worklet'
  return layout.tops[page - layout.first]
}

export const sizeIn = (layout: PageLayout, page: number): Size => {
  'worklet'
  return {
    width: layout.widths[page - layout.first],
    height: topIn(layout, page + 1) - topIn(layout, page) - PAGE_GAP,
  }
}

/** The page at a height in the strip. A gap belongs to the page above it. */
export const pageAt = (layout: PageLayout, y: number): number => {
  'worklet'
  let low = 0
  let high = layout.widths.length - 1
  while (low < high) {
    const middle = Math.ceil((low + high) / 2)
    if (layout.tops[middle] <= y) low = middle
    else high = middle - 1
  }
  return layout.first + low
}
