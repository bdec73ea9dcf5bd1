import type { DocumentRecord } from '@/@types/library'
import type { FileProblem } from '@/@types/pdfium'
import type { PageColumn, PageView } from '@/@types/viewport'

export type OpenProblem = FileProblem | 'fileMissing' | 'engineFailed'

export interface OpenOptions {
  password?: string
  /** The page that will be shown first. Its size is exact on opening. */
  page: number
}

/** One holder's use of a document. Holders of the same file share its state. */
export interface OpenDocument extends PageColumn {
  record: DocumentRecord
  password?: string
  /** Starts on the pages that a view of this height would show, ahead of a jump. */
  prepare: (page: number, zoom: number, viewHeight: number) => void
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
  maxPixels: number
  isDrawnByEngine: boolean
}
