import type { FallbackFont } from '@/@types/pdf/pdfium'

/** A font that a document does not embed, as PDFium describes it. */
interface WantedFont {
  weight: number
  isItalic: boolean
  charset: number
  pitchFamily: number
}

const SYMBOL_CHARSET = 2
/** Shift JIS, Hangul, GB 2312 and Big5. */
const EAST_ASIAN_CHARSETS = [128, 129, 134, 136]
const FIXED_PITCH = 0x01
const ROMAN = 0x10
/** PDFium thickens the face itself for any other weight. */
const BOLD_WEIGHT = 700

/** Null leaves the font to PDFium, whose own cover symbols and Western letters only. */
export const fallbackFontFor = ({
  weight,
  isItalic,
  charset,
  pitchFamily,
}: WantedFont): FallbackFont | null => {
  if (charset === SYMBOL_CHARSET) return null
  if (EAST_ASIAN_CHARSETS.includes(charset)) return 'DroidSansFallback.ttf'
  const proportional = pitchFamily & ROMAN ? 'Serif' : 'Sans'
  const family = pitchFamily & FIXED_PITCH ? 'Mono' : proportional
  const bold = weight === BOLD_WEIGHT ? 'Bold' : ''
  return `Liberation${family}-${isItalic ? (`${bold}Italic` as const) : bold || 'Regular'}.ttf`
}
