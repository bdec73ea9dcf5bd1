import type { FileSource, Transfer } from '@/@types/files'
import type {
  DocumentRecord,
  ImportProblem,
  LibraryItem,
} from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import { findDocument } from '@/controllers/stores/documents.store'
import { createFolder } from '@/controllers/stores/folders.store'
import { fileStore } from '@/services/files/file-store.service'
import { recordDocument } from '@/services/library/add-document.service'
import { copyAnnotations } from '@/services/library/annotations.service'
import { queueImport } from '@/services/library/import-queue.service'
import { markOrphan } from '@/services/library/orphan-files.service'
import { receiveFile } from '@/services/library/receive-file.service'
import { duplicateNotebook } from '@/services/notebook/notebooks.service'
import { refuse } from '@/utils/common/outcome.helpers'
import { documentIdOf } from '@/utils/library/library-path.helpers'

/** The record comes last, and has none of the original's ties to a sync server. */
const duplicateDocument = async (
  { id: originalId, title, folderId }: LibraryItem,
  transfer: Transfer,
): Promise<Outcome<DocumentRecord, ImportProblem>> => {
  const original = findDocument(originalId)
  if (!original) return refuse('copyFailed')
  const withAnnotations: FileSource = async (path) => {
    const id = documentIdOf(path)
    await markOrphan(path, id)
    await copyAnnotations(originalId, id)
    return fileStore.copyOf(original.fileUri)(path, transfer)
  }
  const received = await receiveFile(withAnnotations, transfer, {
    isCopy: true,
  })
  if (!received.ok) return received
  const { pageCount, isProtected } = original
  return recordDocument(
    { ...received.value, pageCount, isProtected },
    { title, folderId, source: 'import' },
  )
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
    return queueImport(title, item.record.sizeBytes, (transfer) =>
      duplicateDocument(item, transfer),
    )
  if (item.kind === 'notebook')
    return duplicateNotebook(id, { title, folderId }).then(() => true)

  const copy = createFolder(title, folderId)
  const copied = items
    .filter((inner) => inner.folderId === id)
    .sort((a, b) => a.modifiedAt - b.modifiedAt)
    .map((inner) => duplicateItem({ ...inner, folderId: copy.id }, items))
  return (await Promise.all(copied)).every(Boolean)
}
