import type { Rect } from '@/@types/geometry'
import type { PageGlyphs, TextRange } from '@/@types/pdf/page-text'
import { enclose } from '@/utils/common/rect.helpers'

/** Both are shares of a line's thickness. */
const LEAST_OVERLAP = 0.4
const WIDEST_GAP = 2

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/

export const isRightToLeft = (text: string): boolean => RIGHT_TO_LEFT.test(text)

export const median = (values: number[]): number =>
  [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)]

export const glyphBox = ({ boxes }: PageGlyphs, index: number): Rect => {
  const [x, y, width, height] = boxes.slice(index * 4, index * 4 + 4)
  return { x, y, width, height }
}

/** Where in a range something is printed. */
export const inkedIn = (
  glyphs: PageGlyphs,
  { start, end }: TextRange,
): number[] => {
  const inked: number[] = []
  for (let index = start; index < end; index++) {
    const { width, height } = glyphBox(glyphs, index)
    if (width * height > 0 && glyphs.text[index].trim()) inked.push(index)
  }
  return inked
}

/** The room between two glyphs, as a share of their line's thickness. */
export const gapShare = (one: Rect, other: Rect): number => {
  const both = enclose(one, other)
  const across = both.width - one.width - other.width
  const down = both.height - one.height - other.height
  return across > down
    ? across / Math.max(one.height, other.height)
    : down / Math.max(one.width, other.width)
}

/** Lines run across, or down on a turned page and in vertical writing. */
const continues = (line: Rect, glyph: Rect): boolean => {
  const both = enclose(line, glyph)
  const runs = (along: keyof Rect, across: keyof Rect): boolean => {
    const thickness = Math.max(line[across], glyph[across])
    const overlap = line[across] + glyph[across] - both[across]
    const gap = both[along] - line[along] - glyph[along]
    return overlap > thickness * LEAST_OVERLAP && gap < thickness * WIDEST_GAP
  }
  return runs('width', 'height') || runs('height', 'width')
}

/** Covers `text.slice(start, end)` with one box for each line, in reading order. */
export const lineBoxes = (
  glyphs: PageGlyphs,
  start: number,
  end: number,
): Rect[] => {
  const lines: Rect[] = []
  for (
    let at = Math.max(start, 0);
    at < Math.min(end, glyphs.text.length);
    at++
  ) {
    const glyph = glyphBox(glyphs, at)
    if (glyph.width === 0 || glyph.height === 0) continue
    const line = lines.at(-1)
    if (line && continues(line, glyph))
      lines[lines.length - 1] = enclose(line, glyph)
    else lines.push(glyph)
  }
  return lines
}
