import { useIsFocused } from 'expo-router'

import type { Panel, PaneProps } from '@/@types/pane'
import {
  closePanel,
  useAnnotating,
  usePaneModeStore,
} from '@/controllers/stores/pane-mode.store'

interface PaneMode {
  annotating: boolean
  /** Null while another screen covers the reader, as a sheet would cover that too. */
  panel: Panel | null
  closePanel: () => void
}

/** What the top bar has asked of one pane. */
export const usePaneMode = ({ tab, active }: PaneProps): PaneMode => {
  const inFront = useIsFocused() && active
  const panel = usePaneModeStore((mode) => (inFront ? mode.panel : null))
  return { annotating: useAnnotating(tab), panel, closePanel }
}
