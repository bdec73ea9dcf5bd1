import { usePathname, useRouter } from 'expo-router'
import { useEffect, useRef } from 'react'
import { Platform } from 'react-native'

import {
  activeTabOf,
  setResume,
  useReaderStore,
} from '@/controllers/stores/reader.store'
import { useStartStore } from '@/controllers/stores/start.store'
import { prefetchTab } from '@/services/documents/prefetch-document.service'
import { mergeStoredTwins } from '@/services/reader/reading.service'

/**
 * Milliseconds that a resumed document must last before it is resumed again.
 * A file that crashes a phone's renderer would otherwise crash every start.
 */
const PROBATION = Platform.OS === 'web' ? 0 : 3000

/** Returns to the reader at start, if that is where the app was left. */
export const ResumeReading = (): null => {
  const router = useRouter()
  const path = usePathname()
  const stage = useRef<'starting' | 'resuming' | 'running'>('starting')

  useEffect(mergeStoredTwins, [])
  useEffect(() => {
    const { resume } = useReaderStore.getState()
    if (stage.current === 'starting' && resume && path === '/') {
      stage.current = 'resuming'
      setResume(false)
      const tab = activeTabOf(useReaderStore.getState())
      if (tab) prefetchTab(tab)
      // The engine gets its work first, since building the reader holds the thread.
      return queueMicrotask(() => router.navigate('/reader'))
    }
    const delay = stage.current === 'resuming' ? PROBATION : 0
    stage.current = 'running'
    useStartStore.setState({ isResuming: false })
    const timer = setTimeout(() => setResume(path === '/reader'), delay)
    return () => clearTimeout(timer)
  }, [path, router])

  return null
}
