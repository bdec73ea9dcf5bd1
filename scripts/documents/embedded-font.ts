import { readFileSync } from 'node:fs'

import { create, type Font } from 'fontkit'

import { type PdfWriter, ref, utf16Hex } from './pdf-writer'

export interface EmbeddedFont {
  id: number
  /** The text as the digits of a PDF hex string. */
  encode: (text: string) => string
  /** Writes the font with just the glyphs that `encode` has met. */
  embed: () => void
}

const hex = (code: number): string => code.toString(16).padStart(4, '0')

const unicodeMap = (characters: string[]): string =>
  [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...characters.map(
      (character, index) =>
        `1 beginbfchar <${hex(index + 1)}> <${utf16Hex(character)}> endbfchar`,
    ),
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n')

/** A subset TrueType font with a Unicode map, as word processors and browsers embed one. */
export const createEmbeddedFont = (
  pdf: PdfWriter,
  weight: '400Regular' | '700Bold',
): EmbeddedFont => {
  const font = create(
    readFileSync(
      require.resolve(
        `@expo-google-fonts/source-sans-3/${weight}/SourceSans3_${weight}.ttf`,
      ),
    ),
  ) as Font
  const id = pdf.reserve()
  const codes = new Map<string, string>()

  const encode = (text: string): string => {
    let digits = ''
    for (const character of text) {
      if (!codes.has(character)) codes.set(character, hex(codes.size + 1))
      digits += codes.get(character)
    }
    return digits
  }

  const embed = (): void => {
    const characters = [...codes.keys()]
    const glyphs = characters.map((character) =>
      font.glyphForCodePoint(character.codePointAt(0) ?? 0),
    )
    const subset = font.createSubset()
    const glyphIds = glyphs.map((glyph) => Number(subset.includeGlyph(glyph)))
    const units = (value: number): number =>
      Math.round((value * 1000) / font.unitsPerEm)
    const { minX, minY, maxX, maxY } = font.bbox
    const name = `AAAAAA+${font.postscriptName}`
    const file = subset.encode()

    const descriptor = pdf.object(
      `<</Type/FontDescriptor/FontName/${name}/Flags 4/ItalicAngle 0/StemV 80` +
        `/FontBBox[${[minX, minY, maxX, maxY].map(units).join(' ')}]` +
        `/Ascent ${units(font.ascent)}/Descent ${units(font.descent)}/CapHeight ${units(font.capHeight)}` +
        `/FontFile2 ${ref(pdf.deflated(file, `/Length1 ${file.length}`))}>>`,
    )
    const glyphMap = Buffer.from([0, ...glyphIds].map(hex).join(''), 'hex')
    const descendant = pdf.object(
      `<</Type/Font/Subtype/CIDFontType2/BaseFont/${name}/FontDescriptor ${ref(descriptor)}` +
        '/CIDSystemInfo<</Registry(Adobe)/Ordering(Identity)/Supplement 0>>' +
        `/W[1[${glyphs.map((glyph) => units(glyph.advanceWidth)).join(' ')}]]` +
        `/CIDToGIDMap ${ref(pdf.deflated(glyphMap))}>>`,
    )
    pdf.object(
      `<</Type/Font/Subtype/Type0/BaseFont/${name}/Encoding/Identity-H` +
        `/DescendantFonts[${ref(descendant)}]/ToUnicode ${ref(pdf.deflated(unicodeMap(characters)))}>>`,
      id,
    )
  }

  return { id, encode, embed }
}
