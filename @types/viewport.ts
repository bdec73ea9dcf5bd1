import type { Point, Rect, Size } from '@/@types/geometry'

/** Where a document's pages of one width are printed. */
export interface TextArea {
  /** In points. Pages of another width are fitted whole. */
  pageWidth: number
  /** The print's share of a page's width. */
  share: number
  /** The print's middle as such a share, on even pages and on odd ones. */
  centres: [number, number]
}

/** What of each page fills the pane. */
export type Fit = 'width' | 'page' | TextArea

export interface Scale {
  /** Density-independent pixels for each page point. A fit overrides it. */
  zoom: number
  /** Null after a free zoom. */
  fit: Fit | null
}

/** A place in a document. It holds no screen pixels, so any pane can show it. */
export interface Position extends Scale {
  /** The page at the top of the view. Pages count from 0 everywhere in code. */
  page: number
  /** Page points from the middle of that page, or of its fitted text, to the view's. */
  offsetX: number
  /** Page points from that page's top edge to the top of the view. */
  offsetY: number
}

/** The pages that a viewport scrolls through. */
export interface PageColumn {
  pageCount: number
  /** A whiteboard: the one page is only an origin, and the view pans without limit. */
  endless?: boolean
  /** Answers in constant time, with an estimate until the page is measured. */
  sizeOf: (page: number) => Size
  /** Calls back after any size has changed. Returns the way to stop. */
  onSizesChanged: (listener: () => void) => () => void
  /** Milliseconds that a page has lately taken to turn sharp. */
  drawTime?: () => number | undefined
  /** For pages as wide as this one. Null where they have no print. */
  findTextArea?: (page: number) => Promise<TextArea | null>
}

/** What a page's content needs to know. No scroll frame changes it. */
export interface PageView {
  page: number
  size: Size
  /** This page's zoom when the view last settled. A pinch does not change it. */
  zoom: number
  /** False for the window's two neighbours. */
  visible: boolean
  /**
   * Start nothing but previews: true in a fast fling, a slider drag or a pinch,
   * and for a neighbour while the visible pages start.
   */
  previewOnly: boolean
  /**
   * In page points, the part that is on screen plus a margin; null for a
   * neighbour. It is renewed before the view can leave it, unless `previewOnly`.
   */
  area: Rect | null
}

/** The sizes of the pages near the reader, in points. */
export interface PageLayout {
  first: number
  widths: number[]
  heights: number[]
  endless: boolean
}

/** All that places pages on the screen, as one value that changes at once. */
export interface Scene {
  position: Position
  layout: PageLayout
  view: Size
  /** Pixels of desk that can be scrolled into view above the first page. */
  headroom: number
  /** Pixels at the view's bottom that a sheet covers. The last page can be scrolled clear of them. */
  footroom: number
  /** Points by which ink nearby lies beyond the pages. The view can go that much further. */
  overhang: number
  /** Pixels by which the view has grown upwards, into the hidden top bar's room. */
  lift: number
}

/** A page in the view's pixels. */
export interface PageBox extends Rect {
  zoom: number
}

/** A point in a page's own points. It may lie outside the page. */
export interface PagePoint extends Point {
  page: number
}
