import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import type { Tab, TabSet } from '@/@types/pane'
import { storeBacking } from '@/services/storage/key-value.service'
import { tabIn } from '@/utils/reader/tabs.helpers'

interface ReaderState extends TabSet {
  /** The reader is on screen, so the next start returns to it. */
  resume: boolean
}

export const useReaderStore = create<ReaderState>()(
  persist(
    (): ReaderState => ({ tabs: [], activePane: 'left', resume: false }),
    {
      name: 'reader',
      version: 1,
      storage: storeBacking(),
    },
  ),
)

export const activeTabOf = (set: TabSet): Tab | undefined =>
  tabIn(set, set.activePane)

export const setResume = (resume: boolean): void => {
  useReaderStore.setState({ resume })
}
