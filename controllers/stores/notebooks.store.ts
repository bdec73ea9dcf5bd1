import type { NotebookRecord } from '@/@types/notebook'
import { createRecordStore } from '@/controllers/stores/records.store'

export const {
  useRecords: useNotebooksStore,
  useRecord: useNotebook,
  find: findNotebook,
  add: addNotebookRecord,
  save: saveNotebook,
  amend: amendNotebook,
  remove: removeNotebook,
} = createRecordStore<NotebookRecord>('notebook')
