import type { Point, Rect } from '@/@types/geometry'
import type { PageGlyphs, TextRange } from '@/@types/pdf/page-text'

export type Side = 'top' | 'right' | 'bottom' | 'left'

/** A stretch of one line, in page points. */
export interface Quad extends Rect {
  /** The side that the letters stand on, which turns with the text. */
  foot: Side
}

export type TextLine = TextRange & Quad

export interface LinedText extends PageGlyphs {
  lines: TextLine[]
}

export interface TextSelection extends TextRange {
  page: number
  text: LinedText
}

/** Where a selection's handle hangs, in page points. */
export interface HandlePlace extends Point {
  /** The diagonal on which it points away from the text: 1 or -1 on each axis. */
  away: Point
}

export type MarkKind = 'highlight' | 'underline' | 'note'

export interface Mark {
  id: string
  documentId: string
  pageIndex: number
  kind: MarkKind
  quads: Quad[]
  /** Orders a page's marks. The quads say what is marked, since a later release may count otherwise. */
  textStart: number
  textEnd: number
  /** Null in a protected document, whose text is never stored. */
  quotedText: string | null
  /** False until an export has checked the quote against the document. */
  isQuoteFinal: boolean
  noteText: string | null
  colorHex: string
  createdAt: number
}

/** A mark as the export shows it. */
export interface QuotedNote {
  page: number
  quote: string
  note: string | null
}

/** A mark that is open in the editor. */
export interface OpenMark {
  mark: Mark
  quote: string
  isNew: boolean
}
