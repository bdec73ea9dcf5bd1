import type { DocumentRecord } from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import { saveNewDocuments } from '@/services/library/add-document.service'
import { discardOrphanFile } from '@/services/library/orphan-files.service'
import { createGrouping } from '@/utils/common/grouping.helpers'
import { refuse, succeed } from '@/utils/common/outcome.helpers'

type Recorded = Outcome<DocumentRecord, 'cancelled' | 'diskFull'>

interface Waiting {
  record: DocumentRecord
  signal: AbortSignal
  finish: (outcome: Recorded) => void
}

const grouping = createGrouping<Waiting>(async (all) => {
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
})

/** Lists a new document together with those that arrive soon after it, or discards its file. */
export const recordInGroup = (
  record: DocumentRecord,
  signal: AbortSignal,
): Promise<Recorded> =>
  new Promise((finish) => grouping.add({ record, signal, finish }))

/** For when no more files are on their way. */
export const recordLastGroup = (): void => void grouping.finish()
