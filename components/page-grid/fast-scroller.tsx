import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type ViewStyle } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useStore } from 'zustand'

import { Icon } from '@/components/ui/icon'
import { Label } from '@/components/ui/label'
import type { GridScroll } from '@/controllers/page-grid/grid-scroll'
import {
  THUMB_HEIGHT,
  useScrollerDrag,
} from '@/hooks/page-grid/use-scroller-drag'

export const SCROLLER_WIDTH = 44

const THUMB: ViewStyle = {
  position: 'absolute',
  top: 0,
  right: 0,
  height: THUMB_HEIGHT,
  flexDirection: 'row',
  alignItems: 'center',
  pointerEvents: 'none',
}

/** In screens. */
const STEPS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowDown: 0.25,
  ArrowUp: -0.25,
  PageDown: 1,
  PageUp: -1,
  End: Infinity,
  Home: -Infinity,
}

interface FastScrollerProps {
  scroll: GridScroll
  pageAt: (cell: number) => number
  nameOf: (page: number) => string
  pageCount: number
}

/** The rail beside the grid. It also scrolls for the keyboard and a screen reader. */
export const FastScroller = ({
  scroll,
  pageAt,
  nameOf,
  pageCount,
}: FastScrollerProps): ReactElement => {
  const { t } = useTranslation()
  const { layout, offset } = scroll
  const { maxOffset, view, cell } = layout
  const { gesture, dragging } = useScrollerDrag(scroll)
  const page = useStore(scroll.mounted, ({ topRow, settledRow }) => {
    const row = dragging ? topRow : settledRow
    return pageAt(row * layout.columns)
  })
  const thumbPlace = useAnimatedStyle(() => {
    const y = (offset.get() / maxOffset) * (view.height - THUMB_HEIGHT)
    return { transform: [{ translateY: Math.round(y) }] }
  })

  const place = nameOf(page)
  const screenful = Math.max(view.height - cell.height, cell.height)
  const step = (name: string): void => {
    if (STEPS[name]) scroll.scrollBy(STEPS[name] * screenful)
  }
  const browserKeys = { onKeyDown: ({ key }: KeyboardEvent) => step(key) }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          testID='pages-scroller'
          accessibilityRole='adjustable'
          aria-label={t('reader.grid.scroller')}
          aria-valuemin={1}
          aria-valuemax={pageCount}
          aria-valuenow={page + 1}
          aria-valuetext={place}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={(event) => step(event.nativeEvent.actionName)}
          tabIndex={0}
          {...browserKeys}
          className='w-11 items-center py-3'>
          <View className='w-1 flex-1 rounded-full bg-outline opacity-40' />
        </View>
      </GestureDetector>
      <Animated.View style={[THUMB, thumbPlace]}>
        {dragging && (
          <View
            testID='scroller-bubble'
            className='rounded-full border border-line bg-raised px-4 py-2 shadow-float'>
            <Label kind='strong'>{place}</Label>
          </View>
        )}
        <View className='mx-2 h-11 w-7 items-center justify-center rounded-full bg-accent'>
          <Icon name='unfold-more-horizontal' size={18} tone='inverse' />
        </View>
      </Animated.View>
    </>
  )
}
