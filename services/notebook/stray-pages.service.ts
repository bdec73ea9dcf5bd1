import type { NotebookPage, PaperSize } from '@/@types/notebook'
import { PAPERS, RULINGS } from '@/constants/notebook'
import {
  addNotebookRecord,
  findNotebook,
  useNotebooksStore,
} from '@/controllers/stores/notebooks.store'
import { i18next } from '@/i18n'
import { readPages } from '@/services/notebook/notebook-pages.service'
import { select } from '@/services/storage/database.service'

/** A whiteboard is stored like one Letter page. In doubt it is a whiteboard, which hides no ink. */
const paperOf = ([first, ...rest]: NotebookPage[]): PaperSize => {
  if (first.width !== PAPERS.letter.width) return 'a4'
  const isRuled = RULINGS.some((ruling) => ruling === first.template)
  return isRuled && !first.imageUri && rest.length === 0 ? 'infinite' : 'letter'
}

/** Gives pages whose notebook has no record a new one, under the old id. */
export const recoverStrayPages = async (): Promise<void> => {
  // A notebook can be added or deleted meanwhile, so the records are read before and after.
  const before = useNotebooksStore.getState()
  const owners = await select<{ id: string }>(
    'SELECT notebookId AS id FROM notebookPages EXCEPT SELECT id FROM unsettledNotebooks',
  )
  const strays = owners.filter(({ id }) => !before[id] && !findNotebook(id))
  for (const [index, { id }] of strays.entries()) {
    const pages = await readPages(id)
    const paperSize = paperOf(pages)
    const now = Date.now()
    await addNotebookRecord({
      id,
      folderId: null,
      title: i18next.t('library.recoveredNotebook', { number: index + 1 }),
      coverId: 'grey',
      kind: paperSize === 'infinite' ? 'whiteboard' : 'notebook',
      paperSize,
      pageCount: pages.length,
      createdAt: now,
      modifiedAt: now,
    })
  }
}
