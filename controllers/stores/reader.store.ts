import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import { storeBacking } from '@/services/storage/key-value.service'

interface ReaderState {
  documentId: string | null
  /** The reader is on screen, so the next start returns to it. */
  resume: boolean
}

export const useReaderStore = create<ReaderState>()(
  persist((): ReaderState => ({ documentId: null, resume: false }), {
    name: 'reader',
    version: 1,
    storage: storeBacking(),
  }),
)

export const showInReader = (documentId: string): void => {
  useReaderStore.setState({ documentId })
}

export const setResume = (resume: boolean): void => {
  useReaderStore.setState({ resume })
}
