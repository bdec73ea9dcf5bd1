import {
  type PropsWithChildren,
  type ReactElement,
  useLayoutEffect,
  useRef,
} from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import useLatestCallback from 'use-latest-callback'

import type { Size } from '@/@types/geometry'
import { useReaderBars } from '@/controllers/stores/reader-bars.store'
import type { ViewportControl } from '@/controllers/viewport/viewport-control'
import { useTopBarHeight } from '@/hooks/reader/use-top-bar-height'

const BELOW_BAR: ViewStyle = {
  position: 'absolute',
  left: 0,
  right: 0,
  bottom: 0,
}

/**
 * The room of a viewport and its overlays: below the top bar, or all of the pane
 * while that is hidden. Its edge and the pages both follow the scene, so they
 * move in the same frame and the pages stay still on the screen.
 */
export const PaneFrame = ({
  control,
  children,
}: PropsWithChildren<{ control: ViewportControl }>): ReactElement => {
  const barHeight = useTopBarHeight()
  const hidden = useReaderBars((bars) => bars.hidden)
  const { scene } = control.motion
  const edge = useAnimatedStyle(() => ({ top: barHeight - scene.get().lift }))

  const lift = hidden ? barHeight : 0
  const pane = useRef<Size>(null)
  const resize = useLatestCallback((size: Size | null = pane.current): void => {
    pane.current = size
    if (!size) return
    const height = size.height - barHeight + lift
    control.resize({ width: size.width, height }, lift)
  })
  const followBars = useLatestCallback(() => control.setLift(lift))
  useLayoutEffect(() => followBars(), [followBars, hidden])
  useLayoutEffect(() => resize(), [resize, barHeight])

  return (
    <View
      testID='pane-frame'
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => resize(nativeEvent.layout)}>
      <Animated.View testID='pane-room' style={[BELOW_BAR, edge]}>
        <View className='flex-1 overflow-hidden web:overflow-clip'>
          {children}
        </View>
      </Animated.View>
    </View>
  )
}
