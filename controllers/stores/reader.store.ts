import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import { storeBacking } from '@/services/storage/key-value.service'

interface ReaderState {
  /** The document on screen, to which the next start returns. */
  documentId: string | null
}

export const useReaderStore = create<ReaderState>()(
  persist((): ReaderState => ({ documentId: null }), {
    name: 'reader',
    version: 1,
    storage: storeBacking(),
  }),
)

export const showInReader = (documentId: string | null): void => {
  useReaderStore.setState({ documentId })
}
