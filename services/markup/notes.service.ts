import type { Urgency } from '@/@types/engine'
import type { Mark, QuotedNote } from '@/@types/markup'
import type { OpenDocument } from '@/@types/open-document'
import type { Outcome } from '@/@types/outcome'
import { readGlyphs } from '@/services/documents/page-glyphs.service'
import { select } from '@/services/storage/database.service'
import { refuse, succeed } from '@/utils/outcome.helpers'
import { withLines } from '@/utils/text-lines.helpers'
import { quoteOf } from '@/utils/text-range.helpers'

type NoteRow = Pick<
  Mark,
  'pageIndex' | 'textStart' | 'textEnd' | 'quotedText' | 'noteText'
>

type Notes = Outcome<QuotedNote[], 'unreadable'>

/** Takes each quote that is not stored from the open document. */
export const withQuotes = async (
  document: OpenDocument,
  rows: NoteRow[],
  urgency: Urgency,
): Promise<Notes> => {
  const notes: QuotedNote[] = []
  let read = { page: -1, text: '' }
  for (const row of rows) {
    const { pageIndex: page, textStart: start, textEnd: end } = row
    if (row.quotedText === null && read.page !== page) {
      const glyphs = await readGlyphs(document, page, urgency)
      if (!glyphs.ok) return refuse('unreadable')
      read = { page, text: withLines(glyphs.value).text }
    }
    const quote = row.quotedText ?? quoteOf(read.text, { start, end })
    notes.push({ page, quote, note: row.noteText })
  }
  return succeed(notes)
}

/** All of a document's marks, in reading order. */
export const readNotes = (
  document: OpenDocument,
  urgency: Urgency,
): Promise<Notes> =>
  select<NoteRow>(
    `SELECT pageIndex, textStart, textEnd, quotedText, noteText FROM markups
     WHERE documentId = ? ORDER BY pageIndex, textStart, createdAt`,
    document.record.id,
  ).then((rows) => withQuotes(document, rows, urgency))
