import {
  type Connection,
  inTurn,
  type Statement,
} from '@/services/storage/database.service'

// The index is read from MMKV, which answers at once. But a browser writes that
// to disk seconds late, and a phone's can be damaged. So SQLite has a backup of
// each record, and where the two differ at a start, the backup is right.

type Restore = (connection: Connection) => Promise<void>

const restores = new Set<Restore>()
/** What SQLite has yet to take. A later change to the same thing replaces an earlier one. */
const unsaved = new Map<string, Statement>()

/** A null record marks a deletion, so that a stale MMKV cannot bring it back. */
export const backupOf = (
  kind: string,
  id: string,
  record: object | null,
): Statement => [
  'INSERT OR REPLACE INTO indexBackup (kind, id, record) VALUES (?, ?, ?)',
  kind,
  id,
  record && JSON.stringify(record),
]

export const backupOfAll = (
  kind: string,
  records: { id: string }[],
): Statement => [
  `INSERT OR REPLACE INTO indexBackup (kind, id, record)
   SELECT ?, value ->> 'id', value FROM json_each(?)`,
  kind,
  JSON.stringify(records),
]

/** Has a part of the index restored before anything more is saved. */
export const restoreBeforeSaving = (restore: Restore): void =>
  void restores.add(restore)

/** Leaves a change for the next `saveIndex`. */
export const queueChange = (subject: string, change: Statement): void =>
  void unsaved.set(subject, change)

/**
 * Resolves once the index is restored, and every change so far would outlast a
 * kill. If it throws, the changes wait for the next call.
 */
export const saveIndex = (): Promise<void> =>
  inTurn(async (connection) => {
    for (const restore of restores) {
      await restore(connection)
      restores.delete(restore)
    }
    const sent = new Map(unsaved)
    await connection.commit(...sent.values())
    for (const [subject, change] of sent)
      if (unsaved.get(subject) === change) unsaved.delete(subject)
  })

/** Makes a change in the same transaction as the index's changes of this moment. */
export const saveWithIndex = (
  subject: string,
  change: Statement,
): Promise<void> => {
  queueChange(subject, change)
  return saveIndex()
}
