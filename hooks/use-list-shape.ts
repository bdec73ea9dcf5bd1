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
}

const NARROWEST_CELL = 160
/** Around the grid, inside each cell, and under a cover. */
const SPACE = 8
/** Room for four lines under a cover, or three beside one. */
const TEXT_HEIGHT = { grid: 82, list: 62 }

export const useListShape = (): ListShape => {
  const layout = useLibraryView((view) => view.layout)
  const { width: windowWidth, fontScale } = useWindowDimensions()
  const { left, right } = useSafeAreaInsets()
  const room = windowWidth - left - right - 2 * SPACE
  // A covered list cannot scroll to its place, so it takes a new width when it comes back.
  const [width, setWidth] = useState(room)
  useFocusEffect(useCallback(() => setWidth(room), [room]))

  const scale = Math.max(1, fontScale)
  const textHeight = Math.ceil(TEXT_HEIGHT[layout] * scale)
  if (layout === 'list')
    return { layout, columns: 1, rowHeight: textHeight + 2 * SPACE, textHeight }

  const columns = Math.max(2, Math.floor(width / (NARROWEST_CELL * scale)))
  const coverHeight = Math.ceil((width / columns - 2 * SPACE) / COVER_ROOM)
  const rowHeight = coverHeight + textHeight + 3 * SPACE
  return { layout, columns, rowHeight, textHeight }
}
