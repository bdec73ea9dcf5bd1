import { type ReactElement, useEffect, useState } from 'react'
import { View, type ViewProps } from 'react-native'

import type { Point } from '@/@types/geometry'
import {
  lowerShield,
  setLastTap,
  tapOf,
  useShieldedPlace,
} from '@/controllers/ui/tap-shield'

/** Milliseconds. No one aims at something new sooner. */
const DOUBLE_TAP_TIME = 350
/** One target's size, so that the control next to it is free. */
const SIZE = 48

const ShieldAt = ({ place }: { place: Point }): ReactElement => {
  // A browser would click on what lies beneath if the shield went in mid-tap.
  const [held, setHeld] = useState(false)
  useEffect(() => {
    if (held) return
    const timer = setTimeout(lowerShield, DOUBLE_TAP_TIME)
    return () => clearTimeout(timer)
  }, [place, held])

  return (
    <View
      aria-hidden
      testID='tap-shield'
      style={{
        position: 'absolute',
        left: place.x - SIZE / 2,
        top: place.y - SIZE / 2,
        width: SIZE,
        height: SIZE,
        // On Android, gestures pass through a view whose colour is 'transparent'.
        backgroundColor: '#ffffff00',
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => setHeld(true)}
      onResponderTerminate={lowerShield}
      onResponderRelease={(event) => {
        // The browser's click would follow, and take the focus from a field.
        event.preventDefault()
        lowerShield()
      }}
    />
  )
}

const Shield = (): ReactElement | null => {
  const place = useShieldedPlace()
  return place && <ShieldAt place={place} />
}

/** Fills the window. It notes each tap, and lays the shield over all else. */
export const TapShieldHost = ({
  children,
  ...props
}: ViewProps): ReactElement => (
  <View
    onStartShouldSetResponderCapture={(event) => {
      setLastTap(tapOf(event))
      return false
    }}
    {...props}>
    {children}
    <Shield />
  </View>
)
