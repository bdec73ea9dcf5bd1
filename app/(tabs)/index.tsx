import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ScreenFrame } from '@/components/ui/screen-frame'
import { StateMessage } from '@/components/ui/state-message'

const LibraryRoute = (): ReactElement => {
  const { t } = useTranslation()
  return (
    <ScreenFrame title={t('common.tabs.library')}>
      <StateMessage glyph='bookshelf' title={t('library.emptyTitle')} />
    </ScreenFrame>
  )
}

export default LibraryRoute
