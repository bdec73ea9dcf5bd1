import { create } from 'zustand'

import type { FailedLink } from '@/@types/transfer'

/** It outlasts its screen, but is never stored: an address can hold a secret. */
export const useFailedLinkStore = create<{ failed: FailedLink | null }>(() => ({
  failed: null,
}))

export const setFailedLink = (failed: FailedLink | null): void =>
  useFailedLinkStore.setState({ failed })
