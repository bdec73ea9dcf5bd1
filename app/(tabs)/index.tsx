import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { AddMenu } from '@/components/library/add-menu'
import { ArrivalList } from '@/components/library/arrival-list'
import { EmptyLibrary } from '@/components/library/empty-library'
import { LibraryGrid } from '@/components/library/library-grid'
import { ScreenFrame } from '@/components/ui/screen-frame'
import { useLibraryItems } from '@/hooks/use-library-items'
import { useOpenItem } from '@/hooks/use-open-item'

const LibraryRoute = (): ReactElement => {
  const { t } = useTranslation()
  const ids = useLibraryItems()
  const openItem = useOpenItem()
  return (
    <ScreenFrame title={t('common.tabs.library')} actions={<AddMenu />}>
      {ids.length > 0 ? (
        <LibraryGrid ids={ids} onOpen={openItem} />
      ) : (
        <EmptyLibrary />
      )}
      <ArrivalList />
    </ScreenFrame>
  )
}

export default LibraryRoute
