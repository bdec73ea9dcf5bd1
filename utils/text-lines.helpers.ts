import type { Rect } from '@/@types/geometry'
import type { LinedText, Side, TextLine } from '@/@types/markup'
import type { PageGlyphs, TextRange } from '@/@types/page-text'
import { boundsOf, centreOf } from '@/utils/nearness.helpers'

/** A soft hyphen ends its line with no line break after it. */
const LINE = /[^\n\u00ad]+\u00ad?/g
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/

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

const footOf = (text: string, boxes: Rect[]): Side => {
  const first = centreOf(boxes[0])
  const last = centreOf(boxes[boxes.length - 1])
  const [across, down] = [last.x - first.x, last.y - first.y]
  if (Math.abs(down) > Math.abs(across))
    return down > 0 !== RIGHT_TO_LEFT.test(text) ? 'left' : 'right'
  return across < 0 && !RIGHT_TO_LEFT.test(text) ? 'top' : 'bottom'
}

const linesOf = (glyphs: PageGlyphs): TextLine[] =>
  [...glyphs.text.matchAll(LINE)].flatMap(({ 0: text, index }) => {
    const range = { start: index, end: index + text.length }
    const boxes = inkedIn(glyphs, range).map((at) => glyphBox(glyphs, at))
    if (boxes.length === 0) return []
    return { ...range, ...boundsOf(boxes), foot: footOf(text, boxes) }
  })

/** Lines that run downwards are read from the right, but PDFium lists level ones from the left. */
const inReadingOrder = (lines: TextLine[]): TextLine[] => {
  const runs: TextLine[][] = []
  lines.forEach((line, index) => {
    const before = lines[index - 1]
    const isBackwards =
      before?.foot === 'left' &&
      line.foot === 'left' &&
      line.x > before.x + before.width / 2 &&
      Math.abs(line.y - before.y) < line.width
    if (isBackwards) runs[runs.length - 1].unshift(line)
    else runs.push([line])
  })
  return runs.flat()
}

/** A page's printed lines in reading order. Stored marks count their ranges in this text. */
export const withLines = (glyphs: PageGlyphs): LinedText => {
  const page: LinedText = { text: '', boxes: [], lines: [] }
  for (const line of inReadingOrder(linesOf(glyphs))) {
    const start = page.text.length
    page.text += glyphs.text.slice(line.start, line.end)
    for (let at = line.start * 4; at < line.end * 4; at++)
      page.boxes.push(glyphs.boxes[at])
    page.lines.push({ ...line, start, end: page.text.length })
    if (glyphs.text[line.end - 1] === '\u00ad') continue
    page.text += '\n'
    page.boxes.push(0, 0, 0, 0)
  }
  return page
}
