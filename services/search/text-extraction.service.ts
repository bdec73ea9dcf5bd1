import pLimit from 'p-limit'

import type { CallProblem, GetPriority, PageText } from '@/@types/engine'
import type { OpenDocument } from '@/@types/open-document'
import type { Outcome } from '@/@types/outcome'
import { engine } from '@/services/engine/engine.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { weakMemo } from '@/utils/common/weak-memo.helpers'

type Texts = Outcome<PageText[], CallProblem>

/** More than there are workers, so that each always has a call waiting. */
const RUNS_AT_ONCE = 5
/** The last runs go in parts of this many pages, so that all workers end together. */
const PAGES_IN_A_PART = 16

const queueOf = weakMemo(() => pLimit(RUNS_AT_ONCE))

const extractPart = async (
  { file, measureOf }: OpenDocument,
  first: number,
  count: number,
  getPriority: GetPriority,
): Promise<Texts> => {
  // A worker finds a page that is given as 0. Measuring it first would queue on one worker.
  const objectNumbers = Array.from(
    { length: count },
    (_, index) => measureOf(first + index)?.objectNumber ?? 0,
  )
  const texts: PageText[] = []
  while (texts.length < count) {
    const rest = {
      page: first + texts.length,
      objectNumbers: objectNumbers.slice(texts.length),
    }
    const read = await engine.call(file, 'texts', rest, getPriority)
    if (!read.ok) return read
    texts.push(...read.value)
  }
  return succeed(texts)
}

/** The folded text of a run of pages, from the engine. A file's runs start in the order asked for. */
export const extractText = (
  document: OpenDocument,
  first: number,
  count: number,
  getPriority: GetPriority,
): Promise<Texts> => {
  const queue = queueOf(document.file)
  return queue(async () => {
    if (getPriority() === null) return refuse('dropped')
    const size = queue.pendingCount < RUNS_AT_ONCE ? PAGES_IN_A_PART : count
    const parts: Promise<Texts>[] = []
    for (let done = 0; done < count; done += size) {
      const pages = Math.min(size, count - done)
      parts.push(extractPart(document, first + done, pages, getPriority))
    }
    const texts: PageText[] = []
    for (const part of await Promise.all(parts)) {
      if (!part.ok) return part
      texts.push(...part.value)
    }
    return succeed(texts)
  })
}
