import type { RawFile } from '@/services/pdfium/objects/raw-file.service'

const CHUNK_BYTES = 2 ** 20
/** Longer than an object's heading. */
const OVERLAP_BYTES = 64
const HEADING = /(?:^|\D)(\d{1,10})\s{1,4}\d{1,5}\s{1,4}$/

/** The offset of each object outside object streams, found by reading the whole file. */
export const scanObjects = (
  file: RawFile,
  onTrailer?: (dictionaryOffset: number) => void,
): Map<number, number> => {
  const offsets = new Map<number, number>()
  for (let start = 0; start < file.size; start += CHUNK_BYTES) {
    const from = Math.max(start - OVERLAP_BYTES, 0)
    const text = file.textAt(from, start - from + CHUNK_BYTES + 'railer'.length)
    for (const { 0: word, index } of text.matchAll(/obj|trailer/g)) {
      if (from + index < start) continue
      if (word === 'trailer') {
        onTrailer?.(from + index + word.length)
        continue
      }
      const before = text.slice(Math.max(index - OVERLAP_BYTES, 0), index)
      const [heading, number] = HEADING.exec(before) ?? []
      if (heading)
        offsets.set(
          Number(number),
          from + index - heading.length + heading.indexOf(number),
        )
    }
  }
  return offsets
}
