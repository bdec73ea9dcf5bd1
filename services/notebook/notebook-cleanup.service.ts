import type { StoredPath } from '@/@types/files'
import type { NotebookPage } from '@/@types/notebook'
import { findNotebook } from '@/controllers/stores/notebooks.store'
import { fileStore } from '@/services/files/file-store.service'
import { flushStrokes } from '@/services/ink/strokes.service'
import { commit, select } from '@/services/storage/database.service'
import {
  saveIndex,
  saveWithIndex,
} from '@/services/storage/index-backup.service'
import { recordTable } from '@/services/storage/key-value.service'

/** Format 1 kept these notes in MMKV. */
const oldNotes = recordTable<true>('unsettled-notebook')
const turns = new Map<string, Promise<unknown>>()

/**
 * A notebook spans three stores: its record, its pages' rows and its photos. It
 * is noted during a change that could leave rows or photos with no owner.
 */
export const markUnsettled = (id: string): Promise<void> =>
  saveWithIndex(`unsettled/${id}`, [
    'INSERT OR IGNORE INTO unsettledNotebooks VALUES (?)',
    id,
  ])

const markSettled = (id: string): Promise<void> =>
  saveWithIndex(`unsettled/${id}`, [
    'DELETE FROM unsettledNotebooks WHERE id = ?',
    id,
  ])

export const photoFolder = (id: string): StoredPath => `library/notebooks/${id}`

const removeRemains = async (id: string): Promise<void> => {
  await fileStore.remove(photoFolder(id))
  await flushStrokes()
  await commit(
    [
      'DELETE FROM strokes WHERE ownerId IN (SELECT id FROM notebookPages WHERE notebookId = ?)',
      id,
    ],
    ['DELETE FROM notebookPages WHERE notebookId = ?', id],
  )
}

const removeUnusedPhotos = async (id: string): Promise<void> => {
  const rows = await select<Pick<NotebookPage, 'imageUri'>>(
    'SELECT imageUri FROM notebookPages WHERE notebookId = ?',
    id,
  )
  const used = new Set(rows.map(({ imageUri }) => imageUri))
  for (const { path } of await fileStore.list(photoFolder(id)))
    if (!used.has(path)) await fileStore.remove(path)
}

const settle = async (id: string): Promise<void> => {
  try {
    await (findNotebook(id) ? removeUnusedPhotos(id) : removeRemains(id))
    await markSettled(id)
  } catch {
    // The note stays, so the next launch tries again.
  }
}

/** Clears up after the changes that a killed app left unfinished. */
export const sweepNotebooks = async (): Promise<void> => {
  await saveIndex()
  for (const id of Object.keys(oldNotes.all())) {
    await markUnsettled(id)
    oldNotes.remove(id)
  }
  const noted = await select<{ id: string }>(
    'SELECT id FROM unsettledNotebooks',
  )
  for (const { id } of noted) if (!turns.has(id)) turns.set(id, settle(id))
  await Promise.all(turns.values())
}

/** Runs a change after the notebook's earlier ones, then removes what has no owner. */
export const changeWithCleanup = <Value>(
  id: string,
  change: () => Promise<Value> | Value,
): Promise<Value> => {
  const turn = Promise.resolve(turns.get(id))
    .then(() => markUnsettled(id))
    .then(change)
    .finally(() => settle(id))
  turns.set(
    id,
    turn.catch(() => {}),
  )
  return turn
}
