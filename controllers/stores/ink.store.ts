import { create } from 'zustand'

import type { InkHistory, InkSheet, Stroke } from '@/@types/ink'
import { sheetKey } from '@/utils/ink/ink-edit.helpers'

interface Ink {
  /** The strokes of the sheets that are shown somewhere, by `sheetKey`. */
  sheets: Record<string, Stroke[] | undefined>
  /** It outlasts a pane, which a new page, a split or another tab replaces. */
  history: InkHistory
  saveFailed: boolean
}

export const useInkStore = create<Ink>(() => ({
  sheets: {},
  history: { undo: [], redo: [] },
  saveFailed: false,
}))

const NONE: Stroke[] = []

export const strokesOn = (
  sheet: InkSheet,
  { sheets } = useInkStore.getState(),
): Stroke[] => sheets[sheetKey(sheet)] ?? NONE

/** A sheet without ink changes no state, so that clean pages cost no render. */
export const showStrokes = (sheet: InkSheet, strokes: Stroke[]): void => {
  const key = sheetKey(sheet)
  const { [key]: before, ...rest } = useInkStore.getState().sheets
  if (strokes.length > 0) {
    useInkStore.setState({ sheets: { ...rest, [key]: strokes } })
  } else if (before) useInkStore.setState({ sheets: rest })
}
