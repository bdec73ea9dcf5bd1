import type { FileSource } from '@/@types/files'
import type { CopyOrder, CopyReport } from '@/services/files/copy-file.worker'

/** Has a worker stream a browser's file, whether picked or already stored. */
export const browserFileSource =
  (file?: File | null): FileSource =>
  async (path, { signal, onProgress }) => {
    if (!file) throw new Error('There is no file to copy')
    const worker = new Worker(
      new URL('./copy-file.worker', window.location.href),
    )
    const order = (message: CopyOrder): void => worker.postMessage(message)
    return new Promise<number>((resolve, reject) => {
      worker.onerror = reject
      worker.onmessage = ({ data }: MessageEvent<CopyReport>) => {
        if (data.kind === 'progress') onProgress(data.bytes)
        else if (data.kind === 'ended') resolve(data.bytes)
        else reject(data.error)
      }
      signal.addEventListener('abort', () => order({ kind: 'stop' }))
      order({ kind: 'copy', file, path })
    }).finally(() => worker.terminate())
  }
