/** The engine's worker body in a Node thread, with sharp in place of a browser's canvas. */
import fs from 'node:fs'
import { parentPort, workerData } from 'node:worker_threads'

import { serveEngine } from '@/services/engine/serve-engine.service'

let onEncoded

Object.assign(globalThis, {
  ImageData: class {
    constructor(data, width, height) {
      Object.assign(this, { data, width, height })
    }
  },
  OffscreenCanvas: class {
    getContext = () => this
    putImageData(image) {
      this.image = { ...image, data: image.data.slice() }
    }
    // The parent encodes, since killing a thread inside sharp can end the process.
    convertToBlob = () =>
      new Promise((resolve) => {
        onEncoded = (jpeg) => resolve(new Blob([jpeg]))
        parentPort.postMessage({ encode: this.image })
      })
  },
})

const port = { postMessage: (reply) => parentPort.postMessage(reply) }
parentPort.on('message', (data) =>
  data.jpeg ? onEncoded(data.jpeg) : port.onmessage({ data }),
)

serveEngine({
  port,
  assets: Promise.resolve({
    wasm: workerData.wasm,
    readFont: (name) => fs.readFileSync(`assets/fonts/${name}`),
  }),
  openSource: async (path) => {
    if (!fs.existsSync(path)) return null
    const file = fs.openSync(path, 'r')
    return {
      size: fs.fstatSync(file).size,
      read: (offset, into) => fs.readSync(file, into, 0, into.length, offset),
      close: () => fs.closeSync(file),
    }
  },
})
