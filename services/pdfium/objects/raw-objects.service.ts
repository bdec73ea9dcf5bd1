import { strFromU8 } from 'fflate'
import { LRUCache } from 'lru-cache'

import type { ByteSource } from '@/@types/pdf/pdfium'
import {
  type CrossReference,
  readCrossReference,
} from '@/services/pdfium/objects/cross-reference.service'
import type { Decrypt } from '@/services/pdfium/objects/decryption.service'
import {
  LONGEST_STREAM,
  openRawFile,
  type RawFile,
  type RawObject,
} from '@/services/pdfium/objects/raw-file.service'
import {
  openPageTree,
  type PageTree,
} from '@/services/pdfium/pages/page-tree.service'
import {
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
  file: RawFile
  /** Null for an object that is missing, or lies in an object stream. */
  uncompressedObject: (objectNumber: number) => RawObject | null
  /** A stream's plain bytes, whatever its filters. Null where it is empty or too long. */
  decode: (object: RawObject, length: number) => Uint8Array | null
  /** The objects in an object stream, in order. */
  membersOf: (containerNumber: number) => number[]
}

interface Container {
  members: () => number[]
  textOf: RawObjects['textOf']
}

const UNREADABLE: Container = { members: () => [], textOf: () => null }
const CONTAINERS_KEPT = 16

export const openRawObjects = (
  source: ByteSource,
  decrypt?: Decrypt,
  findObjects = readCrossReference,
): RawObjects | null => {
  const file = openRawFile(source)
  const crossReference = file && findObjects(file)
  if (!crossReference) return null

  const uncompressedObject = (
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
    return indirect
      ? (uncompressedObject(indirect.objectNumber)?.text ?? '')
      : value
  }

  const decode: RawObjects['decode'] = (object, length) => {
    const entries = splitDictionary(object.text)
    if (!entries || !decrypt || !(length <= LONGEST_STREAM)) return null
    return decrypt({
      objectNumber: object.objectNumber,
      generation: object.generation,
      packing: ['Filter', 'DecodeParms']
        .map((key) => `/${key} ${resolveLoose(entries.get(key)) || 'null'}`)
        .join(''),
      data: file.textAt(object.streamOffset, length),
      encrypt: resolveLoose(trailer.get('Encrypt')) || 'null',
      id: resolveLoose(trailer.get('ID')) || '[]',
    })
  }

  const unpack = (containerNumber: number): Container | null => {
    const object = uncompressedObject(containerNumber)
    const entries = object && splitDictionary(object.text)
    if (!entries) return null
    const length = Number(resolveLoose(entries.get('Length')))
    const data = trailer.has('Encrypt')
      ? decode(object, length)
      : file.streamAt(object.streamOffset, length, entries)
    if (!data) return null

    const first = Number(entries.get('First'))
    const body = data.subarray(first)
    const pairs = wholeNumbersIn(strFromU8(data.subarray(0, first), true))
    const pairAt = new Map<number, number>()
    for (let at = 0; at < pairs.length; at += 2) pairAt.set(pairs[at], at)
    return {
      members: () => pairs.filter((_, at) => at % 2 === 0),
      textOf: (objectNumber) => {
        const at = pairAt.get(objectNumber)
        if (at === undefined) return null
        return strFromU8(body.subarray(pairs[at + 1], pairs[at + 3]), true)
      },
    }
  }

  const containers = new LRUCache<number, Container>({
    max: CONTAINERS_KEPT,
    memoMethod: (containerNumber) => unpack(containerNumber) ?? UNREADABLE,
  })

  const textOf: RawObjects['textOf'] = (objectNumber) => {
    const place = crossReference.locate(objectNumber)
    return place && 'container' in place
      ? containers.memo(place.container).textOf(objectNumber)
      : (uncompressedObject(objectNumber, place)?.text ?? null)
  }

  const resolve: RawObjects['resolve'] = (value = '') => {
    const indirect = referenceIn(value)
    return indirect ? (textOf(indirect.objectNumber)?.trim() ?? '') : value
  }

  const catalog = splitDictionary(resolve(trailer.get('Root')))
  const root = referenceIn(catalog?.get('Pages'))?.objectNumber ?? 0
  const pageTree = openPageTree({ textOf, resolve }, root)
  return {
    size: file.size,
    crossReference,
    textOf,
    resolve,
    pageTree,
    file,
    uncompressedObject,
    decode,
    membersOf: (containerNumber) => containers.memo(containerNumber).members(),
  }
}
