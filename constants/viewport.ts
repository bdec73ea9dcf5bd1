/** Points between two pages. */
export const PAGE_GAP = 10

/** Pixels of desk at each side of a fitted page. */
export const FIT_MARGIN = 6

/** Pixels of paper at each side of fitted text. */
export const TEXT_MARGIN = 8

/** Pixels that the last page can rise above the view's end, to clear the slider. */
export const END_CLEARANCE = 150

/** Pixels that the first page can sink while annotating, to clear the toolbar. */
export const TOOLBAR_HEADROOM = 112

export const MAX_ZOOM = 8

/** Pages mounted beyond the visible ones. */
export const NEIGHBOURS = 2

/** Pages laid out on each side of the reader. No more than these are ever visible. */
export const LAYOUT_REACH = 64

/** Below this width the top bar's buttons get a row of their own. */
export const ONE_ROW_FROM = 600

/** Pixels that a row of pills covers, with the space below it. */
export const PILL_ROW = 58
