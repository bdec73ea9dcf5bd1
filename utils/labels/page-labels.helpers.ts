import type { LabelRange } from '@/@types/page-labels'
import { lastPassing } from '@/utils/common/sorted.helpers'
import { formatNumber } from '@/utils/labels/numerals.helpers'

export const labelIn = (range: LabelRange, page: number): string =>
  range.prefix + formatNumber(range.start + page - range.page, range.style)

/** A page's label, unless it is blank or the page's own number. */
export const printedLabel = (
  ranges: LabelRange[],
  page: number,
): string | undefined => {
  const range = ranges[lastPassing(ranges, (each) => each.page <= page)]
  const label = range && labelIn(range, page).replace(/[\s\p{Cc}]+/gu, ' ')
  const shown = label?.trim()
  return shown && shown !== String(page + 1) ? shown : undefined
}
