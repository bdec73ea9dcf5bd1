import type { ShareProblem, StoredPath } from '@/@types/files'
import type { Stroke } from '@/@types/ink'
import type { Mark } from '@/@types/markup'
import type { OpenDocument } from '@/@types/open-document'
import type { Outcome } from '@/@types/outcome'
import type { ByteRange } from '@/@types/pdf/pdf-objects'

export type PageChoice = 'all' | 'marked'

export type ExportProblem =
  | ShareProblem
  | 'cancelled'
  | 'noMarks'
  | 'damaged'
  | 'unknownProtection'
  | 'inseparable'

/** `onProgress` goes from 0 to 1, which it reaches just before the share sheet opens. */
export type ShareMarkedPdf = (
  document: Pick<OpenDocument, 'record' | 'pageCount' | 'file'>,
  choice: PageChoice,
  watcher: { signal: AbortSignal; onProgress: (share: number) => void },
) => Promise<Outcome<null, ExportProblem>>

/** All that the user put on one page, in its page points. */
export interface PageMarks {
  marks: Mark[]
  strokes: Stroke[]
}

/** A new file that is made of a stored one and of new bytes, from front to back. */
export interface FileDraft {
  /** Only as the first step. `onProgress` receives the bytes copied so far. */
  copyAll: (onProgress: (bytes: number) => void) => Promise<void>
  copy: (range: ByteRange) => Promise<void>
  write: (bytes: Uint8Array) => Promise<void>
}

/** A throw from `compose` ends the share, and leaves no file. */
export interface DraftPlan {
  original: StoredPath
  compose: (draft: FileDraft) => Promise<void>
}
