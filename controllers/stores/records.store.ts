import { create, type StoreApi, type UseBoundStore } from 'zustand'

import { recordTable } from '@/services/storage/key-value.service'

interface RecordStore<Row> {
  useRecords: UseBoundStore<StoreApi<Record<string, Row>>>
  find: (id: string) => Row | undefined
  /** Throws when the store is full, and then changes nothing. */
  save: (row: Row) => void
  /** Does nothing where the record has been deleted meanwhile. */
  amend: (id: string, change: Partial<Row>) => void
  remove: (...ids: string[]) => void
}

/** Records of one kind by id, in memory for the screens and in MMKV for good. */
export const createRecordStore = <Row extends { id: string }>(
  kind: string,
): RecordStore<Row> => {
  const table = recordTable<Row>(kind)
  const useRecords = create(table.all)
  const find = (id: string): Row | undefined => useRecords.getState()[id]
  const save = (row: Row): void => {
    table.put(row.id, row)
    useRecords.setState({ [row.id]: row })
  }
  return {
    useRecords,
    find,
    save,
    amend: (id, change) => {
      const row = find(id)
      if (row) save({ ...row, ...change })
    },
    remove: (...ids) => {
      const rest = { ...useRecords.getState() }
      for (const id of ids) {
        table.remove(id)
        delete rest[id]
      }
      useRecords.setState(rest, true)
    },
  }
}
