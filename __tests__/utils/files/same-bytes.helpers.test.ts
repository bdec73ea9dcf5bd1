import fc from 'fast-check'

import { haveSamePieces, PIECE_BYTES } from '@/utils/files/same-bytes.helpers'

const piecesOf = (bytes) => (offset, length) =>
  bytes.subarray(offset, offset + length)

test('one changed byte is found wherever it lies, and so is a file that ends early', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(0, PIECE_BYTES - 4, 2 * PIECE_BYTES - 4),
      fc.integer({ min: 1, max: 9 }),
      fc.nat(3),
      fc.oneof(fc.nat(8), fc.nat()),
      async (base, extra, shift, fromEnd) => {
        const size = base + extra
        const one = new Uint8Array(size).fill(7)
        const other = new Uint8Array(size + shift).subarray(shift).fill(7)
        const isSame = (bytes) =>
          haveSamePieces(piecesOf(one), piecesOf(bytes), size)
        expect(await isSame(other)).toBe(true)
        expect(await isSame(other.subarray(1))).toBe(false)
        other[size - 1 - (fromEnd % size)] = 8
        expect(await isSame(other)).toBe(false)
      },
    ),
    { seed: 14, numRuns: 60 },
  ))
