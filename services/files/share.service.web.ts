import type { Share, Shared, StoredPath } from '@/@types/files'
import type { DraftPlan } from '@/@types/marked-pdf'
import { writtenFile } from '@/services/files/opfs.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'

/** A browser that asks where to save may read the address only after the answer. */
const KEPT_FOR_MS = 10 * 60_000

/** A download needs no copy. */
export const sweepSharedCopies = (): void => {}

const download = (
  content: BlobPart,
  fileName: string,
  type: string,
): Shared => {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([content], { type }))
  link.download = fileName
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), KEPT_FOR_MS)
  return succeed(null)
}

export const shareStoredFile: Share<StoredPath> = async (path, ...naming) => {
  const file = await writtenFile(path).catch(() => null)
  return file ? download(file, ...naming) : refuse('shareFailed')
}

export const shareBytes: Share<Uint8Array> = async (bytes, ...naming) =>
  download(bytes as Uint8Array<ArrayBuffer>, ...naming)

/** A blob only points at the parts of a stored file, so none of them is read here. */
export const shareDraft: Share<DraftPlan> = async (
  { original, compose },
  ...naming
) => {
  const parts: Blob[] = []
  try {
    const file = await writtenFile(original)
    if (!file) return refuse('shareFailed')
    await compose({
      copyAll: async () => void parts.push(file),
      copy: async ({ offset, length }) =>
        void parts.push(file.slice(offset, offset + length)),
      write: async (bytes) =>
        void parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
    })
  } catch {
    return refuse('shareFailed')
  }
  return download(new Blob(parts), ...naming)
}
