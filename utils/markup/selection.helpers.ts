import type { Point } from '@/@types/geometry'
import type {
  HandlePlace,
  LinedText,
  Quad,
  Side,
  TextLine,
  TextSelection,
} from '@/@types/markup'
import type { TextRange } from '@/@types/pdf/page-text'
import {
  centreOf,
  distanceTo,
  gapTo,
  leastBy,
} from '@/utils/common/rect.helpers'
import { glyphBox, inkedIn, lineBoxes } from '@/utils/text/text-boxes.helpers'
import { characterAt } from '@/utils/text/text-range.helpers'

const TOWARDS: Record<Side, Point> = {
  top: { x: 0, y: -1 },
  right: { x: 1, y: 0 },
  bottom: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
}

/**
 * The nearest line decides the column. A line next to it that is level with the
 * point then wins, as when a finger is past the end of a paragraph's last line.
 */
const lineNear = (lines: TextLine[], point: Point): TextLine => {
  const nearest = leastBy(lines, (line) => distanceTo(line, point))
  const place = lines.indexOf(nearest)
  const isLevel = (line?: TextLine): boolean =>
    line !== undefined &&
    gapTo(line, point)[TOWARDS[line.foot].x === 0 ? 'y' : 'x'] === 0
  return [nearest, lines[place + 1], lines[place - 1]].find(isLevel) ?? nearest
}

/** The printed character that a point stands for. The text must have a line. */
export const glyphNear = (text: LinedText, point: Point): number => {
  // Lines overlap where they are set close, or under a slanted watermark.
  const under = text.lines.filter((line) => distanceTo(line, point) === 0)
  const lines = under.length > 0 ? under : [lineNear(text.lines, point)]
  return leastBy(
    lines.flatMap((line) => inkedIn(text, line)),
    (index) => {
      const { x, y } = centreOf(glyphBox(text, index))
      return Math.hypot(x - point.x, y - point.y)
    },
  )
}

/** The least that can be selected: a character, or the letters of a ligature, which share a box. */
export const glyphRange = (text: LinedText, index: number): TextRange => {
  const range = characterAt(text.text, index)
  const { x, y } = glyphBox(text, index)
  const sharesBox = (other: number): boolean =>
    text.boxes[other * 4] === x && text.boxes[other * 4 + 1] === y
  while (sharesBox(range.start - 1)) range.start--
  while (sharesBox(range.end)) range.end++
  return range
}

/** The first or last printed character of a selection. */
export const edgeGlyph = (
  selection: TextSelection,
  edge: keyof TextRange,
): number => {
  const inked = inkedIn(selection.text, selection)
  return inked[edge === 'start' ? 0 : inked.length - 1]
}

export const quadsOf = ({ text, start, end }: TextSelection): Quad[] =>
  text.lines.flatMap((line) =>
    lineBoxes(text, Math.max(start, line.start), Math.min(end, line.end)).map(
      (box) => ({ ...box, foot: line.foot }),
    ),
  )

/** A handle hangs from the outer corner of its character, whichever way the line runs. */
export const handlePlace = (
  selection: TextSelection,
  edge: keyof TextRange,
): HandlePlace => {
  const quads = quadsOf(selection)
  const quad = quads[edge === 'start' ? 0 : quads.length - 1]
  const glyph = glyphBox(selection.text, edgeGlyph(selection, edge))
  const [centre, middle] = [centreOf(glyph), centreOf(quad)]
  const down = TOWARDS[quad.foot]
  const ahead = (centre.x - middle.x) * down.y - (centre.y - middle.y) * down.x
  const outwards = Math.sign(Math.round(ahead)) || (edge === 'start' ? -1 : 1)
  const away = { x: down.x + outwards * down.y, y: down.y - outwards * down.x }
  return {
    x: centre.x + (away.x * glyph.width) / 2,
    y: centre.y + (away.y * glyph.height) / 2,
    away,
  }
}
