import type { TextDraft } from '@/@types/pdf/page-text'
import { gapShare, median } from '@/utils/text/text-boxes.helpers'

/** Three or more scraps in a row. Kerning can hold a pair together, as in "WA R N". */
const SCRAPS = /(?:^|\s)\S{1,2}(?: \S{1,2}(?!\S)){2,}/g
const LONE_LETTER = /^[\p{Lu}\p{Ll}]\p{P}?$/u

/** Gaps are shares of the line's thickness. A short word has less to show that it is one. */
const WIDEST_GAP = { short: 0.4, long: 0.9 }
const SHORTEST_WORD = 3
const LONG_WORD = 5
/** The gap between words is at least this many times the gap between their letters. */
const WORD_GAP = 1.45
/** Kerning takes no more than this from a gap. The letters of a ligature overlap wholly. */
const MOST_KERNING = 0.12
const OVERLAP = -0.1

const isSequence = (letters: string): boolean =>
  [...letters].every(
    (_, at) => letters.charCodeAt(at) === letters.charCodeAt(0) + at,
  )

/** Tells a word from a row of variables, grades or index letters. */
const isWord = (text: string, gap: number): boolean => {
  const letters = text.replace(/^\p{P}+|\p{P}+$/gu, '').normalize('NFD')
  const bare = letters.replace(/\p{M}/gu, '')
  return (
    /^(?:\p{Lu}+|\p{Lu}?\p{Ll}+)$/u.test(bare) &&
    /[aeiou]|[^a-z]/i.test(bare) &&
    new Set(bare).size >= SHORTEST_WORD &&
    !isSequence(bare) &&
    gap <= WIDEST_GAP[bare.length < LONG_WORD ? 'short' : 'long']
  )
}

const closeRun = (draft: TextDraft, start: number, end: number): void => {
  const { units, edits, boxAt } = draft
  const textAt = (at: number): string => edits.get(at) ?? units[at]
  const gapOf = (one: number, other: number): number => {
    const [first, second] = [one, other].map((at) =>
      units[at]?.trim() ? boxAt(at) : null,
    )
    return first && second ? gapShare(first, second) : Infinity
  }
  const printed: number[] = []
  for (let at = start; at < end; at++) if (textAt(at).trim()) printed.push(at)

  // One gap before each glyph, and one after the last.
  const gaps = [...printed, end + 1].map((at, place) =>
    gapOf(printed[place - 1] ?? start - 2, at),
  )
  const letterGap = median(gaps.slice(1, -1))
  const edges = gaps.flatMap((gap, place) =>
    gap > letterGap * WORD_GAP ? place : [],
  )
  const isEven = (gap: number): boolean =>
    gap < OVERLAP || gap > Math.max(letterGap - MOST_KERNING, 0)
  const words = edges
    .slice(1)
    .flatMap((to, at) =>
      gaps.slice(edges[at] + 1, to).every(isEven)
        ? [printed.slice(edges[at], to)]
        : [],
    )
  if (!words.some((word) => isWord(word.map(textAt).join(''), letterGap)))
    return
  for (const word of words)
    for (let at = word[0]; at < word[word.length - 1]; at++)
      if (textAt(at) === ' ') edits.set(at, '')
}

/** Joins a word whose letters are set evenly apart, and further from its neighbours. */
export const closeLetterSpacing = (draft: TextDraft): void => {
  for (const { 0: match, index } of draft.units.matchAll(SCRAPS)) {
    const run = match.trimStart()
    const scraps = run.split(' ')
    const singles = scraps.filter((scrap) => LONE_LETTER.test(scrap))
    const end = index + match.length
    if (singles.length > 1 && singles.length * 2 >= scraps.length)
      closeRun(draft, end - run.length, end)
  }
}
