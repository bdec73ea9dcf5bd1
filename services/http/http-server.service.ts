import TcpSocket from 'react-native-tcp-socket'

import type { HttpHandler, HttpServer } from '@/@types/http'
import { serveConnection } from '@/services/http/http-connection.service'
import {
  openChannel,
  type SocketChannel,
} from '@/services/http/socket-channel.service'

export const CONNECTION_LIMIT = 32

interface ServerOptions {
  host: string
  /** Any free port where absent. */
  port?: number
  handle: HttpHandler
  /** The system took the listener away, and the server has stopped. */
  onLost: (error: Error) => void
}

/** Phones only. Rejects where it cannot listen. */
export const startHttpServer = ({
  host,
  port = 0,
  handle,
  onLost,
}: ServerOptions): Promise<HttpServer> =>
  new Promise((resolve, reject) => {
    const channels = new Set<SocketChannel>()
    let isListening = false

    // Half-open, or the library would close a socket that is still being written to.
    const options = { noDelay: true, allowHalfOpen: true }
    const server = TcpSocket.createServer(options, (socket) => {
      const channel = openChannel(socket)
      if (!isListening || channels.size >= CONNECTION_LIMIT)
        return channel.close()
      channels.add(channel)
      void serveConnection(channel, handle).then(() => channels.delete(channel))
    })

    const dropConnections = (): void => {
      isListening = false
      channels.forEach((channel) => channel.close())
    }

    // The library closes a failed listener itself, and a second close crashes Android.
    const stop = (): void => {
      if (isListening) server.close()
      dropConnections()
    }

    server.on('error', (error) => {
      if (!isListening) return reject(error)
      dropConnections()
      onLost(error)
    })
    server.listen({ host, port }, () => {
      isListening = true
      resolve({ port: server.address()?.port ?? port, stop })
    })
  })
