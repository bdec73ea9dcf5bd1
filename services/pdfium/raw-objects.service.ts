import { strFromU8 } from 'fflate'
import { LRUCache } from 'lru-cache'

import type { ByteSource } from '@/@types/pdfium'
import {
  type CrossReference,
  readCrossReference,
} from '@/services/pdfium/cross-reference.service'
import { openRawFile, type RawObject } from '@/services/pdfium/raw-file.service'
import {
  referenceIn,
  splitDictionary,
  wholeNumbersIn,
} from '@/utils/pdf-syntax.helpers'

/**
 * Reads the two things that PDFium has no getter for: the catalog, and a page's
 * UserUnit. It neither repairs nor decrypts, and answers null where it would have to.
 */
export interface RawObjects {
  /** The file's length from its header on. */
  size: number
  crossReference: CrossReference
  textOf: (objectNumber: number) => string | null
}

type Container = RawObjects['textOf']

const CONTAINERS_KEPT = 8

export const openRawObjects = (source: ByteSource): RawObjects | null => {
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

  const unpack = (containerNumber: number): Container | null => {
    if (crossReference.trailer.has('Encrypt')) return null
    const object = looseObject(containerNumber)
    const entries = object && splitDictionary(object.text)
    if (!entries) return null
    const indirect = referenceIn(entries.get('Length'))
    const length = indirect
      ? looseObject(indirect.objectNumber)?.text
      : entries.get('Length')
    const data = file.streamAt(object.streamOffset, Number(length), entries)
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

  return {
    size: file.size,
    crossReference,
    textOf: (objectNumber) => {
      const place = crossReference.locate(objectNumber)
      return place && 'container' in place
        ? containers.memo(place.container)(objectNumber)
        : (looseObject(objectNumber, place)?.text ?? null)
    },
  }
}
