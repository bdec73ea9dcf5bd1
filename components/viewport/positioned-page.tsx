import { memo, type ReactElement, type ReactNode } from 'react'
import { PixelRatio, Platform, type ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import type { PageView } from '@/@types/viewport'
import type { MotionValues } from '@/controllers/viewport/motion'
import { pageBox } from '@/utils/viewport/scene.helpers'

const PAGE_BOX: ViewStyle = {
  position: 'absolute',
  left: 0,
  top: 0,
  transformOrigin: 'left top',
  // A browser ends a drag when the element under the finger is unmounted.
  pointerEvents: 'none',
  ...Platform.select({ web: { willChange: 'transform' } }),
}

/** Where a page waits between a far jump and its unmounting. */
const OFF_SCREEN = { x: 0, y: 100_000, zoom: 1 }

interface PositionedPageProps {
  scene: MotionValues['scene']
  view: PageView
  renderPage: (view: PageView) => ReactNode
}

/**
 * A box of one pixel for each page point, placed and scaled from the scene
 * alone. React never positions it, so no late render can make it jump.
 */
export const PositionedPage = memo(function PositionedPage({
  scene,
  view,
  renderPage,
}: PositionedPageProps): ReactElement {
  const { page, size } = view
  const density = PixelRatio.get()
  const placement = useAnimatedStyle(() => {
    const { x, y, zoom } = pageBox(scene.get(), page) ?? OFF_SCREEN
    return {
      transform: [
        { translateX: Math.round(x * density) / density },
        { translateY: Math.round(y * density) / density },
        { scale: zoom },
      ],
    }
  })
  return (
    <Animated.View
      style={[PAGE_BOX, { width: size.width, height: size.height }, placement]}>
      {renderPage(view)}
    </Animated.View>
  )
})
