import type { EngineHost, EngineReply } from '@/@types/engine'
import { clamp } from '@/utils/common/number.helpers'

export const engineHost: EngineHost = {
  // With two, a slow page starves nothing. A third costs 40 MB and gains little.
  workerLimit: 2,
  // A first search has a worker for each core, up to four.
  spareWorkers: clamp(navigator.hardwareConcurrency - 2, 0, 2),
  startWorker: (onReply) => {
    const worker = new Worker(
      new URL('./browser-engine.worker', window.location.href),
    )
    worker.onmessage = ({ data }: MessageEvent<EngineReply>) => onReply(data)
    worker.onerror = ({ message }) =>
      onReply({ kind: 'failed', reason: message })
    return {
      post: (request) => worker.postMessage(request),
      kill: () => worker.terminate(),
    }
  },
  share: (path) => path,
  unshare: () => {},
  watch: (listener) => listener(true),
}
