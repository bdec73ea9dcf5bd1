import {
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteDatabase,
} from 'expo-sqlite'
import pLimit from 'p-limit'

import { useStorageStore } from '@/controllers/stores/storage.store'
import { noteFormat } from '@/services/storage/key-value.service'
import { FORMAT, MIGRATIONS } from '@/services/storage/schema'
import { storageLock } from '@/services/storage/storage-lock.service'

/** SQL with `?` for each value. Users' text is only ever a value. */
export type Statement = [sql: string, ...values: SQLiteBindValue[]]

/** The database, for as long as one turn lasts. */
export interface Connection {
  select: <Row>(...query: Statement) => Promise<Row[]>
  /** Makes all of the changes, or throws and makes none. */
  commit: (...statements: Statement[]) => Promise<void>
}

const connectionTo = (database: SQLiteDatabase): Connection => ({
  select: (sql, ...values) => database.getAllAsync(sql, values),
  commit: (...statements) => {
    const runAll = async (): Promise<void> => {
      for (const [sql, ...values] of statements) {
        await database.runAsync(sql, values)
      }
    }
    return statements.length > 1
      ? database.withTransactionAsync(runAll)
      : runAll()
  },
})

const refuseIfNewer = (): void => {
  if (useStorageStore.getState().isNewer)
    throw new Error('The stores belong to a newer release')
}

export class DatabaseNotOpened extends Error {}

const OPEN_LIMIT_MS = 20_000

let opening: Promise<SQLiteDatabase> | undefined

/**
 * In a browser, expo-sqlite never answers if its worker fails to load. Past the
 * limit all work fails at once, until the database opens after all.
 */
const openFile = (): Promise<SQLiteDatabase> =>
  (opening ??= new Promise((resolve, reject) => {
    const fail = (cause?: unknown): void =>
      reject(new DatabaseNotOpened('SQLite did not open', { cause }))
    const timer = setTimeout(fail, OPEN_LIMIT_MS)
    void openDatabaseAsync('notes.db')
      .then(resolve, fail)
      .then(() => {
        clearTimeout(timer)
        opening = undefined
      })
  }))

const open = async (): Promise<Connection> => {
  await storageLock.granted
  refuseIfNewer()
  const database = await openFile()
  const [{ user_version: version }] = await database.getAllAsync<{
    user_version: number
  }>('PRAGMA user_version')
  if (version > FORMAT) useStorageStore.setState({ isNewer: true })
  refuseIfNewer()
  noteFormat()
  await database.execAsync('PRAGMA foreign_keys = ON')
  if (version < FORMAT) {
    await database.withTransactionAsync(() =>
      database.execAsync(
        `${MIGRATIONS.slice(version).join('')} PRAGMA user_version = ${FORMAT}`,
      ),
    )
  }
  return connectionTo(database)
}

let opened: Connection | undefined
const queue = pLimit(1)

/**
 * One connection serves all, so work takes turns: nothing strays into another's
 * transaction, and a query sees every change that was asked for before it.
 */
export const inTurn = <Value>(
  work: (connection: Connection) => Promise<Value>,
): Promise<Value> => queue(async () => work((opened ??= await open())))

export const select: Connection['select'] = (...query) =>
  inTurn((connection) => connection.select(...query))

export const commit: Connection['commit'] = (...statements) =>
  inTurn((connection) => connection.commit(...statements))

/** Inserts a row, or updates the one with its id. Its keys name the columns. */
export const upsert = <Row extends Record<keyof Row | 'id', SQLiteBindValue>>(
  table: string,
  row: Row,
): Statement => {
  const columns = Object.keys(row)
  return [
    `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})
     ON CONFLICT (id) DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`)}`,
    ...Object.values<SQLiteBindValue>(row),
  ]
}
