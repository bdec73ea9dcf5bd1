import type { DrawRequest, Pixels } from '@/@types/pdf/pdfium'
import type { LoadedPage } from '@/services/pdfium/pages/page-pool.service'
import {
  allocate,
  allocateStruct,
  type Pointer,
  release,
  type Runtime,
} from '@/services/pdfium/runtime.service'

export type Painter = (page: LoadedPage, request: DrawRequest) => Pixels

const FOUR_CHANNELS = 4
const WITH_ANNOTATIONS = 0x01
const RED_FIRST = 0x10
const FLAGS = WITH_ANNOTATIONS | RED_FIRST
const FINISHED = 2
const CARRY_ON = 0
const MOST_PIXELS = 2 ** 26
/** PDFium misplaces a glyph that starts left of its bitmap, so clips start earlier. */
const LEAD_IN_PIXELS = 64

export const createPainter = (
  runtime: Runtime,
  onProgress?: () => void,
): Painter => {
  const { pdfium } = runtime
  // PDFium asks between objects whether to pause, which shows that it is alive.
  const askToPause = pdfium.addFunction(() => {
    onProgress?.()
    return CARRY_ON
  }, 'ii')
  const pause = allocateStruct(runtime, [1, askToPause, 0])
  let buffer: Pointer = 0

  return ({ pointer, handle }, { pixels, clip }) => {
    const { x, y, width, height } = clip ?? { x: 0, y: 0, ...pixels }
    const isWhole = [width, height].every(
      (side) => Number.isInteger(side) && side > 0,
    )
    if (!isWhole || width * height > MOST_PIXELS) {
      throw new RangeError(`Cannot draw ${width} by ${height} pixels`)
    }
    const leadIn = Math.min(Math.max(x, 0), LEAD_IN_PIXELS)
    const stride = (leadIn + width) * 4
    const bytes = stride * height
    release(runtime, buffer)
    buffer = allocate(runtime, bytes)
    pdfium.HEAPU8.fill(255, buffer, buffer + bytes)
    const bitmap = runtime.FPDFBitmap_CreateEx(
      leadIn + width,
      height,
      FOUR_CHANNELS,
      buffer,
      stride,
    )
    const target = [
      bitmap,
      pointer,
      leadIn - x,
      -y,
      pixels.width,
      pixels.height,
      0,
      FLAGS,
    ] as const

    const status = runtime.FPDF_RenderPageBitmap_Start(...target, pause)
    runtime.FPDF_RenderPage_Close(pointer)
    if (status !== FINISHED) throw new Error('PDFium could not draw')
    if (handle.form) runtime.FPDF_FFLDraw(handle.form, ...target)
    runtime.FPDFBitmap_Destroy(bitmap)
    for (let row = 0; leadIn > 0 && row < height; row++) {
      const start = buffer + row * stride
      pdfium.HEAPU8.copyWithin(
        buffer + row * width * 4,
        start + leadIn * 4,
        start + stride,
      )
    }
    const heap = pdfium.HEAPU8.buffer as ArrayBuffer
    return {
      width,
      height,
      data: new Uint8ClampedArray(heap, buffer, width * height * 4),
    }
  }
}
