import type { ReactElement } from 'react'
import type { ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { INK_COLORS } from '@/constants/ink'
import type { Selection } from '@/controllers/ink/ink-pane'
import type { MotionValues } from '@/controllers/viewport/motion'
import { inkTransform } from '@/utils/ink/ink-transform.helpers'

const MARGIN = 8
const FRAME: ViewStyle = {
  position: 'absolute',
  pointerEvents: 'none',
  borderWidth: 1.5,
  borderRadius: 6,
  borderStyle: 'dashed',
  borderColor: INK_COLORS.blue,
}

export const SelectionFrame = ({
  scene,
  selection: { page, box, shift },
}: Pick<MotionValues, 'scene'> & { selection: Selection }): ReactElement => {
  const placement = useAnimatedStyle(() => {
    const [{ translateX }, { translateY }, { scale }] = inkTransform(
      scene.get(),
      page,
      1,
      shift.get(),
    )
    return {
      left: translateX + box.x * scale - MARGIN,
      top: translateY + box.y * scale - MARGIN,
      width: box.width * scale + 2 * MARGIN,
      height: box.height * scale + 2 * MARGIN,
    }
  })
  return <Animated.View testID='lasso-selection' style={[FRAME, placement]} />
}
