import type { RefObject } from 'react'
import type { View } from 'react-native'

import type { ViewportControl } from '@/controllers/viewport/viewport-control'

export type DesktopInput = (
  element: RefObject<View | null>,
  control: ViewportControl,
  takesKeys: boolean,
) => void

/** The wheel and keys are the browser's. A phone has the gestures alone. */
export const useDesktopInput: DesktopInput = () => {}
