import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type ViewStyle } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useStore } from 'zustand'

import type { PageSource } from '@/@types/open-document'
import { PageBubble } from '@/components/reader/page-bubble'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import {
  THUMB_SIZE,
  usePrefetchOnPause,
  useSliderDrag,
} from '@/hooks/reader/use-slider-drag'
import { currentPage } from '@/utils/viewport/page-window.helpers'

const THUMB: ViewStyle = {
  position: 'absolute',
  left: 0,
  width: THUMB_SIZE,
  height: THUMB_SIZE,
}

const STEPS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
}

export interface PageSliderProps {
  control: ViewportControl
  /** Gives the labels and sections. Left out until the first page is painted. */
  document?: PageSource
  renderThumbnail: (page: number) => ReactNode
  /** The drag has paused on a page, so it may well end there. */
  onPrefetch?: (page: number) => void
}

export const PageSlider = ({
  control,
  document,
  renderThumbnail,
  onPrefetch,
}: PageSliderProps): ReactElement => {
  const { t } = useTranslation()
  const [trackWidth, setTrackWidth] = useState(0)
  const page = useStore(control.viewState, (viewState) => viewState.currentPage)
  const { gesture, dragging, held } = useSliderDrag(control, trackWidth)
  usePrefetchOnPause(dragging ? page : null, onPrefetch)

  const { pageCount } = control.column
  const { scene } = control.motion
  const thumbPlace = useAnimatedStyle(() => {
    const at = held.get() ?? currentPage(scene.get())
    const share = at / Math.max(pageCount - 1, 1)
    return { transform: [{ translateX: Math.round(share * trackWidth) }] }
  })

  const place = t('reader.pageOf', { page: page + 1, total: pageCount })
  const step = (name: string): void => {
    if (STEPS[name]) control.goToPage(page + STEPS[name])
  }
  const browserKeys = { onKeyDown: ({ key }: KeyboardEvent) => step(key) }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          testID='page-slider'
          accessibilityRole='adjustable'
          aria-label={t('reader.slider')}
          aria-valuemin={1}
          aria-valuemax={pageCount}
          aria-valuenow={page + 1}
          aria-valuetext={place}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={(event) => step(event.nativeEvent.actionName)}
          tabIndex={0}
          {...browserKeys}
          className='h-11 flex-1 justify-center'
          onLayout={(event) =>
            setTrackWidth(event.nativeEvent.layout.width - THUMB_SIZE)
          }>
          <View className='mx-2.5 h-1 rounded-full bg-outline opacity-40' />
          <Animated.View style={[THUMB, thumbPlace]}>
            <View className='flex-1 rounded-full border-2 border-raised bg-accent' />
          </Animated.View>
        </View>
      </GestureDetector>
      {dragging && (
        <PageBubble
          document={document}
          page={page}
          place={place}
          isCoarse={pageCount > trackWidth / 4}>
          {renderThumbnail(page)}
        </PageBubble>
      )}
    </>
  )
}
