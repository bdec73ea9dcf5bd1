import wasmUri from '@embedpdf/pdfium/pdfium.wasm'

import type { FallbackFont } from '@/@types/pdfium'
import droidUri from '@/assets/fonts/DroidSansFallback.ttf'
import liberationUri from '@/assets/fonts/LiberationSans-Regular.ttf'
import { openStoredFile } from '@/services/engine/opfs-source.service'
import { serveEngine } from '@/services/engine/serve-engine.service'

const FONT_URIS: Record<FallbackFont, string> = {
  'DroidSansFallback.ttf': droidUri,
  'LiberationSans-Regular.ttf': liberationUri,
}

// Metro turns PDFium's `import.meta` into this global, which Expo sets only for the page.
Object.assign(globalThis, {
  __ExpoImportMetaRegistry: { url: self.location.href },
})

const readFont = (name: FallbackFont): Uint8Array => {
  const request = new XMLHttpRequest()
  request.open('GET', new URL(FONT_URIS[name], self.origin), false)
  request.responseType = 'arraybuffer'
  request.send()
  return new Uint8Array(request.response as ArrayBuffer)
}

serveEngine({
  port: self,
  openSource: openStoredFile,
  assets: fetch(new URL(wasmUri, self.origin))
    .then((response) => response.arrayBuffer())
    .then(WebAssembly.compile)
    .then((wasm) => ({ wasm, readFont })),
})
