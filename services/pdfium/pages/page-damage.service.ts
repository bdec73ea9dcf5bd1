import type { ByteSource } from '@/@types/pdf/pdfium'
import {
  hasBrokenContent,
  type ObjectIndex,
} from '@/services/pdfium/objects/content-streams.service'
import { scanObjects } from '@/services/pdfium/objects/object-scan.service'
import {
  openRawFile,
  type RawFile,
} from '@/services/pdfium/objects/raw-file.service'
import type { RawObjects } from '@/services/pdfium/objects/raw-objects.service'
import type { LoadedPage } from '@/services/pdfium/pages/page-pool.service'
import {
  type Pointer,
  type Runtime,
  withScratch,
} from '@/services/pdfium/runtime.service'

/** `metZeros` says whether PDFium read zeroed bytes for this page. */
export type DamageCheck = (loaded: LoadedPage, metZeros: boolean) => boolean

const IMAGE = 3
/** No compressed picture starts with this many zeros. */
const IMAGE_HEAD_BYTES = 16

const isZeroedImage = (runtime: Runtime, object: Pointer): boolean => {
  if (runtime.FPDFPageObj_GetType(object) !== IMAGE) return false
  if (runtime.FPDFImageObj_GetImageFilterCount(object) === 0) return false
  const size = runtime.FPDFImageObj_GetImageDataRaw(object, 0, 0)
  if (size < IMAGE_HEAD_BYTES) return false
  return withScratch(runtime, size, (into) => {
    runtime.FPDFImageObj_GetImageDataRaw(object, into, size)
    return runtime.pdfium.HEAPU8.subarray(into, into + IMAGE_HEAD_BYTES).every(
      (byte) => byte === 0,
    )
  })
}

/** For a file that PDFium has repaired, whose own table cannot be trusted. */
const scannedIndex = (
  file: RawFile,
  objects: RawObjects | null,
): ObjectIndex => {
  const offsets = scanObjects(file)
  const locate: ObjectIndex['locate'] = (objectNumber) => {
    const offset = offsets.get(objectNumber)
    if (offset !== undefined) return { offset }
    const listed = objects?.crossReference.locate(objectNumber)
    return listed && 'container' in listed ? listed : null
  }
  return {
    locate,
    textOf: (objectNumber) => {
      const place = locate(objectNumber)
      return place && 'offset' in place
        ? (file.objectAt(place.offset)?.text ?? null)
        : (objects?.textOf(objectNumber) ?? null)
    },
  }
}

/**
 * PDFium passes over damaged content in silence, so the file itself is asked.
 * That is done only for a page that came out empty or met zeroed bytes.
 */
export const createDamageCheck = (
  runtime: Runtime,
  source: ByteSource,
  objects: RawObjects | null,
): DamageCheck => {
  let scanned: ObjectIndex | undefined

  return ({ pointer, handle: { document } }, metZeros) => {
    const count = runtime.FPDFPage_CountObjects(pointer)
    const isBlank = count === 0
    if (!isBlank && !metZeros) return false
    for (let index = 0; index < count; index++)
      if (isZeroedImage(runtime, runtime.FPDFPage_GetObject(pointer, index)))
        return true

    const file = openRawFile(source)
    if (!file) return false
    const index =
      objects && runtime.FPDF_DocumentHasValidCrossReferenceTable(document)
        ? { locate: objects.crossReference.locate, textOf: objects.textOf }
        : (scanned ??= scannedIndex(file, objects))
    const isBroken = hasBrokenContent(file, index, {
      objectNumber: runtime.EPDFPage_GetObjectNumber(pointer),
      isBlank,
      isEncrypted: runtime.EPDF_IsEncrypted(document),
    })
    return isBroken ?? (isBlank && metZeros)
  }
}
