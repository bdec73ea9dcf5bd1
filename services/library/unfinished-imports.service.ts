import { randomUUID } from 'expo-crypto'

import type { StoredPath } from '@/@types/files'
import { allDocuments } from '@/controllers/stores/documents.store'
import { startImportJob } from '@/controllers/stores/imports.store'
import { fileStore } from '@/services/files/file-store.service'
import {
  noteRemoval,
  readOrphanFiles,
  THIS_LAUNCH,
} from '@/services/library/orphan-files.service'
import { commit } from '@/services/storage/database.service'
import { refuse } from '@/utils/common/outcome.helpers'

const expected: { path: StoredPath; name?: string }[] = []
let saving: Promise<void>

const saveExpected = (): Promise<void> =>
  commit([
    `INSERT INTO orphanFiles (path, launch, name)
     SELECT value ->> 'path', ?, value ->> 'name' FROM json_each(?)`,
    THIS_LAUNCH,
    JSON.stringify(expected.splice(0)),
  ])

/**
 * A fresh path, noted as an orphan. If a file with a name never arrives, the next
 * start says so. Paths that are asked for together share one transaction.
 */
export const reservePath = async (name?: string): Promise<StoredPath> => {
  const path: StoredPath = `library/${randomUUID()}.pdf`
  if (expected.push({ path, name }) === 1)
    saving = Promise.resolve().then(saveExpected)
  await saving
  return path
}

/** Lists, once, the files that were on their way in when the app was last closed. */
export const reportUnfinishedImports = async (): Promise<void> => {
  const notes = (await readOrphanFiles()).filter(
    ({ launch, name }) => launch !== THIS_LAUNCH && name,
  )
  if (notes.length === 0) return
  const recorded = new Set(allDocuments().map(({ fileUri }) => fileUri))
  const begun = new Set(
    (await fileStore.list('library/')).map(({ path }) => path),
  )
  // The sweep takes notes one by one, and thousands may have nothing to sweep.
  const bare = notes.filter((note) => !begun.has(note.path) && !note.documentId)
  await commit(noteRemoval(bare.map(({ path }) => path)), [
    'UPDATE orphanFiles SET name = NULL WHERE launch != ?',
    THIS_LAUNCH,
  ])
  for (const { path, name } of notes)
    if (name && !recorded.has(path))
      startImportJob(name, null).settle(refuse('interrupted'))
}
