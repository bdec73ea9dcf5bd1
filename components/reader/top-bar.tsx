import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import type { Panel, Tab } from '@/@types/pane'
import { TabStrip } from '@/components/reader/tab-strip'
import type { GlyphName } from '@/components/ui/glyph'
import { GlyphButton } from '@/components/ui/glyph-button'
import {
  openPanel,
  setAnnotating,
  useAnnotating,
} from '@/controllers/stores/pane-mode.store'
import { useReaderStore } from '@/controllers/stores/reader.store'
import { useTabItem } from '@/hooks/use-tab-item'
import { toggleSplit } from '@/services/reading.service'
import { isSplit } from '@/utils/tabs.helpers'

/** Below this width the buttons get a row of their own. */
const ONE_ROW_FROM = 600

const PANEL_GLYPHS: Record<Panel, GlyphName> = {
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
  const oneRow = useWindowDimensions().width >= ONE_ROW_FROM
  const split = useReaderStore(isSplit)
  const annotating = useAnnotating(tab)
  const panels: Panel[] = useTabItem(tab).notebook
    ? ['pages']
    : ['contents', 'search', 'bookmarks']

  const panelButton = (panel: Panel): ReactElement => (
    <GlyphButton
      key={panel}
      testID={`reader-${panel}`}
      glyph={PANEL_GLYPHS[panel]}
      label={t(`reader.panels.${panel}`)}
      onPress={() => openPanel(panel)}
    />
  )

  return (
    <View className={`border-b border-line px-1 ${oneRow ? 'flex-row' : ''}`}>
      <View className='shrink grow flex-row items-center'>
        <GlyphButton
          testID='reader-back'
          glyph='arrow-left'
          label={t('reader.backToLibrary')}
          onPress={onBack}
        />
        <TabStrip current={tab} />
      </View>
      <View className='flex-row items-center justify-around'>
        {canSplit && (
          <GlyphButton
            testID='reader-split'
            glyph='book-open-outline'
            label={t('reader.split')}
            selected={split}
            onPress={toggleSplit}
          />
        )}
        {panels.map(panelButton)}
        <GlyphButton
          testID='reader-annotate'
          glyph='draw'
          label={t('reader.annotate')}
          selected={annotating}
          onPress={() => setAnnotating(tab, !annotating)}
        />
        {panelButton('share')}
      </View>
    </View>
  )
}
