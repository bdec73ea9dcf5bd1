/** Gives bytes that are good until its next call, or fewer where the file ends early. */
export type ReadPiece = (
  offset: number,
  length: number,
) => Uint8Array | Promise<Uint8Array>

export const PIECE_BYTES = 2 ** 20

const wordsOf = (bytes: Uint8Array): Int32Array => {
  const { buffer, byteOffset } =
    bytes.byteOffset % 4 ? new Uint8Array(bytes) : bytes
  return new Int32Array(buffer, byteOffset, bytes.length >> 2)
}

/** Four bytes at a time, since a phone interprets this loop. */
const areEqual = (a: Uint8Array, b: Uint8Array): boolean => {
  const one = wordsOf(a)
  const other = wordsOf(b)
  const count = one.length
  for (let at = 0; at < count; at++) if (one[at] !== other[at]) return false
  for (let at = 4 * count; at < a.length; at++)
    if (a[at] !== b[at]) return false
  return true
}

/** Whether two files hold the same `size` bytes. It holds one piece of each at a time. */
export const haveSamePieces = async (
  readOne: ReadPiece,
  readOther: ReadPiece,
  size: number,
): Promise<boolean> => {
  for (let offset = 0; offset < size; offset += PIECE_BYTES) {
    const length = Math.min(PIECE_BYTES, size - offset)
    const one = await readOne(offset, length)
    const other = await readOther(offset, length)
    if (one.length !== length || other.length !== length) return false
    if (!areEqual(one, other)) return false
  }
  return true
}
