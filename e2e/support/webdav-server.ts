import { once } from 'node:events'
import { createReadStream, statSync } from 'node:fs'
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http'
import { createServer as createSecureServer } from 'node:https'
import { type AddressInfo } from 'node:net'

export const ACCOUNT = { username: 'reader', password: 'pässwörd 密码:1' }

const SIGNED_IN = `Basic ${Buffer.from(`${ACCOUNT.username}:${ACCOUNT.password}`).toString('base64')}`
const CORS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, PROPFIND',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type, Depth',
}

/** Bytes, or the path of a file that holds them. */
type Content = Buffer | string

const describe = (path: string, props: string) =>
  `<d:response><d:href>${path.split('/').map(encodeURIComponent).join('/')}</d:href><d:propstat><d:prop>${props}</d:prop><d:status>HTTP/1.1 200 OK</d:status></d:propstat></d:response>`

const describeFolder = (path: string) =>
  describe(path, '<d:resourcetype><d:collection/></d:resourcetype>')

/** A WebDAV server on loopback that a browser may call, and that a test can make misbehave. */
export const startWebDav = async (tls?: { key: string; cert: string }) => {
  const files = new Map<
    string,
    { content: Content; size: number; etag: number }
  >()
  const overrides = new Map<string, (response: ServerResponse) => unknown>()
  const requests: string[] = []
  let lastEtag = 0

  const listing = (folder: string) => {
    const responses = new Set([describeFolder(folder)])
    for (const [path, { size, etag }] of files) {
      if (!path.startsWith(folder)) continue
      const slash = path.indexOf('/', folder.length)
      responses.add(
        slash < 0
          ? describe(
              path,
              `<d:getetag>"${etag}"</d:getetag><d:getcontentlength>${size}</d:getcontentlength>`,
            )
          : describeFolder(path.slice(0, slash + 1)),
      )
    }
    return `<d:multistatus xmlns:d="DAV:">${[...responses].join('')}</d:multistatus>`
  }

  const answer = (
    { method, url, headers }: IncomingMessage,
    response: ServerResponse,
  ) => {
    for (const [name, value] of Object.entries(CORS))
      response.setHeader(name, value)
    if (method === 'OPTIONS') return response.writeHead(204).end()
    const path = decodeURIComponent(url!)
    requests.push(`${method} ${path}`)
    if (headers.authorization !== SIGNED_IN)
      return response.writeHead(401).end()
    if (overrides.has(path)) return overrides.get(path)!(response)
    if (method === 'PROPFIND')
      return headers.depth === '1'
        ? response.writeHead(207).end(listing(path))
        : response.writeHead(403).end()
    const file = files.get(path)
    if (!file) return response.writeHead(404).end()
    response.writeHead(200, { 'Content-Length': file.size })
    return typeof file.content === 'string'
      ? createReadStream(file.content).pipe(response)
      : response.end(file.content)
  }

  const server = (
    tls ? createSecureServer(tls, answer) : createServer(answer)
  ).listen(0, '127.0.0.1')
  await once(server, 'listening')
  return {
    url: `${tls ? 'https' : 'http'}://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Answers for a path in place of the usual one. */
    overrides,
    requests,
    downloads: () => requests.filter((line) => line.startsWith('GET ')),
    put: (path: string, content: Content) => {
      const size =
        typeof content === 'string' ? statSync(content).size : content.length
      files.set(path, { content, size, etag: ++lastEtag })
    },
    remove: (path: string) => files.delete(path),
    close: () => server.close().closeAllConnections(),
  }
}

export type WebDav = Awaited<ReturnType<typeof startWebDav>>
