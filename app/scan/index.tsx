import { useLocalSearchParams, useRouter } from 'expo-router'
import type { ReactElement } from 'react'

import { ScanScreen } from '@/components/notebook/scan-screen'
import { useOpenItem } from '@/hooks/library/use-open-item'

const ScanRoute = (): ReactElement => {
  const router = useRouter()
  const open = useOpenItem()
  const { notebookId, folderId = null } = useLocalSearchParams<{
    notebookId?: string
    folderId?: string
  }>()
  return (
    <ScanScreen
      notebookId={notebookId}
      folderId={folderId}
      onBack={router.back}
      onDone={(id) => {
        router.back()
        if (!notebookId) open(id)
      }}
    />
  )
}

export default ScanRoute
