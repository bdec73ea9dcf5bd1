// An engine worker in the hidden WebView. `scripts/bundle-engine.js` makes it an asset.
import {
  fetchNow,
  openServedFile,
} from '@/services/engine/phone/served-source.service'
import { serveEngine } from '@/services/engine/serve-engine.service'

self.onmessage = ({ data: wasm }: MessageEvent<WebAssembly.Module>) =>
  serveEngine({
    port: self,
    openSource: (source) => openServedFile(`documents/${source}`),
    assets: Promise.resolve({
      wasm,
      readFont: (name) => fetchNow(name),
    }),
  })
