import type { Rect } from '@/@types/geometry'
import type { Side, TextLine } from '@/@types/markup'
import type { PageGlyphs, Span } from '@/@types/pdf/page-text'
import { boundsOf } from '@/utils/common/rect.helpers'
import {
  glyphBox,
  inkedIn,
  isRightToLeft,
  median,
} from '@/utils/text/text-boxes.helpers'
import { isProse } from '@/utils/text/text-prose.helpers'

/** Both are in thicknesses of a line. */
const NARROWEST_GUTTER = 0.6
const LONGEST_STEP = 3
/** In the first rows, a stretched space may still pass for a gutter. */
const ROWS_IN_DOUBT = 4

/** A line, with where it is printed on its own axis and how far down it is. */
interface Row {
  line: TextLine
  spans: Span[]
  depth: number
  thickness: number
}

const NEXT_SIDE: Record<Side, Side> = {
  bottom: 'left',
  left: 'top',
  top: 'right',
  right: 'bottom',
}

/** A box's extent along a line that stands on `foot`. */
const spanOf = ({ x, y, width, height }: Rect, foot: Side): Span =>
  ({
    bottom: { from: x, to: x + width },
    left: { from: y, to: y + height },
    top: { from: -x - width, to: -x },
    right: { from: -y - height, to: -y },
  })[foot]

const lengthOf = ({ from, to }: Span): number => to - from

/** Sorts spans, and joins those with no room for a gutter between them. */
const merge = (spans: Span[], thickness: number): Span[] => {
  const merged: Span[] = []
  for (const { from, to } of [...spans].sort((a, b) => a.from - b.from)) {
    const last = merged.at(-1)
    if (last && from - last.to < thickness * NARROWEST_GUTTER)
      last.to = Math.max(last.to, to)
    else merged.push({ from, to })
  }
  return merged
}

const rowOf = (glyphs: PageGlyphs, line: TextLine): Row => {
  const boxes = inkedIn(glyphs, line).map((at) => glyphBox(glyphs, at))
  const across = boxes.map((box) => spanOf(box, NEXT_SIDE[line.foot]))
  const thickness = median(across.map(lengthOf))
  const spans = boxes.map((box) => spanOf(box, line.foot))
  const depth = median(across.map(({ to }) => to))
  return { line, spans: merge(spans, thickness), depth, thickness }
}

/** The rows around one that keep a gutter clear, no further back than `least`. */
const blockAround = (
  rows: Row[],
  seed: number,
  least: number,
): { start: number; end: number; columns: Span[] } => {
  let columns = rows[seed].spans
  const takes = (
    row: Row | undefined,
    beside: Row,
    fewest: number,
  ): boolean => {
    if (row?.line.foot !== beside.line.foot) return false
    const wider = merge([...columns, ...row.spans], row.thickness)
    const isInGutter =
      wider.length > columns.length &&
      wider[0].to > columns[0].from &&
      wider[wider.length - 1].from < columns[columns.length - 1].to
    const isNear =
      Math.abs(row.depth - beside.depth) < beside.thickness * LONGEST_STEP
    if (wider.length < Math.max(fewest, 2) || isInGutter || !isNear)
      return false
    columns = wider
    return true
  }
  let [start, end] = [seed, seed + 1]
  const fewest = (): number =>
    end - start < ROWS_IN_DOUBT ? 0 : columns.length
  while (takes(rows[end], rows[end - 1], fewest())) end++
  while (start > least && takes(rows[start - 1], rows[start], columns.length))
    start--
  return { start, end, columns }
}

/** The part of a line in a column, up to the next part's first glyph. */
const partIn = (
  glyphs: PageGlyphs,
  line: TextLine,
  { from, to }: Span,
): TextLine[] => {
  const parts: number[][] = []
  const ends: number[] = []
  for (const at of inkedIn(glyphs, line)) {
    const place = spanOf(glyphBox(glyphs, at), line.foot).from
    const isOpen = parts.length > ends.length
    if (place < from || place > to) {
      if (isOpen) ends.push(at)
    } else if (isOpen) parts[parts.length - 1].push(at)
    else parts.push([at])
  }
  return parts.map((inked, place) => ({
    ...boundsOf(inked.map((at) => glyphBox(glyphs, at))),
    foot: line.foot,
    start: inked[0],
    end:
      inked[0] +
      glyphs.text.slice(inked[0], ends[place] ?? line.end).trimEnd().length,
  }))
}

/** Where a file writes columns of prose row by row, lists one column after the other. */
export const inColumns = (
  glyphs: PageGlyphs,
  lines: TextLine[],
): TextLine[] => {
  const rows = lines.map((line) => rowOf(glyphs, line))
  const ordered: TextLine[][] = []
  let settled = 0
  for (let seed = 0; seed < rows.length; seed++) {
    const { start, end, columns } = blockAround(rows, seed, settled)
    if (end === seed + 1) continue
    const block = lines.slice(start, end)
    const parts = columns.map((column) =>
      block.flatMap((line) => partIn(glyphs, line, column)),
    )
    if (isRightToLeft(glyphs.text.slice(block[0].start, block[0].end)))
      parts.reverse()
    const areColumns = parts.every((column) =>
      isProse(
        column.map((line) => ({
          ...spanOf(line, line.foot),
          text: glyphs.text.slice(line.start, line.end),
        })),
        rows[seed].thickness,
      ),
    )
    ordered.push(
      lines.slice(settled, start),
      // A heading over two of three columns makes them one, until it is set aside.
      ...(areColumns ? parts.map((part) => inColumns(glyphs, part)) : [block]),
    )
    settled = end
    seed = end - 1
  }
  return [...ordered, lines.slice(settled)].flat()
}
