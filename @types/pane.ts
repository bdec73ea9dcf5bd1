import type { ReactNode } from 'react'
import type { ComposedGesture, GestureType } from 'react-native-gesture-handler'

import type { PagePoint, PageView } from '@/@types/viewport'

export type PaneSide = 'left' | 'right'

export interface Tab {
  id: string
  /** A document's id, or a notebook's. */
  itemId: string
  pinned: boolean
  /** Null while the tab is hidden. */
  pane: PaneSide | null
}

export interface TabSet {
  /** Oldest first. */
  tabs: Tab[]
  activePane: PaneSide
}

/** The sheets that the top bar opens over the active pane. */
export type Panel = 'contents' | 'search' | 'bookmarks' | 'share' | 'pages'

export interface PaneProps {
  tab: Tab
  /** The top bar and the keyboard act on this pane. */
  active: boolean
}

/**
 * True for a tap that was used, and false to pass it on. A function is run
 * unless a second tap follows, so that a double tap wins.
 */
export type TapAnswer = boolean | (() => void)

/** What one feature adds to a pane. A later layer lies over an earlier one. */
export interface PaneLayer {
  /**
   * Drawn on each page, one pixel to a page point, out of reach of touches.
   * Keep it stable: a new function renders every page again.
   */
  renderOnPage?: (view: PageView) => ReactNode
  /** Lies over the viewport, in a box of the same size. */
  overlay?: ReactNode
  /** Runs together with the viewport's own gestures. Keep it stable. */
  gesture?: GestureType | ComposedGesture
  onTap?: (at: PagePoint) => TapAnswer
  /** Asked about a single tap that nothing used, by a layer that could not tell at once. */
  onLateTap?: (at: PagePoint) => Promise<boolean>
}
