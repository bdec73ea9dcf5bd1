// Copies one file into OPFS. Only a worker may have a sync handle, which writes
// several times as fast as a writable stream.
import type { StoredPath } from '@/@types/files'
import { createFile } from '@/services/files/opfs.service'

export type CopyOrder =
  { kind: 'copy'; file: File; path: StoredPath } | { kind: 'stop' }

export type CopyReport =
  | { kind: 'progress'; bytes: number }
  | { kind: 'ended'; bytes: number }
  | { kind: 'failed'; error: unknown }

interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle: () => Promise<{
    write: (bytes: Uint8Array) => number
    close: () => void
  }>
}

const BUFFER_BYTES = 4 * 2 ** 20

let stopped = false

const report = (message: CopyReport): void => self.postMessage(message)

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
      bytes += value.length
      buffer = value.buffer
      report({ kind: 'progress', bytes })
    }
    return bytes
  } finally {
    target.close()
  }
}

self.onmessage = ({ data }: MessageEvent<CopyOrder>): void => {
  if (data.kind === 'stop') stopped = true
  else
    copy(data.file, data.path).then(
      (bytes) => report({ kind: 'ended', bytes }),
      (error: unknown) => report({ kind: 'failed', error }),
    )
}
