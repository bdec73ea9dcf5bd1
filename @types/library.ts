import type { DocumentPickerAsset } from 'expo-document-picker'

import type { FileSource, StoredPath } from '@/@types/files'
import type { NotebookRecord } from '@/@types/notebook'
import type { IconName } from '@/@types/ui'

export type DocumentSource = 'import' | 'link' | 'wifi' | 'webdav' | 'scan'

/** Times are milliseconds since the epoch. The last position has its own record. */
export interface DocumentRecord {
  id: string
  folderId: string | null
  title: string
  /** The title that it arrived with, once renamed. Other documents link to it by that. */
  firstTitle?: string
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
  /** Its sync server no longer lists it. It stays here, with a badge. */
  isGoneFromServer?: boolean
  createdAt: number
  modifiedAt: number
}

export interface FolderRecord {
  id: string
  name: string
  /** Null at the top of the Library. */
  parentId: string | null
  createdAt: number
}

export type Folders = Record<string, FolderRecord>

/** When the user last did something with an item. */
export interface Activity {
  openedAt?: number
  annotatedAt?: number
}

/** A record of any kind, with what the Library lists it by. */
export type LibraryItem = {
  id: string
  title: string
  /** A folder that exists, or null for the top. */
  folderId: string | null
  modifiedAt: number
  /** 0 where it was opened before such times were kept. */
  openedAt?: number
  /** From 0.01 to 1, for a document that has been read past its first page. */
  readShare?: number
} & (
  | { kind: 'folder'; itemCount: number }
  | { kind: 'document'; record: DocumentRecord }
  | { kind: 'notebook'; record: NotebookRecord }
)

export type LibraryLayout = 'grid' | 'list'
export type LibrarySort = 'name' | 'date' | 'opened'

/** The part of a record that changes with its file. */
export type DocumentFile = Pick<
  DocumentRecord,
  'fileUri' | 'sizeBytes' | 'pageCount' | 'isProtected'
>

export type DocumentDetails = Pick<DocumentRecord, 'title' | 'source'> &
  Partial<
    Pick<DocumentRecord, 'id' | 'folderId' | 'remoteItemId' | 'originalDocId'>
  >

export type ImportProblem =
  | 'cancelled'
  | 'notPdf'
  | 'incomplete'
  | 'damaged'
  | 'tooLarge'
  | 'diskFull'
  | 'copyFailed'

export type ImportJobProblem = ImportProblem | 'interrupted' | 'noDatabase'

export interface FailureReason {
  message: string
  hint: string
}

/** A file on its way into the Library, or one that did not get there. */
export interface ImportJob {
  name: string
  /** Null where the source does not say. */
  totalBytes: number | null
  /** Null while it waits for its turn. */
  receivedBytes: number | null
  problem: Exclude<ImportJobProblem, 'cancelled'> | null
  /** Shown for the problem, where its source knows more than the Library does. */
  reason?: FailureReason
  /** Cancels it if it is still under way, and takes it off the list. */
  dismiss: () => void
}

/** How each platform gets at the files that the system's picker returns. */
export interface PickedFiles {
  sourceOf: (asset: DocumentPickerAsset) => FileSource
  /** Frees what the picker made. It never touches the original. */
  release: (asset: DocumentPickerAsset) => void
}

export interface AddAction {
  id: string
  icon: IconName
  label: string
  /** Given where the empty Library offers the action too. */
  emptyLabel?: string
  run: () => void
}
