// expo-sqlite's async interface over a real SQLite in memory.
import Database from 'better-sqlite3'

/** `sqlite.database` is for a test to look into, or to replace before first use. */
export const sqlite = { database: new Database(':memory:') }

// As in expo-sqlite's `normalizeParams`, booleans are stored as numbers.
const bound = (values = []) =>
  values.map((value) => (typeof value === 'boolean' ? Number(value) : value))

export const openDatabaseAsync = async () => ({
  execAsync: async (sql) => void sqlite.database.exec(sql),
  runAsync: async (sql, values) =>
    sqlite.database.prepare(sql).run(...bound(values)),
  getAllAsync: async (sql, values) =>
    Array.from(sqlite.database.prepare(sql).all(...bound(values)), (row) => ({
      ...row,
    })),
  withTransactionAsync: async (task) => {
    try {
      sqlite.database.exec('BEGIN')
      await task()
      sqlite.database.exec('COMMIT')
    } catch (error) {
      sqlite.database.exec('ROLLBACK')
      throw error
    }
  },
})
