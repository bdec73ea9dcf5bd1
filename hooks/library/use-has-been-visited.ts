import { useIsFocused } from 'expo-router'
import { useState } from 'react'

import { useStartStore } from '@/controllers/stores/start.store'

/** False while a screen has only lain under another, or on the way to a resumed reader. */
export const useHasBeenVisited = (): boolean => {
  const isResuming = useStartStore((start) => start.isResuming)
  const isInView = useIsFocused() && !isResuming
  const [wasInView, setWasInView] = useState(isInView)
  if (isInView && !wasInView) setWasInView(true)
  return wasInView
}
