import type { Transfer } from '@/@types/files'
import type { DocumentFile } from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import type {
  RemoteFile,
  RemoteItem,
  SyncProblem,
  SyncProgress,
  SyncServer,
  SyncTally,
  WebDavClient,
} from '@/@types/sync'
import { LARGEST_FILE_BYTES } from '@/constants/pdf-limits'
import {
  amendDocument,
  findDocument,
} from '@/controllers/stores/documents.store'
import { findFolder } from '@/controllers/stores/folders.store'
import { discardLooseFile } from '@/services/library/loose-files.service'
import {
  chunkSource,
  receiveFile,
} from '@/services/library/receive-file.service'
import { placeFile } from '@/services/sync/place-file.service'
import { listTree, type RemoteTree } from '@/services/sync/remote-tree.service'
import {
  deleteItems,
  readItems,
  writeItem,
} from '@/services/sync/sync-records.service'
import { refuse, succeed } from '@/utils/outcome.helpers'
import { endsRun, isSameVersion } from '@/utils/sync-rules.helpers'
import { folderUrlOf } from '@/utils/webdav-address.helpers'

interface SyncJob {
  server: SyncServer
  client: WebDavClient
  signal: AbortSignal
  /** Filled in as the run goes, so that it holds what was done however the run ends. */
  tally: SyncTally
  onProgress: (progress: SyncProgress) => void
}

const flagDeletions = (items: RemoteItem[], tree: RemoteTree): void => {
  const listed = new Set(tree.files.map(({ href }) => href))
  for (const { href, localDocId } of items) {
    if (tree.unlisted.some((folder) => href.startsWith(folder.href))) continue
    const isGoneFromServer = !listed.has(href)
    if (
      isGoneFromServer !== Boolean(findDocument(localDocId)?.isGoneFromServer)
    )
      amendDocument(localDocId, { isGoneFromServer })
  }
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
  await discardLooseFile(received.value.fileUri)
  return refuse('cutOff')
}

const syncFile = async (
  { server, client, signal }: SyncJob,
  remote: RemoteFile,
  onProgress: Transfer['onProgress'],
): Promise<Outcome<'downloaded' | 'skipped', SyncProblem>> => {
  const received = await download(client, remote, { signal, onProgress })
  if (!received.ok) return received
  const { fileUri } = received.value
  const { href, etag, lastModified, sizeBytes } = remote
  const id = server.id + href
  const placed = await placeFile(received.value, {
    remote,
    remoteItemId: id,
    targetId: server.localFolderId,
  })
  const isNew = placed.ok && placed.value.fileUri === fileUri
  if (!isNew) await discardLooseFile(fileUri)
  if (!placed.ok) return placed
  // Last, so that a run that is cut short never passes for a finished one.
  await writeItem({
    id,
    serverId: server.id,
    href,
    etag,
    lastModified,
    sizeBytes,
    localDocId: placed.value.id,
  })
  return succeed(isNew ? 'downloaded' : 'skipped')
}

/** Flags what has gone from the server, and returns what the Library lacks. */
const findWanted = async (
  server: SyncServer,
  tree: RemoteTree,
): Promise<RemoteFile[]> => {
  const root = folderUrlOf(server).pathname
  const known = await readItems(server.id)
  // Files outside an edited remote folder are no longer followed, but are not gone.
  await deleteItems(known.filter(({ href }) => !href.startsWith(root)))
  const items = known.filter(({ href }) => href.startsWith(root))
  flagDeletions(items, tree)

  const held = new Map(items.map((item) => [item.href, item]))
  return tree.files.filter((remote) => {
    const item = held.get(remote.href)
    return !(
      item &&
      findDocument(item.localDocId) &&
      isSameVersion(item, remote)
    )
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

  const tree = await listTree(client, folderUrlOf(server))
  if (!tree.ok) return tree.problem
  for (const { path, problem } of tree.value.unlisted) fail(path, problem)
  const wanted = await findWanted(server, tree.value)
  tally.skipped = tree.value.files.length - wanted.length

  for (const [index, remote] of wanted.entries()) {
    const { name, folders, sizeBytes } = remote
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
    const synced = await syncFile(job, remote, show)
    if (synced.ok) tally[synced.value] += 1
    else if (endsRun(synced.problem)) return synced.problem
    else fail([...folders, name].join('/'), synced.problem)
  }
  return null
}
