import pLimit from 'p-limit'

import type { DocumentFile } from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import type {
  RemoteFile,
  RemoteItem,
  SyncProblem,
  SyncServer,
  WaitingFile,
} from '@/@types/sync'
import { discardOrphanFile } from '@/services/library/orphan-files.service'
import { saveIndex } from '@/services/storage/index-backup.service'
import { isEngineUp } from '@/services/sync/file-checks.service'
import { placeFile } from '@/services/sync/place-file.service'
import {
  logLateFailure,
  readServers,
  writeItem,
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

interface Kept {
  countsAs: 'downloaded' | 'skipped'
  /** For the caller to store last, so that a run that is cut short never passes for a finished one. */
  item?: RemoteItem
}

const admit = async (
  server: SyncServer,
  remote: RemoteFile,
  file: DocumentFile,
  isOneOfMany = false,
): Promise<Outcome<Required<Kept>, SyncProblem | 'engineDown'>> => {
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
  const isNew = placed.value.fileUri === file.fileUri
  if (!isNew) await discardOrphanFile(file.fileUri)
  await saveIndex()
  const item = {
    id,
    serverId: server.id,
    href,
    etag,
    lastModified,
    sizeBytes,
    localDocId: placed.value.id,
  }
  return succeed({ countsAs: isNew ? 'downloaded' : 'skipped', item })
}

/** Puts a download into the Library. While the engine is down, it waits outside. */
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
  if (admitted.ok) return writeItem(admitted.value.item).then(() => null)
  await discardOrphanFile(received.value.fileUri)
  return admitted.problem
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
