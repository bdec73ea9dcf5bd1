import { useTranslation } from 'react-i18next'

import type { AddAction } from '@/@types/library'
import { useNotebookAddActions } from '@/hooks/notebook/use-notebook-add-actions'
import { useTransferAddActions } from '@/hooks/transfer/use-transfer-add-actions'
import { importFiles } from '@/services/library/import-files.service'
import { showErrorToast } from '@/services/ui/toast.service'

/** The ways to add to a folder, in the order of the "+" menu. */
export const useAddActions = (folderId: string | null): AddAction[] => {
  const { t } = useTranslation()
  return [
    {
      id: 'import',
      icon: 'file-plus-outline',
      label: t('library.importFile'),
      emptyLabel: t('library.import'),
      run: async () => {
        const picked = await importFiles(folderId)
        if (!picked.ok) showErrorToast(t(`library.${picked.problem}`))
      },
    },
    ...useTransferAddActions(folderId),
    ...useNotebookAddActions(folderId),
  ]
}
