import type { InkEdit, InkPoint, InkSheet, Stroke } from '@/@types/ink'
import {
  commit,
  select,
  type Statement,
  upsert,
} from '@/services/storage/database.service'
import { recordTable } from '@/services/storage/key-value.service'
import { edited } from '@/utils/ink-edit.helpers'

type StrokeRow = Omit<Stroke, 'points'> & { points: string }

interface Change {
  stroke: Stroke
  kept: boolean
}

/** SQLite answers late. A new stroke waits here meanwhile, where a kill spares it. */
const journal = recordTable<Stroke>('new-stroke')

let changes: Map<string, Change> | undefined

/** What SQLite does not have yet, by the stroke's id. */
const unsaved = (): Map<string, Change> =>
  (changes ??= new Map(
    Object.values(journal.all()).map((stroke) => [
      stroke.id,
      { stroke, kept: true },
    ]),
  ))

const statementFor = ({ stroke, kept }: Change): Statement =>
  kept
    ? upsert('strokes', { ...stroke, points: JSON.stringify(stroke.points) })
    : ['DELETE FROM strokes WHERE id = ?', stroke.id]

const sendUnsaved = async (): Promise<boolean> => {
  const sent = [...unsaved().values()]
  if (sent.length === 0) return true
  try {
    await commit(...sent.map(statementFor))
  } catch {
    return false
  }
  for (const change of sent) {
    const { id } = change.stroke
    journal.remove(id)
    if (unsaved().get(id) === change) unsaved().delete(id)
  }
  return true
}

let lastFlush = Promise.resolve(true)

/** Brings SQLite up to date, and says whether it could. If not, the changes wait. */
export const flushStrokes = (): Promise<boolean> =>
  (lastFlush = lastFlush.then(sendUnsaved))

/** Stores an edit, all or nothing, together with any that failed before it. */
export const saveEdit = ({ removed, added }: InkEdit): Promise<boolean> => {
  for (const stroke of removed)
    unsaved().set(stroke.id, { stroke, kept: false })
  for (const stroke of added) unsaved().set(stroke.id, { stroke, kept: true })
  if (removed.length === 0 && added.length === 1) {
    try {
      journal.put(added[0].id, added[0])
    } catch {
      // A full journal is no failure while SQLite takes the stroke.
    }
  }
  return flushStrokes()
}

/** A sheet's strokes, the oldest first, with what is not saved yet. */
export const readStrokes = async (sheet: InkSheet): Promise<Stroke[]> => {
  if (!changes) await flushStrokes()
  const rows = await select<StrokeRow>(
    'SELECT * FROM strokes WHERE ownerId = ? AND pageIndex = ?',
    sheet.ownerId,
    sheet.pageIndex,
  )
  const stored = rows.map((row) => ({
    ...row,
    points: JSON.parse(row.points) as InkPoint[],
  }))
  const waiting: InkEdit = { removed: [], added: [] }
  for (const { stroke, kept } of unsaved().values()) {
    waiting[kept ? 'added' : 'removed'].push(stroke)
  }
  return edited(sheet, stored, waiting)
}
