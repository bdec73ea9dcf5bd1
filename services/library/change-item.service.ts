import type { LibraryItem } from '@/@types/library'
import { amendDocument } from '@/controllers/stores/documents.store'
import {
  amendFolder,
  useFoldersStore,
} from '@/controllers/stores/folders.store'
import { amendNotebook } from '@/controllers/stores/notebooks.store'
import { liesWithin } from '@/utils/library/folder-tree.helpers'

const AMEND = { document: amendDocument, notebook: amendNotebook }

/** Throws when the store is full. */
export const renameItem = (item: LibraryItem, title: string): void => {
  if (item.kind === 'folder') return amendFolder(item.id, { name: title })
  if (item.kind === 'notebook') return amendNotebook(item.id, { title })
  const firstTitle = item.record.firstTitle ?? item.record.title
  amendDocument(item.id, { title, firstTitle })
}

/** Throws when the store is full. */
export const moveItem = (
  { id, kind }: LibraryItem,
  folderId: string | null,
): void => {
  if (kind !== 'folder') return AMEND[kind](id, { folderId })
  if (liesWithin(useFoldersStore.getState(), folderId, id))
    throw new Error('A folder cannot move into itself')
  amendFolder(id, { parentId: folderId })
}
