import { type ReactElement, useRef } from 'react'
import { View, type ViewProps } from 'react-native'

import { usePalmGuardStore } from '@/controllers/stores/palm-guard.store'

interface PalmGuardProps extends ViewProps {
  off?: boolean
}

/** A view that swallows its children's touches during a stroke, and briefly after. */
export const PalmGuard = ({ off, ...props }: PalmGuardProps): ReactElement => {
  const guarding = usePalmGuardStore(
    ({ writers }) => !off && writers.length > 0,
  )
  const letThrough = useRef(false)
  return (
    // A phone would otherwise remake the native view in the middle of a stroke.
    <View
      collapsable={false}
      pointerEvents={guarding ? 'box-only' : undefined}
      onTouchStart={() => (letThrough.current = !guarding)}
      // A stroke cancels the press of a hand that reached a button first. Holding
      // any other touch would lock every button for as long as the hand rests.
      onMoveShouldSetResponderCapture={() => guarding && letThrough.current}
      {...props}
    />
  )
}
