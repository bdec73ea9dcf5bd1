import { randomUUID } from 'expo-crypto'
import { strToU8 } from 'fflate'

import type { StoredPath } from '@/@types/files'
import type { DocumentFile } from '@/@types/library'
import type { RemoteFile, WaitingFile } from '@/@types/sync'
import { fileStore } from '@/services/files/file-store.service'
import { receiveFile } from '@/services/library/receive-file.service'
import { noteDueTime } from '@/services/sync/due-time.service'
import { UNWATCHED } from '@/utils/files/stored-file.helpers'

// No etag is stored for a waiting file, so one that the system evicts is downloaded again.
const ROOT = 'cache/sync'
const DESCRIPTION = 'origin.json'
const PDF = 'file.pdf'

const foldersInUse = new Set<StoredPath>()

export const holdFile = async (
  serverId: string,
  remote: RemoteFile,
  { fileUri }: DocumentFile,
): Promise<void> => {
  const folder: StoredPath = `${ROOT}/${randomUUID()}`
  const waiting: WaitingFile = { folder, serverId, remote }
  foldersInUse.add(folder)
  try {
    await fileStore.copyOf(fileUri)(`${folder}/${PDF}`, UNWATCHED)
    await fileStore.writeAll(
      `${folder}/${DESCRIPTION}`,
      strToU8(JSON.stringify(waiting)),
    )
    noteDueTime(0)
  } finally {
    foldersInUse.delete(folder)
  }
}

/** The description is written last, so a folder without a whole one is cleared away. */
const describe = async (folder: StoredPath): Promise<WaitingFile[]> => {
  try {
    const json = await fileStore.readText(`${folder}/${DESCRIPTION}`)
    return [JSON.parse(json ?? '') as WaitingFile]
  } catch {
    if (!foldersInUse.has(folder)) await fileStore.remove(folder)
    return []
  }
}

export const readWaitingFiles = async (): Promise<WaitingFile[]> => {
  const folders = (await fileStore.list(ROOT))
    .filter(({ path }) => path.endsWith(PDF))
    .map(({ path }) => path.slice(0, path.lastIndexOf('/')) as StoredPath)
  return (await Promise.all(folders.map(describe))).flat()
}

export const receiveWaitingFile = ({
  folder,
}: WaitingFile): ReturnType<typeof receiveFile> =>
  receiveFile(fileStore.copyOf(`${folder}/${PDF}`), UNWATCHED)

export const dropWaitingFile = ({ folder }: WaitingFile): Promise<void> =>
  fileStore.remove(folder)
