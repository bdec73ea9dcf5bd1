import { randomUUID } from 'expo-crypto'

import type { Position } from '@/@types/viewport'
import { noteAnnotated } from '@/services/library/activity.service'
import {
  select,
  type Statement,
  upsert,
} from '@/services/storage/database.service'

export const LONGEST_BOOKMARK_NAME = 80

export interface Bookmark extends Position {
  id: string
  documentId: string
  name: string
  createdAt: number
}

/** A fit is stored as JSON. */
type BookmarkRow = Omit<Bookmark, 'fit'> & { fit: string }

/** In reading order. */
export const listBookmarks = async (
  documentId: string,
): Promise<Bookmark[]> => {
  const rows = await select<BookmarkRow>(
    'SELECT * FROM bookmarks WHERE documentId = ? ORDER BY page, offsetY, createdAt',
    documentId,
  )
  return rows.map((row) => ({
    ...row,
    fit: JSON.parse(row.fit) as Bookmark['fit'],
  }))
}

/** Runs a change to one bookmark, and notes it for that one's document. */
const change = async (...[sql, ...values]: Statement): Promise<void> => {
  const [changed] = await select<Pick<Bookmark, 'documentId'>>(
    `${sql} RETURNING documentId`,
    ...values,
  )
  if (changed) noteAnnotated(changed.documentId)
}

export const addBookmark = (
  documentId: string,
  name: string,
  position: Position,
): Promise<void> =>
  change(
    ...upsert<BookmarkRow>('bookmarks', {
      ...position,
      fit: JSON.stringify(position.fit),
      id: randomUUID(),
      documentId,
      name,
      createdAt: Date.now(),
    }),
  )

export const renameBookmark = (id: string, name: string): Promise<void> =>
  change('UPDATE bookmarks SET name = ? WHERE id = ?', name, id)

export const deleteBookmark = (id: string): Promise<void> =>
  change('DELETE FROM bookmarks WHERE id = ?', id)

export const positionOf = (bookmark: Bookmark): Position => {
  const { page, offsetX, offsetY, zoom, fit } = bookmark
  return { page, offsetX, offsetY, zoom, fit }
}
