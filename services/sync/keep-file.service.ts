import pLimit from 'p-limit'

import type { DocumentFile, DocumentRecord } from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import type {
  RemoteFile,
  RemoteItem,
  SyncProblem,
  SyncServer,
  WaitingFile,
} from '@/@types/sync'
import { saveNewDocuments } from '@/services/library/add-document.service'
import { discardOrphanFile } from '@/services/library/orphan-files.service'
import { commit, type Statement } from '@/services/storage/database.service'
import { saveIndex } from '@/services/storage/index-backup.service'
import { isEngineUp } from '@/services/sync/file-checks.service'
import { placeFile } from '@/services/sync/place-file.service'
import {
  logLateFailure,
  putItems,
  readServers,
} from '@/services/sync/sync-records.service'
import {
  dropWaitingFile,
  holdFile,
  readWaitingFiles,
  receiveWaitingFile,
} from '@/services/sync/waiting-files.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { pathOf } from '@/utils/sync/sync-rules.helpers'
import { folderUrlOf } from '@/utils/sync/webdav-address.helpers'

/** What is left for `saveKept` to store. An etag never comes before its document. */
export interface Kept {
  countsAs: 'downloaded' | 'skipped'
  item?: RemoteItem
  newDocument?: DocumentRecord
}

/** All or none. Where there is no room, the new documents' files are discarded. */
export const saveKept = async (
  kept: Kept[],
  ...alongside: Statement[]
): Promise<Outcome<null, 'diskFull'>> => {
  const documents = kept.flatMap(({ newDocument }) => newDocument ?? [])
  const items = putItems(kept.flatMap(({ item }) => item ?? []))
  try {
    await (documents.length > 0
      ? saveNewDocuments(documents, items, ...alongside)
      : commit(items, ...alongside))
    return succeed(null)
  } catch {
    for (const { fileUri } of documents) await discardOrphanFile(fileUri)
    return refuse('diskFull')
  }
}

const admit = async (
  server: SyncServer,
  remote: RemoteFile,
  file: DocumentFile,
  isOneOfMany = false,
): Promise<Outcome<Kept, SyncProblem | 'engineDown'>> => {
  const { href, etag, lastModified, sizeBytes } = remote
  const id = server.id + href
  const placed = await placeFile(
    file,
    {
      remote,
      remoteItemId: id,
      targetId: server.localFolderId,
    },
    isOneOfMany,
  )
  if (!placed.ok) return placed
  const { document, isNew } = placed.value
  const isUsed = document.fileUri === file.fileUri
  if (!isUsed) await discardOrphanFile(file.fileUri)
  await saveIndex()
  const item = {
    id,
    serverId: server.id,
    href,
    etag,
    lastModified,
    sizeBytes,
    localDocId: document.id,
  }
  return succeed({
    countsAs: isUsed ? 'downloaded' : 'skipped',
    item,
    newDocument: isNew ? document : undefined,
  })
}

/** Finds a download's place in the Library. While the engine is down, it waits outside. */
export const keepFile = async (
  server: SyncServer,
  remote: RemoteFile,
  file: DocumentFile,
  isOneOfMany: boolean,
): Promise<Outcome<Kept, SyncProblem>> => {
  const admitted = await admit(server, remote, file, isOneOfMany)
  if (admitted.ok) return admitted
  try {
    if (admitted.problem !== 'engineDown') return refuse(admitted.problem)
    await holdFile(server.id, remote, file)
    return succeed({ countsAs: 'downloaded' })
  } finally {
    await discardOrphanFile(file.fileUri)
  }
}

/** Returns what kept the file out. */
const admitWaitingFile = async (
  waiting: WaitingFile,
): Promise<SyncProblem | 'engineDown' | null> => {
  const { serverId, remote } = waiting
  const server = (await readServers()).find(({ id }) => id === serverId)
  if (!server || !remote.href.startsWith(folderUrlOf(server).pathname))
    return null
  const received = await receiveWaitingFile(waiting)
  if (!received.ok) return received.problem
  const admitted = await admit(server, remote, received.value)
  if (!admitted.ok) await discardOrphanFile(received.value.fileUri)
  const saved = admitted.ok ? await saveKept([admitted.value]) : admitted
  return saved.ok ? null : saved.problem
}

const admitAll = async (): Promise<void> => {
  for (const waiting of await readWaitingFiles()) {
    if (!isEngineUp()) return
    const problem = await admitWaitingFile(waiting)
    if (problem === 'engineDown') return
    if (problem)
      await logLateFailure(waiting.serverId, {
        path: pathOf(waiting.remote),
        problem,
      })
    await dropWaitingFile(waiting)
  }
}

const queue = pLimit(1)

/** Has the engine open what was downloaded in the background. It needs no network. */
export const admitWaitingFiles = (): Promise<void> => queue(admitAll)
