import type { Transfer } from '@/@types/files'
import type { DocumentFile } from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import type { RemoteFile, SyncProblem, WebDavClient } from '@/@types/sync'
import { LARGEST_FILE_BYTES } from '@/constants/pdf-limits'
import { SYNC_LIMITS } from '@/constants/sync'
import { discardOrphanFile } from '@/services/library/orphan-files.service'
import {
  chunkSource,
  receiveFile,
} from '@/services/library/receive-file.service'
import {
  type ReservedPaths,
  reservePaths,
} from '@/services/sync/reserved-paths.service'
import { refuse } from '@/utils/common/outcome.helpers'

type Downloaded = Outcome<DocumentFile, SyncProblem>

interface Downloads {
  /** The file at this place in the list. They are taken in order. */
  take: (
    index: number,
    onProgress: Transfer['onProgress'],
  ) => Promise<Downloaded>
  /** Removes what was downloaded ahead and never taken. */
  discardRest: () => Promise<void>
}

const download = async (
  client: WebDavClient,
  remote: RemoteFile,
  paths: ReservedPaths,
  transfer: Transfer,
): Promise<Downloaded> => {
  const listedBytes = remote.sizeBytes ?? 0
  if (listedBytes > LARGEST_FILE_BYTES) return refuse('tooLarge')
  const reply = await client.download(remote.url)
  if (!reply.ok) return reply
  const { chunks, problem, close } = reply.value
  const received = await receiveFile(chunkSource(chunks), transfer, {
    path: paths.take(),
  })
  close()
  if (!received.ok) return refuse(problem() ?? received.problem)
  if (received.value.sizeBytes >= listedBytes) return received
  await discardOrphanFile(received.value.fileUri)
  return refuse('cutOff')
}

export const isSmall = ({ sizeBytes }: RemoteFile): boolean =>
  sizeBytes !== null && sizeBytes <= SYNC_LIMITS.smallFileBytes

/**
 * A small file's time is mostly waiting, so the next few are fetched meanwhile.
 * That starts only after a success, so a refused password is not sent again and again.
 */
export const createDownloads = (
  client: WebDavClient,
  wanted: RemoteFile[],
  signal: AbortSignal,
): Downloads => {
  const ahead = new Map<RemoteFile, Promise<Downloaded>>()
  const paths = reservePaths(wanted.length)
  let lastSucceeded = false

  const fetchAhead = (next: RemoteFile[]): void => {
    for (const remote of next) {
      if (!isSmall(remote)) return
      if (ahead.has(remote)) continue
      const arriving = download(client, remote, paths, {
        signal,
        onProgress() {},
      })
      // A throw reaches whoever takes the file.
      arriving.catch(() => {})
      ahead.set(remote, arriving)
    }
  }

  return {
    take: async (index, onProgress) => {
      const remote = wanted[index]
      const arriving =
        ahead.get(remote) ??
        download(client, remote, paths, { signal, onProgress })
      ahead.delete(remote)
      if (lastSucceeded && isSmall(remote))
        fetchAhead(wanted.slice(index + 1, index + 1 + SYNC_LIMITS.filesAhead))
      const outcome = await arriving
      lastSucceeded = outcome.ok
      return outcome
    },
    discardRest: async () => {
      for (const arriving of ahead.values()) {
        const outcome = await arriving
        if (outcome.ok) await discardOrphanFile(outcome.value.fileUri)
      }
      await paths.releaseRest()
    },
  }
}
