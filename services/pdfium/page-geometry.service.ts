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

const LETTER = { width: 612, height: 792 }

export const createPageGeometry = (
  runtime: Runtime,
  objects: RawObjects | null,
): PageGeometry => {
  const userUnitOf = createUserUnitReader(runtime, objects)
  return {
    measure: (handle, page) => {
      const found = handle.walkTo(page)
      if (!found) return { ...LETTER, objectNumber: 0 }
      const { index, objectNumber } = found
      const [width, height] = readFloats(runtime, 2, (into) =>
        runtime.FPDF_GetPageSizeByIndexF(handle.document, index, into),
      )
      const area = width * height
      if (area === 0 || !Number.isFinite(area))
        return { ...LETTER, objectNumber }
      const unit = userUnitOf(handle, page, { width, height, objectNumber })
      return { width: width * unit, height: height * unit, objectNumber }
    },
    transformOf: ({ pointer, handle }, page) => {
      const [left, top, right, bottom] = readFloats(runtime, 4, (into) =>
        runtime.FPDF_GetPageBoundingBox(pointer, into),
      )
      const turns = runtime.FPDFPage_GetRotation(pointer)
      return pageTransform({
        box: { left, top, right, bottom },
        // PDFium tells the rotation of a page with no Type by its index only.
        quarterTurns:
          turns >= 0
            ? turns
            : runtime.EPDF_GetPageRotationByIndex(
                handle.document,
                handle.walkTo(page)?.index ?? -1,
              ),
        userUnit: userUnitOf(handle, page, {
          width: runtime.FPDF_GetPageWidthF(pointer),
          height: runtime.FPDF_GetPageHeightF(pointer),
          objectNumber: runtime.EPDFPage_GetObjectNumber(pointer),
        }),
      })
    },
  }
}
