import { create } from 'zustand'

/** `isNewer` says that a later release wrote the stores, so this one must leave them alone. */
export const useStorageStore = create(() => ({ isNewer: false }))
