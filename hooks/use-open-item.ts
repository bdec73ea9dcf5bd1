import { useRouter } from 'expo-router'
import { useCallback } from 'react'

import { findDocument } from '@/controllers/stores/documents.store'
import { giveHeadStart } from '@/services/documents/head-start.service'
import { tabPosition } from '@/services/positions.service'
import { openTab } from '@/services/reading.service'

/** The way from any list to the reader. */
export const useOpenItem = (): ((id: string) => void) => {
  const router = useRouter()
  return useCallback(
    (id) => {
      const tab = openTab(id)
      if (!tab) return
      const record = findDocument(id)
      if (record) giveHeadStart(record, tabPosition(tab))
      router.navigate('/reader')
    },
    [router],
  )
}
