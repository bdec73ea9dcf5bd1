import { randomUUID } from 'expo-crypto'

import type { Position } from '@/@types/viewport'
import { commit, select, upsert } from '@/services/storage/database.service'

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

export const addBookmark = (
  documentId: string,
  name: string,
  position: Position,
): Promise<void> =>
  commit(
    upsert<BookmarkRow>('bookmarks', {
      ...position,
      fit: JSON.stringify(position.fit),
      id: randomUUID(),
      documentId,
      name,
      createdAt: Date.now(),
    }),
  )

export const renameBookmark = (id: string, name: string): Promise<void> =>
  commit(['UPDATE bookmarks SET name = ? WHERE id = ?', name, id])

export const deleteBookmark = (id: string): Promise<void> =>
  commit(['DELETE FROM bookmarks WHERE id = ?', id])

export const positionOf = (bookmark: Bookmark): Position => {
  const { page, offsetX, offsetY, zoom, fit } = bookmark
  return { page, offsetX, offsetY, zoom, fit }
}
