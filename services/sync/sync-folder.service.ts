import type {
  RemoteFile,
  RemoteItem,
  SyncProblem,
  SyncProgress,
  SyncServer,
  SyncTally,
  VersionStamp,
  WebDavClient,
} from '@/@types/sync'
import { findDocument } from '@/controllers/stores/documents.store'
import { findFolder } from '@/controllers/stores/folders.store'
import { createDownloads } from '@/services/sync/downloads.service'
import { admitWaitingFiles, keepFile } from '@/services/sync/keep-file.service'
import {
  endingAfter,
  listTree,
  type RemoteTree,
} from '@/services/sync/remote-tree.service'
import { deleteItems, readItems } from '@/services/sync/sync-records.service'
import {
  adoptDocuments,
  flagDeletions,
} from '@/services/sync/synced-documents.service'
import {
  dropWaitingFile,
  readWaitingFiles,
} from '@/services/sync/waiting-files.service'
import {
  isRefusedSignIn,
  isSameVersion,
  pathOf,
} from '@/utils/sync/sync-rules.helpers'
import { folderUrlOf } from '@/utils/sync/webdav-address.helpers'

interface SyncJob {
  server: SyncServer
  client: WebDavClient
  signal: AbortSignal
  /** Filled in as the run goes, so that it holds what was done however the run ends. */
  tally: SyncTally
  onProgress: (progress: SyncProgress) => void
  /** Awaited after each file, so that a killed run is logged with its counts. */
  saveTally: (kept?: RemoteItem) => Promise<void>
}

/** Past this, no file is likely to be the next one opened. */
const MANY = 20

/** Reports a file's bytes as a whole percentage, whenever that changes. */
const reporterFor = (
  { onProgress }: SyncJob,
  { name, sizeBytes }: RemoteFile,
  number: number,
  total: number,
): ((bytes: number) => void) => {
  let shown = -1
  return (bytes) => {
    const percent = sizeBytes
      ? Math.floor(100 * Math.min(1, bytes / sizeBytes))
      : 0
    if (percent === shown) return
    shown = percent
    onProgress({ name, number, total, percent })
  }
}

/** Returns what neither the Library nor a waiting file has. */
const findWanted = async (
  server: SyncServer,
  tree: RemoteTree,
): Promise<RemoteFile[]> => {
  const root = folderUrlOf(server).pathname
  await admitWaitingFiles()
  const known = await readItems(server.id)
  // Files outside an edited remote folder are no longer followed, but are not gone.
  await deleteItems(known.filter(({ href }) => !href.startsWith(root)))
  const held = new Map<string, VersionStamp>(
    known
      .filter(({ localDocId }) => findDocument(localDocId))
      .map((item) => [item.href, item]),
  )

  const listed = new Map(tree.files.map((remote) => [remote.href, remote]))
  for (const waiting of await readWaitingFiles()) {
    if (waiting.serverId !== server.id) continue
    const remote = listed.get(waiting.remote.href)
    if (!remote) continue
    if (isSameVersion(waiting.remote, remote)) held.set(remote.href, remote)
    else await dropWaitingFile(waiting)
  }
  return tree.files.filter((remote) => {
    const version = held.get(remote.href)
    return !(version && isSameVersion(version, remote))
  })
}

/** Brings a server's new and changed PDFs into the Library. Returns what ended that early. */
export const syncFolder = async (job: SyncJob): Promise<SyncProblem | null> => {
  const { server, client, tally } = job
  const fail = (path: string, problem: SyncProblem): void => {
    tally.failed = tally.failures.push({ path, problem })
  }
  if (server.localFolderId !== null && !findFolder(server.localFolderId))
    return 'targetMissing'

  const root = folderUrlOf(server)
  const tree = await listTree(client, root)
  if (!tree.ok) return tree.problem
  for (const { path, problem } of tree.value.unlisted) fail(path, problem)
  adoptDocuments(server)
  flagDeletions(server, tree.value)
  const wanted = await findWanted(server, tree.value)
  tally.skipped = tree.value.files.length - wanted.length
  if (wanted.length > 0) await job.saveTally()

  const downloads = createDownloads(client, wanted, job.signal)
  const isOneOfMany = wanted.length > MANY
  try {
    for (const [index, remote] of wanted.entries()) {
      const show = reporterFor(job, remote, index + 1, wanted.length)
      show(0)
      const received = await downloads.take(index, show)
      const synced = received.ok
        ? await keepFile(server, remote, received.value, isOneOfMany)
        : received
      if (synced.ok) {
        tally[synced.value.countsAs] += 1
        await job.saveTally(synced.value.item)
        continue
      }
      const ending = await endingAfter(synced.problem, client, root)
      if (ending) return ending
      fail(pathOf(remote), synced.problem)
      await job.saveTally()
    }
  } finally {
    await downloads.discardRest()
  }
  return tally.failures.some(isRefusedSignIn) ? 'signInRefused' : null
}
