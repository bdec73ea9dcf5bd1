import type { StoredPath } from '@/@types/files'
import { writtenFile } from '@/services/files/opfs.service'

/** One buffer serves every piece. A browser would let a hundred spent ones pile up. */
export async function* readPieces(
  path: StoredPath,
  pieceBytes: number,
): AsyncGenerator<Uint8Array, undefined> {
  const file = (await writtenFile(path)) ?? new Blob()
  const reader = file.stream().getReader({ mode: 'byob' })
  let buffer = new ArrayBuffer(pieceBytes)
  try {
    for (let left = file.size; left > 0; left -= pieceBytes) {
      const length = Math.min(left, pieceBytes)
      for (let filled = 0; filled < length;) {
        const { done, value } = await reader.read(
          new Uint8Array(buffer, filled, length - filled),
        )
        if (done) throw new Error(`${path} ends early`)
        buffer = value.buffer
        filled += value.length
      }
      yield new Uint8Array(buffer, 0, length)
    }
  } finally {
    await reader.cancel()
  }
}
