import { type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import type { TextSelection } from '@/@types/markup'
import type { TextRange } from '@/@types/pdf/page-text'
import { OUT_OF_VIEW, SELECTION_COLOR } from '@/constants/markup'
import { handleGesture } from '@/controllers/markup/selection-gestures'
import type { Selector } from '@/controllers/markup/selector'
import type { MotionValues } from '@/controllers/viewport/motion'
import { boxInView } from '@/utils/markup/mark.helpers'
import { handlePlace } from '@/utils/markup/selection.helpers'

const TARGET = 44
const DROP = 18
/** The target lies mostly away from the text, so that a short word's two stay apart. */
const INSET = 6

const styles = StyleSheet.create({
  target: { position: 'absolute', width: TARGET, height: TARGET },
  drop: {
    margin: INSET,
    width: DROP,
    height: DROP,
    borderRadius: DROP / 2,
    borderTopLeftRadius: 0,
    backgroundColor: SELECTION_COLOR,
  },
})

interface SelectionHandleProps {
  motion: MotionValues
  selector: Selector
  selection: TextSelection
  edge: keyof TextRange
}

export const SelectionHandle = ({
  motion,
  selector,
  selection,
  edge,
}: SelectionHandleProps): ReactElement => {
  const { t } = useTranslation()
  const gesture = useMemo(
    () => handleGesture(motion, selector, edge, selection.page),
    [motion, selector, edge, selection.page],
  )
  const { scene } = motion
  const { page } = selection
  const { x, y, away } = handlePlace(selection, edge)
  const shiftX = away.x > 0 ? INSET : TARGET - INSET
  const shiftY = away.y > 0 ? INSET : TARGET - INSET
  const placement = useAnimatedStyle(() => {
    const tip =
      boxInView(scene.get(), page, { x, y, width: 0, height: 0 }) ?? OUT_OF_VIEW
    return {
      transform: [
        { translateX: tip.x - shiftX },
        { translateY: tip.y - shiftY },
      ],
    }
  })

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID={`selection-${edge}`}
        role='img'
        aria-label={t(`markup.handles.${edge}`)}
        style={[styles.target, placement]}>
        <View
          style={[
            styles.target,
            { transform: [{ scaleX: away.x }, { scaleY: away.y }] },
          ]}>
          <View style={styles.drop} />
        </View>
      </Animated.View>
    </GestureDetector>
  )
}
