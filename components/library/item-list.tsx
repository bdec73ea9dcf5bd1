import { memo, type ReactElement, useEffect, useRef, useState } from 'react'
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  useWindowDimensions,
  VirtualizedList,
} from 'react-native'

import type { LibraryItem } from '@/@types/library'
import type { CellOptions } from '@/components/library/item-cell'
import { ItemRow } from '@/components/library/item-row'
import {
  isAnyUnderWay,
  useImportsStore,
} from '@/controllers/stores/imports.store'
import { useLibraryView } from '@/controllers/stores/library-view.store'
import { noteLibraryScroll } from '@/hooks/library/use-at-rest'
import { type ListShape, useListShape } from '@/hooks/library/use-list-shape'

interface ItemListProps extends Pick<CellOptions, 'onOpen' | 'onChoose'> {
  items: LibraryItem[]
  folderId: string | null
  query: string
}

/** The item on top of a list, which holds for as long as the order does. */
interface Place {
  order: string
  index: number
}

interface RowsProps extends Omit<ItemListProps, 'folderId'>, ListShape {
  lastPlace?: Place
  onTopRow: (row: number, order: string) => void
}

// A browser's list that is covered just after a scroll reports no height and its top,
// which would leave the rows in view undrawn when it comes back.
const renderScroller = ({
  onScroll,
  ...props
}: ScrollViewProps): ReactElement<ScrollViewProps> => (
  <ScrollView
    {...props}
    onScroll={(event) => {
      if (event.nativeEvent.layoutMeasurement.height > 0) onScroll?.(event)
    }}
  />
)

// Cells are not recycled, which would scramble them for a keyboard or a screen reader.
const Rows = ({
  items,
  query,
  columns,
  rowHeight,
  lastPlace,
  onTopRow,
  ...cell
}: RowsProps): ReactElement => {
  const list = useRef<VirtualizedList<number>>(null)
  const sort = useLibraryView((view) => view.sort)
  const order = `${sort}/${query}`
  const rowCount = Math.ceil(items.length / columns)
  const rowsInView = Math.ceil(useWindowDimensions().height / rowHeight)
  // The list draws the rows above its first only once it has scrolled there.
  const [firstRow] = useState(() =>
    lastPlace?.order === order && rowCount > rowsInView
      ? Math.min(Math.floor(lastPlace.index / columns), rowCount - 1)
      : 0,
  )

  // By date, new documents come first, so that is where to wait for them.
  const isAwaiting = useImportsStore(isAnyUnderWay) && sort === 'date'
  const shownOrder = useRef(order)
  useEffect(() => {
    if (isAwaiting || shownOrder.current !== order)
      list.current?.scrollToOffset({ offset: 0, animated: false })
    shownOrder.current = order
  }, [isAwaiting, order])

  return (
    <VirtualizedList<number>
      ref={list}
      testID='library-grid'
      data={items}
      getItemCount={() => rowCount}
      getItem={(_, row) => row}
      getItemLayout={(_, index) => ({
        index,
        length: rowHeight,
        offset: index * rowHeight,
      })}
      keyExtractor={(_, row) => String(row)}
      renderItem={({ item: row }) => (
        <ItemRow
          items={items}
          row={row}
          height={rowHeight}
          columns={columns}
          namesFolder={query !== ''}
          {...cell}
        />
      )}
      renderScrollComponent={renderScroller}
      initialScrollIndex={firstRow}
      initialNumToRender={rowsInView}
      windowSize={2}
      // A row at a time fits in a frame, where a batch of them would not.
      maxToRenderPerBatch={1}
      updateCellsBatchingPeriod={16}
      keyboardShouldPersistTaps='handled'
      onScrollBeginDrag={Keyboard.dismiss}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        const row = Math.floor(Math.max(0, contentOffset.y + 1) / rowHeight)
        onTopRow(row, order)
        noteLibraryScroll(contentOffset.y)
      }}
    />
  )
}

/** Keeps the same items in view through a rotation, a new layout or a visit to a folder. */
const List = ({ folderId, ...props }: ItemListProps): ReactElement | null => {
  const shape = useListShape()
  const [places] = useState(() => new Map<string, Place>())
  const view = props.query ? 'search' : `folder/${folderId}`
  const noteTopRow = (row: number, order: string): void => {
    const { index = 0 } = places.get(view) ?? {}
    // While its row is on top the item stays, or every rotation would drift upwards.
    const stays = Math.floor(index / shape.columns) === row
    places.set(view, { order, index: stays ? index : row * shape.columns })
  }
  if (props.items.length === 0) return null
  return (
    <Rows
      key={`${view}/${shape.columns}/${shape.rowHeight}`}
      lastPlace={places.get(view)}
      onTopRow={noteTopRow}
      {...shape}
      {...props}
    />
  )
}

export const ItemList = memo(List)
