import { memorySource } from '@/services/pdfium/block-cache.service'
import type { Handle } from '@/services/pdfium/handle.service'
import {
  openRawObjects,
  type RawObjects,
} from '@/services/pdfium/objects/raw-objects.service'
import {
  allocate,
  type Pointer,
  release,
  type Runtime,
} from '@/services/pdfium/runtime.service'

/** Copying a page reads its pictures, so copying stops if it finds nothing. */
export const MOST_FRUITLESS_COPIES = 16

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
export const copyPage = (
  runtime: Runtime,
  handle: Handle,
  page: number,
): { objects: RawObjects | null; objectNumber: number } => {
  const found = handle.walkTo(page)
  if (!found) return { objects: null, objectNumber: 0 }
  const copy = runtime.FPDF_CreateNewDocument()
  runtime.FPDF_ImportPages(copy, handle.document, `${found.index + 1}`, 0)
  const objectNumber = runtime.EPDFDoc_GetPageObjectNumberByIndex(copy, 0)
  const bytes = save(runtime, copy)
  runtime.FPDF_CloseDocument(copy)
  return { objects: openRawObjects(memorySource(bytes)), objectNumber }
}
