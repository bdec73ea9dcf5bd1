import { createMMKV } from 'react-native-mmkv'
import { is } from 'valibot'
import type { PersistStorage, StorageValue } from 'zustand/middleware'

import { useStorageStore } from '@/controllers/stores/storage.store'
import {
  parseAs,
  RECORD_SHAPES,
  type RecordKind,
  STORE_SHAPES,
  STORE_WRAPPER,
} from '@/services/storage/record-shapes'
import { FORMAT } from '@/services/storage/schema'

// The id is MMKV's own default. Without the strategy, one bad checksum discards every key.
const mmkv = createMMKV({
  id: 'mmkv.default',
  recoveryStrategy: 'recover-on-error',
})

const readStore = (name: string): StorageValue<object> | undefined =>
  parseAs(STORE_WRAPPER, mmkv.getString(`store/${name}`))

// Damaged bytes can read as any number, but hardly as a whole one.
const storedFormat = mmkv.getNumber('format') ?? 0
useStorageStore.setState({
  isNewer:
    (Number.isSafeInteger(storedFormat) && storedFormat > FORMAT) ||
    Object.entries(STORE_SHAPES).some(
      ([name, { version }]) => (readStore(name)?.version ?? 0) > version,
    ),
})

const write = (key: string, value: unknown): void => {
  if (!useStorageStore.getState().isNewer) mmkv.set(key, JSON.stringify(value))
}

const erase = (key: string): void => {
  if (!useStorageStore.getState().isNewer) mmkv.remove(key)
}

/** Lets an older release tell at once, before it has opened SQLite, that it must not write. */
export const noteFormat = (): void => {
  try {
    if (storedFormat !== FORMAT) mmkv.set('format', FORMAT)
  } catch {
    // SQLite has the number too, and a full store must still open.
  }
}

export interface RecordTable<Row> {
  all: () => Record<string, Row>
  get: (id: string) => Row | undefined
  /** Throws when the store is full. */
  put: (id: string, row: Row) => void
  remove: (id: string) => void
  /** By id, the text of each record that `all` leaves out. */
  damaged: () => Record<string, string>
}

/**
 * Records of one kind, a key for each, so that saving one never rewrites the
 * rest. A damaged record reads as a missing one.
 */
export const recordTable = <Row>(kind: RecordKind): RecordTable<Row> => {
  const prefix = `${kind}/`
  const get = (id: string): Row | undefined =>
    parseAs(RECORD_SHAPES[kind], mmkv.getString(prefix + id))
  const collect = <Value>(
    read: (id: string) => Value | undefined,
  ): Record<string, Value> => {
    const found: Record<string, Value> = {}
    for (const key of mmkv.getAllKeys()) {
      if (!key.startsWith(prefix)) continue
      const id = key.slice(prefix.length)
      const value = read(id)
      if (value !== undefined) found[id] = value
    }
    return found
  }
  return {
    get,
    all: () => collect(get),
    put: (id, row) => write(prefix + id, row),
    remove: (id) => erase(prefix + id),
    damaged: () =>
      collect((id) => (get(id) ? undefined : mmkv.getString(prefix + id))),
  }
}

/** Where zustand's `persist` keeps a small store. A damaged field takes its default. */
export const storeBacking = <State>(): PersistStorage<State> => ({
  getItem: (name) => {
    const { version, fields } = STORE_SHAPES[name]
    const stored = readStore(name)
    if (!stored || (stored.version ?? 0) > version) return null
    // An earlier version has other fields, which are its `migrate`'s concern.
    if (stored.version !== version) return stored as StorageValue<State>
    const sound = Object.entries(stored.state).filter(
      ([field, value]) => !fields[field] || is(fields[field], value),
    )
    return { version, state: Object.fromEntries(sound) as State }
  },
  setItem: (name, value) => write(`store/${name}`, value),
  removeItem: (name) => erase(`store/${name}`),
})
