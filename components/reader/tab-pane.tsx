import { type ReactElement, useEffect } from 'react'
import { View } from 'react-native'

import type { PaneProps } from '@/@types/pane'
import { NotebookPane } from '@/components/notebook/notebook-pane'
import { DocumentPane } from '@/components/reader/document-pane'
import { ReaderBar } from '@/components/reader/reader-bar'
import { useReaderBars } from '@/controllers/stores/reader-bars.store'
import { useTabItem } from '@/hooks/reader/use-tab-item'
import { useTopBarHeight } from '@/hooks/reader/use-top-bar-height'
import { closeTab, showTab } from '@/services/reader/reading.service'

interface TabPaneProps extends PaneProps {
  /** Shows which half of a split is the active one. */
  marked: boolean
  passwords: Map<string, string>
}

export const TabPane = ({
  marked,
  passwords,
  ...pane
}: TabPaneProps): ReactElement => {
  const { tab, active } = pane
  const { document, notebook } = useTabItem(tab)
  const top = useTopBarHeight()
  const isGone = !document && !notebook
  useEffect(() => {
    if (isGone) closeTab(tab)
  }, [isGone, tab])

  return (
    <View
      testID={`pane-${tab.pane}`}
      className='flex-1'
      style={{ paddingTop: top }}
      onStartShouldSetResponderCapture={() => {
        useReaderBars.setState({ touchChosePane: !active })
        if (!active) showTab(tab)
        return false
      }}>
      {document && (
        <DocumentPane
          key={document.fileUri}
          record={document}
          passwords={passwords}
          {...pane}
        />
      )}
      {notebook && <NotebookPane record={notebook} {...pane} />}
      {marked && (
        <ReaderBar className='absolute inset-0'>
          <View className='h-1 bg-accent' style={{ top }} />
        </ReaderBar>
      )}
    </View>
  )
}
