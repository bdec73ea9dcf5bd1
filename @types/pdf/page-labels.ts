/** PDF's numbering styles: decimal, roman and letters, in upper and lower case. */
export type NumberStyle = 'D' | 'R' | 'r' | 'A' | 'a'

/** How pages are labelled from `page` up to the next range. Ranges are kept in page order. */
export interface LabelRange {
  page: number
  prefix: string
  /** Null where the prefix is the whole label. */
  style: NumberStyle | null
  /** The number that the range's first page has. */
  start: number
}
