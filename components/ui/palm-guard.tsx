import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

import {
  isGuarding,
  usePalmGuardStore,
} from '@/controllers/stores/palm-guard.store'

interface PalmGuardProps extends ViewProps {
  off?: boolean
}

/** A view that swallows its children's touches during a stroke, and briefly after. */
export const PalmGuard = ({ off, ...props }: PalmGuardProps): ReactElement => {
  const guarding = usePalmGuardStore((state) => !off && isGuarding(state))
  return (
    // A phone would otherwise remake the native view in the middle of a stroke.
    <View
      collapsable={false}
      pointerEvents={guarding ? 'box-only' : undefined}
      {...props}
    />
  )
}
