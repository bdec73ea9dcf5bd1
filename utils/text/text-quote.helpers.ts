import type { TextRange } from '@/@types/pdf/page-text'
import {
  BREAK,
  BREAK_BEFORE_CAPITAL,
  foldText,
} from '@/utils/text/text-folding.helpers'
import { UNSPACED } from '@/utils/text/text-range.helpers'

const LONGEST_WORD = 64
/** A soft hyphen may also lie unseen in a line. */
const HYPHEN = /\u00ad(?: ?\n)?|(?<=[^\s<-])[-\u2010] ?\n/g
/** As in "pre- and post-flight". */
const AFTER_OPEN_HYPHEN = /^(?:and|or|und|oder|bzw\.)\s/
const JOINT = `[${BREAK}${BREAK_BEFORE_CAPITAL}]`
const COMPOUND = new RegExp(
  `[\\p{L}\\p{M}\\p{N}]+(?:(?:-|${JOINT} *)[\\p{L}\\p{M}\\p{N}]+)*`,
  'gu',
)

/**
 * Calls back with each word of folded text, and each pair that a hyphen joins.
 * A word that is broken over two lines keeps its break, and so proves nothing.
 */
export const eachSpelling = (
  folded: string,
  visit: (spelling: string) => void,
): void => {
  for (const compound of folded.match(COMPOUND) ?? [])
    compound.split('-').forEach((word, at, words) => {
      visit(word)
      if (at > 0) visit(`${words[at - 1]}-${word}`)
    })
}

/** The folded letters before and after a line's end, also beyond the quote. */
const halvesAt = (text: string, start: number, end: number): string[] =>
  [
    /[\p{L}\p{M}\p{N}]*$/u.exec(
      text.slice(Math.max(start - LONGEST_WORD, 0), start),
    ),
    /^[\p{L}\p{M}\p{N}]*/u.exec(text.slice(end, end + LONGEST_WORD)),
  ].map((half) => foldText(half?.[0] ?? ''))

/**
 * Running text: lines joined and ligatures spelled out. A hyphen at a line's end
 * goes only if it is soft, or if the document has the word whole and never with
 * the hyphen. `isSpelled` is asked about both spellings of each such word.
 */
export const quoteOf = (
  text: string,
  { start, end }: TextRange,
  isSpelled: (spelling: string) => boolean,
): string =>
  text
    .slice(start, end)
    .replace(HYPHEN, (hyphen, offset: number) => {
      if (hyphen[0] === BREAK) return ''
      const next = start + offset + hyphen.length
      const halves = halvesAt(text, start + offset, next)
      if (halves.every((half) => /^[\p{L}\p{M}]+$/u.test(half))) {
        const [isWhole, isHyphenated] = ['', '-'].map((joint) =>
          isSpelled(halves.join(joint)),
        )
        if (isHyphenated) return '-'
        if (isWhole) return ''
      }
      return AFTER_OPEN_HYPHEN.test(text.slice(next, next + 6)) ? '- ' : '-'
    })
    .replace(new RegExp(`(?<=${UNSPACED})\\n(?=${UNSPACED})`, 'gu'), '')
    .replace(/[\u2f00-\u2fdf\ufb00-\ufdff\ufe70-\ufefc]/g, (form) =>
      form.normalize('NFKC'),
    )
    .replace(/[\s\u0000-\u001f]+/g, ' ')
    .trim()

/** The spellings that decide the hyphens of a quote. */
export const spellingsInDoubt = (text: string, range: TextRange): string[] => {
  const asked: string[] = []
  quoteOf(text, range, (spelling) => {
    asked.push(spelling)
    return false
  })
  return asked
}

/** A quote on the evidence of its own page. It is final if it needed none. */
export const quoteOnPage = (
  text: string,
  range: TextRange,
): { quote: string; isFinal: boolean } => {
  const isFinal = spellingsInDoubt(text, range).length === 0
  const spellings = new Set<string>()
  if (!isFinal) eachSpelling(foldText(text), (one) => spellings.add(one))
  return { quote: quoteOf(text, range, (one) => spellings.has(one)), isFinal }
}

/** Whether a mended quote has lost none of the letters and digits of the stored one. */
export const keepsLetters = (stored: string, mended: string): boolean => {
  const [wanted, present] = [stored, mended].map((text) =>
    (foldText(text).match(/[\p{L}\p{N}]/gu) ?? []).sort(),
  )
  let found = 0
  for (const letter of present) if (letter === wanted[found]) found++
  return found === wanted.length
}
