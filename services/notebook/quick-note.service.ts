import type { CoverId, NotebookRecord } from '@/@types/notebook'
import { COVERS } from '@/constants/notebook'
import {
  amendNotebook,
  useNotebooksStore,
} from '@/controllers/stores/notebooks.store'
import { readStrokes } from '@/services/ink/strokes.service'
import {
  datedNotebook,
  hasDatedTitle,
} from '@/services/notebook/dated-notebook.service'
import { readPages } from '@/services/notebook/notebook-pages.service'
import { createNotebook } from '@/services/notebook/notebooks.service'
import { inkSheetOf } from '@/utils/notebook/notebook-page.helpers'

const TEMPLATE = 'lined'
const COVER_IDS = Object.keys(COVERS) as CoverId[]

const coverAfter = ({ coverId }: NotebookRecord): CoverId =>
  COVER_IDS[(COVER_IDS.indexOf(coverId) + 1) % COVER_IDS.length]

const isUnused = async (note: NotebookRecord): Promise<boolean> => {
  if (note.pageCount !== 1 || !hasDatedTitle('quickNote', note)) return false
  const [page] = await readPages(note.id)
  if (page?.template !== TEMPLATE) return false
  return (await readStrokes(inkSheetOf(page))).length === 0
}

/**
 * Gives the id of an empty note. The folder's last one serves again if it was
 * left empty, so empty notes do not pile up and nothing is deleted unasked.
 */
export const startQuickNote = async (
  folderId: string | null,
): Promise<string> => {
  const notebooks = Object.values(useNotebooksStore.getState())
  const last = notebooks
    .filter((one) => one.kind === 'quicknote' && one.folderId === folderId)
    .sort((one, other) => one.createdAt - other.createdAt)
    .at(-1)
  if (last && (await isUnused(last))) {
    const others = notebooks.filter((one) => one !== last)
    const { title } = datedNotebook('quickNote', folderId, others)
    const now = Date.now()
    amendNotebook(last.id, { title, createdAt: now, modifiedAt: now })
    return last.id
  }
  const details = datedNotebook('quickNote', folderId)
  const coverId = last ? coverAfter(last) : details.coverId
  return createNotebook({ ...details, coverId }, TEMPLATE)
}
