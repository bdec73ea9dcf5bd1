import type { CallProblem, GetPriority, PageText } from '@/@types/engine'
import type { OpenDocument } from '@/@types/open-document'
import type { Outcome, Refusal } from '@/@types/outcome'
import {
  PAGES_IN_A_BLOCK,
  readTextBlock,
} from '@/services/search/text-blocks.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'

/** A stored block takes several turns of a busy thread to arrive, so many wait together. */
const BLOCKS_AT_ONCE = 48
const LONGEST_TURN_MS = 5

/**
 * Shows `visit` the folded text of every page, block by block. Reading starts at
 * `fromPage` and wraps at the end. Blocks may overtake each other.
 */
export const scanText = async (
  document: OpenDocument,
  fromPage: number,
  getPriority: GetPriority,
  visit: (first: number, pages: PageText[]) => void,
): Promise<Outcome<null, CallProblem>> => {
  const blockCount = Math.ceil(document.pageCount / PAGES_IN_A_BLOCK)
  const fromBlock = Math.floor(fromPage / PAGES_IN_A_BLOCK)
  let taken = 0
  let failure: Refusal<CallProblem> | undefined
  let busyMs = 0
  let pause: Promise<unknown> | undefined

  const untilFailure: GetPriority = () => (failure ? null : getPriority())
  const isOver = (): boolean => untilFailure() === null

  const show = (first: number, pages: PageText[]): void => {
    const startedAt = performance.now()
    visit(first, pages)
    busyMs += performance.now() - startedAt
    if (busyMs < LONGEST_TURN_MS) return
    // Text that is in memory would otherwise hold the thread to the last page.
    busyMs = 0
    pause = new Promise((resolve) => setTimeout(resolve)).then(() => {
      pause = undefined
    })
  }

  const readOn = async (): Promise<void> => {
    while (taken < blockCount && !isOver()) {
      const first = ((fromBlock + taken++) % blockCount) * PAGES_IN_A_BLOCK
      const pages = await readTextBlock(document, first, untilFailure)
      while (pause) await pause
      if (!pages.ok) failure ??= pages
      else if (!isOver()) show(first, pages.value)
    }
  }

  await Promise.all(Array.from({ length: BLOCKS_AT_ONCE }, readOn))
  return getPriority() === null ? refuse('dropped') : (failure ?? succeed(null))
}
