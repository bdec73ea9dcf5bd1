import type { DocumentRecord } from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import { saveNewDocuments } from '@/services/library/add-document.service'
import { discardOrphanFile } from '@/services/library/orphan-files.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'

type Recorded = Outcome<DocumentRecord, 'cancelled' | 'diskFull'>

interface Waiting {
  record: DocumentRecord
  signal: AbortSignal
  finish: (outcome: Recorded) => void
}

/**
 * A transaction and a redrawn Library each cost more than several small files do.
 * The first group comes soon, and each one that follows waits twice as long.
 */
const FIRST_WAIT_MS = 500
const LONGEST_WAIT_MS = 4000

const group: Waiting[] = []
let timer: ReturnType<typeof setTimeout> | undefined
let waitMs = FIRST_WAIT_MS

const recordGroup = async (): Promise<void> => {
  clearTimeout(timer)
  const all = group.splice(0)
  if (all.length === 0) return
  const wanted = new Set(all.filter(({ signal }) => !signal.aborted))
  const isSaved = await saveNewDocuments(
    [...wanted].map(({ record }) => record),
  ).then(
    () => true,
    () => false,
  )
  for (const waiting of all) {
    const { record, finish } = waiting
    if (isSaved && wanted.has(waiting)) finish(succeed(record))
    else
      void discardOrphanFile(record.fileUri).then(() =>
        finish(refuse(wanted.has(waiting) ? 'diskFull' : 'cancelled')),
      )
  }
}

/** Lists a new document together with those that arrive soon after it, or discards its file. */
export const recordInGroup = (
  record: DocumentRecord,
  signal: AbortSignal,
): Promise<Recorded> =>
  new Promise((finish) => {
    if (group.push({ record, signal, finish }) === 1)
      timer = setTimeout(() => {
        waitMs = Math.min(2 * waitMs, LONGEST_WAIT_MS)
        void recordGroup()
      }, waitMs)
  })

/** For when no more files are on their way. */
export const recordLastGroup = (): void => {
  waitMs = FIRST_WAIT_MS
  void recordGroup()
}
