import { useFocusEffect, useRouter } from 'expo-router'
import { type ReactElement, useCallback } from 'react'

import { ReaderScreen } from '@/components/reader/reader-screen'
import { activeTabOf, useReaderStore } from '@/controllers/stores/reader.store'

const ReaderRoute = (): ReactElement | null => {
  const router = useRouter()
  const tab = useReaderStore(activeTabOf)
  const leave = useCallback(() => router.dismissTo('/'), [router])
  useFocusEffect(useCallback(() => (tab ? undefined : leave()), [tab, leave]))
  return tab ? <ReaderScreen tab={tab} onBack={leave} /> : null
}

export default ReaderRoute
