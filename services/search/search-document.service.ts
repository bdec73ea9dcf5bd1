import type { CallProblem } from '@/@types/engine'
import type { OpenDocument } from '@/@types/open-document'
import type { Outcome } from '@/@types/outcome'
import { PRIORITY } from '@/constants/engine'
import { scanText } from '@/services/search/text-scan.service'
import { succeed } from '@/utils/common/outcome.helpers'
import { countHits } from '@/utils/search/search-pattern.helpers'

interface SearchRequest {
  pattern: RegExp
  /** Reading starts here, and wraps at the end. */
  fromPage: number
  signal: AbortSignal
  /** Hears how many hits each page of a block has. Blocks may overtake each other. */
  onCounts: (first: number, counts: number[]) => void
}

interface SearchSummary {
  hasText: boolean
  /** Pages that could not be read whole, and so may have more hits. */
  damagedPages: number
}

export const searchDocument = async (
  document: OpenDocument,
  { pattern, fromPage, signal, onCounts }: SearchRequest,
): Promise<Outcome<SearchSummary, CallProblem>> => {
  const summary: SearchSummary = { hasText: false, damagedPages: 0 }
  const scan = await scanText(
    document,
    fromPage,
    () => (signal.aborted ? null : PRIORITY.background),
    (first, pages) => {
      summary.hasText ||= pages.some(({ text }) => /[^ \ufffd]/.test(text))
      summary.damagedPages += pages.filter((page) => page.isDamaged).length
      onCounts(
        first,
        pages.map(({ text }) => countHits(text, pattern)),
      )
    },
  )
  return scan.ok ? succeed(summary) : scan
}
