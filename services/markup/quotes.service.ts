import type { GetPriority } from '@/@types/engine'
import type { LinedText, Mark } from '@/@types/markup'
import type { OpenDocument } from '@/@types/open-document'
import type { Outcome } from '@/@types/outcome'
import { readGlyphs } from '@/services/documents/page-glyphs.service'
import { scanText } from '@/services/search/text-scan.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { withLines } from '@/utils/text/text-lines.helpers'
import {
  eachSpelling,
  keepsLetters,
  quoteOf,
  quoteOnPage,
  spellingsInDoubt,
} from '@/utils/text/text-quote.helpers'
import { type Passage, passageUnder } from '@/utils/text/text-under.helpers'

/** The stored quote, or else what the open document has there. Empty if it cannot be read. */
export const readQuote = async (
  document: OpenDocument,
  { quotedText, pageIndex, quads }: Mark,
  getPriority: GetPriority,
): Promise<string> => {
  if (quotedText !== null) return quotedText
  const glyphs = await readGlyphs(document, pageIndex, getPriority)
  const passage = glyphs.ok && passageUnder(withLines(glyphs.value), quads)
  return passage ? quoteOnPage(passage.text, passage.range).quote : ''
}

/** Leaves out the marks of a page that cannot be read now. */
const readPassages = async (
  document: OpenDocument,
  marks: Mark[],
  getPriority: GetPriority,
): Promise<Map<Mark, Passage | null>> => {
  const passages = new Map<Mark, Passage | null>()
  let text: LinedText | null = null
  for (const [place, mark] of marks.entries()) {
    if (mark.pageIndex !== marks[place - 1]?.pageIndex) {
      const glyphs = await readGlyphs(document, mark.pageIndex, getPriority)
      text = glyphs.ok ? withLines(glyphs.value) : null
    }
    if (text) passages.set(mark, passageUnder(text, mark.quads))
  }
  return passages
}

/** Which of these spellings the document has. Null if it cannot be read now. */
const findSpellings = async (
  document: OpenDocument,
  wanted: Set<string>,
  getPriority: GetPriority,
): Promise<Set<string> | null> => {
  const found = new Set<string>()
  if (wanted.size === 0) return found
  const note = (spelling: string): void => {
    if (wanted.has(spelling)) found.add(spelling)
  }
  const scan = await scanText(document, 0, getPriority, (_first, pages) =>
    pages.forEach(({ text }) => eachSpelling(text, note)),
  )
  return scan.ok ? found : null
}

/**
 * Reads again from its quads each quote that is not final. The marks come in
 * the order of their pages. A stored quote stands where that cannot be done.
 */
export const mendQuotes = async (
  document: OpenDocument,
  marks: Mark[],
  getPriority: GetPriority,
): Promise<Outcome<Mark[], 'unreadable'>> => {
  const open = marks.filter(
    (mark) => !mark.isQuoteFinal || mark.quotedText === null,
  )
  const passages = await readPassages(document, open, getPriority)
  if (open.some((mark) => mark.quotedText === null && !passages.has(mark)))
    return refuse('unreadable')
  const inDoubt = [...passages.values()].flatMap((passage) =>
    passage ? spellingsInDoubt(passage.text, passage.range) : [],
  )
  const spellings = await findSpellings(document, new Set(inDoubt), getPriority)

  return succeed(
    marks.map((mark) => {
      const passage = passages.get(mark)
      if (passage === undefined) return mark
      const isQuoteFinal = spellings !== null
      if (passage === null) return { ...mark, isQuoteFinal }
      const { text, range, onPage } = passage
      const quote = quoteOf(text, range, (one) => spellings?.has(one) ?? false)
      return {
        ...mark,
        isQuoteFinal,
        ...(keepsLetters(mark.quotedText ?? '', quote) && {
          quotedText: quote,
          textStart: onPage.start,
          textEnd: onPage.end,
        }),
      }
    }),
  )
}
