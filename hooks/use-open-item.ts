import { useRouter } from 'expo-router'
import { useCallback } from 'react'

import { showInReader } from '@/controllers/stores/reader.store'

/** The way from any list to the reader. */
export const useOpenItem = (): ((id: string) => void) => {
  const router = useRouter()
  return useCallback(
    (id) => {
      showInReader(id)
      router.navigate('/reader')
    },
    [router],
  )
}
