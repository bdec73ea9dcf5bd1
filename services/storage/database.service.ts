import {
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteDatabase,
} from 'expo-sqlite'

import { MIGRATIONS } from '@/services/storage/schema'
import { soleAccess } from '@/services/storage/sole-access.service'

/** SQL with `?` for each value. Users' text is only ever a value. */
export type Statement = [sql: string, ...values: SQLiteBindValue[]]

const open = async (): Promise<SQLiteDatabase> => {
  await soleAccess.granted
  const database = await openDatabaseAsync('notes.db')
  await database.execAsync('PRAGMA foreign_keys = ON')
  const [{ user_version: version }] = await database.getAllAsync<{
    user_version: number
  }>('PRAGMA user_version')
  if (version < MIGRATIONS.length) {
    await database.withTransactionAsync(() =>
      database.execAsync(
        `${MIGRATIONS.slice(version).join('')} PRAGMA user_version = ${MIGRATIONS.length}`,
      ),
    )
  }
  return database
}

let opened: SQLiteDatabase | undefined
let lastTurn: Promise<unknown> = Promise.resolve()

// One connection serves all, so work takes turns: nothing strays into another's
// transaction, and a query sees every change that was asked for before it.
const inTurn = <Value>(
  work: (database: SQLiteDatabase) => Promise<Value>,
): Promise<Value> => {
  const turn = lastTurn.then(async () => work((opened ??= await open())))
  lastTurn = turn.catch(() => {})
  return turn
}

export const select = <Row>(...[sql, ...values]: Statement): Promise<Row[]> =>
  inTurn((database) => database.getAllAsync<Row>(sql, values))

/** Makes all of the changes, or throws and makes none. */
export const commit = (...statements: Statement[]): Promise<void> =>
  inTurn((database) => {
    const runAll = async (): Promise<void> => {
      for (const [sql, ...values] of statements) {
        await database.runAsync(sql, values)
      }
    }
    return statements.length > 1
      ? database.withTransactionAsync(runAll)
      : runAll()
  })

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
