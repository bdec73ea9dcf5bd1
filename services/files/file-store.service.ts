import { Directory, type File, FileMode, Paths } from 'expo-file-system'

import type {
  FileStore,
  FileWriter,
  StoredEntry,
  StoredPath,
} from '@/@types/files'
import { phoneFile, phoneFolder } from '@/services/files/phone-file.service'
import { writeWhole } from '@/services/files/write-whole.service'
import {
  haveSamePieces,
  type ReadPiece,
} from '@/utils/files/same-bytes.helpers'
import { childPath } from '@/utils/files/stored-file.helpers'

const NEARLY_FULL_BYTES = 64 * 2 ** 20

const openWriter = async (path: StoredPath): Promise<FileWriter> => {
  const file = phoneFile(path)
  file.create({ intermediates: true, overwrite: true })
  const handle = file.open(FileMode.WriteOnly)
  let isOpen = true
  const close = async (): Promise<void> => {
    if (!isOpen) return
    isOpen = false
    handle.close()
  }
  return {
    // Native code knows an array by its constructor's name, and refuses a Buffer.
    write: async ({ buffer, byteOffset, length }) =>
      handle.writeBytes(new Uint8Array(buffer, byteOffset, length)),
    close,
    abandon: close,
  }
}

/** A write that was cut off can leave an empty file, which counts as none. */
const writtenFile = (path: StoredPath): File | null => {
  const file = phoneFile(path)
  return file.exists && file.size > 0 ? file : null
}

const filesBelow = (path: StoredPath): StoredEntry[] => {
  const folder = phoneFolder(path)
  if (!folder.exists) return []
  return folder.list().flatMap((entry) =>
    entry instanceof Directory
      ? filesBelow(childPath(path, entry.name))
      : {
          path: childPath(path, entry.name),
          sizeBytes: entry.size,
          modifiedAt: entry.lastModified ?? 0,
        },
  )
}

const remove = async (path: StoredPath): Promise<void> => {
  const folder = phoneFolder(path)
  if (folder.exists) return folder.delete()
  const file = phoneFile(path)
  if (file.exists) file.delete()
}

const piecesOf =
  (path: StoredPath): ReadPiece =>
  async (offset, length) => {
    // Reads are synchronous, so touches need a turn in between.
    if (offset > 0) await new Promise((resolve) => setTimeout(resolve))
    return fileStore.readAt(path, offset, length)
  }

export const fileStore: FileStore = {
  openWriter,
  writeAll: (path, bytes) => writeWhole(fileStore, path, bytes),
  readAll: async (path) => writtenFile(path)?.bytes() ?? null,
  readText: async (path) => writtenFile(path)?.text() ?? null,
  readAt: async (path, offset, length) => {
    const handle = writtenFile(path)?.open(FileMode.ReadOnly)
    if (!handle) return new Uint8Array()
    try {
      handle.offset = offset
      return handle.readBytes(length)
    } finally {
      handle.close()
    }
  },
  addressOf: async (path) => {
    const file = writtenFile(path)
    return file && { uri: file.uri, release: () => undefined }
  },
  // It runs on a native thread. iOS makes a clone, which takes no time or room.
  copyOf: (original) => async (path) => {
    const copy = phoneFile(path)
    copy.parentDirectory.create({ intermediates: true, idempotent: true })
    await phoneFile(original).copy(copy)
    return copy.size
  },
  haveSameBytes: (one, other, size) =>
    haveSamePieces(piecesOf(one), piecesOf(other), size),
  list: async (folder) => filesBelow(folder),
  remove,
  // Android names the cause. iOS gives only a sentence in the user's language.
  ranOutOfRoom: (error) =>
    /ENOSPC|No space left/.test(String(error)) ||
    Paths.availableDiskSpace < NEARLY_FULL_BYTES,
  // A phone never evicts an app's documents.
  askToKeep: () => undefined,
}
