import type { GetPriority } from '@/@types/engine'
import type { LinedText, Mark, TextSelection } from '@/@types/markup'
import type { OpenDocument } from '@/@types/open-document'
import type { Outcome } from '@/@types/outcome'
import { readGlyphs } from '@/services/documents/page-glyphs.service'
import { scanText } from '@/services/search/text-scan.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { foldText } from '@/utils/text/text-folding.helpers'
import { withLines } from '@/utils/text/text-lines.helpers'
import {
  eachSpelling,
  keepsLetters,
  quoteOf,
  quoteOnPage,
  spellingsInDoubt,
} from '@/utils/text/text-quote.helpers'
import { type Passage, passageUnder } from '@/utils/text/text-under.helpers'

/** A browser takes text for the clipboard for 5 seconds after a tap. */
const LONGEST_COPY_MS = 4000
/** Up to this many spellings, looking for each is quicker than listing a page's words. */
const FEW_SPELLINGS = 16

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

/** Which of these spellings the document has, as far as it can be read now. */
const findSpellings = async (
  document: OpenDocument,
  wanted: Set<string>,
  getPriority: GetPriority,
  fromPage = 0,
): Promise<{ found: Set<string>; isComplete: boolean }> => {
  const found = new Set<string>()
  if (wanted.size === 0) return { found, isComplete: true }
  const note = (spelling: string): void => {
    if (wanted.has(spelling)) found.add(spelling)
  }
  const mayHaveOne = (text: string): boolean =>
    wanted.size > FEW_SPELLINGS || [...wanted].some((one) => text.includes(one))
  const scan = await scanText(
    document,
    fromPage,
    getPriority,
    (_first, pages) => {
      for (const { text } of pages)
        if (mayHaveOne(text)) eachSpelling(text, note)
    },
  )
  return { found, isComplete: scan.ok }
}

/** Selected text as a quote has it. In a long document, the pages that can be read in time decide. */
export const quoteSelection = async (
  document: OpenDocument,
  selection: TextSelection,
  getPriority: GetPriority,
): Promise<string> => {
  const { text } = selection.text
  const endsAt = Date.now() + LONGEST_COPY_MS
  const { found } = await findSpellings(
    document,
    new Set(spellingsInDoubt(text, selection)),
    () => (Date.now() < endsAt ? getPriority() : null),
    selection.page,
  )
  eachSpelling(foldText(text), (one) => found.add(one))
  return quoteOf(text, selection, (one) => found.has(one))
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
  const { found, isComplete: isQuoteFinal } = await findSpellings(
    document,
    new Set(inDoubt),
    getPriority,
  )

  return succeed(
    marks.map((mark) => {
      const passage = passages.get(mark)
      if (passage === undefined) return mark
      if (passage === null) return { ...mark, isQuoteFinal }
      const { text, range, onPage } = passage
      const quote = quoteOf(
        text,
        range,
        (one) => isQuoteFinal && found.has(one),
      )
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
