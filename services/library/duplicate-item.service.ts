import type { DocumentRecord, LibraryItem } from '@/@types/library'
import { findDocument } from '@/controllers/stores/documents.store'
import { createFolder } from '@/controllers/stores/folders.store'
import { fileStore } from '@/services/files/file-store.service'
import { copyAnnotations } from '@/services/library/annotations.service'
import { queueImport } from '@/services/library/import-queue.service'
import { markOrphan } from '@/services/library/orphan-files.service'
import { duplicateNotebook } from '@/services/notebook/notebooks.service'
import { succeed } from '@/utils/common/outcome.helpers'
import { documentIdOf } from '@/utils/library/library-path.helpers'

/** The record comes last, and has none of the original's ties to a sync server. */
const duplicateDocument = (
  listed: DocumentRecord,
  { title, folderId }: LibraryItem,
): Promise<DocumentRecord | undefined> => {
  let original = listed
  return queueImport({
    name: title,
    totalBytes: listed.sizeBytes,
    details: { title, folderId, source: 'import' },
    isCopy: true,
    source: async (path, transfer) => {
      // It may have been deleted or synced while the copy waited.
      const current = findDocument(listed.id)
      if (!current) throw new Error('The original is gone')
      original = current
      const id = documentIdOf(path)
      await markOrphan(path, id)
      await copyAnnotations(original.id, id)
      return fileStore.copyOf(original.fileUri)(path, transfer)
    },
    check: async (file) => {
      const { pageCount, isProtected } = original
      return succeed({ ...file, pageCount, isProtected })
    },
  })
}

/**
 * Makes a copy with the title and in the folder that `item` gives. A folder's
 * contents are looked up in `items`. It returns false where a document did not
 * arrive, which the Library's list of imports explains, and throws on other failures.
 */
export const duplicateItem = async (
  item: LibraryItem,
  items: LibraryItem[],
): Promise<boolean> => {
  const { id, title, folderId } = item
  if (item.kind === 'document')
    return duplicateDocument(item.record, item).then(Boolean)
  if (item.kind === 'notebook')
    return duplicateNotebook(id, { title, folderId }).then(() => true)

  const copy = createFolder(title, folderId)
  const copied = items
    .filter((inner) => inner.folderId === id)
    .sort((a, b) => a.modifiedAt - b.modifiedAt)
    .map((inner) => duplicateItem({ ...inner, folderId: copy.id }, items))
  return (await Promise.all(copied)).every(Boolean)
}
