import type { FileWriter, StoredPath } from '@/@types/files'

export const childPath = (folder: StoredPath, name: string): StoredPath =>
  folder.endsWith('/') ? `${folder}${name}` : `${folder}/${name}`

/** Leaves either the whole file or none. */
export const writeWhole = async (
  writer: FileWriter,
  bytes: Uint8Array,
): Promise<void> => {
  try {
    await writer.write(bytes)
    await writer.close()
  } catch (error) {
    await writer.discard()
    throw error
  }
}
