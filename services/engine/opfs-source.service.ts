import type { StoredPath } from '@/@types/files'
import type { ByteSource } from '@/@types/pdf/pdfium'
import { locate, nullIfMissing } from '@/services/files/opfs.service'

// These exist only in workers, whose type library cannot be mixed with the DOM's.
interface SyncHandle {
  getSize: () => number
  read: (into: Uint8Array, options: { at: number }) => number
  close: () => void
}
interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle: (options: { mode: string }) => Promise<SyncHandle>
}
declare const FileSystemSyncAccessHandle: { prototype: object }
declare const FileReaderSync: new () => {
  readAsArrayBuffer: (blob: Blob) => ArrayBuffer
}

const fromSyncHandle = (handle: SyncHandle): ByteSource => ({
  size: handle.getSize(),
  read: (at, into) => {
    if (handle.read(into, { at }) < into.length)
      throw new Error(`The file ends before byte ${at + into.length}`)
  },
  close: () => handle.close(),
})

const fromBlob = (blob: Blob): ByteSource => ({
  size: blob.size,
  read: (at, into) => {
    const part = blob.slice(at, at + into.length)
    into.set(new Uint8Array(new FileReaderSync().readAsArrayBuffer(part)))
  },
  close: () => {},
})

/**
 * Several workers read one file. A sync handle is three times as fast as a
 * blob, but locks the others out unless the browser has the read-only mode.
 */
export const openStoredFile = async (
  path: string,
): Promise<ByteSource | null> => {
  const file = (await locate(path as StoredPath)
    .then(({ parent, name }) => parent.getFileHandle(name))
    .catch(nullIfMissing)) as WorkerFileHandle | null
  if (!file) return null
  return 'mode' in FileSystemSyncAccessHandle.prototype
    ? fromSyncHandle(await file.createSyncAccessHandle({ mode: 'read-only' }))
    : fromBlob(await file.getFile())
}
