import { strFromU8 } from 'fflate'
import { LRUCache } from 'lru-cache'

import type { ByteSource } from '@/@types/pdfium'
import {
  type CrossReference,
  readCrossReference,
} from '@/services/pdfium/objects/cross-reference.service'
import type { Decrypt } from '@/services/pdfium/objects/decryption.service'
import {
  LONGEST_STREAM,
  openRawFile,
  type RawObject,
} from '@/services/pdfium/objects/raw-file.service'
import {
  openPageTree,
  type PageTree,
} from '@/services/pdfium/pages/page-tree.service'
import {
  type RawDictionary,
  referenceIn,
  splitDictionary,
  wholeNumbersIn,
} from '@/utils/pdfium/pdf-syntax.helpers'

/**
 * Reads what PDFium has no getter for, or reaches only by a long walk. It answers
 * null where a file needs repair. Strings outside object streams stay encrypted.
 */
export interface RawObjects {
  /** The file's length from its header on. */
  size: number
  crossReference: CrossReference
  textOf: (objectNumber: number) => string | null
  /** A value, or else the object that it refers to. Empty where there is none. */
  resolve: (value?: string) => string
  pageTree: PageTree
}

type Container = RawObjects['textOf']

const CONTAINERS_KEPT = 16

export const openRawObjects = (
  source: ByteSource,
  decrypt?: Decrypt,
): RawObjects | null => {
  const file = openRawFile(source)
  const crossReference = file && readCrossReference(file)
  if (!crossReference) return null

  const looseObject = (
    objectNumber: number,
    place = crossReference.locate(objectNumber),
  ): RawObject | null => {
    const object =
      place && 'offset' in place ? file.objectAt(place.offset) : null
    return object?.objectNumber === objectNumber ? object : null
  }

  const { trailer } = crossReference

  const resolveLoose = (value = ''): string => {
    const indirect = referenceIn(value)
    return indirect ? (looseObject(indirect.objectNumber)?.text ?? '') : value
  }

  const streamOf = (
    { objectNumber, streamOffset }: RawObject,
    entries: RawDictionary,
  ): Uint8Array | null => {
    const length = Number(resolveLoose(entries.get('Length')))
    if (!trailer.has('Encrypt'))
      return file.streamAt(streamOffset, length, entries)
    if (!decrypt || !(length <= LONGEST_STREAM)) return null
    return decrypt({
      objectNumber,
      packing: ['Filter', 'DecodeParms']
        .map((key) => `/${key} ${entries.get(key) ?? 'null'}`)
        .join(''),
      data: file.textAt(streamOffset, length),
      encrypt: resolveLoose(trailer.get('Encrypt')),
      id: resolveLoose(trailer.get('ID')) || '[]',
    })
  }

  const unpack = (containerNumber: number): Container | null => {
    const object = looseObject(containerNumber)
    const entries = object && splitDictionary(object.text)
    const data = entries && streamOf(object, entries)
    if (!data) return null

    const first = Number(entries.get('First'))
    const body = data.subarray(first)
    const pairs = wholeNumbersIn(strFromU8(data.subarray(0, first), true))
    const pairAt = new Map<number, number>()
    for (let at = 0; at < pairs.length; at += 2) pairAt.set(pairs[at], at)
    return (objectNumber) => {
      const at = pairAt.get(objectNumber)
      if (at === undefined) return null
      return strFromU8(body.subarray(pairs[at + 1], pairs[at + 3]), true)
    }
  }

  const containers = new LRUCache<number, Container>({
    max: CONTAINERS_KEPT,
    memoMethod: (containerNumber) => unpack(containerNumber) ?? (() => null),
  })

  const textOf: RawObjects['textOf'] = (objectNumber) => {
    const place = crossReference.locate(objectNumber)
    return place && 'container' in place
      ? containers.memo(place.container)(objectNumber)
      : (looseObject(objectNumber, place)?.text ?? null)
  }

  const resolve: RawObjects['resolve'] = (value = '') => {
    const indirect = referenceIn(value)
    return indirect ? (textOf(indirect.objectNumber)?.trim() ?? '') : value
  }

  const catalog = splitDictionary(resolve(trailer.get('Root')))
  const root = referenceIn(catalog?.get('Pages'))?.objectNumber ?? 0
  const pageTree = openPageTree({ textOf, resolve }, root)
  return { size: file.size, crossReference, textOf, resolve, pageTree }
}
