import type { EngineAssets, FallbackFont } from '@/@types/pdfium'
import {
  allocateStruct,
  type Pointer,
  type Runtime,
} from '@/services/pdfium/runtime.service'

export interface FallbackFonts {
  /**
   * PDFium asks for a page's own fonts as it parses. It asks for Helvetica as it
   * draws when one of them lacks a letter, as its built-in fonts do for Cyrillic
   * and Greek. Only that request is worth reading a font file for.
   */
  whileDrawing: <Result>(draw: () => Result) => Result
}

const BUILT_IN = 0
const EAST_ASIAN = 1
const EUROPEAN = 2
const FILES: Record<number, FallbackFont> = {
  [EAST_ASIAN]: 'DroidSansFallback.ttf',
  [EUROPEAN]: 'LiberationSans-Regular.ttf',
}
/** Shift JIS, Hangul, GB 2312 and Big5. */
const EAST_ASIAN_CHARSETS = [128, 129, 134, 136]
const WHOLE_FILE = 0

export const installFallbackFonts = (
  runtime: Runtime,
  readFont: EngineAssets['readFont'],
): FallbackFonts => {
  const { pdfium } = runtime
  const loaded: Record<number, Uint8Array> = {}
  let drawing = false

  const mapFont = (
    _: Pointer,
    _weight: number,
    _italic: number,
    charset: number,
    _pitch: number,
    family: Pointer,
  ): number => {
    if (EAST_ASIAN_CHARSETS.includes(charset)) return EAST_ASIAN
    return drawing && pdfium.UTF8ToString(family) === 'Helvetica'
      ? EUROPEAN
      : BUILT_IN
  }

  const getFontData = (
    _: Pointer,
    font: number,
    table: number,
    into: Pointer,
    room: number,
  ): number => {
    if (table !== WHOLE_FILE) return 0
    const bytes = (loaded[font] ??= readFont(FILES[font]))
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
    if (into) pdfium.stringToUTF8(FILES[font], into, room)
    return FILES[font].length + 1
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

  return {
    whileDrawing: (draw) => {
      drawing = true
      const result = draw()
      drawing = false
      return result
    },
  }
}
