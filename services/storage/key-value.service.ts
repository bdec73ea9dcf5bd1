import { createMMKV } from 'react-native-mmkv'
import { createJSONStorage, type PersistStorage } from 'zustand/middleware'

/** The layout of MMKV's keys and records. A change needs a migration. */
export const KEY_VALUE_FORMAT = 1

const mmkv = createMMKV()
if (!mmkv.contains('format')) mmkv.set('format', KEY_VALUE_FORMAT)

export interface RecordTable<Row> {
  all: () => Record<string, Row>
  get: (id: string) => Row | undefined
  /** Throws when the store is full. */
  put: (id: string, row: Row) => void
  remove: (id: string) => void
}

/** Records of one kind, a key for each, so that saving one never rewrites the rest. */
export const recordTable = <Row>(kind: string): RecordTable<Row> => {
  const prefix = `${kind}/`
  const get = (id: string): Row | undefined => {
    const json = mmkv.getString(prefix + id)
    return json === undefined ? undefined : (JSON.parse(json) as Row)
  }
  return {
    get,
    all: () =>
      Object.fromEntries(
        mmkv
          .getAllKeys()
          .filter((key) => key.startsWith(prefix))
          .map((key) => key.slice(prefix.length))
          .map((id) => [id, get(id) as Row]),
      ),
    put: (id, row) => mmkv.set(prefix + id, JSON.stringify(row)),
    remove: (id) => void mmkv.remove(prefix + id),
  }
}

/** Where zustand's `persist` keeps a small store, under `store/<name>`. */
export const storeBacking = <State>(): PersistStorage<State> | undefined =>
  createJSONStorage<State>(() => ({
    getItem: (name) => mmkv.getString(`store/${name}`) ?? null,
    setItem: (name, json) => mmkv.set(`store/${name}`, json),
    removeItem: (name) => void mmkv.remove(`store/${name}`),
  }))
