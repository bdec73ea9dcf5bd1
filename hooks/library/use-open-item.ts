import { useRouter } from 'expo-router'
import { useCallback } from 'react'

import { prefetchTab } from '@/services/documents/prefetch-document.service'
import { openTab } from '@/services/reader/reading.service'

/** The way from any list to the reader. */
export const useOpenItem = (): ((id: string) => void) => {
  const router = useRouter()
  return useCallback(
    (id) => {
      const tab = openTab(id)
      if (!tab) return
      prefetchTab(tab)
      router.navigate('/reader')
    },
    [router],
  )
}
