import { type ReactElement, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, View } from 'react-native'

import type { Tab } from '@/@types/pane'
import { GlyphButton } from '@/components/ui/glyph-button'
import { Label } from '@/components/ui/label'
import { useReaderStore } from '@/controllers/stores/reader.store'
import { useTabItem } from '@/hooks/use-tab-item'
import { closeTab, showTab, togglePin } from '@/services/reading.service'

/** Every tab but the current one has this width, which places that one. */
const TAB_WIDTH = 148

interface TabChipProps {
  tab: Tab
  current: boolean
}

const TabChip = ({ tab, current }: TabChipProps): ReactElement => {
  const { t } = useTranslation()
  const { title } = useTabItem(tab)
  return (
    <View
      className={`flex-row items-center border-b-2 ${current ? 'max-w-64 border-accent' : tab.pane ? 'border-outline' : 'border-transparent'}`}
      style={current ? undefined : { width: TAB_WIDTH }}>
      <Pressable
        testID='reader-tab'
        role='tab'
        aria-selected={current}
        className='min-h-11 min-w-11 shrink grow justify-center pl-3 pr-1 active:opacity-50'
        onPress={() => showTab(tab)}>
        <Label
          kind={current ? 'strong' : 'body'}
          tone={current ? 'content' : 'muted'}
          numberOfLines={1}>
          {title}
        </Label>
      </Pressable>
      {(current || tab.pinned) && (
        <GlyphButton
          small
          glyph={tab.pinned ? 'pin' : 'pin-outline'}
          label={t('reader.pinTab', { title })}
          selected={tab.pinned}
          onPress={() => togglePin(tab)}
        />
      )}
      {(current || !tab.pinned) && (
        <GlyphButton
          small
          glyph='close'
          label={t('reader.closeTab', { title })}
          onPress={() => closeTab(tab)}
        />
      )}
    </View>
  )
}

export const TabStrip = ({ current }: { current: Tab }): ReactElement => {
  const tabs = useReaderStore((state) => state.tabs)
  const strip = useRef<ScrollView>(null)
  const x = Math.max(0, tabs.indexOf(current) * TAB_WIDTH - 44)
  const scrolledTo = useRef(0)
  const reveal = (): void => strip.current?.scrollTo({ x, animated: false })
  useEffect(() => {
    // Scrolling forces a layout, which the first tab's opening should not wait for.
    if (scrolledTo.current !== x) reveal()
    scrolledTo.current = x
  })

  return (
    <ScrollView
      ref={strip}
      horizontal
      role='tablist'
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={reveal}
      className='flex-1'>
      {tabs.map((tab) => (
        <TabChip key={tab.id} tab={tab} current={tab === current} />
      ))}
    </ScrollView>
  )
}
