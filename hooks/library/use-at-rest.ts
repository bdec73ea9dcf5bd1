import { startTransition, useEffect, useState } from 'react'
import { createStore } from 'zustand'

import {
  isLongImportUnderWay,
  useImportsStore,
} from '@/controllers/stores/imports.store'

/** In points per millisecond. A cover that passes faster is gone before it is drawn. */
const FLING_SPEED = 2
const FLING_ENDS_AFTER_MS = 120
const JUST_ADDED_MS = 10_000

const flinging = createStore(() => false)
let last = { offset: 0, time: 0 }
let flingTimer: ReturnType<typeof setTimeout> | undefined
let lastFrame = 0

export const noteLibraryScroll = (offset: number): void => {
  const time = performance.now()
  const speed = Math.abs(offset - last.offset) / (time - last.time)
  last = { offset, time }
  if (!(speed > FLING_SPEED)) return
  flinging.setState(true, true)
  clearTimeout(flingTimer)
  cancelAnimationFrame(lastFrame)
  // After a stall the timer is due before the next scroll is reported. Covers
  // would then load in mid-fling, and cause the next stall.
  flingTimer = setTimeout(() => {
    lastFrame = requestAnimationFrame(() => flinging.setState(false, true))
  }, FLING_ENDS_AFTER_MS)
}

/** False for a cell that was mounted in a fling, until that slows. */
export const useHasSlowed = (): boolean => {
  const [hasSlowed, setHasSlowed] = useState(() => !flinging.getState())
  useEffect(() => {
    if (hasSlowed) return undefined
    // A screen of cells is drawn in slices, while the list is still gliding.
    const update = (isFlinging: boolean): void => {
      if (!isFlinging) startTransition(() => setHasSlowed(true))
    }
    update(flinging.getState())
    return flinging.subscribe(update)
  }, [hasSlowed])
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
