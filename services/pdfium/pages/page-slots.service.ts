import { strToU8 } from 'fflate'

import type { ByteSource } from '@/@types/pdf/pdfium'
import { memorySource } from '@/services/pdfium/block-cache.service'
import type { RawObjects } from '@/services/pdfium/objects/raw-objects.service'
import { clamp } from '@/utils/common/number.helpers'
import {
  joinDictionary,
  referenceIn,
  splitDictionary,
  tableEntry,
} from '@/utils/pdfium/pdf-syntax.helpers'

type Bytes = Pick<ByteSource, 'size' | 'read'>

/**
 * PDFium finds a page by parsing every page before it. So it is shown the file
 * with an update appended, in memory only, whose page tree has empty slots ahead
 * of the real tree. It parses objects on first use, so a slot can be given a
 * page long after opening, and the search for that page ends there.
 */
export interface SlottedFile extends Bytes {
  /** PDFium counts each slot as a page, which shifts its page indexes. */
  slotCount: number
  /** All pages lie under the root. */
  isFlat?: boolean
  /** Runs `load` with the page in the next slot, if there is one. It stays free if unread. */
  offer: <Result>(
    objectNumber: number,
    load: (slot?: number) => Result,
  ) => Result
}

export const FEWEST_SLOTS = 512
const MOST_SLOTS = 4096
/** New slots take a new opening, whose cost grows with the objects in the file. */
const OBJECTS_FOR_A_SLOT = 64
/** Wider than PDFium's read buffer, so that no read holds two slots. */
const SLOT_BYTES = 1024
/** PDFium reads an update's link to the older section as a signed 32-bit number. */
const FURTHEST_LINK = 2 ** 31 - 1
/** The catalog's entries whose strings matter to forms, links and the outline. */
const KEYS_WITH_STRINGS = ['AcroForm', 'Names', 'Outlines', 'URI']
const STRING = /\(|(^|[^<])<[\da-f\s]*>/i
const TRAILER_KEYS = ['Root', 'Encrypt', 'ID', 'Info']

const startOf = (slot: number): number => (slot + 0.5) * SLOT_BYTES

export const withoutSlots = ({ size, read }: Bytes): SlottedFile => ({
  size,
  read,
  slotCount: 0,
  offer: (_, load) => load(),
})

/** What follows the slots: the catalog with a new tree, and a table. */
const writeUpdate = (
  { size, crossReference, textOf }: RawObjects,
  slotCount: number,
  writeTree: (realTree: string) => string,
): Uint8Array | null => {
  const { trailer, firstUnusedNumber, offset } = crossReference
  const root = referenceIn(trailer.get('Root'))
  const catalog = root && splitDictionary(textOf(root.objectNumber) ?? '')
  const realTree = catalog?.get('Pages')
  if (!root || !catalog || !realTree || !referenceIn(realTree)) return null
  if (offset > FURTHEST_LINK) return null
  // Strings from an object stream are plain already, and PDFium would decrypt the copy.
  if (
    trailer.has('Encrypt') &&
    'container' in (crossReference.locate(root.objectNumber) ?? {}) &&
    KEYS_WITH_STRINGS.some((key) => STRING.test(catalog.get(key) ?? ''))
  )
    return null

  const slots = Array.from({ length: slotCount }, (_, slot) => slot)
  catalog.set('Pages', writeTree(realTree))
  const start = size + slotCount * SLOT_BYTES
  const body = `${root.objectNumber} ${root.generation} obj${joinDictionary(catalog)}endobj\n`
  const newTrailer = joinDictionary([
    ...[...trailer].filter(([key]) => TRAILER_KEYS.includes(key)),
    ['Size', `${firstUnusedNumber + slotCount}`],
    ['Prev', `${offset}`],
  ])
  return strToU8(
    [
      body,
      `xref\n${root.objectNumber} 1\n${tableEntry(start, root.generation)}`,
      slotCount > 0 ? `${firstUnusedNumber} ${slotCount}\n` : '',
      ...slots.map((slot) => tableEntry(size + startOf(slot))),
      `trailer${newTrailer}\nstartxref\n${start + body.length}\n%%EOF\n`,
    ].join(''),
    true,
  )
}

const listOf = (objectNumbers: number[]): string =>
  objectNumbers.map((objectNumber) => `${objectNumber} 0 R`).join(' ')

const joined = (first: Bytes, second: Bytes): Bytes => ({
  size: first.size + second.size,
  read: (offset, into) => {
    const split = clamp(first.size - offset, 0, into.length)
    if (split === into.length) return first.read(offset, into)
    if (split > 0) first.read(offset, into.subarray(0, split))
    second.read(offset + split - first.size, into.subarray(split))
  },
})

/** Shows PDFium all pages under one node, where it finds any index without a read. */
export const withFlatTree = (
  source: ByteSource,
  objects: RawObjects,
): SlottedFile | null => {
  const pages = objects.pageTree.list()?.objectNumbers
  const update =
    pages &&
    writeUpdate(
      objects,
      0,
      () => `<</Type/Pages/Count ${pages.length}/Kids[${listOf(pages)}]>>`,
    )
  return update
    ? { ...withoutSlots(joined(source, memorySource(update))), isFlat: true }
    : null
}

/** Null where the catalog cannot be read or the update cannot be linked. */
export const withSlots = (
  source: ByteSource,
  objects: RawObjects,
): SlottedFile | null => {
  const { firstUnusedNumber } = objects.crossReference
  const slotCount = clamp(
    Math.floor(firstUnusedNumber / OBJECTS_FOR_A_SLOT),
    FEWEST_SLOTS,
    MOST_SLOTS,
  )
  const kids = listOf(
    Array.from({ length: slotCount }, (_, slot) => firstUnusedNumber + slot),
  )
  // With no Count, PDFium adds up the kids. It believes the first one, and so reads no slot.
  const update = writeUpdate(
    objects,
    slotCount,
    (realTree) =>
      `<</Type/Pages/Kids[<</Type/Pages/Count ${slotCount}/Kids[${kids}]>> ${realTree}]>>`,
  )
  if (!update) return null
  /** The object number of the page in each slot. */
  const filled: number[] = []
  let lastWasRead = false

  // Zeros are white space. A stray bracket makes an empty slot fail to parse.
  const textOf = (slot: number): string =>
    slot < filled.length
      ? `${firstUnusedNumber + slot} 0 obj<</Type/Pages/Count 1/Kids[${filled[slot]} 0 R]>>endobj\n`
      : ']'

  const readSlots: Bytes['read'] = (offset, into) => {
    into.fill(0)
    const first = Math.floor(offset / SLOT_BYTES)
    for (let slot = first; startOf(slot) < offset + into.length; slot++) {
      const at = startOf(slot) - offset
      const part = textOf(slot).slice(Math.max(-at, 0), into.length - at)
      into.set(strToU8(part, true), Math.max(at, 0))
      lastWasRead ||= at >= 0 && slot === filled.length - 1
    }
  }
  const slots = { size: slotCount * SLOT_BYTES, read: readSlots }

  return {
    ...joined(source, joined(slots, memorySource(update))),
    slotCount,
    offer: (objectNumber, load) => {
      if (filled.length === slotCount) return load()
      lastWasRead = false
      const result = load(filled.push(objectNumber) - 1)
      if (!lastWasRead) filled.pop()
      return result
    },
  }
}
