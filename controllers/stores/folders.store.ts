import { randomUUID } from 'expo-crypto'

import type { FolderRecord } from '@/@types/library'
import { createRecordStore } from '@/controllers/stores/records.store'

const { save, ...store } = createRecordStore<FolderRecord>('folder')

export const {
  useRecords: useFoldersStore,
  find: findFolder,
  amend: amendFolder,
  remove: removeFolder,
} = store

/** Throws when the store is full. */
export const createFolder = (
  name: string,
  parentId: string | null,
): FolderRecord => {
  const folder = { id: randomUUID(), name, parentId, createdAt: Date.now() }
  save(folder)
  return folder
}
