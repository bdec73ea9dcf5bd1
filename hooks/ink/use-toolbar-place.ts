import { createContext, useContext, useLayoutEffect } from 'react'
import { create } from 'zustand'

import { PILL_ROW } from '@/constants/viewport'
import type { InkPane } from '@/controllers/ink/ink-pane'

/** Which half of a split a pane is. Null for a pane that is alone. */
export const SplitHalf = createContext<'active' | 'inactive' | null>(null)

/** The pane that a split's one toolbar acts on. */
export const useSharedToolbar = create<{ pane: InkPane | null }>(() => ({
  pane: null,
}))

/** False in a split, whose toolbar is then given this pane while it is the active one. */
export const useOwnToolbar = (pane: InkPane): boolean => {
  const half = useContext(SplitHalf)
  useLayoutEffect(() => {
    if (half !== 'active') return
    useSharedToolbar.setState({ pane })
    return () => useSharedToolbar.setState({ pane: null })
  }, [half, pane])
  return half === null
}

/** Pixels at the top of each pane that a split's toolbar covers. */
export const useSharedToolbarHeight = (): number =>
  useSharedToolbar(({ pane }) => (pane ? PILL_ROW : 0))
