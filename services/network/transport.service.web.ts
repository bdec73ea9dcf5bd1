import type { Transport } from '@/@types/network'

const FIRST_BUFFER_BYTES = 64 * 2 ** 10
const BUFFER_BYTES = 2 * 2 ** 20

export const transport: Transport = {
  // A page may not read a redirect. The browser follows it, and drops the
  // password where the origin changes.
  fetch: (url, request) =>
    fetch(url, {
      ...request,
      cache: 'no-store',
      credentials: 'omit',
      referrerPolicy: 'no-referrer',
    }),
  // One buffer serves every read. Spent ones would pile up until a collection.
  // It starts small, since a sync may fetch thousands of small files.
  readerOf: (body) => {
    const reader = body.getReader({ mode: 'byob' })
    let buffer = new ArrayBuffer(FIRST_BUFFER_BYTES)
    return async () => {
      const { done, value } = await reader.read(new Uint8Array(buffer))
      if (done) return null
      const isOutgrown =
        value.length === FIRST_BUFFER_BYTES &&
        value.buffer.byteLength < BUFFER_BYTES
      buffer = isOutgrown ? new ArrayBuffer(BUFFER_BYTES) : value.buffer
      return value
    }
  },
  hidesCuts: false,
  isOffline: async () => !navigator.onLine,
}
