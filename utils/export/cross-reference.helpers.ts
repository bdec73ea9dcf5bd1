import { strFromU8 } from 'fflate'

import type { Place } from '@/@types/pdf/pdf-objects'
import { joinDictionary, tableEntry } from '@/utils/pdfium/pdf-syntax.helpers'

export interface Section {
  /** Where it will start in the file. */
  offset: number
  places: Map<number, Place>
  firstUnusedNumber: number
  /** With Prev, the section lists only its own objects. */
  trailer: [key: string, value: string][]
}

type Run = [first: number, count: number]

const FREE_ENTRY = '0000000000 65535 f \n'
const ROW_BYTES = 7

const runsOf = ({ places, trailer, firstUnusedNumber }: Section): Run[] => {
  if (!trailer.some(([key]) => key === 'Prev')) return [[0, firstUnusedNumber]]
  const runs: Run[] = [[0, 1]]
  for (const number of [...places.keys()].sort((a, b) => a - b)) {
    const last = runs[runs.length - 1]
    if (last[0] + last[1] === number) last[1]++
    else runs.push([number, 1])
  }
  return runs
}

const placesIn = (
  { places }: Section,
  [first, length]: Run,
): (Place | undefined)[] =>
  Array.from({ length }, (_, at) => places.get(first + at))

const ending = (offset: number): string => `\nstartxref\n${offset}\n%%EOF\n`

/** A file's end, as a table. That cannot list objects inside object streams. */
export const crossReferenceTable = (section: Section): string => {
  const entryOf = (place?: Place): string =>
    place && 'offset' in place
      ? tableEntry(place.offset, place.generation)
      : FREE_ENTRY
  const runs = runsOf(section).map(
    (run) =>
      `${run.join(' ')}\n${placesIn(section, run).map(entryOf).join('')}`,
  )
  const trailer = joinDictionary([
    ...section.trailer,
    ['Size', `${section.firstUnusedNumber}`],
  ])
  return `xref\n${runs.join('')}trailer\n${trailer}${ending(section.offset)}`
}

const fieldsOf = (place?: Place): number[] => {
  if (!place) return [0, 0, 0xffff]
  return 'offset' in place
    ? [1, place.offset, place.generation ?? 0]
    : [2, place.container, place.index ?? 0]
}

/** A file's end, as a stream that takes the next object number. */
export const crossReferenceStream = (before: Section): string => {
  const { offset, firstUnusedNumber: own } = before
  const section = {
    ...before,
    places: new Map(before.places).set(own, { offset }),
    firstUnusedNumber: own + 1,
  }
  const runs = runsOf(section)
  const places = runs.flatMap((run) => placesIn(section, run))
  const rows = new DataView(new ArrayBuffer(places.length * ROW_BYTES))
  places.forEach((place, row) => {
    const [type, where, detail] = fieldsOf(place)
    rows.setUint8(row * ROW_BYTES, type)
    rows.setUint32(row * ROW_BYTES + 1, where)
    rows.setUint16(row * ROW_BYTES + 5, detail)
  })
  const entries = joinDictionary([
    ...section.trailer,
    ['Type', '/XRef'],
    ['Size', `${own + 1}`],
    ['W', '[1 4 2]'],
    ['Index', `[${runs.flat().join(' ')}]`],
    ['Length', `${rows.byteLength}`],
  ])
  const data = strFromU8(new Uint8Array(rows.buffer), true)
  return `${own} 0 obj\n${entries}\nstream\n${data}\nendstream\nendobj${ending(offset)}`
}
