import type { Point } from '@/@types/geometry'

/**
 * One page's worth of ink. A document's page is its id and the page's index; a
 * notebook's is the page's own id and 0, so that ink follows it when it moves.
 */
export interface InkSheet {
  ownerId: string
  pageIndex: number
}

export interface InkPoint extends Point {
  /** From 0 to 1. At 0.5 a line is as wide as its pen is set. */
  pressure: number
}

export interface Nib {
  colorHex: string
  widthMm: number
}

/** All that decides how a stroke looks. */
export interface Line extends Nib {
  tool: 'pen' | 'highlighter'
  /** In page points. They may lie outside the page. */
  points: InkPoint[]
}

/** Never changed in place: an edit makes a new object. */
export interface Stroke extends InkSheet, Line {
  id: string
  createdAt: number
}
