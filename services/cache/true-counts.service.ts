import type { StoredPath } from '@/@types/files'
import {
  type CacheEntry,
  documentCache,
} from '@/services/cache/document-cache.service'

const entryOf = (file: StoredPath): CacheEntry => ({
  file,
  shelf: 'sizes',
  name: 'true-counts',
})

/** Whether the engine has found every count in the file's page tree to be right. */
export const isKnownForTrueCounts = (file: StoredPath): boolean =>
  documentCache.has(entryOf(file))

export const noteTrueCounts = async (file: StoredPath): Promise<void> => {
  await documentCache.write(entryOf(file), Uint8Array.of(1))
}
