import type { Point, Rect, Size } from '@/@types/geometry'

/** A place in a document. It holds no screen pixels, so any pane can show it. */
export interface Position {
  /** The page at the top of the view. Pages count from 0 everywhere in code. */
  page: number
  /** Page points from that page's centre line to the view's centre line. */
  offsetX: number
  /** Page points from that page's top edge to the top of the view. */
  offsetY: number
  /** Density-independent pixels for each page point. */
  zoom: number
  /** The width in points that fills the pane, or null after a free zoom. */
  fitWidth: number | null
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
}

/** What a page's content needs to know. No scroll frame changes it. */
export interface PageView {
  page: number
  size: Size
  /** The zoom at which the view last settled. A pinch does not change it. */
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
   * neighbour. It is renewed before the view can leave it, unless hurried.
   */
  area: Rect | null
}

/**
 * The pages near the reader, laid out. Offsets count from the strip's own first
 * page, so they stay small and exact however long the document is.
 */
export interface PageLayout {
  first: number
  /** Each page's top in points, and one more entry for the page after them. */
  tops: number[]
  widths: number[]
  endless: boolean
}

/** All that places pages on the screen, as one value that changes at once. */
export interface Scene {
  position: Position
  layout: PageLayout
  view: Size
  /** Pixels of desk that can be scrolled into view above the first page. */
  headroom: number
  /** Points by which ink nearby lies beyond the pages. The view can go that much further. */
  overhang?: number
}

/** A point in a page's own points. It may lie outside the page. */
export interface PagePoint extends Point {
  page: number
}
