import type { Rect } from '@/@types/geometry'

/** A place that a document names, in page points. Null leaves that open. */
export interface Destination {
  page: number
  x: number | null
  y: number | null
}

/** The outline is a flat list in reading order. An entry's children follow it. */
export interface OutlineEntry {
  title: string
  /** 0 at the top level. */
  depth: number
  destination: Destination | null
}

export interface PageLink {
  box: Rect
  /** A string is an outside address. */
  target: Destination | string
}
