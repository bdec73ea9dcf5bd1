import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { type Loaded, useLoaded } from '@/hooks/ui/use-loaded'
import {
  type Bookmark,
  listBookmarks,
} from '@/services/bookmarks/bookmarks.service'
import { showErrorToast } from '@/services/ui/toast.service'

interface Bookmarks extends Loaded<Bookmark[]> {
  /** Shows a change once it is stored, or its failure. Returns whether it was stored. */
  follow: (change: Promise<void>) => Promise<boolean>
}

export const useBookmarks = (documentId: string): Bookmarks => {
  const { t } = useTranslation()
  const list = useLoaded(
    useCallback(() => listBookmarks(documentId), [documentId]),
  )
  const follow = async (change: Promise<void>): Promise<boolean> => {
    try {
      await change
      list.reload()
      return true
    } catch {
      showErrorToast(t('common.notSaved'))
      return false
    }
  }
  return { ...list, follow }
}
