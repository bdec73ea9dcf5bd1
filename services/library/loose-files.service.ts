import type { StoredPath } from '@/@types/files'
import { isFileRecorded } from '@/controllers/stores/documents.store'
import { forgetFile } from '@/services/documents/inspect-file.service'
import { fileStore } from '@/services/files/file-store.service'
import { launches } from '@/services/library/launches.service'
import { recordTable } from '@/services/storage/key-value.service'

// A file is loose from before its first byte until a record points at it. Only
// a file noted here is ever swept, so a lost or unreadable index costs no file.
const notes = recordTable<{ path: StoredPath; launch: string }>('loose-file')

export const markLoose = async (path: StoredPath): Promise<void> =>
  notes.put(path, { path, launch: await launches.current() })

export const markKept = (path: StoredPath): void => notes.remove(path)

export const discardLooseFile = async (path: StoredPath): Promise<void> => {
  try {
    await forgetFile(path)
    await fileStore.remove(path)
    notes.remove(path)
  } catch {
    // The note stays, so the next start tries again.
  }
}

/** Removes the files that a killed app or a closed tab left unfinished. */
export const sweepLooseFiles = async (): Promise<void> => {
  for (const { path, launch } of Object.values(notes.all())) {
    if ((await launches.running()).includes(launch)) continue
    if (isFileRecorded(path)) markKept(path)
    else await discardLooseFile(path)
  }
}
