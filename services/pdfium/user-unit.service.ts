import type { PageMeasure } from '@/@types/pdfium'
import { memorySource } from '@/services/pdfium/block-cache.service'
import type { Handle } from '@/services/pdfium/handle.service'
import {
  openRawObjects,
  type RawObjects,
} from '@/services/pdfium/raw-objects.service'
import {
  allocate,
  type Pointer,
  release,
  type Runtime,
} from '@/services/pdfium/runtime.service'
import { referenceIn, splitDictionary } from '@/utils/pdf-syntax.helpers'

/** The points in one unit of a page, which PDFium ignores. `plain` is in units. */
export type UserUnitReader = (
  handle: Handle,
  page: number,
  plain: PageMeasure,
) => number

/** Copying a page reads its pictures, so copying stops if it finds nothing. */
const MOST_FRUITLESS_COPIES = 16

/** Null where the page's dictionary cannot be read. */
const unitIn = (
  objects: RawObjects | null,
  objectNumber: number,
): number | null => {
  const text = objects?.textOf(objectNumber)
  if (!objects || !text) return null
  if (!text.includes('/UserUnit')) return 1
  const value = splitDictionary(text)?.get('UserUnit')
  const indirect = referenceIn(value)
  const unit = Number(indirect ? objects.textOf(indirect.objectNumber) : value)
  return unit > 0 && Number.isFinite(unit) ? unit : 1
}

const save = (runtime: Runtime, document: Pointer): Uint8Array => {
  const writer = runtime.PDFiumExt_OpenFileWriter()
  runtime.PDFiumExt_SaveAsCopy(document, writer)
  const size = runtime.PDFiumExt_GetFileWriterSize(writer)
  const into = allocate(runtime, size)
  runtime.PDFiumExt_GetFileWriterData(writer, into, size)
  const bytes = runtime.pdfium.HEAPU8.slice(into, into + size)
  release(runtime, into)
  runtime.PDFiumExt_CloseFileWriter(writer)
  return bytes
}

/** PDFium's copy of a page is repaired and decrypted, so it can be read. */
const unitInCopy = (runtime: Runtime, handle: Handle, page: number): number => {
  const found = handle.walkTo(page)
  if (!found) return 1
  const copy = runtime.FPDF_CreateNewDocument()
  runtime.FPDF_ImportPages(copy, handle.document, `${found.index + 1}`, 0)
  const objectNumber = runtime.EPDFDoc_GetPageObjectNumberByIndex(copy, 0)
  const bytes = save(runtime, copy)
  runtime.FPDF_CloseDocument(copy)
  return unitIn(openRawObjects(memorySource(bytes)), objectNumber) ?? 1
}

export const createUserUnitReader = (
  runtime: Runtime,
  objects: RawObjects | null,
): UserUnitReader => {
  const copiedBySize = new Map<string, number>()
  let fruitless = 0
  return (handle, page, { width, height, objectNumber }) => {
    const written = unitIn(objects, objectNumber)
    if (written) return written
    const size = `${width} ${height}`
    if (!copiedBySize.has(size) && fruitless < MOST_FRUITLESS_COPIES) {
      const unit = unitInCopy(runtime, handle, page)
      copiedBySize.set(size, unit)
      if (unit === 1) fruitless++
    }
    return copiedBySize.get(size) ?? 1
  }
}
