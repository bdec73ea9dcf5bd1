import type { Outcome } from '@/@types/outcome'
import type {
  ByteSource,
  FileProblem,
  PageAddress,
  PdfDocument,
} from '@/@types/pdf/pdfium'
import { cacheBlocks } from '@/services/pdfium/block-cache.service'
import type { CrashGuard } from '@/services/pdfium/crash-guard.service'
import type { Painter } from '@/services/pdfium/drawing.service'
import { type Handle, openHandle } from '@/services/pdfium/handle.service'
import {
  createDestinations,
  type Destinations,
} from '@/services/pdfium/navigation/destinations.service'
import { extractLinks } from '@/services/pdfium/navigation/link-annotations.service'
import { extractOutline } from '@/services/pdfium/navigation/outline-entries.service'
import { createDecrypt } from '@/services/pdfium/objects/decryption.service'
import { createObjectCalls } from '@/services/pdfium/objects/object-calls.service'
import { openRawObjects } from '@/services/pdfium/objects/raw-objects.service'
import { extractLabelRanges } from '@/services/pdfium/pages/label-ranges.service'
import { createDamageCheck } from '@/services/pdfium/pages/page-damage.service'
import { createPageGeometry } from '@/services/pdfium/pages/page-geometry.service'
import {
  createPagePool,
  type LoadedPage,
  type PageUse,
} from '@/services/pdfium/pages/page-pool.service'
import { readString, type Runtime } from '@/services/pdfium/runtime.service'
import { createPageTextReader } from '@/services/pdfium/text/page-text.service'
import { watchZeros } from '@/services/pdfium/zero-watch.service'
import { succeed } from '@/utils/common/outcome.helpers'

/** What the documents of one engine share. */
export interface EngineParts {
  runtime: Runtime
  guard: CrashGuard
  paint: Painter
}

export const openDocument = (
  { runtime, guard, paint }: EngineParts,
  source: ByteSource,
  password: string,
): Outcome<PdfDocument, FileProblem> => {
  const file = cacheBlocks(source)
  const decrypt = createDecrypt(runtime, password)
  const objects = openRawObjects(file, decrypt)
  const watched = watchZeros(file)
  const opened = openHandle(runtime, watched, objects, password)
  if (!opened.ok) return opened

  const { tree } = opened.value
  const geometry = createPageGeometry(runtime, objects)
  const pageText = createPageTextReader(runtime, objects)
  const openAgain = (shape: 'slots' | 'flat'): Handle => {
    const again = openHandle(runtime, watched, objects, password, shape)
    if (!again.ok) throw new Error('PDFium could not open the file again')
    return again.value
  }
  const pool = createPagePool(runtime, opened.value, () => openAgain('slots'))
  let destinations: Destinations | undefined
  const openDestinations = (): Destinations =>
    (destinations ??= createDestinations(runtime, openAgain('flat'), geometry))
  const checkDamage = createDamageCheck(runtime, file, objects)
  const metZeros = new Set<number>()
  let closed = false

  const whileOpen = <Result>(work: () => Result): Result => {
    if (closed) throw new Error('The document is closed')
    return guard.run(work)
  }

  const withPage = <Value>(
    { page, objectNumber }: PageAddress,
    work: (loaded: LoadedPage) => Value,
    use: PageUse = 'any',
  ): Outcome<Value, 'badPage'> =>
    whileOpen(() => {
      const sightings = watched.sightings()
      const noteAndWork = (loaded: LoadedPage): Value => {
        if (watched.sightings() > sightings) metZeros.add(page)
        return work(loaded)
      }
      return pool.withPage({ page, objectNumber }, noteAndWork, use)
    })

  return succeed({
    get pageCount() {
      return whileOpen(() => pool.handle().pageCount)
    },
    hasTrueCounts: () => whileOpen(() => tree?.list()?.hasTrueCounts ?? false),
    trustCounts: () => tree?.trustCounts(),
    measure: (first, count) =>
      whileOpen(() =>
        Array.from(
          { length: Math.min(count, pool.handle().pageCount - first) },
          (_, index) => geometry.measure(pool.handle(), first + index),
        ),
      ),
    transformOf: (address) =>
      withPage(address, (loaded) => geometry.transformOf(loaded, address.page)),
    draw: (request) => withPage(request, (loaded) => paint(loaded, request)),
    text: (address) =>
      withPage(
        address,
        (loaded) => pageText.text(loaded, address.page),
        'text',
      ),
    glyphs: (address) =>
      withPage(address, (loaded) =>
        pageText.glyphs(
          loaded,
          address.page,
          geometry.transformOf(loaded, address.page),
        ),
      ),
    links: (address) =>
      withPage(address, (loaded) =>
        extractLinks(
          runtime,
          openDestinations,
          loaded.pointer,
          geometry.transformOf(loaded, address.page),
        ),
      ),
    isDamaged: (address) => {
      const checked = withPage(address, (loaded) =>
        checkDamage(loaded, metZeros.has(address.page)),
      )
      return !checked.ok || checked.value
    },
    destination: (place) => whileOpen(() => openDestinations().resolve(place)),
    outline: () => whileOpen(() => extractOutline(runtime, openDestinations())),
    labelRanges: () =>
      whileOpen(() => extractLabelRanges(runtime, pool.handle(), objects)),
    title: () =>
      whileOpen(() =>
        readString(runtime, 'utf16', (into, size) =>
          runtime.FPDF_GetMetaText(pool.handle().document, 'Title', into, size),
        ),
      ),
    objectCalls: createObjectCalls({
      source: file,
      objects,
      decrypt,
      geometry,
      withHandle: (work) => whileOpen(() => work(pool.handle())),
    }),
    close: () => {
      if (closed) return
      closed = true
      try {
        guard.cleanUp(() => {
          pool.close()
          destinations?.close()
        })
      } finally {
        file.close()
      }
    },
  })
}
