import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list'
import { type ReactElement, useCallback, useEffect, useRef } from 'react'
import { useWindowDimensions } from 'react-native'

import { DocumentCell } from '@/components/library/document-cell'
import { useArrivalsStore } from '@/controllers/stores/arrivals.store'

interface LibraryGridProps {
  ids: string[]
  onOpen: (id: string) => void
}

const NARROWEST_CELL = 160
// With a cell's own padding, this makes the screen's edge of 16.
const CONTENT = { paddingHorizontal: 8, paddingBottom: 8 }
// Left on, it would keep a new first row out of sight above the old one.
const KEEP_POSITION = { disabled: true }

const keyOf = (id: string): string => id

export const LibraryGrid = ({
  ids,
  onOpen,
}: LibraryGridProps): ReactElement => {
  const list = useRef<FlashListRef<string>>(null)
  const { width, fontScale } = useWindowDimensions()
  const fitting = Math.floor(
    (width - 2 * CONTENT.paddingHorizontal) /
      (NARROWEST_CELL * Math.max(1, fontScale)),
  )

  const isReceiving = useArrivalsStore(({ arrivals }) =>
    Object.values(arrivals).some(({ problem }) => !problem),
  )
  // New documents come first, so that is where to wait for them.
  useEffect(() => {
    if (isReceiving) list.current?.scrollToTop({ animated: false })
  }, [isReceiving])

  const renderItem = useCallback<ListRenderItem<string>>(
    ({ item }) => <DocumentCell id={item} onOpen={onOpen} />,
    [onOpen],
  )
  return (
    <FlashList
      ref={list}
      testID='library-grid'
      data={ids}
      numColumns={Math.max(2, fitting)}
      keyExtractor={keyOf}
      renderItem={renderItem}
      contentContainerStyle={CONTENT}
      maintainVisibleContentPosition={KEEP_POSITION}
    />
  )
}
