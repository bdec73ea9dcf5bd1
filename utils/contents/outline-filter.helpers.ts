import type { OutlineEntry } from '@/@types/pdf/navigation'
import { weakMemo } from '@/utils/common/weak-memo.helpers'
import { foldText } from '@/utils/text/text-folding.helpers'

const foldedTitles = weakMemo((outline: OutlineEntry[]) =>
  outline.map(({ title }) => foldText(title)),
)

const WORD_CHARACTER = /[\p{L}\p{N}]/u

/** 0 for the whole title, 1 for its start, 2 for a word's start, and 3 for the rest. */
const rankOf = (title: string, phrase: string): number => {
  if (title.startsWith(phrase)) return title === phrase ? 0 : 1
  const at = title.indexOf(phrase)
  return at > 0 && !WORD_CHARACTER.test(title[at - 1]) ? 2 : 3
}

/** The indexes of the entries, at any level, that have every typed word. The best come first. */
export const matchingEntries = (
  outline: OutlineEntry[],
  query: string,
): number[] => {
  const words = foldText(query).split(' ').filter(Boolean)
  const phrase = words.join(' ')
  const byRank: number[][] = [[], [], [], []]
  foldedTitles(outline).forEach((title, index) => {
    if (words.every((word) => title.includes(word)))
      byRank[rankOf(title, phrase)].push(index)
  })
  return byRank.flat()
}
