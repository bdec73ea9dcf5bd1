import type { PageAddress } from '@/@types/pdfium'
import type { SlottedFile } from '@/services/pdfium/page-slots.service'
import type { RawObjects } from '@/services/pdfium/raw-objects.service'
import type { Pointer, Runtime } from '@/services/pdfium/runtime.service'

/**
 * The only way from a page to PDFium's index. PDFium walks the page tree with one
 * cursor. Asked for a bad page behind it, the cursor loses count, and later
 * indexes give the wrong pages. So the walk here only ever moves forwards.
 */
export interface PageFinder {
  pageCount: number
  /** Null for a bad page. */
  walkTo: (page: number) => { index: number; objectNumber: number } | null
  /** 0 for a bad page. */
  loadPage: (address: PageAddress) => Pointer
}

export const createPageFinder = (
  runtime: Runtime,
  document: Pointer,
  { slotCount, offer }: SlottedFile,
  objects: RawObjects | null,
): PageFinder => {
  const pageCount = runtime.FPDF_GetPageCount(document) - slotCount
  const walked: number[] = []

  const walkTo: PageFinder['walkTo'] = (page) => {
    while (walked.length <= page && page < pageCount) {
      const index = slotCount + walked.length
      walked.push(runtime.EPDFDoc_GetPageObjectNumberByIndex(document, index))
    }
    const objectNumber = walked[page]
    return objectNumber ? { index: slotCount + page, objectNumber } : null
  }

  /** Loading by number moves the cursor for a page that does not state its Type. */
  const sparesCursor = (objectNumber: number): boolean =>
    (slotCount > 0 && walked.length === 0) ||
    /\/Type\s*\/Page\b/.test(objects?.textOf(objectNumber) ?? '')

  return {
    pageCount,
    walkTo,
    loadPage: ({ page, objectNumber }) => {
      if (objectNumber && page >= walked.length && sparesCursor(objectNumber)) {
        const pointer = offer(objectNumber, () =>
          runtime.EPDFDoc_LoadPageByObjectNumber(document, objectNumber),
        )
        if (pointer) return pointer
      }
      const found = walkTo(page)
      return found ? runtime.FPDF_LoadPage(document, found.index) : 0
    },
  }
}
