import type { GetPriority } from '@/@types/engine'
import type { Mark, QuotedNote } from '@/@types/markup'
import type { OpenDocument } from '@/@types/open-document'
import type { Outcome } from '@/@types/outcome'
import {
  readDocumentMarks,
  writeFinalQuotes,
} from '@/services/markup/marks.service'
import { mendQuotes } from '@/services/markup/quotes.service'
import { succeed } from '@/utils/common/outcome.helpers'

const byPlace = (one: Mark, other: Mark): number =>
  one.pageIndex - other.pageIndex ||
  one.textStart - other.textStart ||
  one.textEnd - other.textEnd

/** Words that are both highlighted and underlined are quoted once, with the notes of both. */
const notesOf = (marks: Mark[]): QuotedNote[] => {
  const notes: QuotedNote[] = []
  marks.forEach((mark, place) => {
    const quote = mark.quotedText ?? ''
    const last = notes.at(-1)
    if (last?.quote === quote && byPlace(marks[place - 1], mark) === 0)
      last.note =
        [last.note, mark.noteText].filter(Boolean).join('\n\n') || null
    else notes.push({ page: mark.pageIndex, quote, note: mark.noteText })
  })
  return notes
}

/** All of a document's marks, in reading order. */
export const readNotes = async (
  document: OpenDocument,
  getPriority: GetPriority,
): Promise<Outcome<QuotedNote[], 'unreadable'>> => {
  const stored = await readDocumentMarks(document.record.id)
  const mended = await mendQuotes(document, stored, getPriority)
  if (!mended.ok) return mended
  const settled = mended.value.filter(
    (mark, place) => mark.isQuoteFinal && !stored[place].isQuoteFinal,
  )
  // A protected document's text is never stored. After a failed save, the next export mends again.
  if (document.password === undefined)
    await writeFinalQuotes(settled).catch(() => {})
  return succeed(notesOf(mended.value.sort(byPlace)))
}
