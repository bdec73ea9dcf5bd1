import { randomUUID } from 'expo-crypto'

import type { Mark, MarkKind, TextSelection } from '@/@types/markup'
import type { OpenDocument } from '@/@types/open-document'
import { PRIORITY } from '@/constants/engine'
import { FIRST_COLORS } from '@/constants/markup'
import { marksOn, openMark, saveMark } from '@/controllers/stores/marks.store'
import { withQuotes } from '@/services/markup/notes.service'
import { quadsOf } from '@/utils/selection.helpers'
import { quoteOf } from '@/utils/text-range.helpers'

/**
 * Saves a highlight or an underline, or opens the editor for a note. A passage
 * has one mark, since a second would hide the first from taps. Resolves to
 * false if the save failed.
 */
export const markSelection = async (
  { record, password }: OpenDocument,
  selection: TextSelection,
  kind: MarkKind,
): Promise<boolean> => {
  const { page, start, end } = selection
  const quote = quoteOf(selection.text.text, selection)
  const twin = marksOn(record.id, page).find(
    (old) => old.textStart === start && old.textEnd === end,
  )
  const mark: Mark = twin ?? {
    id: randomUUID(),
    documentId: record.id,
    pageIndex: page,
    kind,
    quads: quadsOf(selection),
    textStart: start,
    textEnd: end,
    quotedText: password === undefined ? quote : null,
    noteText: null,
    colorHex: FIRST_COLORS[kind],
    createdAt: Date.now(),
  }
  if (kind === 'note') {
    openMark({ mark, quote, isNew: !twin })
    return true
  }
  const colorHex = kind === mark.kind ? mark.colorHex : FIRST_COLORS[kind]
  return saveMark({ ...mark, kind, colorHex })
}

/** Opens a mark in the editor, also when its quote cannot be read. */
export const reopenMark = async (
  document: OpenDocument,
  mark: Mark,
): Promise<void> => {
  const read = await withQuotes(document, [mark], () => PRIORITY.opening)
  openMark({ mark, quote: read.ok ? read.value[0].quote : '', isNew: false })
}
