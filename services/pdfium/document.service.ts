import type { Outcome } from '@/@types/outcome'
import type {
  ByteSource,
  Drawing,
  DrawOutcome,
  DrawRequest,
  FileProblem,
  PageAddress,
  PdfDocument,
} from '@/@types/pdfium'
import { cacheBlocks } from '@/services/pdfium/block-cache.service'
import type { Painter } from '@/services/pdfium/drawing.service'
import type { Fuse } from '@/services/pdfium/fuse.service'
import { openHandle } from '@/services/pdfium/handle.service'
import { createPageGeometry } from '@/services/pdfium/page-geometry.service'
import {
  type BorrowedPage,
  createPagePool,
} from '@/services/pdfium/page-pool.service'
import { openRawObjects } from '@/services/pdfium/raw-objects.service'
import type { Runtime } from '@/services/pdfium/runtime.service'
import { refuse, succeed } from '@/utils/outcome.helpers'

/** What the documents of one engine share. */
export interface EngineParts {
  runtime: Runtime
  fuse: Fuse
  paint: Painter
}

export const openDocument = (
  { runtime, fuse, paint }: EngineParts,
  source: ByteSource,
  password: string,
): Outcome<PdfDocument, FileProblem> => {
  const file = cacheBlocks(source)
  const objects = openRawObjects(file)
  const opened = openHandle(runtime, file, objects, password)
  if (!opened.ok) return opened

  const { pageCount } = opened.value
  const geometry = createPageGeometry(runtime, objects)
  const pool = createPagePool(runtime, opened.value, () => {
    const again = openHandle(runtime, file, objects, password)
    if (!again.ok) throw new Error('PDFium could not open the file again')
    return again.value
  })
  const objectNumbers = new Uint32Array(pageCount)
  const unfinished = new Set<Drawing>()
  let closed = false

  const whileOpen = <Result>(work: () => Result): Result => {
    if (closed) throw new Error('The document is closed')
    return fuse.run(work)
  }

  const borrow = ({ page, objectNumber }: PageAddress): BorrowedPage | null =>
    pool.borrow({ page, objectNumber: objectNumbers[page] || objectNumber })

  const startDrawing = (request: DrawRequest): Drawing => {
    let painting: Drawing | null = null
    const step: Drawing['advance'] = (sliceMs) => {
      if (!painting) {
        const page = borrow(request)
        if (!page) return refuse('badPage')
        painting = paint(page, request)
      }
      return painting.advance(sliceMs)
    }
    const drawing: Drawing = {
      advance: (sliceMs) => {
        if (!unfinished.has(drawing)) throw new Error('The drawing has ended')
        const outcome = whileOpen(() => step(sliceMs))
        if (outcome) unfinished.delete(drawing)
        return outcome
      },
      cancel: () => {
        if (unfinished.delete(drawing)) fuse.tidy(() => painting?.cancel())
      },
    }
    unfinished.add(drawing)
    return drawing
  }

  return succeed({
    pageCount,
    measure: (first, count) =>
      whileOpen(() =>
        Array.from(
          { length: Math.min(count, pageCount - first) },
          (_, index) => {
            const measure = geometry.measure(pool.handle(), first + index)
            objectNumbers[first + index] = measure.objectNumber
            return measure
          },
        ),
      ),
    transformOf: (address) =>
      whileOpen(() => {
        const page = borrow(address)
        if (!page) return refuse('badPage')
        const transform = geometry.transformOf(page, address.page)
        page.giveBack()
        return succeed(transform)
      }),
    startDrawing,
    draw: (request) => {
      const drawing = startDrawing(request)
      let outcome: DrawOutcome | null = null
      while (!outcome) outcome = drawing.advance(Infinity)
      return outcome
    },
    close: () => {
      if (closed) return
      closed = true
      try {
        unfinished.forEach((drawing) => drawing.cancel())
        fuse.tidy(pool.close)
      } finally {
        file.close()
      }
    },
  })
}
