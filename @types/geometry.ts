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
