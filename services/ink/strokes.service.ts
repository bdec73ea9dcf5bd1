import type { InkPoint, InkSheet, Stroke } from '@/@types/ink'
import {
  commit,
  select,
  type Statement,
  upsert,
} from '@/services/storage/database.service'

type StrokeRow = Omit<Stroke, 'points'> & { points: string }

/** A sheet's strokes, the oldest first. */
export const readStrokes = async ({
  ownerId,
  pageIndex,
}: InkSheet): Promise<Stroke[]> => {
  const rows = await select<StrokeRow>(
    'SELECT * FROM strokes WHERE ownerId = ? AND pageIndex = ?',
    ownerId,
    pageIndex,
  )
  return rows
    .map((row) => ({ ...row, points: JSON.parse(row.points) as InkPoint[] }))
    .sort((one, other) => one.createdAt - other.createdAt)
}

/** Deletes some strokes and stores others, all or nothing. */
export const writeStrokes = (
  removed: Stroke[],
  added: Stroke[],
): Promise<void> =>
  commit(
    ...removed.map(
      ({ id }): Statement => ['DELETE FROM strokes WHERE id = ?', id],
    ),
    ...added.map((stroke) =>
      upsert('strokes', { ...stroke, points: JSON.stringify(stroke.points) }),
    ),
  )
