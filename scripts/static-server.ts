import { once } from 'node:events'
import { createServer } from 'node:http'
import { type AddressInfo } from 'node:net'

import sirv from 'sirv'

export interface StaticServer {
  url: string
  close: () => Promise<void>
}

/** A plain static server on loopback that falls back to index.html. Port 0 takes a free one. */
export const serveFolder = async (
  folder: string,
  port = 0,
): Promise<StaticServer> => {
  // `dev` looks each file up when it is asked for, so a rebuild needs no restart.
  const server = createServer(
    sirv(folder, { single: true, etag: true, dev: true }),
  )
  await once(server.listen(port, '127.0.0.1'), 'listening')
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close().closeAllConnections()
      await once(server, 'close')
    },
  }
}
