import type { PageGlyphs } from '@/@types/page-text'
import type { Matrix } from '@/@types/pdfium'
import {
  type Pointer,
  readFloats,
  type Runtime,
} from '@/services/pdfium/runtime.service'
import { transformBox } from '@/utils/page-transform.helpers'

type BareExports = Runtime['pdfium'] & {
  _FPDFText_GetUnicode: Runtime['FPDFText_GetUnicode']
}

const LINE_END_HYPHEN = 0x02
const CARRIAGE_RETURN = 0x0d
const LAST_CODE_POINT = 0x10ffff
const NO_BOX = [0, 0, 0, 0]

const characterOf = (code: number): string => {
  if (code === LINE_END_HYPHEN) return '\u00ad'
  if (code === CARRIAGE_RETURN) return ''
  return code > 0 && code <= LAST_CODE_POINT
    ? String.fromCodePoint(code)
    : '\ufffd'
}

/** Goes by index, since `FPDFText_GetText` leaves characters out and so shifts the boxes. */
const readCharacters = (
  runtime: Runtime,
  page: Pointer,
  visit?: (textPage: Pointer, index: number, units: number) => void,
): string => {
  const textPage = runtime.FPDFText_LoadPage(page)
  const count = runtime.FPDFText_CountChars(textPage)
  // The bare export, since the wrapper costs many times what the call does.
  const codeAt = (runtime.pdfium as BareExports)._FPDFText_GetUnicode
  let text = ''
  for (let index = 0; index < count; index++) {
    const character = characterOf(codeAt(textPage, index))
    text += character
    visit?.(textPage, index, character.length)
  }
  runtime.FPDFText_ClosePage(textPage)
  return text
}

export const extractText = (runtime: Runtime, page: Pointer): string =>
  readCharacters(runtime, page)

export const extractGlyphs = (
  runtime: Runtime,
  page: Pointer,
  transform: Matrix,
): PageGlyphs => {
  const boxOf = (textPage: Pointer, index: number): number[] => {
    if (runtime.FPDFText_IsGenerated(textPage, index) === 1) return NO_BOX
    const { x, y, width, height } = transformBox(
      transform,
      readFloats(runtime, 4, (into) =>
        runtime.FPDFText_GetLooseCharBox(textPage, index, into),
      ),
    )
    // Short numbers keep the JSON that crosses from a phone's WebView small.
    return [x, y, width, height].map((side) => Math.round(side * 100) / 100)
  }

  const boxes: number[] = []
  const text = readCharacters(runtime, page, (textPage, index, units) => {
    for (let unit = 0; unit < units; unit++)
      boxes.push(...boxOf(textPage, index))
  })
  return { text, boxes }
}
