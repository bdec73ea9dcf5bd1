import type { StoredPath } from '@/@types/files'
import type { DocumentRecord } from '@/@types/library'
import { createRecordStore } from '@/controllers/stores/records.store'
import { recordTable } from '@/services/storage/key-value.service'

const KIND = 'document'

export const {
  useRecords: useDocumentsStore,
  find: findDocument,
  save: saveDocument,
  amend: amendDocument,
  remove: removeDocument,
} = createRecordStore<DocumentRecord>(KIND)

export const allDocuments = (): DocumentRecord[] =>
  Object.values(useDocumentsStore.getState())

export const useDocument = (id: string): DocumentRecord | undefined =>
  useDocumentsStore((documents) => documents[id])

/** Reads the stored index, which a browser tab may have added to while this one waited. */
export const isFileRecorded = (path: StoredPath): boolean =>
  Object.values(recordTable<DocumentRecord>(KIND).all()).some(
    ({ fileUri }) => fileUri === path,
  )
