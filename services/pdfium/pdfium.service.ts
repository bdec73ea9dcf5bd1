import type {
  DrawOutcome,
  DrawRequest,
  EngineAssets,
  PdfEngine,
} from '@/@types/pdfium'
import {
  allocate,
  allocateStruct,
  release,
  startRuntime,
} from '@/services/pdfium/runtime.service'
import { refuse, succeed } from '@/utils/outcome.helpers'

const PASSWORD_ERROR = 4
const BGRA = 4
const ANNOTATIONS_AS_RGBA = 0x01 | 0x10

export const startPdfium = async (assets: EngineAssets): Promise<PdfEngine> => {
  const runtime = await startRuntime(assets.wasm)
  const { pdfium } = runtime
  runtime.PDFiumExt_Init()
  const size = allocate(runtime, 8)

  return {
    heapBytes: () => pdfium.HEAPU8.length,
    open: (source, password = '') => {
      const read = pdfium.addFunction(
        (_: number, offset: number, into: number, length: number) => {
          source.read(offset >>> 0, pdfium.HEAPU8.subarray(into, into + length))
          return 1
        },
        'iiiii',
      )
      const access = allocateStruct(runtime, [source.size, read, 0])
      const handle = runtime.FPDF_LoadCustomDocument(access, password)
      const close = (): void => {
        runtime.FPDF_CloseDocument(handle)
        release(runtime, access)
        pdfium.removeFunction(read)
        source.close()
      }
      if (!handle) {
        const locked = runtime.FPDF_GetLastError() === PASSWORD_ERROR
        close()
        return refuse(locked ? 'needsPassword' : 'damaged')
      }
      const draw = ({ page, pixels, clip }: DrawRequest): DrawOutcome => {
        const loaded = runtime.FPDF_LoadPage(handle, page)
        if (!loaded) return refuse('badPage')
        const { x, y, width, height } = clip ?? { x: 0, y: 0, ...pixels }
        const bytes = width * height * 4
        const buffer = allocate(runtime, bytes)
        pdfium.HEAPU8.fill(255, buffer, buffer + bytes)
        const bitmap = runtime.FPDFBitmap_CreateEx(
          width,
          height,
          BGRA,
          buffer,
          width * 4,
        )
        runtime.FPDF_RenderPageBitmap(
          bitmap,
          loaded,
          -x,
          -y,
          pixels.width,
          pixels.height,
          0,
          ANNOTATIONS_AS_RGBA,
        )
        const data = new Uint8ClampedArray(
          pdfium.HEAPU8.slice(buffer, buffer + bytes).buffer,
        )
        runtime.FPDFBitmap_Destroy(bitmap)
        runtime.FPDF_ClosePage(loaded)
        release(runtime, buffer)
        return succeed({ width, height, data })
      }
      return succeed({
        pageCount: runtime.FPDF_GetPageCount(handle),
        measure: (first, count) =>
          Array.from({ length: count }, (_, index) => {
            const known = runtime.FPDF_GetPageSizeByIndexF(
              handle,
              first + index,
              size,
            )
            return {
              width: known ? pdfium.HEAPF32[size / 4] : 612,
              height: known ? pdfium.HEAPF32[size / 4 + 1] : 792,
              objectNumber: runtime.EPDFDoc_GetPageObjectNumberByIndex(
                handle,
                first + index,
              ),
            }
          }),
        draw,
        startDrawing: (request) => ({
          advance: () => draw(request),
          cancel: () => {},
        }),
        close,
      })
    },
  }
}
