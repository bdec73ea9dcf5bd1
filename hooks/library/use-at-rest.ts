import { useState } from 'react'
import { create } from 'zustand'

import {
  isLongImportUnderWay,
  useImportsStore,
} from '@/controllers/stores/imports.store'

/** In points per millisecond. A cover that passes faster is gone before it is drawn. */
const FLING_SPEED = 2
const FLING_ENDS_AFTER_MS = 120
const JUST_ADDED_MS = 10_000

const useIsFlinging = create(() => false)
let last = { offset: 0, time: 0 }
let flingTimer: ReturnType<typeof setTimeout> | undefined

export const noteLibraryScroll = (offset: number): void => {
  const time = performance.now()
  const speed = Math.abs(offset - last.offset) / (time - last.time)
  last = { offset, time }
  if (!(speed > FLING_SPEED)) return
  useIsFlinging.setState(true, true)
  clearTimeout(flingTimer)
  flingTimer = setTimeout(
    () => useIsFlinging.setState(false, true),
    FLING_ENDS_AFTER_MS,
  )
}

/** False for a cell that was mounted in a fling, until that slows. */
export const useHasSlowed = (): boolean => {
  const [hasSlowed, setHasSlowed] = useState(() => !useIsFlinging.getState())
  const isFlung = useIsFlinging((isFlinging) => !hasSlowed && isFlinging)
  if (!hasSlowed && !isFlung) setHasSlowed(true)
  return hasSlowed
}

/** False for a document that later files keep pushing along, until their import ends. */
export const useHasSettled = (createdAt: number): boolean => {
  const [hasSettled, setHasSettled] = useState(
    () => Date.now() - createdAt > JUST_ADDED_MS,
  )
  const isPushed = useImportsStore(
    (imports) => !hasSettled && isLongImportUnderWay(imports),
  )
  if (!hasSettled && !isPushed) setHasSettled(true)
  return hasSettled
}
