import { Directory, File, Paths } from 'expo-file-system'

import type { StoredPath } from '@/@types/files'

const rootOf = (path: StoredPath): Directory =>
  path.startsWith('cache/') ? Paths.cache : Paths.document

/** Where a stored file is on a phone. Its `uri` holds for this launch only. */
export const phoneFile = (path: StoredPath): File =>
  new File(rootOf(path), path)

export const phoneFolder = (path: StoredPath): Directory =>
  new Directory(rootOf(path), path)
