import { type ReactElement, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'

import type { Tab } from '@/@types/pane'
import { ItemTitle } from '@/components/title/item-title'
import { IconButton } from '@/components/ui/icon-button'
import { useReaderStore } from '@/controllers/stores/reader.store'
import { shieldTap, tapOf } from '@/controllers/ui/tap-shield'
import { useTabItem } from '@/hooks/reader/use-tab-item'
import { closeTab, showTab, togglePin } from '@/services/reader/reading.service'
import { listedTabs } from '@/utils/reader/tabs.helpers'

/** Every tab but the current one has this width, which places that one. */
const TAB_WIDTH = 148
/** Before a tab's name. */
const INDENT = 12

interface TabChipProps {
  tab: Tab
  current: boolean
  isNameInView: boolean
  onCurrentWidth: (width: number) => void
}

const TabChip = ({
  tab,
  current,
  isNameInView,
  onCurrentWidth,
}: TabChipProps): ReactElement => {
  const { t } = useTranslation()
  const { title } = useTabItem(tab)
  return (
    <View
      className={`flex-row items-center border-b-2 ${current ? 'max-w-64 border-accent' : tab.pane ? 'border-outline' : 'border-transparent'}`}
      style={current ? undefined : { width: TAB_WIDTH }}
      onLayout={({ nativeEvent }) =>
        current && onCurrentWidth(nativeEvent.layout.width)
      }>
      <Pressable
        testID='reader-tab'
        role='tab'
        aria-label={title}
        aria-selected={current}
        className='min-h-11 min-w-11 shrink grow justify-center pl-3 pr-1 active:opacity-50'
        onPress={(event) => {
          // The tab moves, and its pin or its × may come under the finger.
          shieldTap(tapOf(event))
          showTab(tab)
        }}>
        <ItemTitle
          title={title}
          kind={current ? 'strong' : 'body'}
          tone={current ? 'content' : 'muted'}
          // The most that the bar's fixed height holds.
          maxFontSizeMultiplier={1.75}
        />
      </Pressable>
      {(current || tab.pinned) && (
        <IconButton
          small
          icon={tab.pinned ? 'pin' : 'pin-outline'}
          label={t('reader.pinTab', { title })}
          selected={tab.pinned}
          onPress={() => togglePin(tab)}
        />
      )}
      {(current || (!tab.pinned && isNameInView)) && (
        <IconButton
          small
          icon='close'
          label={t('reader.closeTab', { title })}
          onPress={() => closeTab(tab)}
        />
      )}
    </View>
  )
}

export const TabStrip = ({ current }: { current: Tab }): ReactElement => {
  const tabs = useReaderStore(useShallow(listedTabs))
  const strip = useRef<ScrollView>(null)
  const currentIndex = tabs.findIndex(({ id }) => id === current.id)
  const x = Math.max(0, currentIndex * TAB_WIDTH - 44)
  const scrolledTo = useRef(0)
  const reveal = (): void => strip.current?.scrollTo({ x, animated: false })
  useEffect(() => {
    // Scrolling forces a layout, which the first tab's opening should not wait for.
    if (scrolledTo.current !== x) reveal()
    scrolledTo.current = x
  })

  const [scrolled, setScrolled] = useState(0)
  const [currentWidth, setCurrentWidth] = useState(0)
  const leftOf = (index: number): number =>
    index > currentIndex
      ? (index - 1) * TAB_WIDTH + currentWidth
      : index * TAB_WIDTH

  return (
    <ScrollView
      ref={strip}
      horizontal
      role='tablist'
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={reveal}
      onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.x)}
      scrollEventThrottle={16}
      className='flex-1'>
      {tabs.map((tab, index) => (
        <TabChip
          key={tab.itemId}
          tab={tab}
          current={index === currentIndex}
          isNameInView={leftOf(index) + INDENT >= scrolled}
          onCurrentWidth={setCurrentWidth}
        />
      ))}
    </ScrollView>
  )
}
