import { type Font, parse } from 'opentype.js'

import type { Point } from '@/@types/geometry'
import type { FallbackFont } from '@/@types/pdf/pdfium'
import { TEMPLATE_LABEL } from '@/constants/notebook'
import { readFontFile } from '@/services/notebook/font-file.service'

/** Gives the SVG path data of a text whose baseline starts at a point. */
export type Outliner = (text: string, start: Point) => Promise<string>

/** As outlines, labels need no font in the PDF. A font is read when a letter first needs it. */
export const createOutliner = (): Outliner => {
  const fonts: Partial<Record<FallbackFont, Font>> = {}
  const open = async (name: FallbackFont): Promise<Font> =>
    (fonts[name] ??= parse(await readFontFile(name), { lowMemory: true }))

  return async (text, { x, y }) => {
    const { size } = TEMPLATE_LABEL
    let path = ''
    for (const letter of text) {
      let font = await open('LiberationSans-Bold.ttf')
      if (!font.hasChar(letter)) font = await open('DroidSansFallback.ttf')
      const glyph = font.charToGlyph(letter)
      path += glyph.getPath(x, y, size).toPathData(2)
      x += ((glyph.advanceWidth ?? 0) * size) / font.unitsPerEm
    }
    return path
  }
}
