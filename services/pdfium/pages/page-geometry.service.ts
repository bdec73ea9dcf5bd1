import type { Matrix } from '@/@types/geometry'
import type { PageFrame, PageMeasure } from '@/@types/pdf/pdfium'
import type { Handle } from '@/services/pdfium/handle.service'
import type { RawObjects } from '@/services/pdfium/objects/raw-objects.service'
import { createFrameReader } from '@/services/pdfium/pages/page-frame.service'
import type { LoadedPage } from '@/services/pdfium/pages/page-pool.service'
import { createUserUnitReader } from '@/services/pdfium/pages/user-unit.service'
import {
  readFloats,
  type Runtime,
  withScratch,
} from '@/services/pdfium/runtime.service'
import { pageTransform } from '@/utils/pdfium/page-transform.helpers'

export interface PageGeometry {
  /** Reads the page's dictionary only, never its contents. */
  measure: (handle: Handle, page: number) => PageMeasure
  transformOf: (loaded: LoadedPage, page: number) => Matrix
  /** The same from the page's dictionary alone. Null for a bad page. */
  transformAt: (handle: Handle, page: number) => Matrix | null
}

/** A page as its dictionary has it, before its UserUnit. */
interface WrittenPage extends Omit<PageFrame, 'userUnit'> {
  objectNumber: number
}

const LETTER = { width: 612, height: 792 }
const MEDIA_BOX = 0
const CROP_BOX = 1

/** The CropBox within the MediaBox. Null where that leaves nothing. */
const boxAt = (
  runtime: Runtime,
  { document }: Handle,
  index: number,
): PageFrame['box'] | null => {
  const [media, crop] = [MEDIA_BOX, CROP_BOX].map((kind) =>
    withScratch(runtime, 16, (into) =>
      runtime.EPDF_GetPageBoxByIndex(document, index, kind, into)
        ? runtime.pdfium.HEAPF32.slice(into / 4, into / 4 + 4)
        : null,
    ),
  )
  if (!media) return null
  const [left, top, right, bottom] = [
    Math.max,
    Math.min,
    Math.min,
    Math.max,
  ].map((inner, side) => inner(media[side], (crop ?? media)[side]))
  return left < right && bottom < top ? { left, top, right, bottom } : null
}

export const createPageGeometry = (
  runtime: Runtime,
  objects: RawObjects | null,
): PageGeometry => {
  const userUnitOf = createUserUnitReader(runtime, objects)
  const readFrame = objects && createFrameReader(objects)

  const readDirectly = (handle: Handle, page: number): WrittenPage | null => {
    const objectNumber = handle.tree?.objectNumberOf(page)
    const frame = objectNumber && readFrame?.(objectNumber)
    return frame ? { ...frame, objectNumber } : null
  }

  const readByWalking = (handle: Handle, page: number): WrittenPage | null => {
    const found = handle.walkTo(page)
    const box = found && boxAt(runtime, handle, found.index)
    if (!found || !box) return null
    const { index, objectNumber } = found
    const turns = runtime.EPDF_GetPageRotationByIndex(handle.document, index)
    return { box, quarterTurns: Math.max(turns, 0), objectNumber }
  }

  const measureInUnits = (handle: Handle, page: number): PageMeasure | null => {
    const written = readDirectly(handle, page)
    if (written) {
      const { box, quarterTurns, objectNumber } = written
      const sides = [box.right - box.left, box.top - box.bottom].map(
        Math.fround,
      )
      const [width, height] = quarterTurns % 2 ? sides.reverse() : sides
      return { width, height, objectNumber }
    }
    const found = handle.walkTo(page)
    if (!found) return null
    const [width, height] = readFloats(runtime, 2, (into) =>
      runtime.FPDF_GetPageSizeByIndexF(handle.document, found.index, into),
    )
    return { width, height, objectNumber: found.objectNumber }
  }

  return {
    measure: (handle, page) => {
      const plain = measureInUnits(handle, page)
      if (!plain) return { ...LETTER, objectNumber: 0 }
      const { width, height, objectNumber } = plain
      const area = width * height
      if (area === 0 || !Number.isFinite(area))
        return { ...LETTER, objectNumber }
      const unit = userUnitOf(handle, page, plain)
      return { width: width * unit, height: height * unit, objectNumber }
    },
    transformAt: (handle, page) => {
      const written = readDirectly(handle, page) ?? readByWalking(handle, page)
      if (!written) return null
      const { box, quarterTurns, objectNumber } = written
      return pageTransform({
        box,
        quarterTurns,
        userUnit: userUnitOf(handle, page, {
          width: box.right - box.left,
          height: box.top - box.bottom,
          objectNumber,
        }),
      })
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
            : (readDirectly(handle, page)?.quarterTurns ??
              runtime.EPDF_GetPageRotationByIndex(
                handle.document,
                handle.walkTo(page)?.index ?? -1,
              )),
        userUnit: userUnitOf(handle, page, {
          width: runtime.FPDF_GetPageWidthF(pointer),
          height: runtime.FPDF_GetPageHeightF(pointer),
          objectNumber: runtime.EPDFPage_GetObjectNumber(pointer),
        }),
      })
    },
  }
}
