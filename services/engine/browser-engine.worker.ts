import '@/services/engine/worker-globals'

import wasmUri from '@embedpdf/pdfium/pdfium.wasm'

import type { FallbackFont } from '@/@types/pdf/pdfium'
import { FONT_ASSETS } from '@/assets/fonts'
import { openStoredFile } from '@/services/engine/opfs-source.service'
import { serveEngine } from '@/services/engine/serve-engine.service'

const readFont = (name: FallbackFont): Uint8Array => {
  const request = new XMLHttpRequest()
  request.open('GET', new URL(String(FONT_ASSETS[name]), self.origin), false)
  request.responseType = 'arraybuffer'
  request.send()
  if (request.status !== 200) throw new Error(`${name} did not load`)
  return new Uint8Array(request.response as ArrayBuffer)
}

/** A browser keeps streamed code between visits, but streams only what is served as WebAssembly. */
const compile = async (response: Response): Promise<WebAssembly.Module> =>
  response.headers.get('Content-Type') === 'application/wasm'
    ? WebAssembly.compileStreaming(response)
    : WebAssembly.compile(await response.arrayBuffer())

// A worker's first use of storage waits for the page's thread, which a tap keeps busy.
navigator.storage.getDirectory().catch(() => {})

serveEngine({
  port: self,
  openSource: openStoredFile,
  assets: fetch(new URL(wasmUri, self.origin))
    .then(compile)
    .then((wasm) => ({ wasm, readFont })),
})
