import type { Matrix, Rect, Size } from '@/@types/geometry'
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
import type { FONT_ASSETS } from '@/assets/fonts'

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

/** What a page's dictionary says about its place in PDF user space. */
export interface PageFrame {
  /** The CropBox within the MediaBox, with y upwards. */
  box: { left: number; bottom: number; right: number; top: number }
  /** Clockwise, from 0 to 3. */
  quarterTurns: number
  /** Points for each unit of user space. */
  userUnit: number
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
  /** Set it only for a file that `hasTrueCounts`. */
  trustsCounts?: boolean
}

/** Opaque RGBA. `data` may be a view of the heap, good until the next call. */
export interface Pixels extends Size {
  data: Uint8ClampedArray<ArrayBuffer>
}

export type FileProblem = 'needsPassword' | 'damaged' | 'tooLarge'

/**
 * A refusal blames the file. A throw means that the engine or a read failed,
 * and that engine then throws on everything but `close`.
 */
export interface PdfDocument {
  /** The true number, which takes a check of the page tree's inner nodes. */
  readonly pageCount: number
  /** Whether that check found every node's count to be right. */
  hasTrueCounts: () => boolean
  /** Spares the check, for a file that has passed it before. */
  trustCounts: () => void
  /** Stops at the last page. A bad page measures as US Letter. */
  measure: (first: number, count: number) => PageMeasure[]
  /** From the page's user space, where its text and links lie, to page points. */
  transformOf: (address: PageAddress) => Outcome<Matrix, 'badPage'>
  draw: (request: DrawRequest) => Outcome<Pixels, 'badPage'>
  /** The `text` of `glyphs`, without the cost of the boxes. */
  text: (address: PageAddress) => Outcome<string, 'badPage'>
  glyphs: (address: PageAddress) => Outcome<PageGlyphs, 'badPage'>
  links: (address: PageAddress) => Outcome<PageLink[], 'badPage'>
  /**
   * Whether the page is bad, or has lost some or all of its content, as far as
   * can be told. Cheapest just after other work on the same page.
   */
  isDamaged: (address: PageAddress) => boolean
  /** Finds a place that another file links to. Null where there is none. */
  destination: (place: RemotePlace) => Destination | null
  outline: () => OutlineEntry[]
  labelRanges: () => LabelRange[]
  /** From the file's metadata. Empty where it has none. */
  title: () => string
  objectCalls: ObjectCalls
  /** Closes the source too. */
  close: () => void
}

export interface PdfEngine {
  /** Takes the source over, and closes it if the file does not open. */
  open: (
    source: ByteSource,
    password?: string,
  ) => Outcome<PdfDocument, FileProblem>
  /**
   * One short step of practice for an idle engine, which makes the first real
   * page faster. Returns whether steps remain.
   */
  warmUp: () => boolean
  heapBytes: () => number
}

export type FallbackFont = keyof typeof FONT_ASSETS

export interface EngineAssets {
  wasm: WebAssembly.Module
  /** Reads a file of `assets/fonts/` when a document first needs it. */
  readFont: (name: FallbackFont) => Uint8Array
}
