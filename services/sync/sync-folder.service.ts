import type { Transfer } from '@/@types/files'
import type { DocumentFile } from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import type {
  RemoteFile,
  SyncProblem,
  SyncProgress,
  SyncServer,
  SyncTally,
  VersionStamp,
  WebDavClient,
} from '@/@types/sync'
import { LARGEST_FILE_BYTES } from '@/constants/pdf-limits'
import { findDocument } from '@/controllers/stores/documents.store'
import { findFolder } from '@/controllers/stores/folders.store'
import { discardOrphanFile } from '@/services/library/orphan-files.service'
import {
  chunkSource,
  receiveFile,
} from '@/services/library/receive-file.service'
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
import { refuse } from '@/utils/common/outcome.helpers'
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
  /** Awaited before each download, so that a killed run is logged with its counts. */
  saveTally: () => Promise<void>
}

const download = async (
  client: WebDavClient,
  remote: RemoteFile,
  transfer: Transfer,
): Promise<Outcome<DocumentFile, SyncProblem>> => {
  const listedBytes = remote.sizeBytes ?? 0
  if (listedBytes > LARGEST_FILE_BYTES) return refuse('tooLarge')
  const reply = await client.download(remote.url)
  if (!reply.ok) return reply
  const { chunks, problem, close } = reply.value
  const received = await receiveFile(chunkSource(chunks), transfer)
  close()
  if (!received.ok) return refuse(problem() ?? received.problem)
  if (received.value.sizeBytes >= listedBytes) return received
  await discardOrphanFile(received.value.fileUri)
  return refuse('cutOff')
}

const syncFile = async (
  { server, client, signal }: SyncJob,
  remote: RemoteFile,
  onProgress: Transfer['onProgress'],
): Promise<Outcome<'downloaded' | 'skipped', SyncProblem>> => {
  const received = await download(client, remote, { signal, onProgress })
  return received.ok ? keepFile(server, remote, received.value) : received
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

  for (const [index, remote] of wanted.entries()) {
    const { name, sizeBytes } = remote
    let shown = -1
    const show = (bytes: number): void => {
      const percent = sizeBytes
        ? Math.floor(100 * Math.min(1, bytes / sizeBytes))
        : 0
      if (percent === shown) return
      shown = percent
      job.onProgress({ name, number: index + 1, total: wanted.length, percent })
    }
    show(0)
    await job.saveTally()
    const synced = await syncFile(job, remote, show)
    if (synced.ok) {
      tally[synced.value] += 1
      continue
    }
    const ending = await endingAfter(synced.problem, client, root)
    if (ending) return ending
    fail(pathOf(remote), synced.problem)
  }
  return tally.failures.some(isRefusedSignIn) ? 'signInRefused' : null
}
