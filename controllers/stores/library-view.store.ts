import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import type { LibraryLayout, LibrarySort } from '@/@types/library'
import { storeBacking } from '@/services/storage/key-value.service'

interface LibraryView {
  layout: LibraryLayout
  sort: LibrarySort
}

export const useLibraryView = create<LibraryView>()(
  persist((): LibraryView => ({ layout: 'grid', sort: 'date' }), {
    name: 'library-view',
    version: 1,
    storage: storeBacking(),
  }),
)

export const viewLibrary = (change: Partial<LibraryView>): void => {
  useLibraryView.setState(change)
}
