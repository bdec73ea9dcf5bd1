import { randomUUID } from 'expo-crypto'

import type { NotebookPage, PaperSize, Template } from '@/@types/notebook'
import { PAPERS } from '@/constants/notebook'
import { showPages } from '@/controllers/stores/notebook-pages.store'
import {
  amendNotebook,
  findNotebook,
} from '@/controllers/stores/notebooks.store'
import { forgetSheet } from '@/services/ink/shown-ink.service'
import { flushStrokes } from '@/services/ink/strokes.service'
import { changeWithCleanup } from '@/services/notebook/notebook-cleanup.service'
import {
  commit,
  select,
  type Statement,
  upsert,
} from '@/services/storage/database.service'

// Places count from 0 without gaps. Each change works them out in its own
// transaction, so quick taps cannot act on an order that is out of date.
const PLACE_OF = '(SELECT place FROM notebookPages WHERE id = ?)'
const COUNT_IN = '(SELECT count(*) FROM notebookPages WHERE notebookId = ?)'

const closeGap = (notebookId: string, pageId: string): Statement => [
  `UPDATE notebookPages SET place = place - 1 WHERE notebookId = ? AND place > ${PLACE_OF}`,
  notebookId,
  pageId,
]

const openGap = (notebookId: string, place: number, by: number): Statement => [
  'UPDATE notebookPages SET place = place + ? WHERE notebookId = ? AND place >= ?',
  by,
  notebookId,
  place,
]

/** A place past the end is the last one. */
const putAt = (
  notebookId: string,
  pageId: string,
  place: number,
): Statement => [
  `UPDATE notebookPages SET place = min(?, ${COUNT_IN} - 1) WHERE id = ?`,
  place,
  notebookId,
  pageId,
]

const END = 2 ** 30

export const templatePage = (
  template: Template,
  paperSize: PaperSize,
): NotebookPage => ({
  id: randomUUID(),
  template,
  imageUri: null,
  ...PAPERS[paperSize],
})

export const readPages = (notebookId: string): Promise<NotebookPage[]> =>
  select<NotebookPage>(
    'SELECT id, template, imageUri, width, height FROM notebookPages WHERE notebookId = ? ORDER BY place',
    notebookId,
  )

/** Brings the pages to the screens, and their number to the Library. */
export const loadPages = async (notebookId: string): Promise<void> => {
  const pages = await readPages(notebookId)
  showPages(notebookId, pages)
  if (findNotebook(notebookId)?.pageCount !== pages.length)
    amendNotebook(notebookId, { pageCount: pages.length })
}

export const markModified = (notebookId: string): void =>
  amendNotebook(notebookId, { modifiedAt: Date.now() })

const edit = async (
  notebookId: string,
  ...statements: Statement[]
): Promise<void> => {
  await commit(...statements)
  await loadPages(notebookId)
  markModified(notebookId)
}

export const pageRow = (
  notebookId: string,
  page: NotebookPage,
  place: number,
): Statement => upsert('notebookPages', { ...page, notebookId, place })

export const insertPages = (
  notebookId: string,
  pages: NotebookPage[],
  place = END,
): Promise<void> =>
  edit(
    notebookId,
    openGap(notebookId, place, pages.length),
    ...pages.flatMap((page, index) => [
      pageRow(notebookId, page, END),
      putAt(notebookId, page.id, place + index),
    ]),
  )

export const movePage = (
  notebookId: string,
  pageId: string,
  place: number,
): Promise<void> =>
  edit(
    notebookId,
    closeGap(notebookId, pageId),
    openGap(notebookId, place, 1),
    putAt(notebookId, pageId, place),
  )

/** Deletes a page with its ink and its photo. */
export const deletePage = (notebookId: string, pageId: string): Promise<void> =>
  changeWithCleanup(notebookId, async () => {
    await flushStrokes()
    await edit(
      notebookId,
      closeGap(notebookId, pageId),
      ['DELETE FROM notebookPages WHERE id = ?', pageId],
      ['DELETE FROM strokes WHERE ownerId = ?', pageId],
    )
    forgetSheet({ ownerId: pageId, pageIndex: 0 })
  })
