import { useTranslation } from 'react-i18next'

import type { GlyphName } from '@/components/ui/glyph'
import { useNotebookAddActions } from '@/hooks/use-notebook-add-actions'
import { useTransferAddActions } from '@/hooks/use-transfer-add-actions'
import { importFiles } from '@/services/library/import-files.service'
import { tellProblem } from '@/services/notice.service'

export interface AddAction {
  id: string
  glyph: GlyphName
  label: string
  /** Given where the empty Library offers the action too. */
  emptyLabel?: string
  run: () => void
}

/** The ways to add to a folder, in the order of the "+" menu. */
export const useAddActions = (folderId: string | null): AddAction[] => {
  const { t } = useTranslation()
  return [
    {
      id: 'import',
      glyph: 'file-plus-outline',
      label: t('library.importFile'),
      emptyLabel: t('library.import'),
      run: async () => {
        const picked = await importFiles(folderId)
        if (!picked.ok) tellProblem(t(`library.${picked.problem}`))
      },
    },
    ...useTransferAddActions(folderId),
    ...useNotebookAddActions(folderId),
  ]
}
