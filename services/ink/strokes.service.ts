import pLimit from 'p-limit'

import type {
  InkEdit,
  InkPoint,
  InkSheet,
  JournalEntry,
  Stroke,
} from '@/@types/ink'
import {
  journalEdit,
  readJournal,
  type WaitingEdit,
} from '@/services/ink/ink-journal.service'
import {
  commit,
  select,
  type Statement,
  upsert,
} from '@/services/storage/database.service'
import { edited } from '@/utils/ink/ink-edit.helpers'

type StrokeRow = Omit<Stroke, 'points' | keyof InkSheet> & { points: string }

let waiting: WaitingEdit[] | undefined

/** The edits that SQLite does not have yet, the oldest first. */
const unsaved = (): WaitingEdit[] => (waiting ??= readJournal())

/** They are safe to repeat, since a kill can come before the journal is cleared. */
const statementsFor = ({ removedIds, added }: JournalEntry): Statement[] => [
  ...removedIds.map((id): Statement => [
    'DELETE FROM strokes WHERE id = ?',
    id,
  ]),
  ...added.map((stroke) =>
    upsert('strokes', { ...stroke, points: JSON.stringify(stroke.points) }),
  ),
]

const sendUnsaved = async (): Promise<boolean> => {
  const count = unsaved().length
  if (count === 0) return true
  try {
    await commit(...unsaved().flatMap(statementsFor))
  } catch {
    return false
  }
  for (const edit of unsaved().splice(0, count)) edit.strikeOut()
  return true
}

const queue = pLimit(1)

/** Brings SQLite up to date, and says whether it could. If not, the changes wait. */
export const flushStrokes = (): Promise<boolean> => queue(sendUnsaved)

/** Stores an edit, all or nothing, together with any that failed before it. */
export const saveEdit = ({ removed, added }: InkEdit): Promise<boolean> => {
  const kept = new Set(added.map(({ id }) => id))
  const removedIds = removed.map(({ id }) => id).filter((id) => !kept.has(id))
  unsaved().push(journalEdit({ removedIds, added }))
  return flushStrokes()
}

/** A sheet's strokes, the oldest first, with what is not saved yet. */
export const readStrokes = async (sheet: InkSheet): Promise<Stroke[]> => {
  if (!waiting) await flushStrokes()
  const { ownerId, pageIndex } = sheet
  // The index gives this order. For any other, SQLite copies all points to sort them.
  const rows = await select<StrokeRow>(
    `SELECT id, tool, colorHex, widthMm, points, createdAt FROM strokes
     WHERE ownerId = ? AND pageIndex = ? ORDER BY rowid`,
    ownerId,
    pageIndex,
  )
  const saved = rows
    .sort((one, other) => one.createdAt - other.createdAt)
    .map(({ id, tool, colorHex, widthMm, points, createdAt }) => ({
      id,
      ownerId,
      pageIndex,
      tool,
      colorHex,
      widthMm,
      points: JSON.parse(points) as InkPoint[],
      createdAt,
    }))
  return unsaved().reduce(
    (strokes, { removedIds, added }) =>
      edited(sheet, strokes, {
        removed: removedIds.map((id) => ({ id })),
        added,
      }),
    saved,
  )
}
