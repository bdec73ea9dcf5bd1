import type { Rect, Size } from '@/@types/geometry'
import type { Outcome } from '@/@types/outcome'

/** Synchronous access to a file's bytes. `read` fills `into` or throws. */
export interface ByteSource {
  size: number
  read: (offset: number, into: Uint8Array) => void
  close: () => void
}

export interface PageMeasure extends Size {
  /** Lets a far page load without walking the page tree. 0 where unknown. */
  objectNumber: number
}

export interface PageAddress {
  page: number
  objectNumber?: number
}

export interface DrawRequest extends PageAddress {
  /** The size in pixels of the whole page. */
  pixels: Size
  /** The part of those pixels to draw. All of them where absent. */
  clip?: Rect
}

/** Opaque RGBA. `data` may be a view of the heap, good until the next call. */
export interface Pixels extends Size {
  data: Uint8ClampedArray<ArrayBuffer>
}

export type DrawOutcome = Outcome<Pixels, 'badPage'>

/** A draw in steps. Other calls, and other drawings, may come between them. */
export interface Drawing {
  /** Works for about this long. Null means that there is more to do. */
  advance: (sliceMs: number) => DrawOutcome | null
  /** Gives up an unfinished drawing. Closing its document does so too. */
  cancel: () => void
}

export type FileProblem = 'needsPassword' | 'damaged'

/** A refusal blames the file. A throw means that the engine or a read failed. */
export interface PdfDocument {
  pageCount: number
  measure: (first: number, count: number) => PageMeasure[]
  draw: (request: DrawRequest) => DrawOutcome
  startDrawing: (request: DrawRequest) => Drawing
  /** Closes the source too. */
  close: () => void
}

export interface PdfEngine {
  /** Takes the source over, and closes it if the file does not open. */
  open: (
    source: ByteSource,
    password?: string,
  ) => Outcome<PdfDocument, FileProblem>
  heapBytes: () => number
}

export interface EngineAssets {
  wasm: WebAssembly.Module
  /** Reads a file of `assets/fonts/` when a document first needs it. */
  readFont: (name: string) => Uint8Array
}
