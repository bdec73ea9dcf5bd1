import { strFromU8 } from 'fflate'

import type { ObjectCalls } from '@/@types/pdf/pdf-objects'
import type { ByteSource } from '@/@types/pdf/pdfium'
import type { Handle } from '@/services/pdfium/handle.service'
import type { Decrypt } from '@/services/pdfium/objects/decryption.service'
import {
  LONGEST_STREAM,
  type RawObject,
} from '@/services/pdfium/objects/raw-file.service'
import type { RawObjects } from '@/services/pdfium/objects/raw-objects.service'
import {
  type RepairedFile,
  repairFile,
} from '@/services/pdfium/objects/repair.service'
import type { PageGeometry } from '@/services/pdfium/pages/page-geometry.service'
import { pageTransform } from '@/utils/pdfium/page-transform.helpers'
import {
  mapTokens,
  nameOf,
  referenceIn,
  splitDictionary,
} from '@/utils/pdfium/pdf-syntax.helpers'

interface DocumentParts {
  source: ByteSource
  objects: RawObjects | null
  decrypt: Decrypt
  geometry: PageGeometry
  /** Runs work on the open document, under the crash guard. */
  withHandle: <Result>(work: (handle: Handle) => Result) => Result
}

const CHUNK_BYTES = 2 ** 20
const DEEPEST = 4
const NAME = /\/[^\0\t\n\f\r ()<>[\]{}/%]*/g

/** Writers get Length wrong, and the stream then ends at its keyword. */
const streamLength = (
  { file, resolve }: RawObjects,
  { text, streamOffset }: RawObject,
): number => {
  const stated = Number(resolve(splitDictionary(text)?.get('Length')))
  const after = stated >= 0 ? file.textAt(streamOffset + stated, 32) : ''
  if (/^\s*endstream/.test(after)) return stated
  for (let at = streamOffset; at < file.size; at += CHUNK_BYTES) {
    const end = file.textAt(at, CHUNK_BYTES + 16).search(/\r?\n?endstream/)
    if (end >= 0) return at + end - streamOffset
  }
  return file.size - streamOffset
}

const withoutReferences = (objects: RawObjects, text = '', depth = 0): string =>
  mapTokens(text, (token) =>
    referenceIn(token) && depth < DEEPEST
      ? withoutReferences(objects, objects.resolve(token), depth + 1)
      : token,
  )

export const createObjectCalls = ({
  source,
  objects: asWritten,
  decrypt,
  geometry,
  withHandle,
}: DocumentParts): ObjectCalls => {
  let repaired: RepairedFile | null | undefined

  const withObjects = <Result>(
    work: (objects: RawObjects) => Result,
  ): Result | null =>
    withHandle(({ tree }) => {
      if (!tree && repaired === undefined)
        repaired = repairFile(source, decrypt)
      const objects = tree ? asWritten : repaired?.objects
      return objects ? work(objects) : null
    })

  return {
    structure: () =>
      withObjects((objects) => {
        const { trailer, firstUnusedNumber, offset } = objects.crossReference
        return {
          size: objects.size,
          trailer: [...trailer],
          firstUnusedNumber,
          crossReference: repaired ? [...repaired.places] : offset,
          encrypt: withoutReferences(objects, trailer.get('Encrypt')),
          id: withoutReferences(objects, trailer.get('ID')),
        }
      }),
    object: ({ objectNumber }) =>
      withObjects((objects) => {
        const stored = objects.uncompressedObject(objectNumber)
        if (!stored) {
          const text = objects.textOf(objectNumber)
          return text === null ? null : { text, generation: 0, isPacked: true }
        }
        const { text, generation, hasStream, streamOffset } = stored
        const offset = source.size - objects.size + streamOffset
        const stream = hasStream
          ? { offset, length: streamLength(objects, stored) }
          : undefined
        return { text, generation, isPacked: false, stream }
      }),
    namesIn: ({ objectNumber }) =>
      withObjects((objects) => {
        const stored = objects.uncompressedObject(objectNumber)
        if (!stored?.hasStream) return []
        const length = streamLength(objects, stored)
        if (length > LONGEST_STREAM) return null
        const content = objects.decode(stored, length) ?? new Uint8Array()
        return [...new Set(strFromU8(content, true).match(NAME))].map(nameOf)
      }),
    placement: ({ page }) =>
      withHandle((handle) => {
        const measure = geometry.measure(handle, page)
        if (!measure.objectNumber) return null
        // A page without a usable box is drawn from the origin.
        const { width: right, height: top } = measure
        const box = { left: 0, bottom: 0, right, top }
        const transform =
          geometry.transformAt(handle, page) ??
          pageTransform({ box, quarterTurns: 0, userUnit: 1 })
        return { ...measure, transform }
      }),
  }
}
