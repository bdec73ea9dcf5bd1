import type { PageMeasure } from '@/@types/pdf/pdfium'
import type { Handle } from '@/services/pdfium/handle.service'
import type { RawObjects } from '@/services/pdfium/objects/raw-objects.service'
import {
  copyPage,
  MOST_FRUITLESS_COPIES,
} from '@/services/pdfium/pages/page-copy.service'
import type { Runtime } from '@/services/pdfium/runtime.service'
import { referenceIn, splitDictionary } from '@/utils/pdfium/pdf-syntax.helpers'

/** The points in one unit of a page, which PDFium ignores. `plain` is in units. */
export type UserUnitReader = (
  handle: Handle,
  page: number,
  plain: PageMeasure,
) => number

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
      const copy = copyPage(runtime, handle, page)
      const unit = unitIn(copy.objects, copy.objectNumber) ?? 1
      copiedBySize.set(size, unit)
      if (unit === 1) fruitless++
    }
    return copiedBySize.get(size) ?? 1
  }
}
