import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import type { Panel, Tab } from '@/@types/pane'
import type { IconName } from '@/@types/ui'
import { TabStrip } from '@/components/reader/tab-strip'
import { IconButton } from '@/components/ui/icon-button'
import { ONE_ROW_FROM } from '@/constants/viewport'
import {
  openPanel,
  setAnnotating,
  useAnnotating,
} from '@/controllers/stores/pane-mode.store'
import { useReaderStore } from '@/controllers/stores/reader.store'
import { useTabItem } from '@/hooks/reader/use-tab-item'
import { useTopBarHeight } from '@/hooks/reader/use-top-bar-height'
import { toggleSplit } from '@/services/reader/reading.service'
import { isSplit } from '@/utils/reader/tabs.helpers'

const PANEL_ICONS: Record<Panel, IconName> = {
  contents: 'format-list-bulleted',
  search: 'magnify',
  bookmarks: 'bookmark-outline',
  pages: 'view-grid-outline',
  share: 'share-variant-outline',
}

interface TopBarProps {
  tab: Tab
  canSplit: boolean
  onBack: () => void
}

export const TopBar = ({
  tab,
  canSplit,
  onBack,
}: TopBarProps): ReactElement => {
  const { t } = useTranslation()
  const height = useTopBarHeight()
  const oneRow = useWindowDimensions().width >= ONE_ROW_FROM
  const split = useReaderStore(isSplit)
  const annotating = useAnnotating(tab)
  const panels: Panel[] = useTabItem(tab).notebook
    ? ['pages']
    : ['contents', 'pages', 'search', 'bookmarks']

  const panelButton = (panel: Panel): ReactElement => (
    <IconButton
      key={panel}
      testID={`reader-${panel}`}
      icon={PANEL_ICONS[panel]}
      label={t(`reader.panels.${panel}`)}
      onPress={() => openPanel(panel)}
    />
  )

  return (
    <View
      className={`border-b border-line bg-ground px-1 ${oneRow ? 'flex-row' : ''}`}
      style={{ height }}>
      <View className='shrink grow flex-row items-center'>
        <IconButton
          testID='reader-back'
          icon='arrow-left'
          label={t('reader.backToLibrary')}
          onPress={onBack}
        />
        <TabStrip current={tab} />
      </View>
      <View className='flex-row items-center justify-around'>
        {canSplit && (
          <IconButton
            testID='reader-split'
            icon='book-open-outline'
            label={t('reader.split')}
            selected={split}
            onPress={toggleSplit}
          />
        )}
        {panels.map(panelButton)}
        <IconButton
          testID='reader-annotate'
          icon='draw'
          label={t('reader.annotate')}
          selected={annotating}
          onPress={() => setAnnotating(tab, !annotating)}
        />
        {panelButton('share')}
      </View>
    </View>
  )
}
