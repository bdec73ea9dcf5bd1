import { randomUUID } from 'expo-crypto'

import type { HttpHandler } from '@/@types/http'
import { engineFile } from '@/services/engine/phone/engine-files.service'
import { sharedDocument } from '@/services/engine/phone/shared-documents.service'
import { fileResponse } from '@/services/http/file-response.service'
import { startHttpServer } from '@/services/http/http-server.service'

const LOOPBACK = '127.0.0.1'
const DOCUMENTS = 'documents/'

/** Whatever a document makes the engine do, it can reach only this server. */
const POLICY =
  "default-src 'self'; script-src 'self' 'unsafe-inline' 'wasm-unsafe-eval'"

const serveBelow =
  (root: string): HttpHandler =>
  async (request) => {
    if (!request.target.startsWith(root)) return { status: 403 }
    if (!['GET', 'HEAD'].includes(request.method)) return { status: 405 }

    // A name is only ever looked up in a table, never joined to a path.
    const name = request.target.slice(root.length)
    const document =
      name.startsWith(DOCUMENTS) && sharedDocument(name.slice(DOCUMENTS.length))
    if (document)
      return fileResponse(request, document, {
        'Content-Type': 'application/octet-stream',
      })

    const own = await engineFile(name)
    if (!own) return { status: 404 }
    return fileResponse(request, own.file, {
      'Content-Type': own.type,
      'Content-Security-Policy': POLICY,
    })
  }

export interface EngineServer {
  /** The engine's page. Its path is the secret that keeps other apps out. */
  url: string
  stop: () => void
}

export const startEngineServer = async (
  onLost: (error: Error) => void,
): Promise<EngineServer> => {
  const root = `/${randomUUID()}/`
  const { port, stop } = await startHttpServer({
    host: LOOPBACK,
    handle: serveBelow(root),
    onLost,
  })
  return { url: `http://${LOOPBACK}:${port}${root}page.html`, stop }
}
