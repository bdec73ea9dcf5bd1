import { create } from 'zustand'

import { activeTabOf, useReaderStore } from '@/controllers/stores/reader.store'

const reader = useReaderStore.getState()

/** `isResuming` holds from the start until the app has returned to the reader. */
export const useStartStore = create(() => ({
  isResuming: reader.resume && activeTabOf(reader) !== undefined,
}))
