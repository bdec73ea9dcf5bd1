import { LRUCache } from 'lru-cache'

import type { CallProblem, GetPriority, PageText } from '@/@types/engine'
import type { OpenDocument } from '@/@types/open-document'
import type { Outcome } from '@/@types/outcome'
import { documentCache } from '@/services/cache/document-cache.service'
import { extractText } from '@/services/search/text-extraction.service'
import { succeed } from '@/utils/common/outcome.helpers'
import { weakMemo } from '@/utils/common/weak-memo.helpers'
import { createSharedWork } from '@/utils/engine/shared-work.helpers'

export const PAGES_IN_A_BLOCK = 64
const PAGES_ON_A_SHELF = 1024
const CHARACTERS_IN_MEMORY = 8_000_000
/** Raise it with any change to extraction or folding, so that stored text is made again. */
const TEXT_VERSION = 2
/** Starts the stored line of a damaged page. Folded text has no control characters. */
const DAMAGED = '\u0001'

type Texts = Outcome<PageText[], CallProblem>

const memoryOf = weakMemo(() => ({
  join: createSharedWork<Texts>(),
  blocks: new LRUCache<number, PageText[]>({
    maxSize: CHARACTERS_IN_MEMORY,
    sizeCalculation: (texts) =>
      texts.reduce((sum, { text }) => sum + text.length, texts.length),
  }),
}))

const toLine = ({ text, isDamaged }: PageText): string =>
  `${isDamaged ? DAMAGED : ''}${text}\n`

const fromLine = (line: string): PageText => {
  const isDamaged = line.startsWith(DAMAGED)
  return { text: isDamaged ? line.slice(1) : line, isDamaged }
}

/** A stored block has a line for each page. */
const restoreOrExtract = async (
  document: OpenDocument,
  first: number,
  getPriority: GetPriority,
): Promise<Texts> => {
  const { file, pageCount } = document
  const count = Math.min(PAGES_IN_A_BLOCK, pageCount - first)
  const entry = {
    file: file.path,
    shelf: `text${TEXT_VERSION}-${Math.floor(first / PAGES_ON_A_SHELF)}`,
    name: String(first),
  }
  const stored = (await documentCache.readText(entry))?.split('\n').slice(0, -1)
  if (stored?.length === count) return succeed(stored.map(fromLine))

  const texts = await extractText(document, first, count, getPriority)
  if (texts.ok && file.password === undefined)
    void documentCache.writeText(entry, texts.value.map(toLine).join(''))
  return texts
}

/**
 * The folded text of each page in the block that starts at `first`: from memory,
 * from the disk or else from the engine. A protected file's stays in memory.
 */
export const readTextBlock = async (
  document: OpenDocument,
  first: number,
  getPriority: GetPriority,
): Promise<Texts> => {
  const { blocks, join } = memoryOf(document.file)
  const remembered = blocks.get(first)
  if (remembered) return succeed(remembered)
  const texts = await join(first, getPriority, (joint) =>
    restoreOrExtract(document, first, joint),
  )
  if (texts.ok) blocks.set(first, texts.value)
  return texts
}
