import { Buffer } from 'buffer'

import type { HttpResponse, StreamedBody } from '@/@types/http'
import type { SocketChannel } from '@/services/http/socket-channel.service'

const NOTHING = new Uint8Array(0)

const streamOf = (text: string): StreamedBody => {
  const bytes = Buffer.from(text)
  return { length: bytes.length, read: async () => bytes }
}

const encodeHead = (
  status: number,
  headers: Record<string, string>,
): Uint8Array => {
  const lines = Object.entries(headers).map((header) => header.join(': '))
  if (lines.some((line) => /[^\x20-\x7e]/.test(line)))
    throw new Error('A header holds more than printable ASCII')
  return Buffer.from([`HTTP/1.1 ${status} `, ...lines, '', ''].join('\r\n'))
}

const joined = (first: Uint8Array, second: Uint8Array): Uint8Array => {
  if (first.length === 0) return second
  const both = new Uint8Array(first.length + second.length)
  both.set(first)
  both.set(second, first.length)
  return both
}

/** Each piece of the body is read only after the one before it has been sent. */
export const writeResponse = async (
  channel: SocketChannel,
  { status, headers, body = '' }: HttpResponse,
  { keepAlive = false, headOnly = false } = {},
): Promise<void> => {
  const { length, read } = typeof body === 'string' ? streamOf(body) : body
  let head = encodeHead(status, {
    'Cache-Control': 'no-store',
    'X-Content-Type-Options': 'nosniff',
    ...headers,
    'Content-Length': String(length),
    Connection: keepAlive ? 'keep-alive' : 'close',
  })
  if (headOnly || length === 0) return channel.write(head)

  // The head goes with the first piece, which saves a trip across the bridge.
  for (let sent = 0; sent < length; head = NOTHING) {
    const piece = await read()
    if (!piece?.length) throw new Error('The body is shorter than its length')
    await channel.write(joined(head, piece))
    sent += piece.length
  }
}
