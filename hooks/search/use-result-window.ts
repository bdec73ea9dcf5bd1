import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet'
import { type RefObject, useLayoutEffect, useRef, useState } from 'react'
import type { ScrollViewProps } from 'react-native'

import type { SearchHit } from '@/@types/pdf/page-text'
import { clamp } from '@/utils/common/number.helpers'
import {
  hitAtIndex,
  indexOfHit,
  totalOf,
} from '@/utils/search/search-hits.helpers'

/** Three stretches of this many rows can be scrolled: a million rows are too tall for any view. */
const STRETCH = 5000
const SPARE_ROWS = 4

/** A hit, and how far below the list's top it is. */
interface Anchor {
  hit: SearchHit
  y: number
  /** The scroll offset, where the user has put it there. */
  scrolledTo?: number
}

interface ResultWindowSetup {
  list: RefObject<BottomSheetScrollViewMethods | null>
  totals: Int32Array
  current: SearchHit | null
  rowHeight: number
  height: number
}

interface ResultWindow {
  rows: (SearchHit & { top: number })[]
  contentHeight: number
  handlers: Required<Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange'>>
}

/**
 * The rows to mount. The list's place is that of a hit, so it holds still while
 * hits arrive above, which a FlatList does not in a browser. It follows the current hit.
 */
export const useResultWindow = ({
  list,
  totals,
  current,
  rowHeight,
  height,
}: ResultWindowSetup): ResultWindow => {
  const total = totalOf(totals)
  const [anchor, setAnchor] = useState<Anchor | null>(null)
  const [followed, setFollowed] = useState<SearchHit | null>(null)
  const laidOutHeight = useRef(0)

  const topOf = (hit: SearchHit): number => indexOfHit(totals, hit) * rowHeight
  const lowest = Math.max(total * rowHeight - height, 0)
  const viewTop = anchor
    ? clamp(
        topOf(anchor.hit) - Math.min(anchor.y, height - rowHeight),
        0,
        lowest,
      )
    : 0
  if (current && current !== followed) {
    const y = anchor ? topOf(current) - viewTop : rowHeight
    setFollowed(current)
    setAnchor({ hit: current, y: clamp(y, 0, height - rowHeight) })
  }

  const topRow = Math.floor(viewTop / rowHeight)
  const first = Math.max(Math.floor(topRow / STRETCH) - 1, 0) * STRETCH
  const contentHeight = Math.min(total - first, 3 * STRETCH) * rowHeight
  const offset = viewTop - first * rowHeight
  const isAt = (y = Infinity): boolean => Math.abs(y - offset) < 1
  const isDriven = !isAt(anchor?.scrolledTo)
  useLayoutEffect(() => {
    if (isDriven) list.current?.scrollTo({ y: offset, animated: false })
  }, [isDriven, list, offset])

  const from = Math.max(topRow - SPARE_ROWS, 0)
  const to = Math.min(
    Math.ceil((viewTop + height) / rowHeight) + SPARE_ROWS,
    total,
  )
  return {
    contentHeight,
    rows: Array.from({ length: to - from }, (_, row) => ({
      ...hitAtIndex(totals, from + row),
      top: (from + row - first) * rowHeight,
    })),
    handlers: {
      onScroll: ({ nativeEvent: { contentOffset } }) => {
        const y = clamp(contentOffset.y, 0, lowest - first * rowHeight)
        // Android scrolls before it lays out the content, and so may stop short.
        const isEarly =
          isDriven && Math.abs(laidOutHeight.current - contentHeight) >= 1
        if (isAt(y) || isEarly) return
        const hit = hitAtIndex(totals, first + Math.floor(y / rowHeight))
        setAnchor({ hit, y: -(y % rowHeight), scrolledTo: y })
      },
      onContentSizeChange: (_width, laidOut) => {
        laidOutHeight.current = laidOut
        if (isDriven) list.current?.scrollTo({ y: offset, animated: false })
      },
    },
  }
}
