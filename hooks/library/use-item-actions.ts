import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { LibraryItem } from '@/@types/library'
import { findFolder } from '@/controllers/stores/folders.store'
import { shareStoredFile } from '@/services/files/share.service'
import { moveItem, renameItem } from '@/services/library/change-item.service'
import { deleteItems } from '@/services/library/delete-items.service'
import { duplicateItem } from '@/services/library/duplicate-item.service'
import { shareNotebook } from '@/services/notebook/share-notebook.service'
import { saveIndex } from '@/services/storage/index-backup.service'
import { showErrorToast, showSuccessToast } from '@/services/ui/toast.service'
import { fileNameFor } from '@/utils/files/file-name.helpers'

interface ItemActions {
  /** Tells whether the name was saved. */
  rename: (title: string) => Promise<boolean>
  move: (folderId: string | null) => void
  duplicate: () => void
  remove: () => void
  share: () => void
  isSharing: boolean
}

/** Runs an item's actions, and says how they went. `close` puts its menu away. */
export const useItemActions = (
  item: LibraryItem,
  contents: LibraryItem[],
  close: () => void,
): ItemActions => {
  const { t } = useTranslation()
  const [isSharing, setSharing] = useState(false)

  const attempt = async (change: () => unknown): Promise<boolean> => {
    try {
      await change()
      await saveIndex()
      return true
    } catch {
      showErrorToast(t('common.notSaved'))
      return false
    }
  }

  return {
    rename: (title) =>
      attempt(() => {
        renameItem(item, title)
        close()
      }),
    move: (folderId) =>
      attempt(() => {
        moveItem(item, folderId)
        close()
        const folder =
          findFolder(folderId ?? '')?.name ?? t('common.tabs.library')
        if (folderId !== item.folderId)
          showSuccessToast(t('library.moved', { folder }))
      }),
    duplicate: () =>
      attempt(async () => {
        close()
        const title = t('library.copyTitle', { title: item.title })
        if (await duplicateItem({ ...item, title }, contents))
          showSuccessToast(t('library.duplicated'))
      }),
    remove: () =>
      attempt(() => {
        close()
        return deleteItems([item, ...contents])
      }),
    share: async () => {
      setSharing(true)
      if (item.kind === 'document') {
        const name = fileNameFor(item.title, 'pdf')
        const shared = await shareStoredFile(
          item.record.fileUri,
          name,
          'application/pdf',
        )
        if (!shared.ok) showErrorToast(t(`library.problem.${shared.problem}`))
      } else await shareNotebook(item.id)
      close()
    },
    isSharing,
  }
}
