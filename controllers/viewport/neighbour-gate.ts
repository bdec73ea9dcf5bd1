import type { StoreApi } from 'zustand'

import type { ViewState } from '@/controllers/viewport/view-state.store'

// Milliseconds.
const SOON = 50
const PATIENCE = 300

/** Ends the wait of the pages beside the view, which leaves the cores to those in it. */
export interface NeighbourGate {
  /** For a view that is sharp or moving. It leaves time to paint. */
  releaseSoon: () => void
  /** For a view that may never report a sharp page. */
  releaseInTime: () => void
  stop: () => void
}

export const createNeighbourGate = (
  viewState: StoreApi<ViewState>,
  onReleased: () => void,
): NeighbourGate => {
  const timers = new Map<number, ReturnType<typeof setTimeout>>()

  const stop = (): void => {
    timers.forEach((timer) => clearTimeout(timer))
    timers.clear()
  }

  const release = (): void => {
    stop()
    viewState.setState({ neighboursWait: false })
    onReleased()
  }

  const releaseAfter = (delay: number) => (): void => {
    if (viewState.getState().neighboursWait && !timers.has(delay))
      timers.set(delay, setTimeout(release, delay))
  }

  return {
    releaseSoon: releaseAfter(SOON),
    releaseInTime: releaseAfter(PATIENCE),
    stop,
  }
}
