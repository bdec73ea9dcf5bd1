import {
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet'
import {
  type ReactElement,
  useCallback,
  useMemo,
  useRef,
  useState,
} from 'react'
import type { ViewToken } from 'react-native'
import useLatestCallback from 'use-latest-callback'

import {
  OUTLINE_LIST,
  type OutlineListProps,
  ROW_HEIGHT,
} from '@/components/contents/outline-list'
import { OutlineRow } from '@/components/contents/outline-row'
import { tallSheetRoom } from '@/components/ui/sheet'
import {
  chapterRows,
  expandedFor,
  hasChildren,
  shownEntries,
} from '@/utils/contents/outline.helpers'

/** Rows that show above the current section as the tree opens. */
const ROWS_ABOVE = 3

/** A chapter's row stays at the top while its sections scroll by. */
export const OutlineTree = ({
  outline,
  current,
  ...row
}: OutlineListProps): ReactElement => {
  const [expanded, setExpanded] = useState(() => expandedFor(outline, current))
  const shown = useMemo(
    () => shownEntries(outline, expanded),
    [outline, expanded],
  )
  const chapters = useMemo(() => chapterRows(outline, shown), [outline, shown])
  // A list that starts lower than it can scroll never draws the rows above.
  const [firstRow] = useState(() => {
    const fitting = Math.floor(tallSheetRoom() / ROW_HEIGHT) + 1
    const wanted = shown.indexOf(current) - ROWS_ABOVE
    return Math.max(0, Math.min(wanted, shown.length - fitting))
  })

  const list = useRef<BottomSheetFlatListMethods>(null)
  const topRow = useRef(firstRow)
  const noteRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      topRow.current = viewableItems.at(0)?.index ?? topRow.current
    },
    [],
  )
  const toggle = useLatestCallback((index: number) => {
    const at = shown.indexOf(index)
    // A row that is held at the top stays under the finger.
    if (at < topRow.current)
      list.current?.scrollToOffset({ offset: at * ROW_HEIGHT, animated: false })
    const after = new Set(expanded)
    setExpanded(after.delete(index) ? after : after.add(index))
  })

  return (
    <BottomSheetFlatList<number>
      {...OUTLINE_LIST}
      ref={list}
      data={shown}
      initialScrollIndex={firstRow}
      stickyHeaderIndices={chapters}
      onViewableItemsChanged={noteRows}
      renderItem={({ item }) => (
        <OutlineRow
          {...row}
          entry={outline[item]}
          index={item}
          current={item === current}
          expanded={hasChildren(outline, item) ? expanded.has(item) : undefined}
          onToggle={toggle}
        />
      )}
    />
  )
}
