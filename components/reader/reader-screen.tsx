import { useIsFocused } from 'expo-router'
import {
  type ContextType,
  type ReactElement,
  useLayoutEffect,
  useState,
} from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useShallow } from 'zustand/react/shallow'

import type { Tab } from '@/@types/pane'
import { SharedToolbar } from '@/components/ink/shared-toolbar'
import { MarkEditor } from '@/components/markup/mark-editor'
import { ReaderBar } from '@/components/reader/reader-bar'
import { TabPane } from '@/components/reader/tab-pane'
import { TopBar } from '@/components/reader/top-bar'
import { PalmGuard } from '@/components/ui/palm-guard'
import { StayAwake } from '@/components/ui/stay-awake'
import { findDocument } from '@/controllers/stores/documents.store'
import { useReaderStore } from '@/controllers/stores/reader.store'
import { setBarsHidden } from '@/controllers/stores/reader-bars.store'
import { SplitHalf } from '@/hooks/ink/use-toolbar-place'
import { ReaderPaint, useFirstPaint } from '@/hooks/reader/use-first-paint'
import { useTapShield } from '@/hooks/ui/use-tap-shield'
import { tabIn } from '@/utils/reader/tabs.helpers'

/** A screen whose shorter side reaches this is a tablet's. */
const TABLET_SIDE = 600

interface ReaderScreenProps {
  /** The active pane's. */
  tab: Tab
  onBack: () => void
}

export const ReaderScreen = ({
  tab,
  onBack,
}: ReaderScreenProps): ReactElement => {
  const { top, left, right } = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const canSplit = width > height && height >= TABLET_SIDE
  const shown = useReaderStore(
    useShallow((set) =>
      canSplit ? [tabIn(set, 'left'), tabIn(set, 'right')] : [tab],
    ),
  ).filter((each) => each !== undefined)
  // Switching tabs or turning the tablet asks for no password again. Leaving does.
  const [passwords] = useState(() => new Map<string, string>())
  const focused = useIsFocused()
  const paint = useFirstPaint(findDocument(tab.itemId)?.isProtected === false)
  useTapShield()
  useLayoutEffect(() => () => setBarsHidden(false), [tab.id, focused])

  const isSplit = shown.length > 1
  const halfOf = ({ id }: Tab): ContextType<typeof SplitHalf> =>
    isSplit ? (id === tab.id ? 'active' : 'inactive') : null

  return (
    <ReaderPaint value={paint}>
      <View
        className='flex-1 bg-ground'
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        <ReaderBar className='absolute z-10' style={{ top, left, right }}>
          <PalmGuard>
            <TopBar tab={tab} canSplit={canSplit} onBack={onBack} />
          </PalmGuard>
        </ReaderBar>
        <View className='flex-1 flex-row gap-0.5'>
          {shown.map((each) => (
            <PalmGuard
              key={each.id}
              off={each.id === tab.id}
              className='flex-1'>
              <SplitHalf value={halfOf(each)}>
                <TabPane
                  tab={each}
                  active={each.id === tab.id}
                  marked={isSplit && each.id === tab.id}
                  passwords={passwords}
                />
              </SplitHalf>
            </PalmGuard>
          ))}
          {isSplit && <SharedToolbar />}
        </View>
        <MarkEditor />
        {focused && <StayAwake />}
      </View>
    </ReaderPaint>
  )
}
