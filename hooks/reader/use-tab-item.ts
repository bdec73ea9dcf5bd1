import type { DocumentRecord } from '@/@types/library'
import type { NotebookRecord } from '@/@types/notebook'
import type { Tab } from '@/@types/pane'
import { useDocument } from '@/controllers/stores/documents.store'
import { useNotebook } from '@/controllers/stores/notebooks.store'

interface TabItem {
  document?: DocumentRecord
  notebook?: NotebookRecord
  title: string
}

export const useTabItem = ({ itemId }: Tab): TabItem => {
  const document = useDocument(itemId)
  const notebook = useNotebook(itemId)
  return { document, notebook, title: (document ?? notebook)?.title ?? '' }
}
