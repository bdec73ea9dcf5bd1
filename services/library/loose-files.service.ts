import { randomUUID } from 'expo-crypto'

import type { StoredPath } from '@/@types/files'
import { isFileRecorded } from '@/controllers/stores/documents.store'
import { forgetFile } from '@/services/documents/inspect-file.service'
import { fileStore } from '@/services/files/file-store.service'
import { eraseAnnotations } from '@/services/library/annotations.service'
import { recordTable } from '@/services/storage/key-value.service'
import { soleAccess } from '@/services/storage/sole-access.service'

interface LooseFile {
  path: StoredPath
  /** The run of the app that noted it. */
  launch: string
  /** A document being deleted or duplicated, whose annotations share the file's fate. */
  documentId?: string
}

const THIS_LAUNCH = randomUUID()

// A file is loose from before its first byte until a record points at it, and
// again from just before that record goes. Only a file noted here is ever swept,
// so a lost or unreadable index costs no file.
const notes = recordTable<LooseFile>('loose-file')

export const markLoose = (path: StoredPath, documentId?: string): void =>
  notes.put(path, { path, launch: THIS_LAUNCH, documentId })

export const markKept = (path: StoredPath): void => notes.remove(path)

export const discardLooseFile = async (
  path: StoredPath,
  documentId = notes.get(path)?.documentId,
): Promise<void> => {
  try {
    await forgetFile(path)
    // The file goes first, since SQLite needs room even to delete.
    await fileStore.remove(path)
    if (documentId) await eraseAnnotations(documentId)
    notes.remove(path)
  } catch {
    // The note stays, so the next start tries again.
  }
}

/** Removes what a killed app or a closed tab left unfinished. */
export const sweepLooseFiles = async (): Promise<void> => {
  await soleAccess.granted
  for (const { path, launch } of Object.values(notes.all())) {
    // A sync may take a file up again while the sweep is at work.
    if (launch === THIS_LAUNCH || notes.get(path)?.launch !== launch) continue
    if (isFileRecorded(path)) markKept(path)
    else await discardLooseFile(path)
  }
}
