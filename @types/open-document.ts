import type {
  CallProblem,
  CroppedBitmap,
  EngineFile,
  GetPriority,
  Jpeg,
} from '@/@types/engine'
import type { Rect, Size } from '@/@types/geometry'
import type { DocumentRecord } from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import type { FileProblem, PageMeasure } from '@/@types/pdf/pdfium'
import type { PageColumn, PageView } from '@/@types/viewport'

export type OpenProblem = FileProblem | 'fileMissing' | 'engineFailed'

export interface OpenOptions {
  password?: string
  /** The page that will be shown first. Its size is exact on opening. */
  page: number
}

export type PageProblem = CallProblem | 'badPage'

/** What it takes to ask the engine about a page. */
export interface PageSource {
  file: EngineFile
  /** What is in memory, for work that should start without a pause. */
  measureOf: (page: number) => PageMeasure | undefined
  /** Whether the engine may find a page by the counts in the page tree. */
  trustsCounts: () => boolean
  /** A page's exact size and its object number: known, stored or measured now. */
  locate: (
    page: number,
    getPriority: GetPriority,
  ) => Promise<Outcome<PageMeasure, CallProblem>>
}

/** One holder's use of a document. Holders of the same file share its state. */
export interface OpenDocument extends PageColumn, PageSource {
  record: DocumentRecord
  password?: string
  /** Says where the reader is. Measuring spreads from there, and a reopen starts there. */
  setCurrentPage: (page: number) => void
  /** Starts on the pages that a view of this height would show, ahead of a jump. */
  prefetch: (page: number, zoom: number, viewHeight: number) => void
  release: () => void
}

/**
 * A surface shows a page's sharp pixels. It is mounted in a box of `size`
 * density-independent pixels, which the viewport scales by the live zoom.
 */
export interface PageSurfaceProps extends PageView {
  document: OpenDocument
  /** Tells the `zoom` for which the whole page is now painted, or null for none. */
  onPainted: (zoom: number | null) => void
}

/** What a platform's surface can do. A patch covers what is beyond its limits. */
export interface SurfaceTraits {
  maxWidth: number
  maxHeight: number
  maxPixels: number
  isDrawnByEngine: boolean
}

/** A part of a page, in the pixels that the whole page has at `scale`. */
export interface Tile {
  page: number
  /** Device pixels for each page point. */
  scale: number
  pixels: Size
  clip: Rect
}

/** A bitmap in the browser, a JPEG on a phone. */
export type TileImage = CroppedBitmap | Jpeg

export interface DrawnTile extends Tile {
  key: string
  image: TileImage
}

export interface TileViewProps {
  tile: DrawnTile
  onShown: (key: string) => void
}

export interface PagePreviewProps {
  uri: string
  onShown: () => void
}
