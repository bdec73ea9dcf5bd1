import { useRouter } from 'expo-router'
import { useCallback } from 'react'

import { findDocument } from '@/controllers/stores/documents.store'
import { prefetchDocument } from '@/services/documents/prefetch-document.service'
import { tabPosition } from '@/services/reader/positions.service'
import { openTab } from '@/services/reader/reading.service'

/** The way from any list to the reader. */
export const useOpenItem = (): ((id: string) => void) => {
  const router = useRouter()
  return useCallback(
    (id) => {
      const tab = openTab(id)
      if (!tab) return
      const record = findDocument(id)
      if (record) prefetchDocument(record, tabPosition(tab))
      router.navigate('/reader')
    },
    [router],
  )
}
