import { randomUUID } from 'expo-crypto'

import type { StoredPath } from '@/@types/files'
import type { NotebookDetails, NotebookPage, Template } from '@/@types/notebook'
import {
  addNotebookRecord,
  findNotebook,
  removeNotebook,
} from '@/controllers/stores/notebooks.store'
import { fileStore } from '@/services/files/file-store.service'
import { flushStrokes } from '@/services/ink/strokes.service'
import {
  changeWithCleanup,
  markUnsettled,
  photoFolder,
} from '@/services/notebook/notebook-cleanup.service'
import {
  pageRow,
  readPages,
  templatePage,
} from '@/services/notebook/notebook-pages.service'
import { commit, type Statement } from '@/services/storage/database.service'
import { childPath, UNWATCHED } from '@/utils/files/stored-file.helpers'

/** The record comes last, so the Library never shows half a notebook. */
export const recordNotebook = async (
  id: string,
  details: NotebookDetails,
  pages: NotebookPage[],
  ink: Statement[] = [],
): Promise<string> => {
  await commit(...pages.map((page, place) => pageRow(id, page, place)), ...ink)
  const now = Date.now()
  await addNotebookRecord({
    ...details,
    id,
    pageCount: pages.length,
    createdAt: now,
    modifiedAt: now,
  })
  fileStore.askToKeep()
  return id
}

/** Makes a notebook of one page and returns its id, or throws and makes nothing. */
export const createNotebook = (
  details: NotebookDetails,
  template: Template,
): Promise<string> => {
  const id = randomUUID()
  return changeWithCleanup(id, () =>
    recordNotebook(id, details, [templatePage(template, details.paperSize)]),
  )
}

/** Its pages, ink and photos go with its record. */
export const deleteNotebook = (id: string): Promise<void> => {
  // The note and the removal share one transaction.
  markUnsettled(id).catch(() => {})
  removeNotebook(id)
  return changeWithCleanup(id, () => undefined)
}

const copyPhoto = async (
  from: StoredPath,
  notebookId: string,
): Promise<StoredPath> => {
  const name = from.slice(from.lastIndexOf('/') + 1)
  const to = childPath(photoFolder(notebookId), name)
  await fileStore.copyOf(from)(to, UNWATCHED)
  return to
}

const copyInk = (from: NotebookPage, to: NotebookPage): Statement => [
  `INSERT INTO strokes (id, ownerId, pageIndex, tool, colorHex, widthMm, points, createdAt)
   SELECT lower(hex(randomblob(16))), ?, pageIndex, tool, colorHex, widthMm, points, createdAt
   FROM strokes WHERE ownerId = ? ORDER BY rowid`,
  to.id,
  from.id,
]

/** Copies the pages, ink and photos, or throws and copies nothing. */
export const duplicateNotebook = async (
  id: string,
  change: Pick<NotebookDetails, 'title' | 'folderId'>,
): Promise<void> => {
  const copyId = randomUUID()
  const copy = async (): Promise<void> => {
    const record = findNotebook(id)
    if (!record) return
    if (!(await flushStrokes())) throw new Error('Some ink is not saved yet')
    const pages = await readPages(id)
    const copies: NotebookPage[] = []
    for (const page of pages) {
      const imageUri = page.imageUri && (await copyPhoto(page.imageUri, copyId))
      copies.push({ ...page, id: randomUUID(), imageUri })
    }
    const ink = pages.map((page, index) => copyInk(page, copies[index]))
    await recordNotebook(copyId, { ...record, ...change }, copies, ink)
  }
  // It takes the original's turn too, so that a deletion waits for the copy.
  await changeWithCleanup(id, () => changeWithCleanup(copyId, copy))
}
