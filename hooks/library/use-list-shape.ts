import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { LibraryLayout } from '@/@types/library'
import { COVER_ROOM } from '@/constants/library'
import { useLibraryView } from '@/controllers/stores/library-view.store'

export interface ListShape {
  layout: LibraryLayout
  columns: number
  /** The same for every row, so that no row is measured and none shifts. */
  rowHeight: number
  textHeight: number
  /** Lines that each run of facts may take. */
  factLines: 1 | 2
}

const NARROWEST_CELL = 160
/** Of a low screen's height, so that titles show on a phone held sideways. */
const NARROWEST_SHARE = 0.35
/** Around the grid, inside each cell, and under a cover. */
const SPACE = 8
/** Room for four lines under a cover, or three beside one. */
const TEXT_HEIGHT = { grid: 82, list: 62 }
/** On a narrower screen a row's facts need a second line. */
const ONE_LINE_FROM = 370

export const useListShape = (): ListShape => {
  const layout = useLibraryView((view) => view.layout)
  const { width: windowWidth, height, fontScale } = useWindowDimensions()
  const { left, right } = useSafeAreaInsets()
  const room = windowWidth - left - right - 2 * SPACE
  const least = Math.min(NARROWEST_CELL, height * NARROWEST_SHARE)
  // A covered list cannot scroll to its place, so it takes a new width when it comes back.
  const [width, setWidth] = useState(room)
  const [narrowest, setNarrowest] = useState(least)
  useFocusEffect(
    useCallback(() => {
      setWidth(room)
      setNarrowest(least)
    }, [room, least]),
  )

  const scale = Math.max(1, fontScale)
  const factLines = layout === 'list' && windowWidth < ONE_LINE_FROM ? 2 : 1
  const textHeight = Math.ceil(
    TEXT_HEIGHT[factLines > 1 ? 'grid' : layout] * scale,
  )
  if (layout === 'list')
    return {
      layout,
      columns: 1,
      rowHeight: textHeight + 2 * SPACE,
      textHeight,
      factLines,
    }

  const columns = Math.max(2, Math.floor(width / (narrowest * scale)))
  const coverHeight = Math.ceil((width / columns - 2 * SPACE) / COVER_ROOM)
  const rowHeight = coverHeight + textHeight + 3 * SPACE
  return { layout, columns, rowHeight, textHeight, factLines }
}
