/**
 * A path relative to the app's folders, which move on iOS updates. `library/`
 * holds the user's files; anything in `cache/` may vanish. In the browser it is
 * the file's path from the root of OPFS.
 */
export type StoredPath = `${'library' | 'cache'}/${string}`

export interface StoredEntry {
  path: StoredPath
  sizeBytes: number
  modifiedAt: number
}

export interface FileWriter {
  write: (chunk: Uint8Array) => Promise<void>
  close: () => Promise<void>
  /** Stops and removes what was written. */
  discard: () => Promise<void>
}

/** An address that expo-image can show until `release` is called. */
export interface PictureAddress {
  uri: string
  release: () => void
}

/** The phone's file system and the browser's. Writing makes missing folders. */
export interface FileStore {
  openWriter: (path: StoredPath) => Promise<FileWriter>
  /** For small files only. */
  writeAll: (path: StoredPath, bytes: Uint8Array) => Promise<void>
  /** For small files only. Null where there is no such file. */
  readAll: (path: StoredPath) => Promise<Uint8Array | null>
  /** Null where there is no such file. */
  addressOf: (path: StoredPath) => Promise<PictureAddress | null>
  /** Every file at any depth below a folder. */
  list: (folder: StoredPath) => Promise<StoredEntry[]>
  /** Removes a file, or a folder with its contents. A missing one is fine. */
  remove: (path: StoredPath) => Promise<void>
}
