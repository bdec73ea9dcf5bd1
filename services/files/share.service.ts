import { shareAsync } from 'expo-sharing'

import type { Share, Shared, StoredPath } from '@/@types/files'
import { fileStore } from '@/services/files/file-store.service'
import { phoneFile, phoneFolder } from '@/services/files/phone-file.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { UNWATCHED } from '@/utils/files/stored-file.helpers'

/** Holds a folder for each share, named after its time. */
const COPIES = 'cache/shared'
/** The receiving app may still be reading after the share sheet has closed. */
const KEPT_FOR_MS = 10 * 60_000

export const sweepSharedCopies = (): void => {
  const copies = phoneFolder(COPIES)
  if (!copies.exists) return
  for (const copy of copies.list())
    if (Math.abs(Date.now() - Number(copy.name)) > KEPT_FOR_MS) copy.delete()
}

// The share sheet shows a file under its own name, so it gets a copy with the right one.
const shareCopy = async (
  write: (path: StoredPath) => Promise<unknown>,
  fileName: string,
  mimeType: string,
): Promise<Shared> => {
  const folder: StoredPath = `${COPIES}/${Date.now()}`
  const path: StoredPath = `${folder}/${fileName}`
  try {
    sweepSharedCopies()
    await write(path)
    await shareAsync(phoneFile(path).uri, { mimeType, dialogTitle: fileName })
    return succeed(null)
  } catch (error) {
    const problem = fileStore.ranOutOfRoom(error) ? 'diskFull' : 'shareFailed'
    await fileStore.remove(folder)
    return refuse(problem)
  }
}

export const shareStoredFile: Share<StoredPath> = (original, ...naming) =>
  shareCopy((path) => fileStore.copyOf(original)(path, UNWATCHED), ...naming)

export const shareBytes: Share<Uint8Array> = (bytes, ...naming) =>
  shareCopy((path) => fileStore.writeAll(path, bytes), ...naming)
