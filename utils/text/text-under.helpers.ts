import type { Rect } from '@/@types/geometry'
import type { LinedText, Quad } from '@/@types/markup'
import type { TextRange } from '@/@types/pdf/page-text'
import {
  boundsOf,
  centreOf,
  distanceTo,
  enclose,
} from '@/utils/common/rect.helpers'
import { glyphBox, inkedIn } from '@/utils/text/text-boxes.helpers'

/** The most of a word that is kept beside a passage, to judge its hyphens by. */
const CONTEXT = 64

const overlaps = (one: Rect, other: Rect, side: 'width' | 'height'): boolean =>
  enclose(one, other)[side] < one[side] + other[side]

/** A quad may also reach the lines around it, or a watermark. Its own line fills it best. */
const rangesUnder = (text: LinedText, quad: Quad): TextRange[] => {
  const along =
    quad.foot === 'left' || quad.foot === 'right' ? 'height' : 'width'
  const misfitOf = (box: Rect): number => {
    const both = enclose(box, quad)
    const area = ({ width, height }: Rect): number => width * height
    return 2 * area(both) - area(box) - area(quad)
  }
  const candidates = text.lines
    .filter(
      (line) => overlaps(line, quad, 'width') && overlaps(line, quad, 'height'),
    )
    .flatMap((line) => {
      const inked = inkedIn(text, line).filter(
        (at) => distanceTo(quad, centreOf(glyphBox(text, at))) === 0,
      )
      if (inked.length === 0) return []
      const box = boundsOf(inked.map((at) => glyphBox(text, at)))
      const last = inked[inked.length - 1] + 1
      const marks = /^\p{M}*/u.exec(text.text.slice(last, line.end))?.[0] ?? ''
      return { ...box, start: inked[0], end: last + marks.length }
    })
    .sort((one, other) => misfitOf(one) - misfitOf(other))
  // A quad that crosses a narrow gutter has a line on each side of it.
  return candidates.filter((one, place) =>
    candidates.slice(0, place).every((better) => !overlaps(one, better, along)),
  )
}

export interface Passage {
  /** Where it lies in the page's text. */
  onPage: TextRange
  /** The marked text with some of its surroundings, and its place in them. */
  text: string
  range: TextRange
}

/** What a mark's quads cover, in reading order. Null where they cover no text. */
export const passageUnder = (
  page: LinedText,
  quads: Quad[],
): Passage | null => {
  const ranges = quads
    .flatMap((quad) => rangesUnder(page, quad))
    .sort((one, other) => one.start - other.start)
  if (ranges.length === 0) return null
  const { start } = ranges[0]
  let end = start
  let marked = ''
  for (const range of ranges) {
    const isApart = page.text.slice(end, range.start).trim() !== ''
    marked += isApart
      ? ` ${page.text.slice(range.start, range.end)}`
      : page.text.slice(end, range.end)
    end = Math.max(end, range.end)
  }
  const before = page.text.slice(Math.max(start - CONTEXT, 0), start)
  return {
    onPage: { start, end },
    text: before + marked + page.text.slice(end, end + CONTEXT),
    range: { start: before.length, end: before.length + marked.length },
  }
}
