import http from 'node:http'
import net from 'node:net'
import { buffer } from 'node:stream/consumers'

export const HOST = '127.0.0.1'

/** Sends the path as it is written, where `fetch` would tidy it. */
export const ask = (port, path, { body, ...options } = {}) =>
  new Promise((resolve, reject) => {
    const request = http.request({ host: HOST, port, path, ...options })
    request.on('response', (response) =>
      buffer(response).then(
        (bytes) =>
          resolve({
            status: response.statusCode,
            headers: response.headers,
            bytes,
            text: bytes.toString(),
          }),
        reject,
      ),
    )
    request.on('error', reject).end(body)
  })

/** Sends each piece by itself, then gives all that the server says until it closes. */
export const converse = async (port, pieces) => {
  const socket = net.connect({ host: HOST, port, noDelay: true })
  let heard = ''
  socket.on('data', (bytes) => (heard += bytes)).on('error', () => {})
  const closed = new Promise((resolve) => socket.on('close', resolve))
  for (const piece of pieces) {
    socket.write(piece)
    await new Promise((resolve) => setTimeout(resolve, 1))
  }
  socket.end()
  await closed
  return heard
}
