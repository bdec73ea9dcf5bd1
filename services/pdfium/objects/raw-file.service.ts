import { strFromU8, unzlibSync } from 'fflate'

import type { ByteSource } from '@/@types/pdf/pdfium'
import {
  type RawDictionary,
  undoPngFilters,
  wholeNumbersIn,
} from '@/utils/pdfium/pdf-syntax.helpers'

export interface RawObject {
  objectNumber: number
  generation: number
  /** The object as it is written, without any stream. */
  text: string
  hasStream: boolean
  streamOffset: number
}

/** A PDF's bytes as text. Offsets count from `%PDF`, as those in the file do. */
export interface RawFile {
  size: number
  textAt: (offset: number, length: number) => string
  /** The first match at or soon after an offset. Its `input` starts there. */
  search: (offset: number, pattern: RegExp) => RegExpExecArray | null
  objectAt: (offset: number) => RawObject | null
  /** Null for any filter but Flate, and for damaged data. */
  streamAt: (
    offset: number,
    length: number,
    entries: RawDictionary,
  ) => Uint8Array | null
}

/** The word "stream" can also end a line in a note. */
const OBJECT_END =
  /endobj|stream(?<=(?:>>|\0|%.*)\s*stream) *(\r?\n|\r(?=[^\n]))/
const HEADER_WITHIN = 1028
const LONGEST_OBJECT = 2 ** 21
export const LONGEST_STREAM = 2 ** 24

const inflate = (bytes: Uint8Array): Uint8Array | null => {
  try {
    return unzlibSync(bytes)
  } catch {
    return null
  }
}

/** Null where the file has no PDF header. */
export const openRawFile = (source: ByteSource): RawFile | null => {
  const slice = (start: number, length: number): Uint8Array => {
    const bytes = new Uint8Array(
      Math.max(0, Math.min(length, source.size - start)),
    )
    if (bytes.length > 0) source.read(start, bytes)
    return bytes
  }
  const origin = strFromU8(slice(0, HEADER_WITHIN), true).indexOf('%PDF')
  if (origin < 0) return null

  const textAt: RawFile['textAt'] = (offset, length) =>
    strFromU8(slice(origin + offset, length), true)

  const search: RawFile['search'] = (offset, pattern) => {
    for (let length = 256; length <= LONGEST_OBJECT; length *= 2) {
      const text = textAt(offset, length)
      const match = pattern.exec(text)
      if (match || text.length < length) return match
    }
    return null
  }

  return {
    size: source.size - origin,
    textAt,
    search,
    objectAt: (offset) => {
      const end = search(offset, OBJECT_END)
      const start = end && /^\s*(\d+)\s+(\d+)\s+obj/.exec(end.input)
      if (!start) return null
      return {
        objectNumber: Number(start[1]),
        generation: Number(start[2]),
        text: end.input.slice(start[0].length, end.index),
        hasStream: end[0] !== 'endobj',
        streamOffset: offset + end.index + end[0].length,
      }
    },
    streamAt: (offset, length, entries) => {
      if (!(length <= LONGEST_STREAM)) return null
      const stored = slice(origin + offset, length)
      const filter = entries.get('Filter')
      if (!filter) return stored
      if (!/^\[?\s*\/FlateDecode\s*\]?$/.test(filter)) return null
      const data = inflate(stored)
      const parameters = entries.get('DecodeParms')
      if (!data || !parameters) return data
      if (!/\/Predictor\s+1[0-5]/.test(parameters)) return null
      const [columns = 1] = wholeNumbersIn(
        /\/Columns\s+\d+/.exec(parameters)?.[0],
      )
      return undoPngFilters(data, columns)
    },
  }
}
