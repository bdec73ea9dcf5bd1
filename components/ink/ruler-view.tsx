import { type ReactElement, useLayoutEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'
import { scheduleOnRN } from 'react-native-worklets'
import { useStore } from 'zustand'

import type { Size } from '@/@types/geometry'
import { Icon } from '@/components/ui/icon'
import { Label } from '@/components/ui/label'
import { POINTS_PER_MM, RULER_WIDTH } from '@/constants/ink'
import { PALETTES } from '@/constants/theme'
import type { InkPane } from '@/controllers/ink/ink-pane'
import { useRulerGesture } from '@/hooks/ink/use-ruler-gesture'
import { rulerDegrees } from '@/utils/ink/ruler.helpers'

const LONGEST = 640
const BODY: ViewStyle = {
  position: 'absolute',
  left: 0,
  top: 0,
  height: RULER_WIDTH,
  justifyContent: 'center',
}
// It lies on paper, which is white in both themes.
const { sunken, muted } = PALETTES.light
const GRIP = 'rounded-full bg-sunken p-1'

/** A mark on both edges for each 5 mm of the page, and a longer one for each 10. */
const scalePath = (length: number, zoom: number): string => {
  const gap = 5 * POINTS_PER_MM * zoom
  return Array.from({ length: Math.floor(length / gap) }, (_, index) => {
    const [x, size] = [(index + 1) * gap, index % 2 ? 12 : 7]
    return `M${x} 0v${size}M${x} ${RULER_WIDTH}v${-size}`
  }).join('')
}

/** It starts level in the middle of the view, and again when the view changes size. */
export const RulerView = ({
  pane,
  view,
}: {
  pane: InkPane
  view: Size
}): ReactElement => {
  const { t } = useTranslation()
  const { ruler, control } = pane
  const { width, height } = view
  const length = Math.min(width - 32, LONGEST)
  const zoom = useStore(control.viewState, (viewState) => viewState.zoom)
  const { drag, twist } = useRulerGesture(pane, view)
  useLayoutEffect(() => {
    ruler.set({ x: width / 2, y: height / 2, angle: 0, length })
  }, [ruler, width, height, length])

  const [slope, setSlope] = useState(0)
  useAnimatedReaction(
    () => Math.abs(rulerDegrees(ruler.get())) % 180,
    (degrees, before) => {
      if (degrees === before) return
      scheduleOnRN(setSlope, Math.min(degrees, 180 - degrees))
    },
  )
  const placement = useAnimatedStyle(() => ({
    transform: [
      { translateX: ruler.get().x - length / 2 },
      { translateY: ruler.get().y - RULER_WIDTH / 2 },
      { rotate: `${rulerDegrees(ruler.get())}deg` },
    ],
  }))

  // Only the middle band takes touches: a pen that lands on an edge draws.
  return (
    <GestureDetector gesture={drag}>
      <View
        collapsable={false}
        pointerEvents='box-none'
        style={StyleSheet.absoluteFill}>
        <Animated.View
          pointerEvents='box-none'
          style={[BODY, { width: length }, placement]}>
          <View pointerEvents='none' style={StyleSheet.absoluteFill}>
            <View
              className='absolute inset-0 rounded border border-outline opacity-80'
              style={{ backgroundColor: sunken }}
            />
            <Svg
              width={length}
              height={RULER_WIDTH}
              style={StyleSheet.absoluteFill}>
              <Path d={scalePath(length, zoom)} stroke={muted} />
            </Svg>
          </View>
          <GestureDetector gesture={twist}>
            <View
              accessible
              testID='ruler'
              role='img'
              aria-label={t('ink.rulerHint')}
              collapsable={false}
              className='h-11 flex-row items-center justify-between px-3'>
              <View className={GRIP}>
                <Icon name='rotate-left' />
              </View>
              <View className={GRIP}>
                <Label kind='control' className='px-1.5'>
                  {t('ink.degrees', { degrees: slope })}
                </Label>
              </View>
              <View className={GRIP}>
                <Icon name='rotate-right' />
              </View>
            </View>
          </GestureDetector>
        </Animated.View>
      </View>
    </GestureDetector>
  )
}
