export const POINTS_PER_MM = 72 / 25.4

/** What a finger or a mouse presses with. */
export const EVEN_PRESSURE = 0.5

/**
 * A page's highlighter strokes lie under its pen strokes, and take this opacity
 * together, so that no number of them hides the text.
 */
export const HIGHLIGHTER_OPACITY = 0.35
