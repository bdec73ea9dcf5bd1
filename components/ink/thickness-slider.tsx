import { type ReactElement, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import useLatestCallback from 'use-latest-callback'

import type { Point } from '@/@types/geometry'
import type { PenStyle } from '@/@types/ink'
import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import { POINTS_PER_MM, THICKNESS_MM } from '@/constants/ink'
import { THUMB_SIZE } from '@/hooks/reader/use-slider-drag'
import { allowedThickness } from '@/utils/ink/pen-style.helpers'

const { least, most, step } = THICKNESS_MM
const SLOP = 8
const THICKER = ['increment', 'ArrowRight', 'ArrowUp']
const THINNER = ['decrement', 'ArrowLeft', 'ArrowDown']

interface ThicknessSliderProps {
  penStyle: PenStyle
  onChange: (widthMm: number) => void
}

export const ThicknessSlider = ({
  penStyle: { widthMm, colorHex },
  onChange,
}: ThicknessSliderProps): ReactElement => {
  const { t } = useTranslation()
  const [track, setTrack] = useState(1)
  const set = useLatestCallback((mm: number) => onChange(allowedThickness(mm)))
  const act = (name: string): void => {
    if (THICKER.includes(name)) set(widthMm + step)
    if (THINNER.includes(name)) set(widthMm - step)
  }
  const gesture = useMemo(() => {
    const slideTo = ({ x }: Point): void =>
      set(least + ((x - THUMB_SIZE / 2) / track) * (most - least))
    // A swipe up or down is the sheet's.
    const slide = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-SLOP, SLOP])
      .onStart(slideTo)
      .onUpdate(slideTo)
    const tap = Gesture.Tap().runOnJS(true).maxDistance(SLOP).onStart(slideTo)
    return Gesture.Race(slide, tap)
  }, [set, track])

  const shown = t('ink.millimetres', { mm: widthMm })
  const browserKeys = { onKeyDown: ({ key }: KeyboardEvent) => act(key) }
  return (
    <View>
      <View className='flex-row items-center gap-3'>
        <Label kind='control' tone='muted'>
          {t('ink.thickness')}
        </Label>
        <Label kind='strong' className='flex-1'>
          {shown}
        </Label>
        <View className='h-10 w-24 justify-center rounded-lg border border-line bg-white px-2'>
          <View
            className='rounded-full'
            style={{
              height: widthMm * POINTS_PER_MM,
              backgroundColor: colorHex,
            }}
          />
        </View>
      </View>
      <View className='flex-row items-center'>
        <IconButton
          icon='minus'
          label={t('ink.thinner')}
          disabled={widthMm <= least}
          onPress={() => act('decrement')}
        />
        <GestureDetector gesture={gesture}>
          <View
            accessible
            accessibilityRole='adjustable'
            aria-label={t('ink.thickness')}
            // Phones take only whole numbers here.
            aria-valuemin={Math.round(least / step)}
            aria-valuemax={Math.round(most / step)}
            aria-valuenow={Math.round(widthMm / step)}
            aria-valuetext={shown}
            accessibilityActions={[
              { name: 'increment' },
              { name: 'decrement' },
            ]}
            onAccessibilityAction={(event) => act(event.nativeEvent.actionName)}
            tabIndex={0}
            {...browserKeys}
            className='h-11 flex-1 justify-center'
            onLayout={(event) =>
              setTrack(event.nativeEvent.layout.width - THUMB_SIZE)
            }>
            <View className='mx-2.5 h-1 rounded-full bg-outline opacity-40' />
            <View
              className='absolute rounded-full border-2 border-raised bg-accent'
              style={{
                left: ((widthMm - least) / (most - least)) * track,
                width: THUMB_SIZE,
                height: THUMB_SIZE,
              }}
            />
          </View>
        </GestureDetector>
        <IconButton
          icon='plus'
          label={t('ink.thicker')}
          disabled={widthMm >= most}
          onPress={() => act('increment')}
        />
      </View>
    </View>
  )
}
