import type { Rect } from '@/@types/geometry'

/** A page's text, with the place of each of its characters. */
export interface PageGlyphs {
  /** Lines end with `\n`. A hyphen that the file calls soft is U+00AD. */
  text: string
  /**
   * Four numbers for each UTF-16 unit of `text`: x, y, width and height in page
   * points, as tall as its line. All are 0 for a space or line break that
   * PDFium has added.
   */
  boxes: number[]
}

/** A page's characters as PDFium lists them, and the changes that make words of them. */
export interface TextDraft {
  /** One UTF-16 unit for each character, so that a match's index is PDFium's. */
  units: string
  /** What stands in the finished text in place of a unit. */
  edits: Map<number, string>
  /** In the page's own space. Null for a space or line break that PDFium has added. */
  boxAt: (index: number) => Rect | null
  isOneGlyph: (one: number, other: number) => boolean
}

/** In UTF-16 units. `end` is just past the range. */
export interface TextRange {
  start: number
  end: number
}

/** A stretch along a line of print, in page points. */
export interface Span {
  from: number
  to: number
}

/** A hit as it is printed, with the words around it. */
export interface Excerpt {
  before: string
  hit: string
  after: string
  /** The middle of its line, in page points. */
  y: number
}

export interface SearchHit {
  page: number
  /** How many hits come before it on its page. */
  onPage: number
}
