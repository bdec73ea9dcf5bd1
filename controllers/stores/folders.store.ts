import { randomUUID } from 'expo-crypto'

import type { FolderRecord } from '@/@types/library'
import { createRecordStore } from '@/controllers/stores/records.store'

export const {
  useRecords: useFoldersStore,
  find: findFolder,
  save: saveFolder,
  amend: amendFolder,
  remove: removeFolder,
} = createRecordStore<FolderRecord>('folder')

/** Throws when the store is full. */
export const createFolder = (
  name: string,
  parentId: string | null,
  id: string = randomUUID(),
): FolderRecord => {
  const folder = { id, name, parentId, createdAt: Date.now() }
  saveFolder(folder)
  return folder
}
