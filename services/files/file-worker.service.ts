import type { FileSource, StoredPath } from '@/@types/files'
import type { FileOrder, FileReport } from '@/services/files/file.worker'
import { UNWATCHED } from '@/utils/files/stored-file.helpers'

/** Starting a worker takes longer than copying a small file, so one is kept for the next. */
let spare: Worker | undefined

const inWorker = <Result>(
  order: FileOrder,
  { signal, onProgress, onStart } = UNWATCHED,
): Promise<Result> => {
  const worker =
    spare ?? new Worker(new URL('./file.worker', window.location.href))
  spare = undefined
  const stop = (): void =>
    worker.postMessage({ kind: 'stop' } satisfies FileOrder)
  let isReusable = false
  return new Promise<Result>((resolve, reject) => {
    worker.onerror = reject
    worker.onmessage = ({ data }: MessageEvent<FileReport>) => {
      isReusable = data.kind === 'ended' && !signal.aborted
      if (data.kind === 'ended') return resolve(data.result as Result)
      if (data.kind === 'failed') return reject(data.error)
      if (data.start) onStart?.(data.start)
      onProgress(data.bytes)
    }
    signal.addEventListener('abort', stop)
    worker.postMessage(order)
  }).finally(() => {
    signal.removeEventListener('abort', stop)
    if (isReusable && !spare) spare = worker
    else worker.terminate()
  })
}

/** Has a worker stream a browser's file, whether picked or already stored. */
export const browserFileSource =
  (file?: File | null): FileSource =>
  async (path, transfer) => {
    if (!file) throw new Error('There is no file to copy')
    return inWorker({ kind: 'copy', file, path }, transfer)
  }

export const compareInWorker = (
  one: StoredPath,
  other: StoredPath,
  size: number,
): Promise<boolean> => inWorker({ kind: 'compare', one, other, size })
