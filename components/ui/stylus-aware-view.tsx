import { type ReactElement, useMemo } from 'react'
import { View, type ViewProps } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

export interface StylusAwareViewProps extends ViewProps {
  /** A stylus or a mouse has come over the view. Keep it stable. */
  onStylus: () => void
}

/** A phone picks a touch's target before it tells the touch's type, so this goes by hover. */
export const StylusAwareView = ({
  onStylus,
  ...props
}: StylusAwareViewProps): ReactElement => {
  const hover = useMemo(
    () =>
      // It never activates, so it takes nothing from other gestures.
      Gesture.Hover()
        .manualActivation(true)
        .cancelsTouchesInView(false)
        .runOnJS(true)
        .onBegin(onStylus),
    [onStylus],
  )
  return (
    <GestureDetector gesture={hover}>
      <View {...props} />
    </GestureDetector>
  )
}
