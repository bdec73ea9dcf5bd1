import { useTranslation } from 'react-i18next'

import { useFoldersStore } from '@/controllers/stores/folders.store'
import { trailTo } from '@/utils/library/folder-tree.helpers'

/** Where a folder is, such as "Library › Manuals › Pumps". */
export const useFolderPath = (folderId: string | null): string => {
  const { t } = useTranslation()
  return useFoldersStore((folders) =>
    [
      t('common.tabs.library'),
      ...trailTo(folders, folderId).map(({ name }) => name),
    ].join(' › '),
  )
}

export const useFolderName = (folderId: string | null): string => {
  const { t } = useTranslation()
  const name = useFoldersStore((folders) => folderId && folders[folderId]?.name)
  return name ?? t('common.tabs.library')
}
