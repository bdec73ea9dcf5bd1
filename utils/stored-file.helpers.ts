import type { FileStore, StoredPath, Transfer } from '@/@types/files'

/** For a copy that shows no progress and cannot be cancelled. */
export const UNWATCHED: Transfer = {
  signal: new AbortController().signal,
  onProgress: () => {},
}

export const childPath = (folder: StoredPath, name: string): StoredPath =>
  folder.endsWith('/') ? `${folder}${name}` : `${folder}/${name}`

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
