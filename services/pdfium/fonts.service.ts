import type { EngineAssets, FallbackFont } from '@/@types/pdf/pdfium'
import {
  allocateStruct,
  type Pointer,
  type Runtime,
} from '@/services/pdfium/runtime.service'
import { fallbackFontFor } from '@/utils/pdfium/fallback-font.helpers'

const WHOLE_FILE = 0

/** Each font file is read when a page first needs it. */
export const installFallbackFonts = (
  runtime: Runtime,
  readFont: EngineAssets['readFont'],
): void => {
  const { pdfium } = runtime
  /** PDFium's handle for a font is its place here, counted from 1. */
  const loaded: { name: FallbackFont; bytes: Uint8Array }[] = []

  const mapFont = (
    _: Pointer,
    weight: number,
    italic: number,
    charset: number,
    pitchFamily: number,
  ): number => {
    const name = fallbackFontFor({
      weight,
      isItalic: italic !== 0,
      charset,
      pitchFamily,
    })
    if (!name) return 0
    const known = loaded.findIndex((font) => font.name === name) + 1
    return known || loaded.push({ name, bytes: readFont(name) })
  }

  const getFontData = (
    _: Pointer,
    font: number,
    table: number,
    into: Pointer,
    room: number,
  ): number => {
    if (table !== WHOLE_FILE) return 0
    const { bytes } = loaded[font - 1]
    if (room >= bytes.length) pdfium.HEAPU8.set(bytes, into)
    return bytes.length
  }

  // PDFium keeps a copy of the file for each name, so all uses get the same one.
  const getFaceName = (
    _: Pointer,
    font: number,
    into: Pointer,
    room: number,
  ): number => {
    const { name } = loaded[font - 1]
    if (into) pdfium.stringToUTF8(name, into, room)
    return name.length + 1
  }

  const systemFontInfo = {
    version: 1,
    release: 0,
    enumFonts: 0,
    mapFont: pdfium.addFunction(mapFont, 'iiiiiiii'),
    getFont: 0,
    getFontData: pdfium.addFunction(getFontData, 'iiiiii'),
    getFaceName: pdfium.addFunction(getFaceName, 'iiiii'),
    getFontCharset: 0,
    deleteFont: 0,
  }
  runtime.FPDF_SetSystemFontInfo(
    allocateStruct(runtime, Object.values(systemFontInfo)),
  )
}
