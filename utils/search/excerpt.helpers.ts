import type { Excerpt, PageGlyphs, TextRange } from '@/@types/pdf/page-text'
import { centreOf } from '@/utils/common/rect.helpers'
import { lineBoxes } from '@/utils/text/text-boxes.helpers'
import { UNSPACED } from '@/utils/text/text-range.helpers'

/** In UTF-16 units. So few come before a hit that it fits a phone's line in any script. */
const BEFORE = 22
const BEFORE_UNSPACED = 10
const AFTER = 120

const onOneLine = (text: string): string =>
  text
    .replace(/\u00ad(?: ?\n)?|(\S[-\u2010]) ?\n/g, '$1')
    .replace(new RegExp(`(${UNSPACED})\\n(?=${UNSPACED})`, 'gu'), '$1')
    .replace(/[\s\u0000-\u001f]+/g, ' ')

/** The last words of a text, with an ellipsis where it is cut. */
const endOf = (text: string, end: number): string => {
  const nearby = text.slice(Math.max(end - BEFORE, 0), end)
  const reach = new RegExp(UNSPACED, 'u').test(nearby)
    ? BEFORE_UNSPACED
    : BEFORE
  if (end <= reach) return nearby.trimStart()
  // From the first whole word, or else the first whole character.
  return `…${text.slice(end - reach - 1, end).replace(/^\S*\s+|^[^][\udc00-\udfff]?/, '')}`
}

export const excerptOf = (
  glyphs: PageGlyphs,
  { start, end }: TextRange,
): Excerpt => {
  const { text } = glyphs
  const [line] = lineBoxes(glyphs, start, end)
  return {
    before: onOneLine(endOf(text, start)),
    hit: onOneLine(text.slice(start, end)),
    after: onOneLine(
      text.slice(end, end + AFTER).replace(/[\ud800-\udbff]$/, ''),
    ),
    y: line ? centreOf(line).y : 0,
  }
}
