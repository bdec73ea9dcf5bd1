import type { InkSheet } from '@/@types/ink'
import type { PaneLayer } from '@/@types/pane'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'

interface InkLayerSetup {
  control: ViewportControl
  /** The Annotate toggle is on, and this is the active pane. */
  annotating: boolean
  /** Keep it stable: a new function renders every page again. */
  sheetOf: (page: number) => InkSheet
  /** Hears of each change once it is saved. */
  onEdited?: () => void
}

const NO_INK: PaneLayer = {}

export const useInkLayer = (_setup: InkLayerSetup): PaneLayer => NO_INK
