import { useLayoutEffect } from 'react'

import { shieldTap } from '@/controllers/ui/tap-shield'

/**
 * For what takes another thing's place under the finger. The rest of a double tap
 * is swallowed when the component comes, when it goes, and when `key` changes.
 */
export const useTapShield = (key?: unknown): void =>
  useLayoutEffect(() => {
    shieldTap()
    return () => shieldTap()
  }, [key])
