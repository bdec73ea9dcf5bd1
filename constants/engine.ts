/** The order in which waiting work gets a worker, lowest first. */
export const PRIORITY = {
  opening: 0,
  visiblePreview: 1,
  visiblePage: 2,
  neighbourPreview: 3,
  previewAhead: 4,
  neighbourPage: 5,
  thumbnail: 6,
  background: 7,
} as const

export const isOnScreen = (priority: number | null): boolean =>
  priority !== null && priority < PRIORITY.neighbourPreview

/** Longer than an ordinary page takes, so other work looks for another worker. */
export const LATE_AFTER_MS = 200

/** A call that has run this long may no longer keep others waiting. */
export const SLOW_AFTER_MS = 700

/** A worker that is silent for this long is replaced. */
export const STUCK_AFTER_MS = 30_000

/** A page on screen asks again after an engine failure, waiting twice as long each time. */
export const RETRY_AFTER_MS = 1000

/** Spare workers outlast a pause in typing, and then give their memory back. */
export const SPARES_STAY_MS = 800

/** What an idle worker draws to get its code compiled. The benchmark's peers draw the same. */
export const WARM_UP = { draws: 12, pixels: { width: 900, height: 1200 } }
