import pLimit, { type Limit } from 'p-limit'

import type { FileSource, StoredPath, Transfer } from '@/@types/files'
import type {
  DocumentDetails,
  DocumentFile,
  DocumentRecord,
  ImportJobProblem,
  ImportProblem,
} from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import { startImportJob } from '@/controllers/stores/imports.store'
import {
  documentOf,
  type FindSame,
} from '@/services/library/add-document.service'
import {
  recordInGroup,
  recordLastGroup,
} from '@/services/library/import-group.service'
import { discardOrphanFile } from '@/services/library/orphan-files.service'
import { receiveFile } from '@/services/library/receive-file.service'
import { reservePath } from '@/services/library/unfinished-imports.service'
import { DatabaseNotOpened } from '@/services/storage/database.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'

export interface QueuedImport {
  name: string
  totalBytes: number | null
  source: FileSource
  details: DocumentDetails
  /** Finds the pages of the received file, or refuses it. */
  check: (file: DocumentFile) => Promise<Outcome<DocumentFile, ImportProblem>>
  isCopy?: boolean
  findSame?: FindSame
}

// Files share one disk and one engine, so they take turns at each. The next is
// copied while the last is checked, and the copies get no further ahead than this.
const underWay = pLimit(3)
const copying = pLimit(1)
const checking = pLimit(1)
let unpreparedCount = 0

/** A native copy cannot be stopped. Once cancelled, it runs on and holds up nothing. */
const takeTurn = <Value>(
  queue: Limit,
  { signal }: Transfer,
  work: () => Promise<Value>,
): Promise<Value> =>
  new Promise((resolve, reject) => {
    const hold = (leave: (done: unknown) => void): void => {
      if (signal.aborted) leave(null)
      signal.addEventListener('abort', leave)
      work().then(resolve, reject).then(leave)
    }
    void queue(() => new Promise(hold))
  })

type Prepared = Outcome<
  { record: DocumentRecord; isNew: boolean },
  ImportJobProblem
>

const copyAndCheck = async (
  { source, details, check, isCopy, findSame }: QueuedImport,
  path: StoredPath,
  transfer: Transfer,
): Promise<Prepared> => {
  const received = await takeTurn(copying, transfer, () =>
    receiveFile(source, transfer, { path, isCopy }),
  )
  if (!received.ok) return received
  const same = await findSame?.(received.value)
  if (same) {
    await discardOrphanFile(path)
    return succeed({ record: same, isNew: false })
  }
  const checked = await takeTurn(checking, transfer, () =>
    check(received.value),
  )
  if (checked.ok)
    return succeed({ record: documentOf(checked.value, details), isNew: true })
  await discardOrphanFile(path)
  return checked
}

const prepare = (queued: QueuedImport, transfer: Transfer): Promise<Prepared> =>
  reservePath(queued.name).then(
    (path) =>
      takeTurn(underWay, transfer, () =>
        copyAndCheck(queued, path, transfer),
      ).catch(() => refuse('copyFailed')),
    (error: unknown) =>
      refuse(error instanceof DatabaseNotOpened ? 'noDatabase' : 'diskFull'),
  )

const list = async (
  prepared: Prepared,
  { signal }: Transfer,
): Promise<Outcome<DocumentRecord, ImportJobProblem>> => {
  if (!prepared.ok) return prepared
  const { record, isNew } = prepared.value
  return isNew ? recordInGroup(record, signal) : succeed(record)
}

/** Lists a file as arriving, and brings it in in its turn. Undefined unless it arrived. */
export const queueImport = async (
  queued: QueuedImport,
): Promise<DocumentRecord | undefined> => {
  const { transfer, settle } = startImportJob(queued.name, queued.totalBytes)
  unpreparedCount++
  const listing = list(await prepare(queued, transfer), transfer)
  if (--unpreparedCount === 0) recordLastGroup()
  const outcome = await listing
  settle(outcome)
  return outcome.ok ? outcome.value : undefined
}
