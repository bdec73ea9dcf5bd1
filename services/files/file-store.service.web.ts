/// <reference lib="dom.asynciterable" />
import type {
  FileStore,
  FileWriter,
  StoredEntry,
  StoredPath,
} from '@/@types/files'
import {
  browserFileSource,
  compareInWorker,
} from '@/services/files/file-worker.service'
import {
  createFile,
  folderAt,
  locate,
  namesIn,
  nullIfMissing,
  writtenFile,
} from '@/services/files/opfs.service'
import { writeWhole } from '@/services/files/write-whole.service'
import { childPath } from '@/utils/files/stored-file.helpers'

const removeEntry = (path: StoredPath): Promise<unknown> =>
  locate(path)
    .then(({ parent, name }) => parent.removeEntry(name, { recursive: true }))
    .catch(nullIfMissing)

// Chromium writes to a swap file beside the real one, and a kill leaves that behind.
const remove = async (path: StoredPath): Promise<void> => {
  await removeEntry(path)
  await removeEntry(`${path}.crswap`)
}

const openWriter = async (path: StoredPath): Promise<FileWriter> => {
  const stream = await (await createFile(path)).createWritable()
  return {
    write: (chunk) => stream.write(chunk as Uint8Array<ArrayBuffer>),
    close: () => stream.close(),
    abandon: () => stream.abort(),
  }
}

const describeFile = async (
  path: StoredPath,
  handle: FileSystemFileHandle,
): Promise<StoredEntry[]> => {
  const file = await handle.getFile().catch(nullIfMissing)
  return file
    ? [{ path, sizeBytes: file.size, modifiedAt: file.lastModified }]
    : []
}

const list = async (path: StoredPath): Promise<StoredEntry[]> => {
  const folder = await folderAt(namesIn(path)).catch(nullIfMissing)
  if (!folder) return []
  const found: Promise<StoredEntry[]>[] = []
  for await (const entry of folder.values()) {
    const child = childPath(path, entry.name)
    found.push(
      entry instanceof FileSystemFileHandle
        ? describeFile(child, entry)
        : list(child),
    )
  }
  return (await Promise.all(found)).flat()
}

export const fileStore: FileStore = {
  openWriter,
  writeAll: (path, bytes) => writeWhole(fileStore, path, bytes),
  readAll: async (path) => {
    const file = await writtenFile(path)
    const bytes = await file?.arrayBuffer().catch(nullIfMissing)
    return bytes ? new Uint8Array(bytes) : null
  },
  readText: async (path) =>
    (await writtenFile(path))?.text().catch(nullIfMissing) ?? null,
  readAt: async (path, offset, length) => {
    const file = (await writtenFile(path)) ?? new Blob()
    return new Uint8Array(
      await file.slice(offset, offset + length).arrayBuffer(),
    )
  },
  addressOf: async (path) => {
    const file = await writtenFile(path)
    if (!file) return null
    const uri = URL.createObjectURL(file)
    return { uri, release: () => URL.revokeObjectURL(uri) }
  },
  copyOf: (original) => async (path, transfer) =>
    browserFileSource(await writtenFile(original))(path, transfer),
  haveSameBytes: compareInWorker,
  list,
  remove,
  ranOutOfRoom: (error) =>
    error instanceof DOMException && error.name === 'QuotaExceededError',
  askToKeep: () => void navigator.storage.persist(),
}
