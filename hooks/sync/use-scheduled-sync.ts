import { useEffect } from 'react'
import { AppState } from 'react-native'

import { CHECK_MINUTES } from '@/constants/sync'
import { syncIfDue } from '@/services/sync/next-sync.service'

/** Lets a resumed document draw before a sync competes with it. */
const HEAD_START_MS = 1500

/** Starts due runs when the app opens or returns, and now and then while it stays open. */
export const useScheduledSync = (): void => {
  useEffect(() => {
    const opening = setTimeout(syncIfDue, HEAD_START_MS)
    const staying = setInterval(syncIfDue, CHECK_MINUTES * 60_000)
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') void syncIfDue()
    })
    return () => {
      clearTimeout(opening)
      clearInterval(staying)
      returning.remove()
    }
  }, [])
}
