import type { FlashListRef } from '@shopify/flash-list'
import { useFocusEffect } from 'expo-router'
import { type RefObject, useCallback, useRef, useState } from 'react'

interface GridPlace {
  columns: number
  /** The item that was on top when the number of columns last changed. */
  first: number
  onScroll: () => void
}

/**
 * Keeps the same items in view through a rotation. A grid that is out of sight
 * cannot be measured, so it takes its new columns when it comes back.
 */
export const useGridPlace = <Item>(
  list: RefObject<FlashListRef<Item> | null>,
  columns: number,
): GridPlace => {
  const onTop = useRef(0)
  const [place, setPlace] = useState({ columns, first: 0 })
  useFocusEffect(
    useCallback(() => {
      if (columns !== place.columns) setPlace({ columns, first: onTop.current })
    }, [columns, place.columns]),
  )
  const onScroll = useCallback(() => {
    onTop.current = Math.max(0, list.current?.getFirstVisibleIndex() ?? 0)
  }, [list])
  return { ...place, onScroll }
}
