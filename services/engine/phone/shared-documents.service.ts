import { randomUUID } from 'expo-crypto'
import type { File } from 'expo-file-system'

import type { StoredPath } from '@/@types/files'
import { phoneFile } from '@/services/files/phone-file.service'

const ids = new Map<StoredPath, string>()
const files = new Map<string, File>()

/** Gives a file the opaque id by which the engine's server serves it. */
export const shareDocument = (path: StoredPath): string => {
  const known = ids.get(path)
  if (known) return known
  const id = randomUUID()
  ids.set(path, id)
  files.set(id, phoneFile(path))
  return id
}

export const unshareDocument = (path: StoredPath): void => {
  files.delete(ids.get(path) ?? '')
  ids.delete(path)
}

export const sharedDocument = (id: string): File | undefined => files.get(id)
