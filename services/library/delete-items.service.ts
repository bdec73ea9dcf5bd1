import type { DocumentRecord, LibraryItem } from '@/@types/library'
import {
  findDocument,
  removeDocument,
} from '@/controllers/stores/documents.store'
import { removeFolder } from '@/controllers/stores/folders.store'
import {
  discardOrphanFile,
  markOrphan,
} from '@/services/library/orphan-files.service'
import { deleteNotebook } from '@/services/notebook/notebooks.service'
import { forgetReading } from '@/services/reader/reading.service'

const discardFiles = async (documents: DocumentRecord[]): Promise<void> => {
  for (const { id, fileUri } of documents) await discardOrphanFile(fileUri, id)
}

/**
 * The items leave the Library at once, and their files, annotations and caches
 * follow. A crash leaves each item whole, or else noted for the next start's sweep.
 */
export const deleteItems = async (items: LibraryItem[]): Promise<void> => {
  const idsOf = (kind: LibraryItem['kind']): string[] =>
    items.filter((item) => item.kind === kind).map(({ id }) => id)
  const documents = idsOf('document').flatMap((id) => findDocument(id) ?? [])

  // With no await in between, the notes and the removals share one transaction.
  // Deleting is how a full disk gets room, so it goes on if that fails.
  for (const { id, fileUri } of documents)
    markOrphan(fileUri, id).catch(() => {})
  for (const { id } of items) forgetReading(id)
  removeDocument(...idsOf('document'))
  const notebooksGone = idsOf('notebook').map((id) => deleteNotebook(id))
  removeFolder(...idsOf('folder'))
  await Promise.all([...notebooksGone, discardFiles(documents)])
}
