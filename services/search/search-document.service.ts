import type { CallProblem } from '@/@types/engine'
import type { OpenDocument } from '@/@types/open-document'
import type { Outcome, Refusal } from '@/@types/outcome'
import { PRIORITY } from '@/constants/engine'
import {
  PAGES_IN_A_BLOCK,
  readTextBlock,
} from '@/services/search/text-blocks.service'
import { refuse, succeed } from '@/utils/outcome.helpers'
import { countHits } from '@/utils/search-pattern.helpers'

/** More than there are workers, so that none of them waits for the disk. */
const BLOCKS_AT_ONCE = 5
const LONGEST_TURN_MS = 5

interface SearchRequest {
  pattern: RegExp
  /** Reading starts here, and wraps at the end. */
  fromPage: number
  signal: AbortSignal
  /** Hears how many hits each page of a block has. Blocks may overtake each other. */
  onCounts: (first: number, counts: number[]) => void
}

export const searchDocument = async (
  document: OpenDocument,
  { pattern, fromPage, signal, onCounts }: SearchRequest,
): Promise<Outcome<{ hasText: boolean }, CallProblem>> => {
  const blockCount = Math.ceil(document.pageCount / PAGES_IN_A_BLOCK)
  const fromBlock = Math.floor(fromPage / PAGES_IN_A_BLOCK)
  let taken = 0
  let hasText = false
  let failure: Refusal<CallProblem> | undefined
  let busyMs = 0
  let pause: Promise<unknown> | undefined

  const isOver = (): boolean => signal.aborted || failure !== undefined
  const urgency = (): number | null => (isOver() ? null : PRIORITY.background)

  const count = (first: number, texts: string[]): void => {
    const startedAt = performance.now()
    hasText ||= texts.some((text) => /[^ \ufffd]/.test(text))
    onCounts(
      first,
      texts.map((text) => countHits(text, pattern)),
    )
    busyMs += performance.now() - startedAt
    if (busyMs < LONGEST_TURN_MS) return
    // Text that is in memory would otherwise hold the thread to the last page.
    busyMs = 0
    pause = new Promise((resolve) => setTimeout(resolve))
  }

  const readOn = async (): Promise<void> => {
    while (taken < blockCount && !isOver()) {
      const first = ((fromBlock + taken++) % blockCount) * PAGES_IN_A_BLOCK
      const texts = await readTextBlock(document, first, urgency)
      if (!texts.ok) failure ??= texts
      else if (!isOver()) count(first, texts.value)
      await pause
    }
  }

  await Promise.all(Array.from({ length: BLOCKS_AT_ONCE }, readOn))
  return signal.aborted ? refuse('dropped') : (failure ?? succeed({ hasText }))
}
