import type { Rect } from '@/@types/geometry'
import type { NAMED_ACTIONS } from '@/constants/links'

/** A place that a document names, in page points. Null leaves that open. */
export interface Destination {
  page: number
  x: number | null
  y: number | null
}

/** A place as another file names it: by a name, or in its page's user space. */
export type RemotePlace = string | Destination

export interface FileLink {
  /** The path as the link gives it. */
  file: string
  /** Null where the link asks only for the file. */
  place: RemotePlace | null
}

export interface NamedAction {
  named: (typeof NAMED_ACTIONS)[number]
}

/** What a link or an outline entry can do besides going to a destination. */
export type LinkAction = FileLink | NamedAction

/** The outline is a flat list in reading order. An entry's children follow it. */
export interface OutlineEntry {
  title: string
  /** 0 at the top level. */
  depth: number
  destination: Destination | null
  /** Only where there is no destination. */
  action?: LinkAction
}

export interface PageLink {
  box: Rect
  /** A string is an outside address. */
  target: Destination | LinkAction | string
}
