import { randomUUID } from 'expo-crypto'

import type { StoredEntry, StoredPath } from '@/@types/files'
import {
  allDocuments,
  findDocument,
} from '@/controllers/stores/documents.store'
import { i18next } from '@/i18n'
import { fileStore } from '@/services/files/file-store.service'
import {
  documentOf,
  saveNewDocuments,
} from '@/services/library/add-document.service'
import { readOrphanFiles } from '@/services/library/orphan-files.service'
import { recordTable } from '@/services/storage/key-value.service'
import {
  documentIdOf,
  isDocumentPath,
} from '@/utils/library/library-path.helpers'

const recordedFiles = (): StoredPath[] =>
  allDocuments().map(({ fileUri }) => fileUri)

/** The files that neither a record nor a note names, the oldest first. */
const findStrays = async (): Promise<StoredEntry[]> => {
  // A file can be added or deleted meanwhile, so the records are read before and after.
  const before = recordedFiles()
  const files = await fileStore.list('library/')
  const orphans = (await readOrphanFiles()).map(({ path }) => path)
  const named = new Set([...before, ...orphans, ...recordedFiles()])
  return files
    .filter(({ path }) => isDocumentPath(path) && !named.has(path))
    .sort((a, b) => a.modifiedAt - b.modifiedAt)
}

/** Lists each stray file as a document, under the id that its annotations have. */
export const recoverStrayFiles = async (): Promise<void> => {
  const strays = await findStrays()
  if (strays.length === 0) return
  // In format 1, only its record tied a file to an id. What is left of that may still do.
  const damaged = Object.entries(recordTable('document').damaged())
  let number = 0
  for (const { path, sizeBytes } of strays) {
    // It is empty, or was discarded after the listing.
    if ((await fileStore.readAt(path, 0, 1)).length === 0) continue
    const id =
      damaged.find(([, text]) => text.includes(path))?.[0] ?? documentIdOf(path)
    const record = documentOf(
      { fileUri: path, sizeBytes, pageCount: null, isProtected: false },
      {
        id: findDocument(id) ? randomUUID() : id,
        title: i18next.t('library.recoveredDocument', { number: ++number }),
        source: 'import',
      },
    )
    await saveNewDocuments([record])
  }
}
