import type { FileStore, StoredPath } from '@/@types/files'

/** Leaves either the whole file or none. */
export const writeWhole = async (
  store: FileStore,
  path: StoredPath,
  bytes: Uint8Array,
): Promise<void> => {
  const writer = await store.openWriter(path)
  try {
    await writer.write(bytes)
    await writer.close()
  } catch (error) {
    await writer.abandon()
    await store.remove(path)
    throw error
  }
}
