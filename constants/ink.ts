export const POINTS_PER_MM = 72 / 25.4

/** What a finger or a mouse presses with. */
export const EVEN_PRESSURE = 0.5

/**
 * A page's highlighter strokes lie under its pen strokes, and take this opacity
 * together, so that no number of them hides the text.
 */
export const HIGHLIGHTER_OPACITY = 0.35

export const THICKNESS_MM = { least: 0.1, most: 10, step: 0.1 }
export const MOST_SWATCHES = 12

export const UNDO_STEPS = { forPage: 100, inAll: 2000 }

/** Milliseconds after the stylus lifts in which a touch still counts as its hand's. */
export const PALM_GUARD_TIME = 400

/** In pixels. */
export const RULER_WIDTH = 72

/** Pages are white in both themes, so what is drawn on them has fixed colours. */
export const INK_COLORS = {
  black: '#0f172a',
  blue: '#2563eb',
  red: '#dc2626',
  green: '#16a34a',
  yellow: '#facc15',
  orange: '#f97316',
  purple: '#9333ea',
}
