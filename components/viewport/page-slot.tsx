import { memo, type ReactElement, type ReactNode } from 'react'
import { PixelRatio, Platform, type ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import type { PageView } from '@/@types/viewport'
import type { Rig } from '@/controllers/viewport/motion'
import { pageBox } from '@/utils/scene.helpers'

const SLOT: ViewStyle = {
  position: 'absolute',
  left: 0,
  top: 0,
  transformOrigin: 'left top',
  // A browser ends a drag when the element under the finger is unmounted.
  pointerEvents: 'none',
  ...Platform.select({ web: { willChange: 'transform' } }),
}

/** Where a page waits between a far jump and its unmounting. */
const OFF_SCREEN = { x: 0, y: 100_000 }

interface PageSlotProps {
  scene: Rig['scene']
  view: PageView
  renderPage: (view: PageView) => ReactNode
}

/**
 * A box of one pixel for each page point, placed and scaled from the scene
 * alone. React never positions it, so no late render can make it jump.
 */
export const PageSlot = memo(function PageSlot({
  scene,
  view,
  renderPage,
}: PageSlotProps): ReactElement {
  const { page, size } = view
  const density = PixelRatio.get()
  const placement = useAnimatedStyle(() => {
    const { x, y } = pageBox(scene.get(), page) ?? OFF_SCREEN
    return {
      transform: [
        { translateX: Math.round(x * density) / density },
        { translateY: Math.round(y * density) / density },
        { scale: scene.get().position.zoom },
      ],
    }
  })
  return (
    <Animated.View
      style={[SLOT, { width: size.width, height: size.height }, placement]}>
      {renderPage(view)}
    </Animated.View>
  )
})
