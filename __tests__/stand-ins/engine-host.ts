/**
 * An engine host whose workers are Node threads that run the real worker body
 * and PDFium. Mock `@/services/engine/engine-host.service` with this module.
 */
import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { Worker } from 'node:worker_threads'

import sharp from 'sharp'

const program = execFileSync(
  'node_modules/.bin/esbuild',
  [
    require.resolve('./engine-thread'),
    '--bundle',
    '--platform=node',
    '--packages=external',
    '--alias:@=.',
  ],
  { encoding: 'utf8' },
)
const wasm = new WebAssembly.Module(
  readFileSync('node_modules/@embedpdf/pdfium/dist/pdfium.wasm'),
)

const toJpeg = ({ data, width, height }) =>
  sharp(Buffer.from(data.buffer), { raw: { width, height, channels: 4 } })
    .jpeg()
    .toBuffer()

export const createThreadHost = ({ pathOnDisk, workerLimit = 2 }) => {
  const watchers = new Set()
  const host = {
    workerLimit,
    /** Every request that reached a worker. */
    requests: [],
    /** The living workers, each with `thread` and `openSources`. */
    workers: new Set(),
    shared: new Set(),
    setUp: (isUp) => watchers.forEach((watcher) => watcher(isUp)),
    watch: (watcher) => {
      watchers.add(watcher)
      watcher(true)
    },
    share: (path) => {
      host.shared.add(path)
      return pathOnDisk(path)
    },
    unshare: (path) => host.shared.delete(path),
    startWorker: (onReply) => {
      const thread = new Worker(program, { eval: true, workerData: { wasm } })
      const worker = { thread, openSources: [] }
      host.workers.add(worker)
      thread.on('message', async (reply) => {
        if (reply.encode)
          return thread.postMessage({ jpeg: await toJpeg(reply.encode) })
        worker.openSources = reply.openSources ?? worker.openSources
        onReply(JSON.parse(JSON.stringify(reply)))
      })
      thread.on('error', (error) =>
        onReply({ kind: 'failed', reason: String(error) }),
      )
      thread.on('exit', () => onReply({ kind: 'failed', reason: 'exited' }))
      return {
        post: (request) => {
          host.requests.push(request)
          thread.postMessage(JSON.parse(JSON.stringify(request)))
        },
        kill: () => {
          host.workers.delete(worker)
          thread.terminate()
        },
      }
    },
  }
  return host
}

export const engineHost = createThreadHost({
  pathOnDisk: (path) =>
    require('node:url').fileURLToPath(
      require('@/services/files/phone-file.service').phoneFile(path).uri,
    ),
})
export const setEngineAwake = engineHost.setUp
afterAll(() => engineHost.setUp(false))

/** The page number that a generated page shows, from a JPEG's bytes or address. */
export const pageNumberIn = async (jpeg) => {
  const { readPageMark } = require('@/scripts/documents/page-mark')
  const bytes = jpeg.startsWith('file:')
    ? readFileSync(require('node:url').fileURLToPath(jpeg))
    : Buffer.from(jpeg.replace(/^data:.*,/, ''), 'base64')
  const { data, info } = await sharp(bytes)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
  return readPageMark((x, y) => data[y * info.width + x], info.width)
}
