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
export const isKnownForTrueCounts = async (
  file: StoredPath,
): Promise<boolean> => (await documentCache.read(entryOf(file))) !== null

export const noteTrueCounts = async (file: StoredPath): Promise<void> => {
  await documentCache.write(entryOf(file), Uint8Array.of(1))
}
