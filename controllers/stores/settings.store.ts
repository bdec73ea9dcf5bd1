import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import type { Language } from '@/constants/languages'
import { storeBacking } from '@/services/storage/key-value.service'

export interface Preferences {
  /** Null follows the device. */
  language: Language | null
  edgeTap: boolean
  stylusOnly: boolean
  usageData: boolean
  swatches: string[]
}

const DEFAULTS: Preferences = {
  language: null,
  edgeTap: true,
  stylusOnly: false,
  usageData: false,
  swatches: [],
}

/** A new setting needs only a default. A changed one needs a new version and a migration. */
export const usePreferences = create<Preferences>()(
  persist(() => DEFAULTS, {
    name: 'settings',
    version: 1,
    storage: storeBacking(),
  }),
)

export const updatePreferences = (change: Partial<Preferences>): void => {
  usePreferences.setState(change)
}
