import type { FileSource } from '@/@types/files'
import type { CopyOrder, CopyReport } from '@/services/files/copy-file.worker'

/** Starting a worker takes longer than copying a small file, so one is kept for the next. */
let spare: Worker | undefined

/** Has a worker stream a browser's file, whether picked or already stored. */
export const browserFileSource =
  (file?: File | null): FileSource =>
  async (path, { signal, onProgress }) => {
    if (!file) throw new Error('There is no file to copy')
    const worker =
      spare ?? new Worker(new URL('./copy-file.worker', window.location.href))
    spare = undefined
    const order = (message: CopyOrder): void => worker.postMessage(message)
    const stop = (): void => order({ kind: 'stop' })
    let isReusable = false
    return new Promise<number>((resolve, reject) => {
      worker.onerror = reject
      worker.onmessage = ({ data }: MessageEvent<CopyReport>) => {
        isReusable = data.kind === 'ended' && !signal.aborted
        if (data.kind === 'progress') onProgress(data.bytes)
        else if (data.kind === 'ended') resolve(data.bytes)
        else reject(data.error)
      }
      signal.addEventListener('abort', stop)
      order({ kind: 'copy', file, path })
    }).finally(() => {
      signal.removeEventListener('abort', stop)
      if (isReusable && !spare) spare = worker
      else worker.terminate()
    })
  }
