import type { Matrix, PageMeasure } from '@/@types/pdfium'
import type { Handle } from '@/services/pdfium/handle.service'
import type { LoadedPage } from '@/services/pdfium/page-pool.service'
import type { RawObjects } from '@/services/pdfium/raw-objects.service'
import { readFloats, type Runtime } from '@/services/pdfium/runtime.service'
import { createUserUnitReader } from '@/services/pdfium/user-unit.service'
import { pageTransform } from '@/utils/page-transform.helpers'

export interface PageGeometry {
  /** Reads the page's dictionary only, never its contents. */
  measure: (handle: Handle, page: number) => PageMeasure
  transformOf: (loaded: LoadedPage, page: number) => Matrix
}

const BAD_PAGE: PageMeasure = { width: 612, height: 792, objectNumber: 0 }

export const createPageGeometry = (
  runtime: Runtime,
  objects: RawObjects | null,
): PageGeometry => {
  const userUnitOf = createUserUnitReader(runtime, objects)
  return {
    measure: (handle, page) => {
      const { document } = handle
      const index = handle.indexOf(page)
      const size = readFloats(runtime, 2, (into) =>
        runtime.FPDF_GetPageSizeByIndexF(document, index, into),
      )
      if (!size) return BAD_PAGE
      const [width, height] = size
      const objectNumber = runtime.EPDFDoc_GetPageObjectNumberByIndex(
        document,
        index,
      )
      const unit = userUnitOf(handle, page, { width, height, objectNumber })
      return { width: width * unit, height: height * unit, objectNumber }
    },
    transformOf: ({ pointer, handle }, page) => {
      const box = readFloats(runtime, 4, (into) =>
        runtime.FPDF_GetPageBoundingBox(pointer, into),
      )
      if (!box) throw new Error('PDFium has no box for a loaded page')
      const [left, top, right, bottom] = box
      return pageTransform({
        box: { left, top, right, bottom },
        quarterTurns: runtime.FPDFPage_GetRotation(pointer),
        userUnit: userUnitOf(handle, page, {
          width: runtime.FPDF_GetPageWidthF(pointer),
          height: runtime.FPDF_GetPageHeightF(pointer),
          objectNumber: runtime.EPDFPage_GetObjectNumber(pointer),
        }),
      })
    },
  }
}
