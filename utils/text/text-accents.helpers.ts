import type { TextDraft } from '@/@types/pdf/page-text'
import { centreOf, distanceTo } from '@/utils/common/rect.helpers'
import { gapShare } from '@/utils/text/text-boxes.helpers'

/** Each accent that stands by itself, and the mark that it is on a letter. */
const MARKS: Record<string, string> = {
  '`': '\u0300',
  ˋ: '\u0300',
  '´': '\u0301',
  ˊ: '\u0301',
  '^': '\u0302',
  ˆ: '\u0302',
  '~': '\u0303',
  '˜': '\u0303',
  '¯': '\u0304',
  ˉ: '\u0304',
  '˘': '\u0306',
  '˙': '\u0307',
  '¨': '\u0308',
  '˚': '\u030a',
  '˝': '\u030b',
  ˇ: '\u030c',
  '¸': '\u0327',
  '˛': '\u0328',
}
const ACCENT = new RegExp(`[${Object.keys(MARKS).join('')}\u0300-\u0328]`, 'g')
const DOTTED: Record<string, string> = { ı: 'i', ȷ: 'j' }

/** An accent that is raised for a capital may be listed at the end of its line. */
const LINE_REACH = 160
/** In code, these signs are common and stand beside letters. */
const SIGN_REACH = 2
/** A share of the line's thickness. */
const TOUCHING = 0.08

const isBlank = (unit: string | undefined): boolean => !unit?.trim()

const reachOf = (units: string, index: number): number => {
  const isAlone = isBlank(units[index - 1]) && isBlank(units[index + 1])
  return units[index] > '~' || (units[index] === '`' && isAlone)
    ? LINE_REACH
    : SIGN_REACH
}

/** The letter that an accent is printed over or under. */
const letterUnder = (
  { units, boxAt }: TextDraft,
  index: number,
): number | undefined => {
  const accent = boxAt(index)
  if (!accent || accent.width * accent.height === 0) return
  const centre = centreOf(accent)
  for (let step = 1; step <= reachOf(units, index); step++)
    for (const at of [index + step, index - step]) {
      const box = /[\p{Lu}\p{Ll}]/u.test(units.charAt(at)) && boxAt(at)
      if (box && distanceTo(box, centre) === 0) return at
    }
}

/** Removes an accent, and the blanks that PDFium added only because of it. */
const remove = ({ units, edits, boxAt }: TextDraft, index: number): void => {
  let [before, after] = [index - 1, index + 1]
  while (before >= 0 && !boxAt(before)) before--
  while (after < units.length && !boxAt(after)) after++
  const left = before >= 0 && boxAt(before)
  const right = after < units.length && boxAt(after)
  const isInWord = left && right && gapShare(left, right) < TOUCHING
  const endsLine = after === units.length || units[index + 1] === '\r'
  const from = isInWord || endsLine ? before + 1 : index
  const to = isInWord || (!endsLine && before < index - 1) ? after : index + 1
  for (let at = from; at < to; at++) edits.set(at, '')
}

/** TeX prints an accent as a glyph of its own, so that naïve is listed as na¨ıve. */
export const attachAccents = (draft: TextDraft): void => {
  const { units, edits } = draft
  for (const { 0: accent, index } of units.matchAll(ACCENT)) {
    const at = edits.has(index) ? undefined : letterUnder(draft, index)
    if (at === undefined) continue
    const letter = edits.get(at) ?? units[at]
    const accented = (DOTTED[letter] ?? letter) + (MARKS[accent] ?? accent)
    edits.set(at, accented.normalize())
    remove(draft, index)
  }
}
