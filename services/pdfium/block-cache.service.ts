import { LRUCache } from 'lru-cache'

import type { ByteSource } from '@/@types/pdf/pdfium'

export interface CacheShape {
  blockBytes: number
  blocksKept: number
  /** The most blocks that one read fetches. */
  longestRun: number
}

const SHAPE: CacheShape = { blockBytes: 8192, blocksKept: 512, longestRun: 64 }
/** A read this many blocks long is a picture or a font, which PDFium keeps. */
const UNCACHED_BLOCKS = 8
/** A miss this close after a recent fetch counts as reading onwards. */
const NEAR_BLOCKS = 4
/** Pages, tree nodes and the cross-reference are each read onwards, by turns. */
const TRAILS_KEPT = 16

/**
 * PDFium asks for 512 bytes at a time, and on a phone each read of the source is
 * a request. Fetches grow while reading moves onwards and shrink after a leap,
 * so a text file takes few requests and a scan moves few bytes.
 */
export const cacheBlocks = (
  source: ByteSource,
  { blockBytes, blocksKept, longestRun }: CacheShape = SHAPE,
): ByteSource => {
  const blocks = new LRUCache<number, Uint8Array>({ max: blocksKept })
  const fetched = new Uint8Array(Math.min(longestRun * blockBytes, source.size))
  /** The lengths of recent fetches, by the block at which they ended. */
  const trails = new LRUCache<number, number>({ max: TRAILS_KEPT })

  const fetchFrom = (first: number, needed: number): Uint8Array => {
    const behind =
      trails.find((_, end) => first >= end && first <= end + NEAR_BLOCKS) ?? 0
    const run = Math.min(Math.max(behind * 2, needed), longestRun)
    let runEnd = first + 1
    while (runEnd < first + run && !blocks.has(runEnd)) runEnd++
    trails.set(runEnd, run)
    const start = first * blockBytes
    const bytes = fetched.subarray(
      0,
      Math.min(runEnd * blockBytes, source.size) - start,
    )
    source.read(start, bytes)
    for (let at = 0; at < bytes.length; at += blockBytes) {
      blocks.set(first + at / blockBytes, bytes.slice(at, at + blockBytes))
    }
    return bytes
  }

  return {
    size: source.size,
    read: (offset, into) => {
      if (offset < 0 || offset + into.length > source.size) {
        throw new RangeError(`No ${into.length} bytes at ${offset} in the file`)
      }
      if (into.length >= UNCACHED_BLOCKS * blockBytes) {
        return source.read(offset, into)
      }
      const end = Math.ceil((offset + into.length) / blockBytes)
      for (let done = 0; done < into.length;) {
        const index = Math.floor((offset + done) / blockBytes)
        const from = offset + done - index * blockBytes
        const bytes = blocks.get(index) ?? fetchFrom(index, end - index)
        const part = bytes.subarray(from, from + into.length - done)
        into.set(part, done)
        done += part.length
      }
    },
    close: () => {
      blocks.clear()
      source.close()
    },
  }
}

export const memorySource = (bytes: Uint8Array): ByteSource => ({
  size: bytes.length,
  read: (offset, into) =>
    into.set(bytes.subarray(offset, offset + into.length)),
  close: () => {},
})
