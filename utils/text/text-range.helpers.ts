import type { TextRange } from '@/@types/pdf/page-text'

/** No word is followed further than this from where it was touched. */
const LONGEST_REACH = 64

const HAN =
  '[\\u2f00-\\u2fdf\\u3005\\u3400-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{323af}]'
const HIRAGANA = '[\\u3041-\\u309f]'
const KATAKANA = '[\\u30a1-\\u30fa\\u30fc-\\u30ff\\uff66-\\uff9f]'
export const UNSPACED = `(?:${HAN}|[\\u3000-\\u30ff\\uff00-\\uff0f\\uff1a-\\uff1f\\uff61-\\uff9f])`
const LETTERS = `(?:(?!${UNSPACED})[\\p{L}\\p{N}\\p{M}_])+`
const CHARACTER = '\\S\\p{M}*'

// Hermes has no Intl.Segmenter. Japanese words mostly end where the script
// changes; a long run of Han is a Chinese clause, which goes by characters.
const WORD = [
  `${LETTERS}(?:(?:['’\\u00ad]|[-\\u2010\\u00ad]\\n|(?<=\\d)[.,](?=\\d))${LETTERS})*`,
  `(?<!${HAN})${HAN}{2,4}(?!${HAN})`,
  `${HIRAGANA}+`,
  `${KATAKANA}+`,
  CHARACTER,
].join('|')

const matchAround = (
  source: string,
): ((text: string, index: number) => TextRange) => {
  // Compiled on first use, which keeps the work out of a document's opening.
  let pattern: RegExp | undefined
  return (text, index) => {
    pattern ??= new RegExp(source, 'gu')
    const from = Math.max(index - LONGEST_REACH, 0)
    const nearby = text.slice(from, index + LONGEST_REACH)
    for (const match of nearby.matchAll(pattern)) {
      const start = from + match.index
      const end = start + match[0].length
      if (end > index) return { start, end }
    }
    return { start: index, end: index + 1 }
  }
}

export const wordAt = matchAround(WORD)

/** A whole character, with its accents and both halves of a surrogate pair. */
export const characterAt = matchAround(CHARACTER)
