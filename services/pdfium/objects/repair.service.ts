import type { Place } from '@/@types/pdf/pdf-objects'
import type { ByteSource } from '@/@types/pdf/pdfium'
import type { Decrypt } from '@/services/pdfium/objects/decryption.service'
import { scanObjects } from '@/services/pdfium/objects/object-scan.service'
import { openRawFile } from '@/services/pdfium/objects/raw-file.service'
import {
  openRawObjects,
  type RawObjects,
} from '@/services/pdfium/objects/raw-objects.service'
import { splitDictionary } from '@/utils/pdfium/pdf-syntax.helpers'

export interface RepairedFile {
  objects: RawObjects
  places: Map<number, Place>
}

const LONGEST_TRAILER = 8192

/** Finds all objects without the cross-reference. As in PDFium, the last of a number counts. */
export const repairFile = (
  source: ByteSource,
  decrypt: Decrypt,
): RepairedFile | null => {
  const file = openRawFile(source)
  if (!file) return null
  const trailers: [offset: number, text: string][] = []
  const offsets = scanObjects(file, (offset) =>
    trailers.push([offset, file.textAt(offset, LONGEST_TRAILER)]),
  )
  const places = new Map<number, Place>()
  const containers: [objectNumber: number, offset: number][] = []
  const inFileOrder = [...offsets].sort(([, one], [, other]) => one - other)
  for (const [objectNumber, offset] of inFileOrder) {
    const object = file.objectAt(offset)
    if (!object || objectNumber === 0) continue
    const type = object.hasStream && splitDictionary(object.text)?.get('Type')
    if (type === '/XRef') trailers.push([offset, object.text])
    else places.set(objectNumber, { offset, generation: object.generation })
    if (type === '/ObjStm') containers.push([objectNumber, offset])
  }

  const trailer = new Map(
    trailers
      .sort(([one], [other]) => one - other)
      .flatMap(([, text]) => [...(splitDictionary(text) ?? [])]),
  )
  const objects = openRawObjects(source, decrypt, () => ({
    offset: 0,
    trailer,
    get firstUnusedNumber() {
      return [...places.keys()].reduce((a, b) => Math.max(a, b), 0) + 1
    },
    locate: (objectNumber) => places.get(objectNumber) ?? null,
  }))
  if (!objects) return null
  for (const [container, offset] of containers)
    objects.membersOf(container).forEach((member, index) => {
      if ((offsets.get(member) ?? 0) < offset)
        places.set(member, { container, index })
    })
  return { objects, places }
}
