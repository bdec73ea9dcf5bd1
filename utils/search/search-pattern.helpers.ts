import type { TextRange } from '@/@types/pdf/page-text'
import {
  BREAK,
  BREAK_BEFORE_CAPITAL,
  foldText,
  unfoldRanges,
} from '@/utils/text/text-folding.helpers'

export const SHORTEST_QUERY = 2
export const LONGEST_QUERY = 200

/** Scripts whose lines may end anywhere. */
const UNSPACED =
  '[\\p{scx=Han}\\p{scx=Hiragana}\\p{scx=Katakana}\\p{sc=Hangul}\\p{sc=Thai}]'
/** Keeps 가 from matching the start of 각, and か that of が. */
const AT_SYLLABLE_END = '(?![\u1160-\u11ff\u3099\u309a])'

const IN_WORD = `(?!${UNSPACED})[\\p{L}\\p{M}\\p{N}]`
const WORD_CHARACTER = new RegExp(IN_WORD, 'u')

const isInWord = (character: string): boolean => WORD_CHARACTER.test(character)

const sourceOf = (piece: string): string => {
  if (piece === BREAK_BEFORE_CAPITAL) return `[-${BREAK_BEFORE_CAPITAL}]`
  if (piece === BREAK) return `[-${BREAK}${BREAK_BEFORE_CAPITAL}]`
  return piece.replace(/[\\^$.*+?()[\]{}|]/, '\\$&')
}

/** PDFs place text, so their spaces can be trusted only between two words. */
const gapBetween = (
  before: string,
  after: string,
  isTyped: boolean,
): string => {
  if (!isInWord(before) || !isInWord(after)) return ' *'
  return isTyped ? ' +' : `(?:[${BREAK}${BREAK_BEFORE_CAPITAL}] *)?`
}

/** It looks back from behind the piece, so that the engine can still skip to that. */
const atWordStart = (piece: string): string =>
  `${piece}(?<!(?:${IN_WORD}|_|${BREAK} *)${piece})`
const AT_WORD_END = `(?!${IN_WORD}|_|${BREAK})`

/** Matches a query in folded text. Null for a query that is too short. */
export const patternFor = (
  query: string,
  wholeWords = false,
): RegExp | null => {
  const folded = foldText(query.replaceAll('-', BREAK)).trim()
  const typedLength = Array.from(query.trim().normalize()).length
  if (folded === '' || typedLength < SHORTEST_QUERY) return null

  let source = ''
  let before = ''
  // A decimal point goes with its digit, so that 1.5 does not find "1. 5".
  for (const [, space, piece] of folded.matchAll(
    /( *)(\d[.,](?=\d)|[^ ][\udc00-\udfff]?)/g,
  )) {
    if (before) source += gapBetween(before, piece, space !== '')
    const startsWord = wholeWords && !before && isInWord(piece)
    source += startsWord ? atWordStart(sourceOf(piece)) : sourceOf(piece)
    before = piece
  }
  if (wholeWords && isInWord(before)) source += AT_WORD_END
  return new RegExp(source + AT_SYLLABLE_END, wholeWords ? 'gu' : 'g')
}

export const countHits = (folded: string, pattern: RegExp): number =>
  folded.match(pattern)?.length ?? 0

/** The hits in a page's own text, as many as `countHits` finds in its folded text. */
export const findHits = (text: string, pattern: RegExp): TextRange[] =>
  unfoldRanges(
    text,
    Array.from(foldText(text).matchAll(pattern), ({ 0: hit, index }) => ({
      start: index,
      end: index + hit.length,
    })),
  )
