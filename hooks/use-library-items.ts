import { useEffect } from 'react'
import { useShallow } from 'zustand/react/shallow'

import { useDocumentsStore } from '@/controllers/stores/documents.store'
import { sweepLooseFiles } from '@/services/library/loose-files.service'

/**
 * The ids of the Library's items, newest first. Each cell follows its own
 * record, so this changes only when the order does.
 */
export const useLibraryItems = (): string[] => {
  useEffect(() => void sweepLooseFiles(), [])
  return useDocumentsStore(
    useShallow((documents) =>
      Object.values(documents)
        .sort((a, b) => b.modifiedAt - a.modifiedAt || (a.id < b.id ? -1 : 1))
        .map(({ id }) => id),
    ),
  )
}
