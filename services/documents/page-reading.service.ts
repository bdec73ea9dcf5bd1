import { LRUCache } from 'lru-cache'

import type { CallOutput, CallProblem, GetPriority } from '@/@types/engine'
import type { OpenDocument } from '@/@types/open-document'
import type { Outcome } from '@/@types/outcome'
import { engine } from '@/services/engine/engine.service'
import { succeed } from '@/utils/common/outcome.helpers'
import { weakMemo } from '@/utils/common/weak-memo.helpers'
import { createSharedWork } from '@/utils/engine/shared-work.helpers'

const PAGES_KEPT = 8

type PageCall = 'glyphs' | 'links'
type Reading<Name extends PageCall> = Outcome<CallOutput<Name>, CallProblem>

export type PageReader<Name extends PageCall> = (
  document: OpenDocument,
  page: number,
  getPriority: GetPriority,
) => Promise<Reading<Name>>

/** Asks the engine about a page, and keeps the last few answers while the file is open. */
export const createPageReader = <Name extends PageCall>(
  name: Name,
): PageReader<Name> => {
  const memoryOf = weakMemo(() => ({
    recent: new LRUCache<number, CallOutput<Name>>({ max: PAGES_KEPT }),
    join: createSharedWork<Reading<Name>>(),
  }))

  return async ({ file, locate }, page, getPriority) => {
    const { recent, join } = memoryOf(file)
    const known = recent.get(page)
    if (known) return succeed(known)
    return join(page, getPriority, async (joint) => {
      const located = await locate(page, joint)
      if (!located.ok) return located
      const { objectNumber } = located.value
      const read = (await engine.call<PageCall>(
        file,
        name,
        { page, objectNumber },
        joint,
      )) as Reading<Name>
      if (read.ok) recent.set(page, read.value)
      return read
    })
  }
}
