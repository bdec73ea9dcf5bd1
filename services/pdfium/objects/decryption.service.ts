import { strToU8 } from 'fflate'

import {
  allocate,
  type Pointer,
  release,
  type Runtime,
  withScratch,
} from '@/services/pdfium/runtime.service'
import { tableEntry } from '@/utils/pdfium/pdf-syntax.helpers'

/** A stream, with all that an encrypted file's key is made from, as written. */
export interface LockedStream {
  objectNumber: number
  generation: number
  /** The entries that say how it is packed. */
  packing: string
  data: string
  encrypt: string
  id: string
}

/** Gives a stream's plain, unpacked bytes. Null with a wrong password. */
export type Decrypt = (stream: LockedStream) => Uint8Array | null

/** A file of one page, whose thumbnail is the stream under its own number. */
const carrierFor = (stream: LockedStream): Uint8Array => {
  const { objectNumber: first, generation, packing, data, encrypt, id } = stream
  const objects = [
    `<<${packing}/Length ${data.length}>>stream\n${data}\nendstream`,
    `<</Type/Catalog/Pages ${first + 2} 0 R>>`,
    `<</Type/Pages/Count 1/Kids[${first + 3} 0 R]>>`,
    `<</Type/Page/Thumb ${first} ${generation} R>>`,
  ]
  let body = '%PDF-1.7\n'
  let table = `xref\n${first} ${objects.length}\n`
  objects.forEach((object, index) => {
    const own = index === 0 ? generation : 0
    table += tableEntry(body.length, own)
    body += `${first + index} ${own} obj${object}\nendobj\n`
  })
  const trailer = `<</Size ${first + objects.length}/Root ${first + 1} 0 R/Encrypt ${encrypt}/ID ${id}>>`
  return strToU8(
    `${body}${table}trailer${trailer}\nstartxref\n${body.length}\n%%EOF\n`,
    true,
  )
}

const thumbnailData = (runtime: Runtime, page: Pointer): Uint8Array | null => {
  const size = runtime.FPDFPage_GetDecodedThumbnailData(page, 0, 0)
  if (size === 0) return null
  return withScratch(runtime, size, (into) => {
    runtime.FPDFPage_GetDecodedThumbnailData(page, into, size)
    return runtime.pdfium.HEAPU8.slice(into, into + size)
  })
}

/** PDFium knows every cipher and filter, but hands out few streams. A page's thumbnail is one. */
export const createDecrypt =
  (runtime: Runtime, password: string): Decrypt =>
  (stream) => {
    const carrier = carrierFor(stream)
    const at = allocate(runtime, carrier.length)
    runtime.pdfium.HEAPU8.set(carrier, at)
    const document = runtime.FPDF_LoadMemDocument(at, carrier.length, password)
    const page = document && runtime.FPDF_LoadPage(document, 0)
    const plain = page ? thumbnailData(runtime, page) : null
    if (page) runtime.FPDF_ClosePage(page)
    if (document) runtime.FPDF_CloseDocument(document)
    release(runtime, at)
    return plain
  }
