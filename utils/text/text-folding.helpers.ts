import type { TextRange } from '@/@types/pdf/page-text'

/** In folded text, a hyphen that ends a line. It may or may not belong to its word. */
export const BREAK = '\u00ad'
/** The same between a small letter and a capital, as in a compound name. */
export const BREAK_BEFORE_CAPITAL = '\u2010'

/** Vowel signs of Indic scripts and the voicing marks of kana are no accents, and stay. */
const IGNORED =
  /[\u0300-\u036f]|(?=\p{Mn})[\u0591-\u06ed]|[\u02c6-\u02cf\u0640]|\p{Cf}|\p{Variation_Selector}/gu

/** What Unicode does not decompose, under the keys that people press for it. */
const TYPED_AS = Object.entries({
  "'": '‘’‚‛′ʼ',
  '"': '“”„‟«»',
  '-': '‐‒–—―−',
  '/': '⁄∕',
  ae: 'æ',
  d: 'đ',
  i: 'ı',
  l: 'ł',
  o: 'ø',
  oe: 'œ',
  ss: 'ß',
  σ: 'ς',
})

const foldedCharacters = new Map([[BREAK, BREAK]])

const foldAnew = (character: string): string => {
  if (/[\p{White_Space}\p{Cc}]/u.test(character)) return ' '
  // An accent that is set apart from its letter decomposes to a space and a mark.
  const bare = character
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .trim()
  return Array.from(
    bare,
    (part) => TYPED_AS.find(([, kin]) => kin.includes(part))?.[0] ?? part,
  ).join('')
}

const foldCharacter = (character: string): string => {
  const folded = foldedCharacters.get(character) ?? foldAnew(character)
  foldedCharacters.set(character, folded)
  return folded
}

const foldHyphen = (before: string, after: string): string => {
  if (![before, after].every((side) => /\p{L}/u.test(side))) return '-'
  return /\p{Ll}\p{Lu}/u.test(before + after) ? BREAK_BEFORE_CAPITAL : BREAK
}

/**
 * Removes what a search ignores: case, accents, ligatures and kinds of space.
 * A character's folded length never depends on its neighbours.
 */
export const foldText = (text: string): string =>
  text
    .replace(
      // No `u` flag: as Babel compiles it, a lone surrogate takes its neighbour along.
      /(?:\u00ad|[-\u2010](?= ?\n))(?=\s*(\S))|[\ud800-\udbff][\udc00-\udfff]|[^ -~\n]/g,
      (character, afterHyphen: string | undefined, at: number) =>
        afterHyphen
          ? foldHyphen(text.charAt(at - 1), afterHyphen)
          : foldCharacter(character),
    )
    .replaceAll('\n', ' ')
    .toLowerCase()

/** Where ranges of `foldText(text)`, given in order, lie in `text`. */
export const unfoldRanges = (
  text: string,
  ranges: TextRange[],
): TextRange[] => {
  const characters = Array.from(text)
  const reached = { start: 0, end: 0 }
  let next = 0
  let foldedLength = 0
  const characterAt = (foldedIndex: number): TextRange => {
    while (foldedLength <= foldedIndex) {
      const character = characters[next++]
      reached.start = reached.end
      reached.end += character.length
      foldedLength += foldCharacter(character).length
    }
    return reached
  }
  return ranges.map(({ start, end }) => ({
    start: characterAt(start).start,
    end: characterAt(end - 1).end,
  }))
}
