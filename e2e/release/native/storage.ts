import { dependencies } from '@/package.json'

import { quietModule } from './quiet-module'

/** Nitro's proxy, whose MMKV keeps its values in a Map. */
export const installMmkv = (app, values) => {
  const typed = (type) => (key) =>
    typeof values.get(key) === type ? values.get(key) : undefined
  const mmkv = quietModule({
    set: (key, value) => void values.set(key, value),
    getBoolean: typed('boolean'),
    getNumber: typed('number'),
    getString: typed('string'),
    getAllKeys: () => [...values.keys()],
    contains: (key) => values.has(key),
    remove: (key) => values.delete(key),
  })
  app.NitroModulesProxy = quietModule({
    version: dependencies['react-native-nitro-modules'],
    createHybridObject: () => quietModule({ createMMKV: () => mmkv }),
  })
}

/** expo-sqlite's native module, on a better-sqlite3 database. */
export const sqliteModule = (database) => ({
  defaultDatabaseDirectory: '/SQLite',
  NativeDatabase: class {
    async initAsync() {}

    async execAsync(sql) {
      database.exec(sql)
    }

    async prepareAsync(statement, sql) {
      statement.prepared = database.prepare(sql)
    }
  },
  NativeStatement: class {
    rows = []

    /** The first row comes with the result, and `getAllAsync` has the rest. */
    async runAsync(_database, values) {
      const bound = Object.values(values)
      if (this.prepared.reader) {
        this.rows = this.prepared.raw().all(bound)
        return { changes: 0, firstRowValues: this.rows.shift() ?? [] }
      }
      const { changes, lastInsertRowid } = this.prepared.run(bound)
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] }
    }

    async getAllAsync() {
      return this.rows.splice(0)
    }

    async getColumnNamesAsync() {
      return this.prepared.columns().map(({ name }) => name)
    }

    async finalizeAsync() {}
  },
})
