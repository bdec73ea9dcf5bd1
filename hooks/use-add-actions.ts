import { useTranslation } from 'react-i18next'

import type { GlyphName } from '@/components/ui/glyph'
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

/** The ways to add to the Library, in the order of the "+" menu. */
export const useAddActions = (): AddAction[] => {
  const { t } = useTranslation()
  return [
    {
      id: 'import',
      glyph: 'file-plus-outline',
      label: t('library.importFile'),
      emptyLabel: t('library.import'),
      run: async () => {
        const picked = await importFiles()
        if (!picked.ok) tellProblem(t(`library.${picked.problem}`))
      },
    },
  ]
}
