import { useRouter } from 'expo-router'
import { useCallback } from 'react'

import { findDocument } from '@/controllers/stores/documents.store'
import { showInReader } from '@/controllers/stores/reader.store'
import { giveHeadStart } from '@/services/documents/head-start.service'

/** The way from any list to the reader. */
export const useOpenItem = (): ((id: string) => void) => {
  const router = useRouter()
  return useCallback(
    (id) => {
      const record = findDocument(id)
      if (record) giveHeadStart(record)
      showInReader(id)
      router.navigate('/reader')
    },
    [router],
  )
}
