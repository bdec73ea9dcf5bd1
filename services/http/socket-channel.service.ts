import { Buffer } from 'buffer'

import type { Base64 } from '@/@types/files'
import type { NetSocket } from '@/@types/http'
import { lengthOfBase64, toBase64 } from '@/utils/http/base64.helpers'

const UNREAD_LIMIT = 256 * 1024
const BYTES_BETWEEN_RESTS = 2 * 1024 * 1024
const IDLE_MS = 120_000

export interface SocketChannel {
  /** The other side's IP address. */
  peer: string
  /**
   * At most `limit` bytes, or null once the other side is done. Hermes decodes
   * slowly, so a piece stays as it came unless the limit falls inside it.
   */
  read: (limit: number) => Promise<Base64 | null>
  /** Makes bytes that were read too early the next to be read. */
  putBack: (bytes: Buffer) => void
  /** Resolves when the system has taken the bytes. */
  write: (bytes: Uint8Array) => Promise<void>
  close: () => void
}

/**
 * A socket as awaited reads and writes, one at a time. Nothing reaches the
 * socket after it has closed: on Android that would crash the app.
 */
export const openChannel = (socket: NetSocket): SocketChannel => {
  const unread: Base64[] = []
  let unreadBytes = 0
  let bytesSinceRest = 0
  let isPaused = false
  let hasEnded = false
  let isClosed = false
  let wakeReader: (() => void) | undefined
  let failWriter: (() => void) | undefined

  const pause = (): void => {
    if (isPaused || hasEnded || isClosed) return
    isPaused = true
    socket.pause()
  }

  /**
   * A phone reads on a thread of its own, and what JavaScript has not yet seen
   * queues up without limit. A timer runs only after that queue.
   */
  const rest = (): Promise<void> => {
    bytesSinceRest = 0
    pause()
    return new Promise((resolve) => setTimeout(resolve))
  }

  const resume = (): void => {
    if (!isPaused || isClosed) return
    isPaused = false
    socket.resume()
  }

  const putBack = (bytes: Buffer): void => {
    if (bytes.length > 0) unread.unshift(toBase64(bytes))
    unreadBytes += bytes.length
  }

  const close = (): void => {
    if (isClosed) return
    isClosed = true
    socket.destroy()
    wakeReader?.()
    failWriter?.()
  }

  socket.setEncoding('base64')
  socket.on('data', (chunk) => {
    if (isClosed) return
    const length = lengthOfBase64(chunk as Base64)
    if (length > 0) unread.push(chunk as Base64)
    unreadBytes += length
    bytesSinceRest += length
    if (unreadBytes >= UNREAD_LIMIT) pause()
    wakeReader?.()
  })
  socket.on('end', () => {
    hasEnded = true
    // On a phone the end overtakes data that arrived during a pause.
    resume()
    wakeReader?.()
  })
  socket.on('close', close)
  socket.on('error', close)
  socket.on('timeout', close)
  socket.setTimeout(IDLE_MS)

  return {
    peer: socket.remoteAddress ?? '',
    close,
    putBack,
    read: async (limit) => {
      if (bytesSinceRest >= BYTES_BETWEEN_RESTS) await rest()
      if (unread.length === 0) resume()
      while (unread.length === 0 && !hasEnded && !isClosed)
        await new Promise<void>((resolve) => (wakeReader = resolve))
      const first = unread.shift()
      if (!first) return null
      const length = lengthOfBase64(first)
      unreadBytes -= length
      if (length <= limit) return first
      const bytes = Buffer.from(first, 'base64')
      putBack(bytes.slice(limit))
      return toBase64(bytes.slice(0, limit))
    },
    write: (bytes) =>
      new Promise((resolve, reject) => {
        const fail = (): void => reject(new Error('The connection closed'))
        if (isClosed) return fail()
        failWriter = fail
        socket.write(toBase64(bytes), 'base64', (error) =>
          error ? fail() : resolve(),
        )
      }),
  }
}
