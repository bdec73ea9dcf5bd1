// The native half of react-native-tcp-socket, on Node's `net`. It follows the
// Android source, which is the stricter: using a socket that is gone throws,
// and on a device that ends the app.
import { Buffer } from 'node:buffer'
import net from 'node:net'

import { DeviceEventEmitter } from 'react-native'

const READ_BYTES = 16_384

export const tcp = {
  /** Listeners and connections by id. */
  open: new Map(),
  crashes: [],
  accepted: 0,
  writes: 0,
  bytesWritten: 0,
  bytesRead: 0,
  pauses: 0,
  /** Set it to have the system refuse every listener with this message. */
  refusal: null,
  listeners: () =>
    [...tcp.open.values()].filter((one) => one instanceof net.Server),
}

const emit = (name, event) => DeviceEventEmitter.emit(name, event)

export const failSocket = (id, error = 'No socket') =>
  emit('error', { id, error })

const find = (id) => {
  if (!tcp.open.has(id)) tcp.crashes.push(new Error(`No socket with id ${id}`))
  return tcp.open.get(id)
}

const accept = (serverId, socket) => {
  const id = -++tcp.accepted
  tcp.open.set(id, socket)
  const connection = { remoteAddress: socket.remoteAddress }
  emit('connection', { id: serverId, info: { id, connection } })
  socket.on('data', (bytes) => {
    tcp.bytesRead += bytes.length
    for (let at = 0; at < bytes.length; at += READ_BYTES)
      emit('data', { id, data: bytes.toString('base64', at, at + READ_BYTES) })
  })
  socket.on('end', () => emit('end', { id }))
  socket.on('error', ({ message }) => failSocket(id, message))
}

const end = (id) => {
  const socket = tcp.open.get(id)
  tcp.open.delete(id)
  socket?.destroy()
  if (socket) void Promise.resolve().then(() => emit('close', { id }))
}

export const TcpSockets = {
  addListener() {},
  removeListeners() {},
  listen(id, { host, port }) {
    if (tcp.refusal)
      return void Promise.resolve().then(() => failSocket(id, tcp.refusal))
    const server = net.createServer({ allowHalfOpen: true })
    server.on('connection', (socket) => accept(id, socket))
    server.on('error', ({ message }) => failSocket(id, message))
    server.listen(port, host, () => {
      tcp.open.set(id, server)
      const connection = {
        localAddress: host,
        localPort: server.address().port,
      }
      emit('listening', { id, connection })
    })
    server.unref()
  },
  close(id) {
    find(id)?.close()
    tcp.open.delete(id)
  },
  write(id, base64, msgId) {
    const bytes = Buffer.from(base64, 'base64')
    tcp.writes += 1
    tcp.bytesWritten += bytes.length
    find(id)?.write(bytes, (error) =>
      emit('written', { id, msgId, err: error?.message }),
    )
  },
  setNoDelay: (id, noDelay) => find(id)?.setNoDelay(noDelay),
  pause(id) {
    tcp.pauses += 1
    find(id)?.pause()
  },
  resume: (id) => find(id)?.resume(),
  end,
  destroy: end,
}
