import { create } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import type { Panel, Tab, TabSet } from '@/@types/pane'
import { findNotebook } from '@/controllers/stores/notebooks.store'
import { useReaderStore } from '@/controllers/stores/reader.store'

interface PaneModeState {
  panel: Panel | null
  /** By tab, where the reader has chosen. */
  annotating: Record<string, boolean | undefined>
}

export const usePaneModeStore = create<PaneModeState>(() => ({
  panel: null,
  annotating: {},
}))

/** The two halves of a split share one toolbar, and so one mode. */
const withOtherHalf = (tab: Tab, { tabs }: TabSet): Tab[] => [
  tab,
  ...tabs.filter(({ id, pane }) => tab.pane && pane && id !== tab.id),
]

/** A notebook opens ready for writing, and a document for reading. */
export const useAnnotating = (tab: Tab): boolean => {
  const tabs = useReaderStore(useShallow((set) => withOtherHalf(tab, set)))
  return usePaneModeStore(({ annotating }) =>
    tabs.some(
      ({ id, itemId }) => annotating[id] ?? findNotebook(itemId) !== undefined,
    ),
  )
}

export const setAnnotating = (tab: Tab, on: boolean): void => {
  const annotating = { ...usePaneModeStore.getState().annotating }
  for (const { id } of withOtherHalf(tab, useReaderStore.getState()))
    annotating[id] = on
  usePaneModeStore.setState({ annotating })
}

export const openPanel = (panel: Panel): void =>
  usePaneModeStore.setState({ panel })

export const closePanel = (): void => usePaneModeStore.setState({ panel: null })
