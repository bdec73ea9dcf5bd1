import { create } from 'zustand'

import type { StoredPath } from '@/@types/files'
import type { DocumentRecord } from '@/@types/library'
import { recordTable } from '@/services/storage/key-value.service'

interface DocumentsState {
  documents: Record<string, DocumentRecord>
}

const table = recordTable<DocumentRecord>('document')

export const useDocumentsStore = create<DocumentsState>(() => ({
  documents: table.all(),
}))

export const findDocument = (id: string): DocumentRecord | undefined =>
  useDocumentsStore.getState().documents[id]

export const saveDocument = (record: DocumentRecord): void => {
  table.put(record.id, record)
  useDocumentsStore.setState(({ documents }) => ({
    documents: { ...documents, [record.id]: record },
  }))
}

/** Does nothing where the document has been deleted meanwhile. */
export const amendDocument = (
  id: string,
  change: Partial<DocumentRecord>,
): void => {
  const record = findDocument(id)
  if (record) saveDocument({ ...record, ...change })
}

/** Reads the stored index, which another browser tab may have added to. */
export const isFileRecorded = (path: StoredPath): boolean =>
  Object.values(table.all()).some(({ fileUri }) => fileUri === path)

export const useDocument = (id: string): DocumentRecord | undefined =>
  useDocumentsStore(({ documents }) => documents[id])
