import type { Position } from '@/@types/viewport'

/** Milliseconds between the jumps of a slider drag: time for a preview to show. */
const SCRUB_EVERY = 100

/** A slider drag, which passes over more pages than can be shown. */
interface Scrubber {
  passOver: (page: number, from: () => Position) => void
  /** The page under the thumb, while the view has yet to show it. */
  pendingPage: () => number | null
  dropPending: () => void
  /** Ends the drag, and gives the place where it began. Null if there was none. */
  end: () => Position | null
}

export const createScrubber = (show: (page: number) => void): Scrubber => {
  let pending: number | null = null
  let timer: ReturnType<typeof setTimeout> | undefined
  let start: Position | null = null
  return {
    passOver: (page, from) => {
      start ??= from()
      if (pending === null)
        timer = setTimeout(() => show(pending ?? page), SCRUB_EVERY)
      pending = page
    },
    pendingPage: () => pending,
    dropPending: () => {
      clearTimeout(timer)
      pending = null
    },
    end: () => {
      const began = start
      start = null
      return began
    },
  }
}
