import type { LabelRange } from '@/@types/pdf/page-labels'
import { lastPassing } from '@/utils/common/sorted.helpers'
import { formatNumber, parseNumber } from '@/utils/labels/numerals.helpers'
import { foldText } from '@/utils/text/text-folding.helpers'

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

export const withLabel = (text: string, label?: string): string =>
  label ? `${text} (${label})` : text

/** Whether a keypad of digits would leave some label out of reach. */
export const hasLetters = (ranges: LabelRange[]): boolean =>
  ranges.some(
    ({ prefix, style }) => /\D/.test(prefix) || /[RA]/i.test(style ?? ''),
  )

/** Case, spaces, and the kind of dash or digit make no other label. */
const bare = (text: string): string => foldText(text).replace(/ /g, '')

/** The pages that bear a typed label, in page order. */
export const pagesLabelled = (
  ranges: LabelRange[],
  text: string,
  pageCount: number,
): number[] => {
  const typed = bare(text)
  if (typed === '') return []
  return ranges.flatMap(({ page, prefix, style, start }, index) => {
    const lead = bare(prefix)
    if (!typed.startsWith(lead)) return []
    const rest = typed.slice(lead.length)
    const number = style ? parseNumber(rest, style) : rest ? null : start
    if (number === null || number < start) return []
    const found = page + number - start
    const end = Math.min(ranges[index + 1]?.page ?? pageCount, pageCount)
    return found < end ? found : []
  })
}
