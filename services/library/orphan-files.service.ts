import { randomUUID } from 'expo-crypto'

import type { StoredPath } from '@/@types/files'
import {
  findDocument,
  isFileRecorded,
} from '@/controllers/stores/documents.store'
import { forgetFile } from '@/services/documents/inspect-file.service'
import { fileStore } from '@/services/files/file-store.service'
import { eraseAnnotations } from '@/services/library/annotations.service'
import { select, type Statement } from '@/services/storage/database.service'
import {
  saveIndex,
  saveWithIndex,
} from '@/services/storage/index-backup.service'
import { recordTable } from '@/services/storage/key-value.service'

// A file is an orphan from before its first byte until a record points at it, and
// again from when that record goes. Only a file noted here is ever swept, so a
// lost or unreadable index costs no file.
interface OrphanFile {
  path: StoredPath
  /** The run of the app that noted it. */
  launch: string
  /** A document being deleted or duplicated, whose annotations share the file's fate. */
  documentId?: string | null
  /** What the user knows a file on its way in by. */
  name?: string | null
}

export const THIS_LAUNCH = randomUUID()

/** Format 1 kept the notes in MMKV. */
const oldNotes = recordTable<OrphanFile>('loose-file')

const saveNote = ({ path, launch, documentId }: OrphanFile): Promise<void> =>
  saveWithIndex(`orphan/${path}`, [
    `INSERT INTO orphanFiles (path, launch, documentId) VALUES (?, ?, ?)
     ON CONFLICT (path) DO UPDATE SET launch = excluded.launch, documentId = excluded.documentId`,
    path,
    launch,
    documentId ?? null,
  ])

const findNote = async (path: StoredPath): Promise<OrphanFile | undefined> =>
  (
    await select<OrphanFile>('SELECT * FROM orphanFiles WHERE path = ?', path)
  )[0]

export const readOrphanFiles = async (): Promise<OrphanFile[]> => {
  await saveIndex()
  for (const [key, note] of Object.entries(oldNotes.all())) {
    await saveNote(note)
    oldNotes.remove(key)
  }
  return select('SELECT * FROM orphanFiles ORDER BY rowid')
}

export const noteRemoval = (paths: StoredPath[]): Statement => [
  'DELETE FROM orphanFiles WHERE path IN (SELECT value FROM json_each(?))',
  JSON.stringify(paths),
]

export const markOrphan = (
  path: StoredPath,
  documentId?: string,
): Promise<void> => saveNote({ path, launch: THIS_LAUNCH, documentId })

/** Never fails: a note that stays does a recorded file no harm. */
export const markKept = (path: StoredPath): Promise<void> =>
  saveWithIndex(`orphan/${path}`, noteRemoval([path])).catch(() => {})

export const discardOrphanFile = async (
  path: StoredPath,
  documentId?: string,
): Promise<void> => {
  try {
    // The file outlasts the record that named it, unless SQLite needs its room even for that.
    await saveIndex().catch(() => {})
    await forgetFile(path)
    await fileStore.remove(path)
    const owner = documentId ?? (await findNote(path))?.documentId
    if (owner && !findDocument(owner)) await eraseAnnotations(owner)
    await markKept(path)
  } catch {
    // The note stays, so the next start tries again.
  }
}

/** Removes what a killed app or a closed tab left unfinished. */
export const sweepOrphanFiles = async (): Promise<void> => {
  for (const { path, launch } of await readOrphanFiles()) {
    // A sync may take a file up again while the sweep is at work.
    if (launch === THIS_LAUNCH || (await findNote(path))?.launch !== launch)
      continue
    await (isFileRecorded(path) ? markKept(path) : discardOrphanFile(path))
  }
}
