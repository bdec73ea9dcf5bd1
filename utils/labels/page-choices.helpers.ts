import type { LabelRange } from '@/@types/pdf/page-labels'
import { pagesLabelled, printedLabel } from '@/utils/labels/page-labels.helpers'
import { typedPage } from '@/utils/reader/page-slider.helpers'

/** Where numbering restarts with every chapter, the nearest few are offered. */
const MOST_PRINTED = 3

export interface PageChoice {
  page: number
  /** Null for the file's page of that number. */
  label: string | null
}

/** Where a typed text may lead. Printed pages come first: those spelt as typed, then the nearest. */
export const pageChoices = (
  text: string,
  ranges: LabelRange[],
  { pageCount, current }: { pageCount: number; current: number },
): PageChoice[] => {
  const number = typedPage(text, Infinity)
  const typed = number === null ? text.trim() : `${number + 1}`
  // "1.100" may be a label as it stands, and "1,100" a number.
  const labelled = [...new Set([text, typed])].flatMap((spelling) =>
    pagesLabelled(ranges, spelling, pageCount),
  )
  const likenessOf = ({ label }: PageChoice): number =>
    [typed, text.trim()].lastIndexOf(label ?? typed)
  const choices: PageChoice[] = [...new Set(labelled)]
    .map((page) => ({ page, label: printedLabel(ranges, page) ?? null }))
    .sort(
      (one, other) =>
        likenessOf(other) - likenessOf(one) ||
        Math.abs(one.page - current) - Math.abs(other.page - current),
    )
    .slice(0, MOST_PRINTED)
  if (number === null || number >= pageCount) return choices
  return choices.some(({ page }) => page === number)
    ? choices
    : [...choices, { page: number, label: null }]
}
