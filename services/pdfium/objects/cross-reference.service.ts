import type { Place } from '@/@types/pdf/pdf-objects'
import type { RawFile } from '@/services/pdfium/objects/raw-file.service'
import {
  type RawDictionary,
  splitDictionary,
  wholeNumbersIn,
} from '@/utils/pdfium/pdf-syntax.helpers'

export interface CrossReference {
  /** Where the newest section starts. */
  offset: number
  trailer: RawDictionary
  firstUnusedNumber: number
  locate: (objectNumber: number) => Place | null
}

/** Consecutive object numbers. Their entries are read only when asked for. */
interface Run {
  first: number
  count: number
  placeOf: (index: number) => Place | null
}

interface Section {
  trailer: RawDictionary
  runs: Run[]
}

const ENTRY_BYTES = 20
const TAIL_BYTES = 4096
/** Each look-up goes through the runs, so a file with more is left to PDFium. */
const MOST_RUNS = 20_000

const readTable = (file: RawFile, offset: number): Section | null => {
  const runs: Run[] = []
  for (let at = offset; runs.length <= MOST_RUNS;) {
    const heading = /^\s*(?:trailer|(\d+)\s+(\d+)\s+)/.exec(file.textAt(at, 64))
    if (!heading) return null
    const start = at + heading[0].length
    if (!heading[1]) {
      const trailer = splitDictionary(
        file.search(start, /startxref/)?.input ?? '',
      )
      return trailer && { trailer, runs }
    }
    const count = Number(heading[2])
    runs.push({
      first: Number(heading[1]),
      count,
      placeOf: (index) => {
        const entry = file.textAt(start + index * ENTRY_BYTES, ENTRY_BYTES)
        return /^\d{10} \d{5} n/.test(entry)
          ? { offset: parseInt(entry, 10) }
          : null
      },
    })
    at = start + count * ENTRY_BYTES
  }
  return null
}

const placeInRow = (
  rows: Uint8Array,
  row: number,
  widths: number[],
): Place | null => {
  const rowBytes = widths[0] + widths[1] + widths[2]
  let at = row * rowBytes
  if (at + rowBytes > rows.length) return null
  const field = (width: number): number =>
    rows.subarray(at, (at += width)).reduce((sum, byte) => sum * 256 + byte, 0)
  const type = widths[0] ? field(widths[0]) : 1
  if (type === 1) return { offset: field(widths[1]) }
  return type === 2 ? { container: field(widths[1]) } : null
}

const readStream = (file: RawFile, offset: number): Section | null => {
  const object = file.objectAt(offset)
  const trailer = object && splitDictionary(object.text)
  if (!trailer) return null
  const widths = wholeNumbersIn(trailer.get('W'))
  if (widths.length !== 3) return null
  const rows = file.streamAt(
    object.streamOffset,
    Number(trailer.get('Length')),
    trailer,
  )
  if (!rows) return null
  const ranges = wholeNumbersIn(
    trailer.get('Index') ?? `0 ${trailer.get('Size')}`,
  )
  const runs: Run[] = []
  for (let at = 0, rowsBefore = 0; at + 1 < ranges.length; at += 2) {
    const firstRow = rowsBefore
    runs.push({
      first: ranges[at],
      count: ranges[at + 1],
      placeOf: (index) => placeInRow(rows, firstRow + index, widths),
    })
    rowsBefore += ranges[at + 1]
  }
  return { trailer, runs }
}

/** Null for anything irregular: repairing a file is PDFium's job. */
export const readCrossReference = (file: RawFile): CrossReference | null => {
  const tail = file.textAt(Math.max(0, file.size - TAIL_BYTES), TAIL_BYTES)
  const pointer = /^startxref\s+(\d+)/.exec(
    tail.slice(tail.lastIndexOf('startxref')),
  )
  if (!pointer) return null
  const newest = Number(pointer[1])

  const sections: Section[] = []
  // A set visits what is added during the loop, once each, so a cycle ends.
  const offsets = new Set([newest])
  for (const offset of offsets) {
    const keyword = /^\s*xref/.exec(file.textAt(offset, 16))
    const section = keyword
      ? readTable(file, offset + keyword[0].length)
      : readStream(file, offset)
    if (!section) return null
    sections.push(section)
    for (const key of ['XRefStm', 'Prev']) {
      const older = Number(section.trailer.get(key))
      if (Number.isInteger(older) && older > 0) offsets.add(older)
    }
  }

  const [{ trailer }] = sections
  const runs = sections.flatMap((section) => section.runs)
  if (runs.length > MOST_RUNS) return null
  return {
    offset: newest,
    trailer,
    firstUnusedNumber: runs.reduce(
      (highest, { first, count }) => Math.max(highest, first + count),
      wholeNumbersIn(trailer.get('Size'))[0] ?? 0,
    ),
    locate: (objectNumber) => {
      const run = runs.find(
        ({ first, count }) =>
          objectNumber >= first && objectNumber < first + count,
      )
      return run?.placeOf(objectNumber - run.first) ?? null
    },
  }
}
