import { create } from 'zustand'

import type { Panel, Tab } from '@/@types/pane'
import { findNotebook } from '@/controllers/stores/notebooks.store'

interface PaneModeState {
  panel: Panel | null
  /** By tab, where the reader has chosen. */
  annotating: Record<string, boolean | undefined>
}

export const usePaneModeStore = create<PaneModeState>(() => ({
  panel: null,
  annotating: {},
}))

/** A notebook opens ready for writing, and a document for reading. */
export const useAnnotating = ({ id, itemId }: Tab): boolean =>
  usePaneModeStore(
    ({ annotating }) => annotating[id] ?? findNotebook(itemId) !== undefined,
  )

export const setAnnotating = ({ id }: Tab, on: boolean): void =>
  usePaneModeStore.setState(({ annotating }) => ({
    annotating: { ...annotating, [id]: on },
  }))

export const openPanel = (panel: Panel): void =>
  usePaneModeStore.setState({ panel })

export const closePanel = (): void => usePaneModeStore.setState({ panel: null })
