import type { Base64 } from '@/@types/files'

/** A multiple of three, so that the pieces join without padding. */
const PIECE = 6144

/**
 * Bytes cross to a phone's socket as base64. Hermes interprets JavaScript, so
 * the work for each byte is left to its built-in functions. base64-js does it
 * in a loop, which is many times slower without a JIT.
 */
export const toBase64 = (bytes: Uint8Array): Base64 => {
  const pieces: string[] = []
  for (let start = 0; start < bytes.length; start += PIECE) {
    const codes = bytes.subarray(start, start + PIECE)
    pieces.push(btoa(Reflect.apply(String.fromCharCode, null, codes)))
  }
  return pieces.join('')
}

/** The number of bytes that it stands for. */
export const lengthOfBase64 = (text: Base64): number =>
  (text.length / 4) * 3 -
  Number(text.endsWith('=')) -
  Number(text.endsWith('=='))
