import { FileMode } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import type { Share, Shared, StoredPath } from '@/@types/files'
import type { DraftPlan, FileDraft } from '@/@types/marked-pdf'
import { fileStore } from '@/services/files/file-store.service'
import { phoneFile, phoneFolder } from '@/services/files/phone-file.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { UNWATCHED } from '@/utils/files/stored-file.helpers'

/** Holds a folder for each share, named after its time. */
const COPIES = 'cache/shared'
/** The receiving app may still be reading after the share sheet has closed. */
const KEPT_FOR_MS = 10 * 60_000
const PROGRESS_EVERY_MS = 200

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

const draftAt = (path: StoredPath, original: StoredPath): FileDraft => {
  const file = phoneFile(path)
  const write: FileDraft['write'] = async (bytes) => {
    if (!file.exists) file.create({ intermediates: true })
    const handle = file.open(FileMode.Append)
    try {
      handle.writeBytes(bytes)
    } finally {
      handle.close()
    }
  }
  return {
    // The native copy reports nothing, but its file grows.
    copyAll: async (onProgress) => {
      const timer = setInterval(
        () => onProgress(file.exists ? file.size : 0),
        PROGRESS_EVERY_MS,
      )
      await fileStore
        .copyOf(original)(path, UNWATCHED)
        .finally(() => clearInterval(timer))
    },
    copy: async ({ offset, length }) => {
      const bytes = await fileStore.readAt(original, offset, length)
      if (bytes.length < length) throw new Error('The file ended early')
      await write(bytes)
    },
    write,
  }
}

export const shareDraft: Share<DraftPlan> = (
  { original, compose },
  ...naming
) => shareCopy((path) => compose(draftAt(path, original)), ...naming)
