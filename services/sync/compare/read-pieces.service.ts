import type { StoredPath } from '@/@types/files'
import { fileStore } from '@/services/files/file-store.service'

/** A file in pieces of one size, and a shorter last one. Each is good until the next. */
export async function* readPieces(
  path: StoredPath,
  pieceBytes: number,
): AsyncGenerator<Uint8Array, undefined> {
  for (let offset = 0; ; offset += pieceBytes) {
    const piece = await fileStore.readAt(path, offset, pieceBytes)
    yield piece
    if (piece.length < pieceBytes) return
    // A phone's reads are synchronous, so touches need a turn in between.
    await new Promise((resolve) => setTimeout(resolve))
  }
}
