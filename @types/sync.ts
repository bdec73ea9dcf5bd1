import type { StoredPath } from '@/@types/files'
import type { Reply } from '@/@types/network'
import type { Outcome } from '@/@types/outcome'

export type Schedule = 'off' | 'hourly' | 'daily' | 'weekly' | 'monthly'

/** Stored as these codes, so that they follow a change of language. */
export type SyncProblem =
  | 'offline'
  | 'unreachable'
  | 'untrusted'
  | 'stalled'
  | 'cutOff'
  | 'signInRefused'
  | 'redirected'
  | 'forbidden'
  | 'notFound'
  | 'serverError'
  | 'notWebDav'
  | 'tooDeep'
  | 'tooMany'
  | 'targetMissing'
  | 'notPdf'
  | 'incomplete'
  | 'damaged'
  /** The engine failed on a new version, which says nothing about the file. */
  | 'unchecked'
  | 'tooLarge'
  | 'diskFull'
  | 'copyFailed'
  | 'cancelled'
  /** A run is logged as this until it ends, so a killed one stays so. */
  | 'interrupted'

/** What the server form holds. */
export interface ServerDraft {
  url: string
  username: string
  /** Left empty for a saved server, it keeps the stored one. */
  password: string
  /** Plain text, relative to `url`. */
  remotePath: string
  localFolderId: string | null
  schedule: Schedule
}

export interface SyncServer extends Omit<ServerDraft, 'password'> {
  id: string
  passwordRef: string
  /** A refused sign-in holds the schedule, so that retries lock no account. */
  isPaused: boolean
  lastRunAt: number | null
  /** That of the last run. `idle` before the first, and after an edit that needs another. */
  status: 'idle' | 'ok' | 'error'
  lastError: SyncProblem | null
}

export interface SyncFailure {
  /** From the remote folder down. */
  path: string
  problem: SyncProblem
}

export interface SyncTally {
  downloaded: number
  skipped: number
  failed: number
  failures: SyncFailure[]
}

export interface SyncRun extends SyncTally {
  id: string
  serverId: string
  startedAt: number
  finishedAt: number
  /** What ended the run early. */
  problem: SyncProblem | null
}

/** The file that a run is downloading. */
export interface SyncProgress {
  name: string
  number: number
  total: number
  /** Of this file, in whole percent. */
  percent: number
}

/** What a listing says of a file's version. A server may leave out any of it. */
export interface VersionStamp {
  etag: string | null
  lastModified: number | null
  sizeBytes: number | null
}

/** A direct child of a listed folder. */
export interface RemoteEntry extends VersionStamp {
  name: string
  /** The name as part of an address, spelled one way whatever the server's habit. */
  segment: string
  url: string
  isFolder: boolean
}

export interface RemoteFile extends RemoteEntry {
  /** Its path on the server, which identifies it from run to run. */
  href: string
  /** The names of the folders between the remote folder and the file. */
  folders: string[]
}

/** A download that waits for the engine to open it. */
export interface WaitingFile {
  /** Holds the file and its description. */
  folder: StoredPath
  serverId: string
  remote: RemoteFile
}

/** The version of a server's file that a document holds. */
export interface RemoteItem extends VersionStamp {
  id: string
  serverId: string
  href: string
  localDocId: string
}

export interface Download extends Pick<Reply, 'chunks' | 'close'> {
  /** Why `chunks` threw, or null if it did not. */
  problem: () => SyncProblem | null
}

export interface WebDavClient {
  list: (folderUrl: string) => Promise<Outcome<RemoteEntry[], SyncProblem>>
  download: (url: string) => Promise<Outcome<Download, SyncProblem>>
}

export interface PasswordStore {
  read: (key: string) => Promise<string | null>
  write: (key: string, password: string) => Promise<void>
  remove: (key: string) => Promise<void>
}

export interface BackgroundFetch {
  /** Asks the system to wake the app for syncing, or no longer to. */
  setWanted: (isWanted: boolean) => Promise<void>
}
