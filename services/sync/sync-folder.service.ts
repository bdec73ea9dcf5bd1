import type {
  RemoteFile,
  SyncProblem,
  SyncProgress,
  SyncRun,
  SyncServer,
  SyncTally,
  VersionStamp,
  WebDavClient,
} from '@/@types/sync'
import { findDocument } from '@/controllers/stores/documents.store'
import { findFolder } from '@/controllers/stores/folders.store'
import { commit } from '@/services/storage/database.service'
import { createDownloads, isSmall } from '@/services/sync/downloads.service'
import { admitWaitingFiles, keepFile } from '@/services/sync/keep-file.service'
import {
  endingAfter,
  listTree,
  type RemoteTree,
} from '@/services/sync/remote-tree.service'
import { createRunLedger } from '@/services/sync/run-ledger.service'
import { createRunProgress } from '@/services/sync/run-progress.service'
import {
  deleteItems,
  putRun,
  readItems,
} from '@/services/sync/sync-records.service'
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
  /** The run as the log should have it if the app were killed now. */
  runSoFar: () => SyncRun
}

/** Past this, no file is likely to be the next one opened. */
const MANY = 20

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

const noteFailure = (
  tally: SyncTally,
  path: string,
  problem: SyncProblem,
): void => {
  tally.failed = tally.failures.push({ path, problem })
}

/** Returns what ended that early. */
const fetchFiles = async (
  { server, client, signal, tally, onProgress, runSoFar }: SyncJob,
  wanted: RemoteFile[],
): Promise<SyncProblem | null> => {
  const downloads = createDownloads(client, wanted, signal)
  const progress = createRunProgress(wanted, onProgress)
  const ledger = createRunLedger(tally, runSoFar)
  const isOneOfMany = wanted.length > MANY
  try {
    for (const [index, remote] of wanted.entries()) {
      if (ledger.problem()) break
      const show = (bytes: number): void => progress.report(index, bytes)
      show(0)
      const received = await downloads.take(index, show)
      const kept = received.ok
        ? await keepFile(server, remote, received.value, isOneOfMany)
        : received
      if (!kept.ok) {
        const { problem } = kept
        const ending = await endingAfter(problem, client, folderUrlOf(server))
        if (ending) return ending
        noteFailure(tally, pathOf(remote), problem)
      }
      ledger.add(kept.ok ? kept.value : null)
      // What waits for its group is not in the Library yet, and is cheap to fetch again.
      const isNew = kept.ok && kept.value.newDocument
      if (!(isNew && isOneOfMany && isSmall(remote))) await ledger.finish()
    }
  } finally {
    progress.end()
    await ledger.finish()
    await downloads.discardRest()
  }
  return ledger.problem()
}

/** Brings a server's new and changed PDFs into the Library. Returns what ended that early. */
export const syncFolder = async (job: SyncJob): Promise<SyncProblem | null> => {
  const { server, client, tally } = job
  if (server.localFolderId !== null && !findFolder(server.localFolderId))
    return 'targetMissing'

  const tree = await listTree(client, folderUrlOf(server))
  if (!tree.ok) return tree.problem
  for (const { path, problem } of tree.value.unlisted)
    noteFailure(tally, path, problem)
  adoptDocuments(server)
  flagDeletions(server, tree.value)
  const wanted = await findWanted(server, tree.value)
  tally.skipped = tree.value.files.length - wanted.length
  if (wanted.length > 0) await commit(putRun(job.runSoFar()))

  const ending = await fetchFiles(job, wanted)
  if (ending) return ending
  return tally.failures.some(isRefusedSignIn) ? 'signInRefused' : null
}
