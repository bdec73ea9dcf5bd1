import { strFromU8, zlibSync } from 'fflate'

import type { Place } from '@/@types/pdf/pdf-objects'
import type {
  RawFile,
  RawObject,
} from '@/services/pdfium/objects/raw-file.service'
import { referenceIn, splitDictionary } from '@/utils/pdfium/pdf-syntax.helpers'

export interface ObjectIndex {
  locate: (objectNumber: number) => Place | null
  textOf: (objectNumber: number) => string | null
}

interface SuspectPage {
  objectNumber: number
  isBlank: boolean
  isEncrypted: boolean
}

const ZEROS = /\0{8}/
const FLATE = /^\[?\s*\/FlateDecode\s*\]?$/
const INLINE_IMAGE = /\bBI\s*\//
const DRAWS_XOBJECT = /^[^%\n]*\/\S+\s+Do\b/m

const checksumOf = (data: Uint8Array): string =>
  strFromU8(zlibSync(data, { level: 0 }).subarray(-4), true)

const isBroken = (
  file: RawFile,
  { text, streamOffset }: RawObject,
  { isEncrypted, isBlank }: SuspectPage,
): boolean => {
  const entries = splitDictionary(text)
  if (!entries) return ZEROS.test(text)
  if (!/stream\r?\n$/.test(file.textAt(streamOffset - 8, 8))) return false
  // Writers get a stream's Length wrong, and PDFium then looks for its end too.
  const end = file.search(streamOffset, /endstream/)
  if (!end) return isBlank
  const stored = end.input.slice(0, end.index)
  if (stored.trim() === '') return false

  const filter = entries.get('Filter')
  const isFlate = FLATE.test(filter ?? '') && !entries.has('DecodeParms')
  if (isEncrypted || (filter && !isFlate)) return ZEROS.test(stored)
  const data = file.streamAt(streamOffset, stored.length, entries)
  if (!data) return true
  // Zeroed data often inflates, to nonsense.
  if (isFlate && ZEROS.test(stored) && !stored.includes(checksumOf(data)))
    return true
  const content = strFromU8(data, true)
  return (
    (ZEROS.test(content) && !INLINE_IMAGE.test(content)) ||
    (isBlank && DRAWS_XOBJECT.test(content))
  )
}

/**
 * Whether a content stream of a page is missing or broken, or draws a picture
 * that a blank page shows to be missing. Null where the page cannot be read.
 */
export const hasBrokenContent = (
  file: RawFile,
  { textOf, locate }: ObjectIndex,
  page: SuspectPage,
): boolean | null => {
  const entries = splitDictionary(textOf(page.objectNumber) ?? '')
  if (!entries) return null
  const written = entries.get('Contents') ?? ''
  const indirect = referenceIn(written)
  const target = (indirect && textOf(indirect.objectNumber)) ?? ''
  const list = /^\s*(\[|null)/.test(target) ? target : written

  return Array.from(list.matchAll(/(\d+)\s+\d+\s+R/g)).some(([, number]) => {
    const place = locate(Number(number))
    if (!place) return true
    if (!('offset' in place)) return false
    const object = file.objectAt(place.offset)
    return (
      object?.objectNumber !== Number(number) || isBroken(file, object, page)
    )
  })
}
