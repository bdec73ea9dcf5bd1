import type { ByteSource } from '@/@types/pdf/pdfium'

/** A source that notices zeroed stretches, the usual trace of a failed disk or copy. */
export interface ZeroWatch extends ByteSource {
  /** How many reads have held one. */
  sightings: () => number
}

const STRIDE = 16

/** Looks at one byte in 16, and so finds every stretch of 31 or more. */
const hasZeros = (bytes: Uint8Array): boolean => {
  for (let start = 0; start + STRIDE <= bytes.length; start += STRIDE) {
    let run = 0
    while (run < STRIDE && bytes[start + run] === 0) run++
    if (run === STRIDE) return true
  }
  return false
}

export const watchZeros = (source: ByteSource): ZeroWatch => {
  let sightings = 0
  return {
    ...source,
    read: (offset, into) => {
      source.read(offset, into)
      if (hasZeros(into)) sightings++
    },
    sightings: () => sightings,
  }
}
