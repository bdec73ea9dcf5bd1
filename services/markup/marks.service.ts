import type { Mark } from '@/@types/markup'
import { commit, select, upsert } from '@/services/storage/database.service'

type MarkRow = Omit<Mark, 'quads'> & { quads: string }

export const readPageMarks = async (
  documentId: string,
  page: number,
): Promise<Mark[]> => {
  const rows = await select<MarkRow>(
    'SELECT * FROM markups WHERE documentId = ? AND pageIndex = ? ORDER BY createdAt',
    documentId,
    page,
  )
  return rows.map((row) => ({ ...row, quads: JSON.parse(row.quads) }))
}

export const writeMark = (mark: Mark): Promise<void> =>
  commit(upsert('markups', { ...mark, quads: JSON.stringify(mark.quads) }))

export const eraseMark = ({ id }: Mark): Promise<void> =>
  commit(['DELETE FROM markups WHERE id = ?', id])
