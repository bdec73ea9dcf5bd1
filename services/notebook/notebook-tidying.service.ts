import type { StoredPath } from '@/@types/files'
import type { NotebookPage } from '@/@types/notebook'
import { findNotebook } from '@/controllers/stores/notebooks.store'
import { fileStore } from '@/services/files/file-store.service'
import { flushStrokes } from '@/services/ink/strokes.service'
import { commit, select } from '@/services/storage/database.service'
import { recordTable } from '@/services/storage/key-value.service'

// A notebook spans three stores: its record, its pages' rows and its photos. It
// is noted here during a change that could leave rows or photos with no owner.
const unsettled = recordTable<true>('unsettled-notebook')
const turns = new Map<string, Promise<unknown>>()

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
    unsettled.remove(id)
  } catch {
    // The note stays, so the next launch tries again.
  }
}

/** Clears up after the changes that a killed app left unfinished. */
export const sweepNotebooks = async (): Promise<void> => {
  for (const id of Object.keys(unsettled.all()))
    if (!turns.has(id)) turns.set(id, settle(id))
  await Promise.all(turns.values())
}

/** Runs a change after the notebook's earlier ones, then removes what has no owner. */
export const changeTidily = <Value>(
  id: string,
  change: () => Promise<Value> | Value,
): Promise<Value> => {
  const turn = Promise.resolve(turns.get(id))
    .then(() => {
      unsettled.put(id, true)
      return change()
    })
    .finally(() => settle(id))
  turns.set(
    id,
    turn.catch(() => {}),
  )
  return turn
}
