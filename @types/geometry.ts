/**
 * "Page points" measure a page as it is shown: 72 to the inch, from its top
 * left corner, y downwards, with Rotate, CropBox and UserUnit applied.
 */
export interface Point {
  x: number
  y: number
}

export interface Size {
  width: number
  height: number
}

export interface Rect extends Point, Size {}

/** As in PDF: x becomes ax + cy + e, and y becomes bx + dy + f. */
export type Matrix = [
  a: number,
  b: number,
  c: number,
  d: number,
  e: number,
  f: number,
]
