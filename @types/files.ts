import type { Outcome } from '@/@types/outcome'

/**
 * A path relative to the app's folders, which move on iOS updates. `library/`
 * holds the user's files; anything in `cache/` may vanish. In the browser it is
 * the file's path from the root of OPFS.
 */
export type StoredPath = `${'library' | 'cache'}/${string}`

/** Bytes as a phone's socket carries them: padded, with no line breaks. */
export type Base64 = string

export interface StoredEntry {
  path: StoredPath
  sizeBytes: number
  modifiedAt: number
}

export interface FileWriter {
  write: (chunk: Uint8Array) => Promise<void>
  close: () => Promise<void>
  /** Lets go of the file after a failure, so that it can be removed. */
  abandon: () => Promise<void>
}

/** An address that expo-image can show until `release` is called. */
export interface PictureAddress {
  uri: string
  release: () => void
}

/**
 * The phone's file system and the browser's. Writing makes missing folders, and
 * reading takes an empty file for a missing one.
 */
export interface FileStore {
  openWriter: (path: StoredPath) => Promise<FileWriter>
  /** For small files only. */
  writeAll: (path: StoredPath, bytes: Uint8Array) => Promise<void>
  /** For small files only. Null where there is no such file. */
  readAll: (path: StoredPath) => Promise<Uint8Array | null>
  /** The whole file as UTF-8. Null where there is no such file. */
  readText: (path: StoredPath) => Promise<string | null>
  /** Up to `length` bytes from `offset` on. None where there is no such file. */
  readAt: (
    path: StoredPath,
    offset: number,
    length: number,
  ) => Promise<Uint8Array>
  /** Null where there is no such file. */
  addressOf: (path: StoredPath) => Promise<PictureAddress | null>
  /** A stored file's bytes, which are never all in memory. */
  copyOf: (path: StoredPath) => FileSource
  /** For two files of this size. False where one is missing. */
  haveSameBytes: (
    one: StoredPath,
    other: StoredPath,
    size: number,
  ) => Promise<boolean>
  /** Every file at any depth below a folder. */
  list: (folder: StoredPath) => Promise<StoredEntry[]>
  /** Removes a file, or a folder with its contents. A missing one is fine. */
  remove: (path: StoredPath) => Promise<void>
  /** Whether a write failed for lack of room. Ask before removing what it left. */
  ranOutOfRoom: (error: unknown) => boolean
  /** Asks the system never to evict the user's files. */
  askToKeep: () => void
}

export interface Transfer {
  signal: AbortSignal
  /** Receives the number of bytes written so far. */
  onProgress: (bytes: number) => void
  /** May be given the first bytes to keep, by a source that sees them pass. */
  onStart?: (bytes: Uint8Array) => void
}

/**
 * Puts a file's bytes at a fresh path and returns their number. It throws on a
 * failure, may stop early on a cancel, and leaves the clearing up to its caller.
 */
export type FileSource = (
  path: StoredPath,
  transfer: Transfer,
) => Promise<number>

export type ShareProblem = 'diskFull' | 'shareFailed'

/** Closing the share sheet without a choice is no problem. */
export type Shared = Outcome<null, ShareProblem>

/** `fileName` comes from `fileNameFor`, so it holds no path. */
export type Share<Content> = (
  content: Content,
  fileName: string,
  mimeType: string,
) => Promise<Shared>
