import type { Rect } from '@/@types/geometry'
import type { LinedText, Side, TextLine } from '@/@types/markup'
import type { PageGlyphs } from '@/@types/pdf/page-text'
import { boundsOf, centreOf } from '@/utils/common/rect.helpers'
import {
  glyphBox,
  inkedIn,
  isRightToLeft,
} from '@/utils/text/text-boxes.helpers'
import { inColumns } from '@/utils/text/text-columns.helpers'

const LINE = /[^\n]+/g

const footOf = (text: string, boxes: Rect[]): Side => {
  const first = centreOf(boxes[0])
  const last = centreOf(boxes[boxes.length - 1])
  const [across, down] = [last.x - first.x, last.y - first.y]
  if (Math.abs(down) > Math.abs(across))
    return down > 0 !== isRightToLeft(text) ? 'left' : 'right'
  return across < 0 && !isRightToLeft(text) ? 'top' : 'bottom'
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

/** A page's printed lines in reading order. */
export const withLines = (glyphs: PageGlyphs): LinedText => {
  const page: LinedText = { text: '', boxes: [], lines: [] }
  for (const line of inColumns(glyphs, inReadingOrder(linesOf(glyphs)))) {
    const start = page.text.length
    page.text += glyphs.text.slice(line.start, line.end)
    for (let at = line.start * 4; at < line.end * 4; at++)
      page.boxes.push(glyphs.boxes[at])
    page.lines.push({ ...line, start, end: page.text.length })
    page.text += '\n'
    page.boxes.push(0, 0, 0, 0)
  }
  return page
}
