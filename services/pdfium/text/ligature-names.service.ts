import { LRUCache } from 'lru-cache'

import type { RawObjects } from '@/services/pdfium/objects/raw-objects.service'
import {
  copyPage,
  MOST_FRUITLESS_COPIES,
} from '@/services/pdfium/pages/page-copy.service'
import type { LoadedPage } from '@/services/pdfium/pages/page-pool.service'
import type { Runtime } from '@/services/pdfium/runtime.service'
import {
  type RawDictionary,
  referenceIn,
  splitDictionary,
} from '@/utils/pdfium/pdf-syntax.helpers'
import {
  type Ligatures,
  ligaturesIn,
} from '@/utils/text/text-ligatures.helpers'

/** The letters of a glyph for which PDFium has no Unicode, if it is a ligature. */
export type LigatureReader = (font: string, code: number) => string | undefined

interface Font {
  name: string
  ligatures: Ligatures
}

const OBJECTS_KEPT = 512
const DEEPEST_NESTING = 16

const nameIn = (value = '/'): string =>
  value
    .slice(1)
    .replace(/#([0-9a-f]{2})/gi, (_, hex: string) =>
      String.fromCharCode(parseInt(hex, 16)),
    )

/** Lists the fonts of a page and of its forms. Null where an object cannot be read. */
const createFontLister = (
  objects: RawObjects | null,
): ((pageObject: number) => Font[] | null) => {
  const known = new LRUCache<string, Font[]>({ max: OBJECTS_KEPT })
  let isWhole = true

  const textOf = (value = ''): string => {
    const reference = referenceIn(value)
    const text = reference ? objects?.textOf(reference.objectNumber) : value
    if (typeof text !== 'string') isWhole = false
    return text?.trim() ?? ''
  }
  const entriesOf = (value?: string): RawDictionary =>
    splitDictionary(textOf(value)) ?? new Map()

  /** The fonts that a font, a form or a node of the page tree stands for. */
  const fontsOf = (value: string, depth = 0): Font[] => {
    const remembered = known.get(value)
    if (remembered || depth > DEEPEST_NESTING) return remembered ?? []
    // A form may list itself among its resources.
    known.set(value, [])
    const entries = entriesOf(value)
    const resources = entriesOf(entries.get('Resources'))
    const parent = !entries.has('Resources') && entries.get('Parent')
    const fonts = new Set(
      [
        ...entriesOf(resources.get('Font')).values(),
        ...entriesOf(resources.get('XObject')).values(),
        ...(parent ? [parent] : []),
      ].flatMap((part) => fontsOf(part, depth + 1)),
    )
    if (entries.has('BaseFont') || entries.has('CharProcs')) {
      const differences = entriesOf(entries.get('Encoding')).get('Differences')
      fonts.add({
        name: nameIn(textOf(entries.get('BaseFont'))),
        ligatures: ligaturesIn(textOf(differences)),
      })
    }
    known.set(value, [...fonts])
    return [...fonts]
  }

  // One object that cannot be read means a file that is encrypted or was repaired.
  return (pageObject) => {
    const fonts = isWhole ? fontsOf(`${pageObject} 0 R`) : null
    return isWhole ? fonts : null
  }
}

/** PDFium drops a subset's prefix, and renames a standard font, as Arial to Helvetica. */
const bareName = (name: string): string =>
  name
    .replace(/^[A-Z]{6}\+/, '')
    .replace(/^(?:Arial|Helvetica).*/, 'Helvetica')
    .replace(/^(Times|Courier).*/, '$1')

const lettersIn = (
  fonts: Font[],
  name: string,
  code: number,
): string | undefined => {
  const readings = new Set(
    fonts
      .filter((font) => bareName(font.name) === bareName(name))
      .flatMap(({ ligatures }) => ligatures.get(code) ?? []),
  )
  return readings.size === 1 ? [...readings][0] : undefined
}

/** PDFium has no getter for glyph names, so they are read from the fonts' encodings. */
export const createLigatureReader = (
  runtime: Runtime,
  objects: RawObjects | null,
): ((loaded: LoadedPage, page: number) => LigatureReader) => {
  const listFonts = createFontLister(objects)
  const copiedByName = new Map<string, Font[]>()
  let fruitless = 0

  return ({ pointer, handle }, page) => {
    const inCopy = (name: string): Font[] => {
      if (!copiedByName.has(name) && fruitless < MOST_FRUITLESS_COPIES) {
        const copy = copyPage(runtime, handle, page)
        const fonts = createFontLister(copy.objects)(copy.objectNumber) ?? []
        copiedByName.set(name, fonts)
        if (fonts.every(({ ligatures }) => ligatures.size === 0)) fruitless++
      }
      return copiedByName.get(name) ?? []
    }
    let written: Font[] | null | undefined
    return (name, code) => {
      written ??= listFonts(runtime.EPDFPage_GetObjectNumber(pointer))
      return lettersIn(written ?? inCopy(name), name, code)
    }
  }
}
