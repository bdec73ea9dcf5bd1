import type { Rect } from '@/@types/geometry'
import type { PageGlyphs } from '@/@types/page-text'
import { enclose } from '@/utils/nearness.helpers'
import { glyphBox } from '@/utils/text-lines.helpers'

/** Both are shares of a line's thickness. */
const LEAST_OVERLAP = 0.4
const WIDEST_GAP = 2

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
