import { strToU8 } from 'fflate'

import type { ByteSource } from '@/@types/pdf/pdfium'
import type { RawObjects } from '@/services/pdfium/objects/raw-objects.service'
import {
  joinDictionary,
  referenceIn,
  splitDictionary,
  tableEntry,
} from '@/utils/pdfium/pdf-syntax.helpers'

/**
 * PDFium finds a page by parsing every page before it. So it is shown the file
 * with an update appended, in memory only, whose page tree has empty slots ahead
 * of the real tree. It parses objects on first use, so a slot can be given a
 * page long after opening, and the search for that page ends there.
 */
export interface SlottedFile extends Pick<ByteSource, 'size' | 'read'> {
  /** PDFium counts each slot as a page, which shifts its page indexes. */
  slotCount: number
  /** All pages lie under the root. */
  isFlat?: boolean
  /** Runs `load` with the page in the next slot, which stays free if unread. */
  offer: <Result>(objectNumber: number, load: () => Result) => Result
}

export const SLOT_COUNT = 512
/** Wider than PDFium's read buffer, so that no read holds two slots. */
const SLOT_BYTES = 1024
/** PDFium reads an update's link to the older section as a signed 32-bit number. */
const FURTHEST_LINK = 2 ** 31 - 1
/** The catalog's entries whose strings matter to forms, links and the outline. */
const KEYS_WITH_STRINGS = ['AcroForm', 'Names', 'Outlines', 'URI']
const STRING = /\(|(^|[^<])<[\da-f\s]*>/i
const TRAILER_KEYS = ['Root', 'Encrypt', 'ID', 'Info']

export const withoutSlots = ({
  size,
  read,
}: Pick<ByteSource, 'size' | 'read'>): SlottedFile => ({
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
      ...slots.map((slot) => tableEntry(size + (slot + 0.5) * SLOT_BYTES)),
      `trailer${newTrailer}\nstartxref\n${start + body.length}\n%%EOF\n`,
    ].join(''),
    true,
  )
}

const listOf = (objectNumbers: number[]): string =>
  objectNumbers.map((objectNumber) => `${objectNumber} 0 R`).join(' ')

const appended = (
  source: ByteSource,
  appendix: Uint8Array,
): Pick<ByteSource, 'size' | 'read'> => ({
  size: source.size + appendix.length,
  read: (offset, into) => {
    const from = offset - source.size
    const to = from + into.length
    if (to <= 0) return source.read(offset, into)
    if (from < 0) source.read(offset, into.subarray(0, -from))
    into.set(appendix.subarray(Math.max(from, 0), to), Math.max(-from, 0))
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
    ? { ...withoutSlots(appended(source, update)), isFlat: true }
    : null
}

/** Null where the catalog cannot be read or the update cannot be linked. */
export const withSlots = (
  source: ByteSource,
  objects: RawObjects,
): SlottedFile | null => {
  const { firstUnusedNumber } = objects.crossReference
  const kids = listOf(
    Array.from({ length: SLOT_COUNT }, (_, slot) => firstUnusedNumber + slot),
  )
  // With no Count, PDFium adds up the kids. The last one counts for the slots.
  const update = writeUpdate(
    objects,
    SLOT_COUNT,
    (realTree) =>
      `<</Type/Pages/Kids[${kids} ${realTree} <</Type/Pages/Count ${SLOT_COUNT}/Kids[]>>]>>`,
  )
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

  const file = appended(source, appendix)

  return {
    size: file.size,
    slotCount: SLOT_COUNT,
    read: (offset, into) => {
      file.read(offset, into)
      const slotAt = source.size + startOf(next)
      nextWasRead ||= offset <= slotAt && slotAt < offset + into.length
    },
    offer: (objectNumber, load) => {
      if (next === SLOT_COUNT) return load()
      const slotNumber = firstUnusedNumber + next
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
