import { strToU8 } from 'fflate'

import type { ByteSource } from '@/@types/pdfium'
import type { RawObjects } from '@/services/pdfium/raw-objects.service'
import {
  joinDictionary,
  referenceIn,
  splitDictionary,
  tableEntry,
} from '@/utils/pdf-syntax.helpers'

/**
 * PDFium finds a page by parsing every page before it. So it is shown the file
 * with an update appended, in memory only, whose page tree has empty slots ahead
 * of the real tree. It parses objects on first use, so a slot can be given a
 * page long after opening, and the search for that page ends there.
 */
export interface SlottedFile extends Pick<ByteSource, 'size' | 'read'> {
  /** PDFium counts each slot as a page, which shifts its page indexes. */
  slotCount: number
  /** Runs `load` with the page in the next slot, which stays free if unread. */
  offer: <Result>(objectNumber: number, load: () => Result) => Result
}

export const SLOT_COUNT = 512
/** Wider than PDFium's read buffer, so that no read holds two slots. */
const SLOT_BYTES = 1024
/** PDFium reads an update's link to the older section as a signed 32-bit number. */
const FURTHEST_LINK = 2 ** 31 - 1
const TRAILER_KEYS = ['Root', 'Encrypt', 'ID', 'Info']

export const withoutSlots = ({ size, read }: ByteSource): SlottedFile => ({
  size,
  read,
  slotCount: 0,
  offer: (_, load) => load(),
})

/** What follows the slots: the catalog with the new tree, and a table. */
const writeUpdate = ({
  size,
  crossReference,
  textOf,
}: RawObjects): Uint8Array | null => {
  const { trailer, firstUnusedNumber, offset } = crossReference
  const root = referenceIn(trailer.get('Root'))
  const catalog = root && splitDictionary(textOf(root.objectNumber) ?? '')
  const realTree = catalog?.get('Pages')
  if (!root || !catalog || !referenceIn(realTree) || offset > FURTHEST_LINK)
    return null

  const slots = Array.from({ length: SLOT_COUNT }, (_, slot) => slot)
  const kids = slots.map((slot) => `${firstUnusedNumber + slot} 0 R`).join(' ')
  // With no Count, PDFium adds up the kids. The last one counts for the slots.
  catalog.set(
    'Pages',
    `<</Type/Pages/Kids[${kids} ${realTree} <</Type/Pages/Count ${SLOT_COUNT}/Kids[]>>]>>`,
  )
  const start = size + SLOT_COUNT * SLOT_BYTES
  const body = `${root.objectNumber} ${root.generation} obj${joinDictionary(catalog)}endobj\n`
  const newTrailer = joinDictionary([
    ...[...trailer].filter(([key]) => TRAILER_KEYS.includes(key)),
    ['Size', `${firstUnusedNumber + SLOT_COUNT}`],
    ['Prev', `${offset}`],
  ])
  return strToU8(
    [
      body,
      `xref\n${root.objectNumber} 1\n${tableEntry(start, root.generation)}`,
      `${firstUnusedNumber} ${SLOT_COUNT}\n`,
      ...slots.map((slot) => tableEntry(size + (slot + 0.5) * SLOT_BYTES)),
      `trailer${newTrailer}\nstartxref\n${start + body.length}\n%%EOF\n`,
    ].join(''),
    true,
  )
}

/** Null where the catalog cannot be read or the update cannot be linked. */
export const withSlots = (
  source: ByteSource,
  objects: RawObjects,
): SlottedFile | null => {
  const update = writeUpdate(objects)
  if (!update) return null
  const appendix = new Uint8Array(SLOT_COUNT * SLOT_BYTES + update.length)
  appendix.set(update, SLOT_COUNT * SLOT_BYTES)
  const startOf = (slot: number): number => (slot + 0.5) * SLOT_BYTES
  // Zeros are white space. A stray bracket makes an empty slot fail to parse.
  const empty = (slot: number): void => {
    appendix[startOf(slot)] = ']'.charCodeAt(0)
  }
  for (let slot = 0; slot < SLOT_COUNT; slot++) empty(slot)
  let next = 0
  let nextWasRead = false

  return {
    size: source.size + appendix.length,
    slotCount: SLOT_COUNT,
    read: (offset, into) => {
      const from = offset - source.size
      const to = from + into.length
      if (to <= 0) return source.read(offset, into)
      if (from < 0) source.read(offset, into.subarray(0, -from))
      into.set(appendix.subarray(Math.max(from, 0), to), Math.max(-from, 0))
      nextWasRead ||= from <= startOf(next) && startOf(next) < to
    },
    offer: (objectNumber, load) => {
      if (next === SLOT_COUNT) return load()
      const slotNumber = objects.crossReference.firstUnusedNumber + next
      const node = `${slotNumber} 0 obj<</Type/Pages/Count 1/Kids[${objectNumber} 0 R]>>endobj\n`
      appendix.set(strToU8(node, true), startOf(next))
      nextWasRead = false
      const result = load()
      if (nextWasRead) next++
      else empty(next)
      return result
    },
  }
}
