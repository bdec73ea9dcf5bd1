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

export interface PenStyle {
  colorHex: string
  widthMm: number
}

/** All that decides how a stroke looks. */
export interface Line extends PenStyle {
  tool: 'pen' | 'highlighter'
  /** In page points. They may lie outside the page. */
  points: InkPoint[]
}

/** Never changed in place: an edit makes a new object. */
export interface Stroke extends InkSheet, Line {
  id: string
  createdAt: number
}

/** One change, and one step of undo. A stroke that is altered is in both lists. */
export interface InkEdit {
  removed: Stroke[]
  added: Stroke[]
}

/** An edit on its way to SQLite. */
export interface JournalEntry {
  removedIds: string[]
  added: Stroke[]
}

export type UndoWay = 'undo' | 'redo'

/** The edits that each way would make, the next one last. */
export type InkHistory = Record<UndoWay, InkEdit[]>

/** A part of a line, in the points of the page that it lies on. */
export interface PagePiece {
  page: number
  points: InkPoint[]
}

export type PenTool = 'pen-1' | 'pen-2' | 'pen-3' | 'highlighter'
export type Tool = PenTool | 'eraser' | 'lasso' | 'laser'
export type EraserMode = 'stroke' | 'area'

/** A page near the view, with its ink. */
export interface InkPage {
  page: number
  sheet: InkSheet
  strokes: Stroke[]
}

/** A ruler's middle in the view's pixels, and its turn in radians. */
export interface Ruler extends Point {
  angle: number
  length: number
}

/** A shape that is only shown: the line under the pen, a lasso, a laser's trail. */
export interface Trace {
  path: string
  colorHex: string
  opacity: number
  /** The path's point p is at origin + p × zoom in the view. */
  origin: Point
  zoom: number
}
