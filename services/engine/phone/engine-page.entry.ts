// The script of the hidden WebView's page. It only relays between the app and
// the workers. `scripts/bundle-engine.js` makes it an asset.
import type { EngineReply } from '@/@types/engine'
import type { PageOrder, PageReport } from '@/@types/engine-page'

declare const ReactNativeWebView: { postMessage: (json: string) => void }

const workers = new Map<number, Worker>()

const report = (message: PageReport): void =>
  ReactNativeWebView.postMessage(JSON.stringify(message))

const reportBroken = (error: unknown): void =>
  report({ kind: 'broken', reason: String(error) })

const startWorker = (id: number, wasm: WebAssembly.Module): void => {
  const relay = (reply: EngineReply): void => {
    const send = (): void => report({ kind: 'reply', worker: id, reply })
    if (reply.kind !== 'failed') return send()
    // If the server is what failed, another worker would fare no better.
    fetch(location.href, { method: 'HEAD' }).then(send, reportBroken)
  }
  const worker = new Worker('worker.js')
  worker.onmessage = ({ data }: MessageEvent<EngineReply>) => relay(data)
  worker.onerror = ({ message }) =>
    relay({ kind: 'failed', reason: message || 'the worker did not load' })
  worker.postMessage(wasm)
  workers.set(id, worker)
}

const obey = (order: PageOrder, wasm: WebAssembly.Module): void => {
  const worker = workers.get(order.worker)
  if (order.kind === 'post') return worker?.postMessage(order.request)
  if (order.kind === 'start') return startWorker(order.worker, wasm)
  worker?.terminate()
  workers.delete(order.worker)
}

// Compiled once for all workers, as its megabytes pass through the app's thread.
WebAssembly.compileStreaming(fetch('pdfium.wasm')).then((wasm) => {
  // Android sends to the document and iOS to the window. Capturing hears both.
  window.addEventListener(
    'message',
    ({ data }: MessageEvent<string>) => obey(JSON.parse(data), wasm),
    { capture: true },
  )
  report({ kind: 'loaded' })
}, reportBroken)
