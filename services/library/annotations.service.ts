import { useOpenMark } from '@/controllers/stores/marks.store'
import { flushStrokes } from '@/services/ink/strokes.service'
import {
  commit,
  select,
  type Statement,
} from '@/services/storage/database.service'

/** Each table of annotations, with the column that names their document. */
const TABLES = Object.entries({
  strokes: 'ownerId',
  markups: 'documentId',
  bookmarks: 'documentId',
})

/** A stroke that still waits for SQLite would miss a copy, or outlive a delete. */
const storeWaitingStrokes = async (): Promise<void> => {
  if (!(await flushStrokes()))
    throw new Error('Some strokes are not stored yet')
}

export const hasAnnotations = async (documentId: string): Promise<boolean> => {
  // A note that is being typed has no row yet.
  if (useOpenMark.getState().open?.mark.documentId === documentId) return true
  // Strokes that still wait in their journal may be this document's.
  if (!(await flushStrokes())) return true
  const queries = TABLES.map(
    ([table, owner]) => `SELECT 1 FROM ${table} WHERE ${owner} = ?`,
  )
  const found = await select(
    `${queries.join(' UNION ALL ')} LIMIT 1`,
    ...queries.map(() => documentId),
  )
  return found.length > 0
}

export const eraseAnnotations = async (documentId: string): Promise<void> => {
  await storeWaitingStrokes()
  await commit(
    ...TABLES.map(([table, owner]): Statement => [
      `DELETE FROM ${table} WHERE ${owner} = ?`,
      documentId,
    ]),
  )
}

/**
 * The rows never leave SQLite, however many there are. Their new ids are random
 * from the first digit, since strokes are drawn in batches that start by it.
 */
export const copyAnnotations = async (
  fromId: string,
  toId: string,
): Promise<void> => {
  await storeWaitingStrokes()
  const copies = TABLES.map(async ([table, owner]): Promise<Statement> => {
    const [{ columns }] = await select<{ columns: string }>(
      `SELECT group_concat(name) AS columns FROM pragma_table_info(?)
       WHERE name NOT IN ('id', ?)`,
      table,
      owner,
    )
    return [
      `INSERT INTO ${table} (id, ${owner}, ${columns})
       SELECT lower(hex(randomblob(16))), ?, ${columns} FROM ${table}
       WHERE ${owner} = ? ORDER BY rowid`,
      toId,
      fromId,
    ]
  })
  await commit(...(await Promise.all(copies)))
}
