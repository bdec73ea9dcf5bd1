import type { PageAddress } from '@/@types/pdf/pdfium'
import type { RawObjects } from '@/services/pdfium/objects/raw-objects.service'
import type { SlottedFile } from '@/services/pdfium/pages/page-slots.service'
import type { PageTree } from '@/services/pdfium/pages/page-tree.service'
import type { Pointer, Runtime } from '@/services/pdfium/runtime.service'

/**
 * The only way from a page to PDFium's index. PDFium walks the page tree with one
 * cursor. Asked for a bad page behind it, the cursor loses count, and later
 * indexes give the wrong pages. So the walk here only ever moves forwards.
 */
export interface PageLoader {
  /** What the root of the tree says, which PDFium believes. */
  statedCount: number
  /** The true number wherever there is a `tree`. */
  readonly pageCount: number
  /** Null where PDFium may see other objects than the file's table names. */
  tree: PageTree | null
  /** PDFium finds a page's index without reading other pages. */
  isFlat: boolean
  /** How many pages can be loaded without a walk. 0 where all need one. */
  slotCount: number
  /** Reads every page up to this one. Null for a bad page. */
  walkTo: (page: number) => { index: number; objectNumber: number } | null
  /** 0 for a bad page. */
  loadPage: (address: PageAddress) => Pointer
}

export const createPageLoader = (
  runtime: Runtime,
  document: Pointer,
  { slotCount, offer, isFlat = false }: SlottedFile,
  objects: RawObjects | null,
): PageLoader => {
  const statedCount = runtime.FPDF_GetPageCount(document) - slotCount
  const tree =
    objects && runtime.FPDF_DocumentHasValidCrossReferenceTable(document)
      ? objects.pageTree
      : null
  const walked: number[] = []

  const walkTo: PageLoader['walkTo'] = (page) => {
    while (walked.length <= page && page < statedCount) {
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

  /** Offering an object that is no dictionary would move the cursor too. */
  const lookUp = (page: number): number | null => {
    const objectNumber = tree?.objectNumberOf(page)
    return objectNumber && /^\s*<</.test(objects?.textOf(objectNumber) ?? '')
      ? objectNumber
      : null
  }

  return {
    statedCount,
    get pageCount() {
      return tree?.pageCount() ?? statedCount
    },
    tree,
    isFlat,
    slotCount,
    walkTo,
    loadPage: ({ page, objectNumber: known }) => {
      const objectNumber = known || lookUp(page)
      if (objectNumber && page >= walked.length && sparesCursor(objectNumber)) {
        const pointer = offer(objectNumber, (slot) => {
          // One step of the cursor spares a search through every page and every used slot.
          if (slot !== undefined && walked.length === 0)
            runtime.EPDFDoc_GetPageObjectNumberByIndex(document, slot)
          return runtime.EPDFDoc_LoadPageByObjectNumber(document, objectNumber)
        })
        if (pointer) return pointer
      }
      const found = walkTo(page)
      return found ? runtime.FPDF_LoadPage(document, found.index) : 0
    },
  }
}
