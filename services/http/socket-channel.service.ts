import type { Buffer } from 'buffer'

import type { NetSocket } from '@/@types/http'
import { toBase64 } from '@/utils/base64.helpers'

const UNREAD_LIMIT = 256 * 1024
const BYTES_BETWEEN_RESTS = 2 * 1024 * 1024
const IDLE_MS = 120_000

export interface SocketChannel {
  /** The other side's IP address. */
  peer: string
  /** At most `limit` bytes, or null once the other side is done. */
  read: (limit: number) => Promise<Buffer | null>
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
  const unread: Buffer[] = []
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
    if (bytes.length > 0) unread.unshift(bytes)
    unreadBytes += bytes.length
  }

  const close = (): void => {
    if (isClosed) return
    isClosed = true
    socket.destroy()
    wakeReader?.()
    failWriter?.()
  }

  socket.on('data', (chunk) => {
    if (isClosed) return
    unread.push(chunk as Buffer)
    unreadBytes += chunk.length
    bytesSinceRest += chunk.length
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
      unreadBytes -= first.length
      putBack(first.slice(Math.min(limit, first.length)))
      return first.slice(0, Math.min(limit, first.length))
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
