import type { Size } from '@/@types/geometry'
import type { PageColumn, PageLayout } from '@/@types/viewport'
import { LAYOUT_REACH } from '@/constants/viewport'

export const layoutAround = (column: PageColumn, page: number): PageLayout => {
  const first = Math.max(0, page - LAYOUT_REACH)
  const last = Math.min(column.pageCount - 1, page + LAYOUT_REACH)
  const { endless = false } = column
  const layout: PageLayout = { first, widths: [], heights: [], endless }
  for (let each = first; each <= last; each++) {
    const { width, height } = column.sizeOf(each)
    layout.heights.push(height)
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

export const sizeIn = (layout: PageLayout, page: number): Size => {
  'worklet'
  const index = page - layout.first
  return { width: layout.widths[index], height: layout.heights[index] }
}
