import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Label } from '@/components/ui/label'
import { useLibraryView } from '@/controllers/stores/library-view.store'

const WIDTH = { grid: '', list: 'w-full max-w-2xl self-center' }

/** Stands over a search's near misses, so that they are not taken for matches. */
export const SimilarHeading = (): ReactElement => {
  const { t } = useTranslation()
  const layout = useLibraryView((view) => view.layout)
  return (
    <Label
      role='heading'
      aria-live='polite'
      kind='control'
      tone='muted'
      className={`px-4 py-2 ${WIDTH[layout]}`}>
      {t('library.similarTitles')}
    </Label>
  )
}
