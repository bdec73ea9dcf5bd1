/** A page's text, with the place of each of its characters. */
export interface PageGlyphs {
  /** A line ends with `\n`, or with a soft hyphen (U+00AD) alone where a word runs on. */
  text: string
  /**
   * Four numbers for each UTF-16 unit of `text`: x, y, width and height in page
   * points, as tall as its line. All are 0 for a space or line break that
   * PDFium has added.
   */
  boxes: number[]
}

/** In UTF-16 units. `end` is just past the range. */
export interface TextRange {
  start: number
  end: number
}

export interface SearchHit {
  page: number
  /** How many hits come before it on its page. */
  onPage: number
}
