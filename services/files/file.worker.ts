// Copies a file into OPFS, or compares two there. Only a worker may have a sync
// handle, which is several times as fast as a stream and leaves no garbage.
import type { StoredPath } from '@/@types/files'
import type { ByteSource } from '@/@types/pdf/pdfium'
import { START_BYTES } from '@/constants/pdf-limits'
import { openStoredFile } from '@/services/engine/opfs-source.service'
import { createFile } from '@/services/files/opfs.service'
import {
  haveSamePieces,
  PIECE_BYTES,
  type ReadPiece,
} from '@/utils/files/same-bytes.helpers'

export type FileOrder =
  | { kind: 'copy'; file: File; path: StoredPath }
  | { kind: 'compare'; one: StoredPath; other: StoredPath; size: number }
  | { kind: 'stop' }

export type FileReport =
  | { kind: 'progress'; bytes: number; start?: Uint8Array }
  | { kind: 'ended'; result: number | boolean }
  | { kind: 'failed'; error: unknown }

interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle: () => Promise<{
    write: (bytes: Uint8Array) => number
    close: () => void
  }>
}

const BUFFER_BYTES = 4 * 2 ** 20

let stopped = false

const report = (message: FileReport): void => self.postMessage(message)

const copy = async (file: File, path: StoredPath): Promise<number> => {
  const reader = file.stream().getReader({ mode: 'byob' })
  const handle = (await createFile(path)) as WorkerFileHandle
  const target = await handle.createSyncAccessHandle()
  let buffer = new ArrayBuffer(Math.min(file.size, BUFFER_BYTES))
  let bytes = 0
  try {
    while (!stopped && bytes < file.size) {
      const { value, done } = await reader.read(new Uint8Array(buffer))
      if (done) throw new Error('The file ended early')
      if (target.write(value) !== value.length)
        throw new DOMException('The disk is full', 'QuotaExceededError')
      const start = bytes === 0 ? value.slice(0, START_BYTES) : undefined
      bytes += value.length
      buffer = value.buffer
      report({ kind: 'progress', bytes, start })
    }
    return bytes
  } finally {
    target.close()
  }
}

const piecesOf = (source: ByteSource): ReadPiece => {
  const buffer = new Uint8Array(Math.min(source.size, PIECE_BYTES))
  return (offset, length) => {
    const piece = buffer.subarray(0, Math.min(length, source.size - offset))
    source.read(offset, piece)
    return piece
  }
}

const compare = async (paths: StoredPath[], size: number): Promise<boolean> => {
  const [one, other] = await Promise.all(paths.map(openStoredFile))
  try {
    if (!one || !other) return false
    return await haveSamePieces(piecesOf(one), piecesOf(other), size)
  } finally {
    one?.close()
    other?.close()
  }
}

self.onmessage = async ({ data }: MessageEvent<FileOrder>): Promise<void> => {
  if (data.kind === 'stop') return void (stopped = true)
  try {
    const result = await (data.kind === 'copy'
      ? copy(data.file, data.path)
      : compare([data.one, data.other], data.size))
    report({ kind: 'ended', result })
  } catch (error) {
    report({ kind: 'failed', error })
  }
}
