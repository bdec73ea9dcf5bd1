export type NotebookKind = 'notebook' | 'whiteboard' | 'quicknote'
export type PaperSize = 'a4' | 'letter' | 'infinite'

export interface NotebookRecord {
  id: string
  folderId: string | null
  title: string
  coverId: string
  kind: NotebookKind
  paperSize: PaperSize
  /** Kept beside the pages' own rows, so that the Library needs no query. */
  pageCount: number
  createdAt: number
  modifiedAt: number
}
