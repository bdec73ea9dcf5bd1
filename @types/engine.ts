import type { StoredPath } from '@/@types/files'
import type { Point, Size } from '@/@types/geometry'
import type { Outcome } from '@/@types/outcome'
import type {
  Destination,
  OutlineEntry,
  PageLink,
  RemotePlace,
} from '@/@types/pdf/navigation'
import type { LabelRange } from '@/@types/pdf/page-labels'
import type { PageGlyphs } from '@/@types/pdf/page-text'
import type { ObjectCalls } from '@/@types/pdf/pdf-objects'
import type {
  ByteSource,
  DrawRequest,
  EngineAssets,
  FileProblem,
  PageAddress,
  PageMeasure,
} from '@/@types/pdf/pdfium'

/** A JPEG file's bytes, in base64. */
export type Jpeg = string

export interface Thumbnail {
  jpeg: Jpeg
  /** The picture lacks some or all of the page's content. */
  isDamaged: boolean
}

/** A damaged page may still have some of its text. */
export interface PageText {
  text: string
  isDamaged: boolean
}

/** Where a page is printed, in shares of its width. */
export interface PrintedSpan {
  left: number
  right: number
}

/** A drawing without its white margins, and where in the drawing it lies. */
export interface CroppedBitmap extends Point {
  bitmap: ImageBitmap
}

export interface TileRequest extends DrawRequest {
  /** The scale of pixels that come from an estimated size. A wrong estimate is answered with null. */
  estimatedAt?: number
}

/**
 * What a worker does with an open document. A new call is a line here and a
 * handler in `engine-calls.service.ts`. All but the last three, which only
 * the browser asks for, take and return plain JSON.
 */
export interface EngineCalls extends ObjectCalls {
  pageCount: (nothing: null) => number
  hasTrueCounts: (nothing: null) => boolean
  /** Set `trustsCounts` only for a file that `hasTrueCounts`. */
  measure: (range: {
    first: number
    count: number
    trustsCounts?: boolean
  }) => PageMeasure[]
  /** The whole page in about this many pixels. Null for a bad page. */
  thumbnail: (
    request: PageAddress & { pixelCount: number; size?: Size },
  ) => Thumbnail | null
  /** Null for a blank or bad page. */
  printedSpan: (request: PageAddress & { size: Size }) => PrintedSpan | null
  picture: (request: TileRequest) => Jpeg | null
  /** A bad page has no glyphs and no links. */
  glyphs: (address: PageAddress) => PageGlyphs
  links: (address: PageAddress) => PageLink[]
  /** Finds a place that another file links to. Null where there is none. */
  destination: (request: { place: RemotePlace }) => Destination | null
  outline: (nothing: null) => OutlineEntry[]
  labelRanges: (nothing: null) => LabelRange[]
  title: (nothing: null) => string
  /**
   * The folded text of `page` and the pages after it, as many as fit in a short
   * turn and at least one. A bad page has none.
   */
  texts: (run: { page: number; objectNumbers: number[] }) => PageText[]
  bitmap: (request: TileRequest) => CroppedBitmap | null
  /** A `CroppedBitmap` as a file: x and y in 32 bits each, then a PNG. */
  encode: (request: DrawRequest) => Uint8Array | null
  /** The one call whose file is no PDF, but a stored picture. Null for a broken one. */
  decode: (nothing: null) => CroppedBitmap | null
}

export type CallName = keyof EngineCalls
export type DocumentCallName = Exclude<CallName, 'decode'>
export type CallInput<Name extends CallName> = Parameters<EngineCalls[Name]>[0]
export type CallOutput<Name extends CallName> = ReturnType<EngineCalls[Name]>

export type SourceProblem = FileProblem | 'fileMissing'

/**
 * Every call names its file, and a worker opens it when it has to. So a new
 * worker takes over from a dead one with nothing to restore.
 */
export type EngineRequest =
  | {
      kind: 'call'
      source: string
      password?: string
      name: CallName
      input: CallInput<CallName>
    }
  | { kind: 'close'; source: string }

/** A worker has one request at a time, and ends it with `done` or `failed`. */
export type EngineReply =
  | { kind: 'ready' }
  | { kind: 'progress' }
  /** The request's file had to be opened, and the call itself starts now. */
  | { kind: 'opened'; openSources: string[] }
  | {
      kind: 'done'
      outcome: Outcome<unknown, SourceProblem>
      openSources: string[]
    }
  /** The worker is of no more use. A host reports a death in the same way. */
  | { kind: 'failed'; reason: string }

export interface EngineWorker {
  /** Never called before the worker's `ready`. */
  post: (request: EngineRequest) => void
  /** Ends the worker, even in the middle of a call. */
  kill: () => void
}

/** Where workers run: in a hidden WebView on a phone, beside the page in a browser. */
export interface EngineHost {
  /** How many workers may run at once. */
  workerLimit: number
  /** How many more may run while a search extracts text. */
  spareWorkers?: number
  startWorker: (onReply: (reply: EngineReply) => void) => EngineWorker
  /** Lets workers read a file, and returns what `openSource` will be given. */
  share: (path: StoredPath) => string
  unshare: (path: StoredPath) => void
  /**
   * Tells whether workers can run: at once, and after each change. On `false`
   * they are all killed, and their calls wait for new ones after `true`.
   */
  watch: (listener: (isUp: boolean) => void) => void
}

/** What a worker's entry file gives to `serveEngine`. */
export interface WorkerSetup {
  port: {
    onmessage: ((event: MessageEvent<EngineRequest>) => unknown) | null
    postMessage: (
      reply: EngineReply,
      options?: StructuredSerializeOptions,
    ) => void
  }
  assets: Promise<EngineAssets>
  /** Null where there is no such file. A throw counts as an engine failure. */
  openSource: (source: string) => Promise<ByteSource | null>
}

export interface EngineFile {
  path: StoredPath
  password?: string
}

/** Asked whenever a worker is free: a value of `PRIORITY`, or null to drop the work. */
export type GetPriority = () => number | null

export type CallProblem = SourceProblem | 'engineFailed' | 'dropped'

export interface Engine {
  call: <Name extends CallName>(
    file: EngineFile,
    name: Name,
    input: CallInput<Name>,
    getPriority: GetPriority,
  ) => Promise<Outcome<CallOutput<Name>, CallProblem>>
  /** Drops a file's calls, and resolves once no worker holds it. */
  close: (path: StoredPath) => Promise<void>
  /** Starts the workers ahead of the first call. */
  warmUp: () => void
}
