import type { StoredPath, Transfer } from '@/@types/files'

/** For a copy that shows no progress and cannot be cancelled. */
export const UNWATCHED: Transfer = {
  signal: new AbortController().signal,
  onProgress: () => {},
}

export const childPath = (folder: StoredPath, name: string): StoredPath =>
  folder.endsWith('/') ? `${folder}${name}` : `${folder}/${name}`
