import type { StoredPath } from '@/@types/files'

export type DocumentSource = 'import' | 'link' | 'wifi' | 'webdav' | 'scan'

/** Times are milliseconds since the epoch. The last position has its own record. */
export interface DocumentRecord {
  id: string
  folderId: string | null
  title: string
  /** New bytes always get a new path, so this also names the file's version. */
  fileUri: StoredPath
  /** Null until the engine has seen the pages, as with a protected file. */
  pageCount: number | null
  sizeBytes: number
  source: DocumentSource
  /** The file needs a password, so nothing drawn or read from it is cached. */
  isProtected: boolean
  remoteItemId: string | null
  isAnnotatedCopy: boolean
  originalDocId: string | null
  createdAt: number
  modifiedAt: number
}
