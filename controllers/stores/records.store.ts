import { useSyncExternalStore } from 'react'
import { create, type StoreApi, type UseBoundStore } from 'zustand'

import type { Statement } from '@/services/storage/database.service'
import {
  type Indexed,
  indexTable,
} from '@/services/storage/index-table.service'
import type { RecordKind } from '@/services/storage/record-shapes'

interface RecordStore<Row> {
  useRecords: UseBoundStore<StoreApi<Record<string, Row>>>
  useRecord: (id: string) => Row | undefined
  find: (id: string) => Row | undefined
  /** Shows a record once it would outlast a kill, or throws and adds nothing. */
  add: (row: Row, ...alongside: Statement[]) => Promise<void>
  addAll: (rows: Row[], ...alongside: Statement[]) => Promise<void>
  /** Shows it at once. Throws when the store is full, and then changes nothing. */
  save: (row: Row) => void
  /** Does nothing where the record has been deleted meanwhile. */
  amend: (id: string, change: Partial<Row>) => void
  remove: (...ids: string[]) => void
}

/** Records of one kind by id, in memory for the screens and in the index for good. */
export const createRecordStore = <Row extends Indexed>(
  kind: RecordKind,
): RecordStore<Row> => {
  // Until someone asks for all, records are read one by one: a resumed reader
  // needs only its own, however large the Library is.
  let readSingly: Record<string, Row> | null = {}

  const useRecords = create<Record<string, Row>>((_set, get, store) => {
    store.getState = () => {
      if (readSingly) Object.assign(get(), table.all(), readSingly)
      readSingly = null
      return get()
    }
    return {}
  })

  const table = indexTable<Row>(kind, {
    all: useRecords.getState,
    show: (changes) => {
      const records = { ...useRecords.getState() }
      for (const [id, row] of changes) {
        if (row) records[id] = row
        else delete records[id]
      }
      useRecords.setState(records, true)
    },
  })

  const find = (id: string): Row | undefined => {
    if (!readSingly) return useRecords.getState()[id]
    const row = readSingly[id] ?? table.get(id)
    if (row) readSingly[id] = row
    return row
  }

  return {
    useRecords,
    useRecord: (id) =>
      useSyncExternalStore(useRecords.subscribe, () => find(id)),
    find,
    add: (row, ...alongside) => table.add([row], ...alongside),
    addAll: table.add,
    save: (row) => table.change([row.id], () => row),
    amend: (id, change) => {
      if (find(id)) table.change([id], (row) => row && { ...row, ...change })
    },
    remove: (...ids) => table.change(ids, () => null),
  }
}
