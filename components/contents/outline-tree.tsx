import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { type ReactElement, useCallback, useMemo, useState } from 'react'

import type { Destination, OutlineEntry } from '@/@types/navigation'
import { OutlineRow, ROW_HEIGHT } from '@/components/contents/outline-row'
import { tallSheetRoom } from '@/components/ui/sheet'
import {
  expandedFor,
  hasChildren,
  sectionAt,
  shownEntries,
} from '@/utils/contents/outline.helpers'

/** Rows that show above the current section as the tree opens. */
const ROWS_ABOVE = 3

interface OutlineTreeProps {
  outline: OutlineEntry[]
  /** Where the reader is. */
  place: Destination
  onOpen: (destination: Destination) => void
}

export const OutlineTree = ({
  outline,
  place,
  onOpen,
}: OutlineTreeProps): ReactElement => {
  const [current] = useState(() => sectionAt(outline, place))
  const [expanded, setExpanded] = useState(() => expandedFor(outline, current))
  const shown = useMemo(
    () => shownEntries(outline, expanded),
    [outline, expanded],
  )
  // A list that starts lower than it can scroll never draws the rows above.
  const [firstRow] = useState(() => {
    const fitting = Math.floor(tallSheetRoom() / ROW_HEIGHT) + 1
    const wanted = shown.indexOf(current) - ROWS_ABOVE
    return Math.max(0, Math.min(wanted, shown.length - fitting))
  })
  const toggle = useCallback((index: number) => {
    setExpanded((before) => {
      const after = new Set(before)
      return after.delete(index) ? after : after.add(index)
    })
  }, [])

  return (
    <BottomSheetFlatList<number>
      data={shown}
      keyExtractor={String}
      initialScrollIndex={firstRow}
      initialNumToRender={20}
      windowSize={5}
      getItemLayout={(_, index) => ({
        index,
        length: ROW_HEIGHT,
        offset: index * ROW_HEIGHT,
      })}
      renderItem={({ item }) => (
        <OutlineRow
          entry={outline[item]}
          index={item}
          current={item === current}
          expanded={hasChildren(outline, item) ? expanded.has(item) : null}
          onToggle={toggle}
          onOpen={onOpen}
        />
      )}
    />
  )
}
