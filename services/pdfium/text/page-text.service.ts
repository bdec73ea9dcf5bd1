import type { Matrix, Rect } from '@/@types/geometry'
import type { PageGlyphs, TextDraft } from '@/@types/pdf/page-text'
import type { RawObjects } from '@/services/pdfium/objects/raw-objects.service'
import type { LoadedPage } from '@/services/pdfium/pages/page-pool.service'
import {
  type Pointer,
  readFloats,
  readString,
  type Runtime,
} from '@/services/pdfium/runtime.service'
import {
  createLigatureReader,
  type LigatureReader,
} from '@/services/pdfium/text/ligature-names.service'
import {
  settleSoftHyphens,
  softAmong,
} from '@/services/pdfium/text/soft-hyphens.service'
import { transformBox } from '@/utils/pdfium/page-transform.helpers'
import { attachAccents } from '@/utils/text/text-accents.helpers'
import { turnLigaturesBack } from '@/utils/text/text-ligatures.helpers'
import { closeLetterSpacing } from '@/utils/text/text-spacing.helpers'

export interface PageTextReader {
  text: (loaded: LoadedPage, page: number) => string
  glyphs: (loaded: LoadedPage, page: number, transform: Matrix) => PageGlyphs
}

type BareExports = Runtime['pdfium']['wasmExports'] &
  Record<
    'FPDFText_GetUnicode' | 'FPDFText_HasUnicodeMapError',
    (textPage: Pointer, index: number) => number
  >

/** What PDFium puts for a hyphen at a line's end. */
const HYPHEN = 0x02
const CARRIAGE_RETURN = 0x0d
const LAST_BYTE = 0xff
const LAST_UNIT = 0xffff
const LAST_CODE_POINT = 0x10ffff
const UNKNOWN = 0xfffd
const MOST_ARGUMENTS = 8192
const UNMOVED: Matrix = [1, 0, 0, 1, 0, 0]
const NO_BOX: Rect = { x: 0, y: 0, width: 0, height: 0 }

/** Goes by index, since `FPDFText_GetText` leaves characters out and so shifts the boxes. */
const readDraft = (
  runtime: Runtime,
  textPage: Pointer,
  ligatureOf: LigatureReader,
): TextDraft => {
  // The bare exports, since a wrapper costs many times what these calls do.
  const {
    FPDFText_GetUnicode: codeAt,
    FPDFText_HasUnicodeMapError: lacksUnicode,
  } = runtime.pdfium.wasmExports as BareExports
  const fontNames = new Map<Pointer, string>()
  const fontAt = (index: number): string => {
    const object = runtime.FPDFText_GetTextObject(textPage, index)
    const font = runtime.FPDFTextObj_GetFont(object)
    const name =
      fontNames.get(font) ??
      readString(runtime, 'utf8', (into, size) =>
        runtime.FPDFFont_GetBaseFontName(font, into, size),
      )
    fontNames.set(font, name)
    return name
  }

  const edits = new Map<number, string>()
  const codes = new Uint16Array(runtime.FPDFText_CountChars(textPage))
  for (let index = 0; index < codes.length; index++) {
    const code = codeAt(textPage, index)
    const ligature =
      code <= LAST_BYTE &&
      (code === 0 || lacksUnicode(textPage, index) === 1) &&
      ligatureOf(fontAt(index), code)
    codes[index] = code > 0 && code <= LAST_UNIT ? code : UNKNOWN
    if (ligature) {
      edits.set(index, ligature)
      codes[index] = ligature.charCodeAt(0)
    } else if (code === CARRIAGE_RETURN) edits.set(index, '')
    else if (code > LAST_UNIT && code <= LAST_CODE_POINT)
      edits.set(index, String.fromCodePoint(code))
    else if (
      code === HYPHEN &&
      runtime.FPDFText_IsHyphen(textPage, index) === 1
    )
      edits.set(index, '-\n')
  }
  let units = ''
  for (let at = 0; at < codes.length; at += MOST_ARGUMENTS)
    units += Reflect.apply(
      String.fromCharCode,
      null,
      codes.subarray(at, at + MOST_ARGUMENTS),
    )

  /** Two doubles, whose halves are only ever compared. */
  const originAt = (index: number): string =>
    readFloats(runtime, 4, (into) =>
      runtime.FPDFText_GetCharOrigin(textPage, index, into, into + 8),
    ).join()
  return {
    units,
    edits,
    isOneGlyph: (one, other) => originAt(one) === originAt(other),
    boxAt: (index) =>
      runtime.FPDFText_IsGenerated(textPage, index) === 1
        ? null
        : transformBox(
            UNMOVED,
            readFloats(runtime, 4, (into) =>
              runtime.FPDFText_GetLooseCharBox(textPage, index, into),
            ),
          ),
  }
}

const textOf = ({ units, edits }: TextDraft): string => {
  let text = ''
  let reached = 0
  for (const index of Uint32Array.from(edits.keys()).sort()) {
    text += units.slice(reached, index) + edits.get(index)
    reached = index + 1
  }
  return text + units.slice(reached)
}

const boxesOf = (draft: TextDraft, transform: Matrix): number[] => {
  const boxes: number[] = []
  for (let index = 0; index < draft.units.length; index++) {
    const box = draft.boxAt(index)
    const { x, y, width, height } = box
      ? transformBox(transform, [
          box.x,
          box.y,
          box.x + box.width,
          box.y + box.height,
        ])
      : NO_BOX
    // Short numbers keep the JSON that crosses from a phone's WebView small.
    const sides = [x, y, width, height].map(
      (side) => Math.round(side * 100) / 100,
    )
    for (const unit of (draft.edits.get(index) ?? draft.units[index]).split(''))
      boxes.push(...(unit === '\n' ? [0, 0, 0, 0] : sides))
  }
  return boxes
}

/** Gives a page's words as they are read, where PDFium gives the glyphs as they are set. */
export const createPageTextReader = (
  runtime: Runtime,
  objects: RawObjects | null,
): PageTextReader => {
  const ligaturesOn = createLigatureReader(runtime, objects)

  const read = <Result>(
    loaded: LoadedPage,
    page: number,
    finish: (draft: TextDraft, findSoftHyphens: () => number[]) => Result,
  ): Result => {
    const textPage = runtime.FPDFText_LoadPage(loaded.pointer)
    const draft = readDraft(runtime, textPage, ligaturesOn(loaded, page))
    turnLigaturesBack(draft)
    attachAccents(draft)
    closeLetterSpacing(draft)
    const areAllSoft = settleSoftHyphens(draft)
    const result = finish(draft, () => {
      const hyphens = [...draft.edits].flatMap(([index, text]) =>
        text === '-\n' && !areAllSoft ? index : [],
      )
      return softAmong(runtime, loaded.pointer, textPage, hyphens)
    })
    runtime.FPDFText_ClosePage(textPage)
    return result
  }

  return {
    // A search treats both kinds of hyphen alike, and is spared telling them apart.
    text: (loaded, page) => read(loaded, page, textOf),
    glyphs: (loaded, page, transform) =>
      read(loaded, page, (draft, findSoftHyphens) => {
        for (const index of findSoftHyphens())
          draft.edits.set(index, '\u00ad\n')
        return { text: textOf(draft), boxes: boxesOf(draft, transform) }
      }),
  }
}
