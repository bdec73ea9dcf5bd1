import type { Drawing, DrawRequest } from '@/@types/pdfium'
import type { FallbackFonts } from '@/services/pdfium/fonts.service'
import type { BorrowedPage } from '@/services/pdfium/page-pool.service'
import {
  allocate,
  allocateStruct,
  type Pointer,
  release,
  type Runtime,
} from '@/services/pdfium/runtime.service'
import { succeed } from '@/utils/outcome.helpers'

/** Starts a drawing, which gives the page back when it finishes or is cancelled. */
export type Painter = (page: BorrowedPage, request: DrawRequest) => Drawing

const FOUR_CHANNELS = 4
const WITH_ANNOTATIONS = 0x01
const RED_FIRST = 0x10
const FLAGS = WITH_ANNOTATIONS | RED_FIRST
const UNFINISHED = 1
const FINISHED = 2
const MOST_PIXELS = 2 ** 26

export const createPainter = (
  runtime: Runtime,
  fonts: FallbackFonts,
): Painter => {
  const { pdfium } = runtime
  let deadline = 0
  const isTimeUp = pdfium.addFunction(
    () => Number(performance.now() >= deadline),
    'ii',
  )
  const pause = allocateStruct(runtime, [1, isTimeUp, 0])
  // The last finished picture stays in the heap while its caller reads it.
  let lent: Pointer = 0
  const lend = (buffer: Pointer): void => {
    release(runtime, lent)
    lent = buffer
  }

  return ({ pointer, handle, giveBack }, { pixels, clip }) => {
    const { x, y, width, height } = clip ?? { x: 0, y: 0, ...pixels }
    const isWhole = [width, height].every(
      (side) => Number.isInteger(side) && side > 0,
    )
    if (!isWhole || width * height > MOST_PIXELS) {
      throw new RangeError(`Cannot draw ${width} by ${height} pixels`)
    }
    const bytes = width * height * 4
    lend(0)
    const buffer = allocate(runtime, bytes)
    pdfium.HEAPU8.fill(255, buffer, buffer + bytes)
    const bitmap = runtime.FPDFBitmap_CreateEx(
      width,
      height,
      FOUR_CHANNELS,
      buffer,
      width * 4,
    )
    const target = [
      bitmap,
      pointer,
      -x,
      -y,
      pixels.width,
      pixels.height,
      0,
      FLAGS,
    ] as const
    let started = false

    const end = (): void => {
      runtime.FPDF_RenderPage_Close(pointer)
      runtime.FPDFBitmap_Destroy(bitmap)
      giveBack()
    }

    return {
      advance: (sliceMs) => {
        deadline = performance.now() + sliceMs
        const status = fonts.whileDrawing(() =>
          started
            ? runtime.FPDF_RenderPage_Continue(pointer, pause)
            : runtime.FPDF_RenderPageBitmap_Start(...target, pause),
        )
        started = true
        if (status === UNFINISHED) return null
        if (status !== FINISHED) throw new Error('PDFium could not draw')
        if (handle.form) {
          // A field belongs to one loaded page at a time.
          runtime.FORM_OnAfterLoadPage(pointer, handle.form)
          fonts.whileDrawing(() => runtime.FPDF_FFLDraw(handle.form, ...target))
          runtime.FORM_OnBeforeClosePage(pointer, handle.form)
        }
        end()
        lend(buffer)
        const heap = pdfium.HEAPU8.buffer as ArrayBuffer
        return succeed({
          width,
          height,
          data: new Uint8ClampedArray(heap, buffer, bytes),
        })
      },
      cancel: () => {
        end()
        release(runtime, buffer)
      },
    }
  }
}
