import type { StoredPath } from '@/@types/files'
import type { DocumentRecord } from '@/@types/library'
import { createRecordStore } from '@/controllers/stores/records.store'

export const {
  useRecords: useDocumentsStore,
  useRecord: useDocument,
  find: findDocument,
  addAll: addDocumentRecords,
  save: saveDocument,
  amend: amendDocument,
  remove: removeDocument,
} = createRecordStore<DocumentRecord>('document')

export const allDocuments = (): DocumentRecord[] =>
  Object.values(useDocumentsStore.getState())

export const isFileRecorded = (path: StoredPath): boolean =>
  allDocuments().some(({ fileUri }) => fileUri === path)
