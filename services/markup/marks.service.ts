import type { Mark } from '@/@types/markup'
import { keepMarks, marksOn, showMarks } from '@/controllers/stores/marks.store'
import { noteAnnotated } from '@/services/library/activity.service'
import {
  commit,
  select,
  type Statement,
  upsert,
} from '@/services/storage/database.service'

type MarkRow = Omit<Mark, 'quads' | 'isQuoteFinal'> & {
  quads: string
  isQuoteFinal: number
}

const readMarks = async (...statement: Statement): Promise<Mark[]> =>
  (await select<MarkRow>(...statement)).map((row) => ({
    ...row,
    quads: JSON.parse(row.quads),
    isQuoteFinal: row.isQuoteFinal === 1,
  }))

export const readPageMarks = (
  documentId: string,
  page: number,
): Promise<Mark[]> =>
  readMarks(
    'SELECT * FROM markups WHERE documentId = ? AND pageIndex = ? ORDER BY createdAt',
    documentId,
    page,
  )

export const readDocumentMarks = (documentId: string): Promise<Mark[]> =>
  readMarks(
    'SELECT * FROM markups WHERE documentId = ? ORDER BY pageIndex, createdAt',
    documentId,
  )

export const writeMark = (mark: Mark): Promise<void> =>
  commit(
    upsert('markups', {
      ...mark,
      quads: JSON.stringify(mark.quads),
      isQuoteFinal: mark.isQuoteFinal ? 1 : 0,
    }),
  )

/** Leaves the rest of each mark alone, since the user may have changed it meanwhile. */
export const writeFinalQuotes = async (marks: Mark[]): Promise<void> => {
  if (marks.length === 0) return
  await commit(
    ...marks.map(({ id, quotedText, textStart, textEnd }): Statement => [
      `UPDATE markups SET quotedText = ?, textStart = ?, textEnd = ?, isQuoteFinal = 1
       WHERE id = ?`,
      quotedText,
      textStart,
      textEnd,
      id,
    ]),
  )
}

/** Loads a page's marks and keeps them current. Returns the way to stop. */
export const holdMarks = (
  documentId: string,
  page: number,
  onFailed: () => void,
): (() => void) => {
  const release = keepMarks(documentId, page)
  readPageMarks(documentId, page).then(
    (marks) => showMarks(documentId, page, marks),
    onFailed,
  )
  return release
}

/** Pages show a change only once it is stored. */
const showOnceStored = (
  change: Promise<void>,
  { id, documentId, pageIndex }: Mark,
  replacement: Mark[],
): Promise<boolean> =>
  change.then(
    () => {
      const others = marksOn(documentId, pageIndex).filter(
        (other) => other.id !== id,
      )
      showMarks(documentId, pageIndex, [...others, ...replacement])
      noteAnnotated(documentId)
      return true
    },
    () => false,
  )

/** Resolves to whether it was stored. So does `deleteMark`. */
export const saveMark = (mark: Mark): Promise<boolean> =>
  showOnceStored(writeMark(mark), mark, [mark])

export const deleteMark = (mark: Mark): Promise<boolean> =>
  showOnceStored(
    commit(['DELETE FROM markups WHERE id = ?', mark.id]),
    mark,
    [],
  )
