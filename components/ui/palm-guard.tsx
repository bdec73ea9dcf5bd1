import { type ReactElement, useRef, useState } from 'react'
import type { ViewProps } from 'react-native'
import useLatestCallback from 'use-latest-callback'

import { StylusAwareView } from '@/components/ui/stylus-aware-view'
import { usePalmGuardStore } from '@/controllers/stores/palm-guard.store'

interface PalmGuardProps extends ViewProps {
  off?: boolean
}

/**
 * A view that swallows its children's touches during a stroke, and briefly after.
 * It opens to the stylus itself, until the next stroke.
 */
export const PalmGuard = ({ off, ...props }: PalmGuardProps): ReactElement => {
  // Each stroke makes a new list of writers.
  const [openAfter, setOpenAfter] = useState<object[]>()
  const guarding = usePalmGuardStore(
    ({ writers }) => !off && writers.length > 0 && writers !== openAfter,
  )
  const open = useLatestCallback(() => {
    if (guarding) setOpenAfter(usePalmGuardStore.getState().writers)
  })
  const letThrough = useRef(false)
  return (
    // A phone would otherwise remake the native view in the middle of a stroke.
    <StylusAwareView
      collapsable={false}
      pointerEvents={guarding ? 'box-only' : undefined}
      onStylus={open}
      onTouchStart={() => (letThrough.current = !guarding)}
      // A stroke cancels the press of a hand that reached a button first. Holding
      // any other touch would lock every button for as long as the hand rests.
      onMoveShouldSetResponderCapture={() => guarding && letThrough.current}
      {...props}
    />
  )
}
