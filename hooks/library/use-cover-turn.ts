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

/**
 * False while a cover is only passing through, in a fling or pushed along by the
 * files that are imported after it. Once true, it stays so.
 */
export const useCoverTurn = (createdAt: number): boolean => {
  const [hadTurn, setHadTurn] = useState(false)
  const [isJustAdded] = useState(() => Date.now() - createdAt < JUST_ADDED_MS)
  const isFlung = useIsFlinging((isFlinging) => !hadTurn && isFlinging)
  const isPushed = useImportsStore(
    (imports) => !hadTurn && isJustAdded && isLongImportUnderWay(imports),
  )
  if (!hadTurn && !isFlung && !isPushed) setHadTurn(true)
  return hadTurn
}
