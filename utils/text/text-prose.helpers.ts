import type { Span } from '@/@types/pdf/page-text'
import { isRightToLeft, median } from '@/utils/text/text-boxes.helpers'

/** Both are in thicknesses of a line. */
const NARROWEST_COLUMN = 5
const FLUSH = 0.15
/** A line is full if it would reach this share of its column with one more word. */
const FULL = 0.9
const FEWEST_LINES = 3
const FEWEST_WORDS = 3
/** The least share of letters in a line of prose. Code and figures have less. */
const LETTERS = 0.65

interface PrintedLine extends Span {
  text: string
}

const isOfWords = (text: string): boolean =>
  (text.split(' ').length >= FEWEST_WORDS || /\p{Lo}/u.test(text)) &&
  text.replace(/[^\p{L}\p{M}]/gu, '').length >= text.length * LETTERS

/**
 * In a column of prose most lines are flush and full, and their sentence goes on
 * in the next. A table's cells start afresh, and stretched spaces line up only by chance.
 */
export const isProse = (lines: PrintedLine[], thickness: number): boolean => {
  if (lines.length < FEWEST_LINES) return false
  const width = Math.max(...lines.map(({ from, to }) => to - from))
  const isFlush = (side: keyof Span): boolean => {
    const edge = median(lines.map((line) => line[side]))
    const flush = lines.filter(
      (line) => Math.abs(line[side] - edge) < thickness * FLUSH,
    )
    return flush.length >= Math.max(lines.length / 2, FEWEST_LINES)
  }
  const runningOn = lines.slice(1).filter(({ text: next }, at) => {
    const { from, to, text } = lines[at]
    const added = (next.split(' ')[0].length + 1) / text.length
    const isFull = (to - from) * (1 + added) >= width * FULL
    return isFull && isOfWords(text) && /^[\p{Ll}\p{Lo}]/u.test(next)
  })
  return (
    width >= thickness * NARROWEST_COLUMN &&
    isFlush(isRightToLeft(lines[0].text) ? 'to' : 'from') &&
    runningOn.length >= (lines.length - 1) / 2
  )
}
