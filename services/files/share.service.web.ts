import type { Share, Shared, StoredPath } from '@/@types/files'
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
