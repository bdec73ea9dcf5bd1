import { useLocalSearchParams, useRouter } from 'expo-router'
import type { ReactElement } from 'react'

import { NewNotebookForm } from '@/components/notebook/new-notebook-form'
import { useOpenItem } from '@/hooks/library/use-open-item'

const NewNotebookRoute = (): ReactElement => {
  const router = useRouter()
  const open = useOpenItem()
  const { folderId = null } = useLocalSearchParams<{ folderId?: string }>()
  return (
    <NewNotebookForm
      folderId={folderId}
      onBack={router.back}
      onCreated={(id) => {
        router.back()
        open(id)
      }}
    />
  )
}

export default NewNotebookRoute
