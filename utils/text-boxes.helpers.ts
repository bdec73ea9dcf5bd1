import type { Rect } from '@/@types/geometry'
import type { PageGlyphs } from '@/@types/page-text'

/** Both are shares of a line's thickness. */
const LEAST_OVERLAP = 0.4
const WIDEST_GAP = 2

const enclose = (a: Rect, b: Rect): Rect => {
  const x = Math.min(a.x, b.x)
  const y = Math.min(a.y, b.y)
  return {
    x,
    y,
    width: Math.max(a.x + a.width, b.x + b.width) - x,
    height: Math.max(a.y + a.height, b.y + b.height) - y,
  }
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
  { text, boxes }: PageGlyphs,
  start: number,
  end: number,
): Rect[] => {
  const lines: Rect[] = []
  for (let at = Math.max(start, 0); at < Math.min(end, text.length); at++) {
    const [x, y, width, height] = boxes.slice(at * 4, at * 4 + 4)
    if (width === 0 || height === 0) continue
    const glyph = { x, y, width, height }
    const line = lines.at(-1)
    if (line && continues(line, glyph))
      lines[lines.length - 1] = enclose(line, glyph)
    else lines.push(glyph)
  }
  return lines
}
