import { randomUUID } from 'expo-crypto'

import type { Mark, MarkKind, TextSelection } from '@/@types/markup'
import type { OpenDocument } from '@/@types/open-document'
import { PRIORITY } from '@/constants/engine'
import { FIRST_COLORS } from '@/constants/markup'
import { marksOn, openMark } from '@/controllers/stores/marks.store'
import { saveMark } from '@/services/markup/marks.service'
import { readQuote } from '@/services/markup/quotes.service'
import { coverTheSame } from '@/utils/markup/mark.helpers'
import { quadsOf } from '@/utils/markup/selection.helpers'
import { quoteOnPage } from '@/utils/text/text-quote.helpers'

/**
 * Saves a highlight or an underline, or opens the editor for a note. A passage
 * has one mark of each kind, and a note goes on a mark that is there. Resolves
 * to false if the save failed.
 */
export const markSelection = async (
  { record, password }: OpenDocument,
  selection: TextSelection,
  kind: MarkKind,
): Promise<boolean> => {
  const { page, start, end } = selection
  const { quote, isFinal } = quoteOnPage(selection.text.text, selection)
  const quads = quadsOf(selection)
  const twins = marksOn(record.id, page).filter((old) =>
    coverTheSame(old.quads, quads),
  )
  const twin: Mark | undefined =
    kind === 'note'
      ? (twins.find((old) => old.noteText !== null) ?? twins[0])
      : twins.find((old) => old.kind === kind)
  const mark: Mark = twin ?? {
    id: randomUUID(),
    documentId: record.id,
    pageIndex: page,
    kind,
    quads,
    textStart: start,
    textEnd: end,
    quotedText: password === undefined ? quote : null,
    isQuoteFinal: password === undefined && isFinal,
    noteText: null,
    colorHex: FIRST_COLORS[kind],
    createdAt: Date.now(),
  }
  if (kind !== 'note') return saveMark(mark)
  openMark({ mark, quote, isNew: !twin })
  return true
}

/** Opens a mark in the editor, also when its quote cannot be read. */
export const reopenMark = async (
  document: OpenDocument,
  mark: Mark,
): Promise<void> => {
  const quote = await readQuote(document, mark, () => PRIORITY.opening)
  openMark({ mark, quote, isNew: false })
}
