import type { StoredPath } from '@/@types/files'
import { fileStore } from '@/services/files/file-store.service'
import {
  commit,
  type Connection,
  type Statement,
} from '@/services/storage/database.service'
import {
  backupOf,
  backupOfAll,
  queueChange,
  restoreBeforeSaving,
  saveIndex,
} from '@/services/storage/index-backup.service'
import { recordTable } from '@/services/storage/key-value.service'
import {
  parseAs,
  RECORD_SHAPES,
  type RecordKind,
} from '@/services/storage/record-shapes'

export interface Indexed {
  id: string
  fileUri?: StoredPath
}

/** Null stands for no record. */
type Revise<Row> = (row: Row | null) => Row | null

/** The records in memory, which the table keeps in step with what it stores. */
interface Shown<Row> {
  all: () => Record<string, Row>
  show: (changes: Map<string, Row | null>) => void
}

interface IndexTable<Row> {
  all: () => Record<string, Row>
  get: (id: string) => Row | undefined
  /** Shows at once, and reaches the backup soon after. Throws when MMKV is full. */
  change: (ids: string[], revise: Revise<Row>) => void
  /** Shows records once they would outlast a kill, or throws and adds none. */
  add: (rows: Row[], ...alongside: Statement[]) => Promise<void>
}

/** By id, with null for a deleted record. Damaged rows are left out. */
const readBackups = async <Row extends Indexed>(
  { select }: Connection,
  kind: RecordKind,
): Promise<Map<string, Row | null>> => {
  const rows = await select<{ id: string; record: string | null }>(
    'SELECT id, record FROM indexBackup WHERE kind = ?',
    kind,
  )
  const backups = new Map<string, Row | null>()
  for (const { id, record } of rows) {
    const row =
      record === null ? null : parseAs<Row>(RECORD_SHAPES[kind], record)
    if (row === null || row?.id === id) backups.set(id, row)
  }
  return backups
}

/** A full disk can let a file be deleted or replaced without its backup's knowing. */
const dropThoseWithoutFile = async <Row extends Indexed>(
  backups: Map<string, Row | null>,
  known: Record<string, Row>,
): Promise<void> => {
  let files: Set<StoredPath> | undefined
  for (const [id, row] of backups) {
    if (!row?.fileUri || row.fileUri === known[id]?.fileUri) continue
    files ??= new Set(
      (await fileStore.list('library/')).map(({ path }) => path),
    )
    if (!files.has(row.fileUri)) backups.delete(id)
  }
}

const isSame = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a) === JSON.stringify(b)

/** One kind of the Library's records, in MMKV and in its backup. */
export const indexTable = <Row extends Indexed>(
  kind: RecordKind,
  shown: Shown<Row>,
): IndexTable<Row> => {
  const table = recordTable<Row>(kind)
  /** Changes made before the restore, which may have started from a stale record. */
  let early: [id: string, revise: Revise<Row>][] | null = []

  const store = (id: string, row: Row | null): void =>
    row ? table.put(id, row) : table.remove(id)
  const backUp = (id: string, row: Row | null): void =>
    queueChange(`${kind}/${id}`, backupOf(kind, id, row))

  restoreBeforeSaving(async (connection) => {
    const backups = await readBackups<Row>(connection, kind)
    await dropThoseWithoutFile(backups, shown.all())
    for (const [id, revise] of early ?? []) {
      const backup = backups.get(id)
      if (backup === undefined) continue
      const row = revise(backup)
      backups.set(id, row)
      backUp(id, row)
    }
    early = null

    const known = shown.all()
    for (const [id, row] of Object.entries(known))
      if (!backups.has(id)) backUp(id, row)
    const mended = new Map(
      [...backups].filter(([id, row]) => !isSame(row, known[id] ?? null)),
    )
    if (mended.size > 0) shown.show(mended)
    try {
      for (const [id, row] of mended) store(id, row)
    } catch {
      // What MMKV has no room for comes from the backup again at the next start.
    }
  })

  return {
    all: () =>
      Object.fromEntries(
        Object.entries(table.all()).filter(([id, row]) => row.id === id),
      ),
    get: (id) => {
      const row = table.get(id)
      return row?.id === id ? row : undefined
    },
    change: (ids, revise) => {
      if (ids.length === 0) return
      const known = shown.all()
      const changes = new Map(ids.map((id) => [id, revise(known[id] ?? null)]))
      for (const [id, row] of changes) {
        store(id, row)
        backUp(id, row)
        early?.push([id, revise])
      }
      saveIndex().catch(() => {})
      shown.show(changes)
    },
    add: async (rows, ...alongside) => {
      await saveIndex()
      try {
        for (const row of rows) table.put(row.id, row)
        await commit(backupOfAll(kind, rows), ...alongside)
      } catch (error) {
        for (const { id } of rows) table.remove(id)
        throw error
      }
      shown.show(new Map(rows.map((row) => [row.id, row])))
    },
  }
}
