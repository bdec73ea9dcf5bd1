import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list'
import { useIsFocused } from 'expo-router'
import {
  Activity,
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
} from 'react'
import { Platform, useWindowDimensions } from 'react-native'

import { DocumentCell } from '@/components/library/document-cell'
import {
  isAnyUnderWay,
  useArrivalsStore,
} from '@/controllers/stores/arrivals.store'
import { useGridPlace } from '@/hooks/use-grid-place'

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
  const { columns, first, onScroll } = useGridPlace(list, Math.max(2, fitting))
  // A browser gives a covered screen no size. Left awake, the list would measure
  // its cells as empty and mount them all.
  const isHidden = !useIsFocused() && Platform.OS === 'web'

  const isReceiving = useArrivalsStore(isAnyUnderWay)
  // New documents come first, so that is where to wait for them.
  useEffect(() => {
    if (isReceiving) list.current?.scrollToTop({ animated: false })
  }, [isReceiving])

  const renderItem = useCallback<ListRenderItem<string>>(
    ({ item }) => <DocumentCell id={item} onOpen={onOpen} />,
    [onOpen],
  )
  return (
    <Activity mode={isHidden ? 'hidden' : 'visible'}>
      <FlashList
        key={columns}
        ref={list}
        testID='library-grid'
        data={ids}
        numColumns={columns}
        initialScrollIndex={first || undefined}
        onScroll={onScroll}
        keyExtractor={keyOf}
        renderItem={renderItem}
        contentContainerStyle={CONTENT}
        maintainVisibleContentPosition={KEEP_POSITION}
      />
    </Activity>
  )
}
