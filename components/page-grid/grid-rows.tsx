import type { ReactElement } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { GridRow, type RenderCell } from '@/components/page-grid/grid-row'
import type { GridScroll } from '@/controllers/page-grid/grid-scroll'
import { topRowAt } from '@/utils/page-grid/grid-layout.helpers'

interface GridRowsProps {
  scroll: GridScroll
  renderCell: RenderCell
}

/** The part of the grid that a finger or the wheel scrolls. */
export const GridRows = ({
  scroll,
  renderCell,
}: GridRowsProps): ReactElement => {
  const { layout, offset, followOffset } = scroll
  useAnimatedReaction(
    () => topRowAt(layout, offset.get()),
    (row, before) => {
      if (row !== before) scheduleOnRN(followOffset)
    },
  )
  const browserWheel = {
    onWheel: ({ deltaY }: WheelEvent) => scroll.scrollBy(deltaY),
  }

  return (
    <GestureDetector gesture={scroll.drag}>
      <View
        testID='pages-grid'
        collapsable={false}
        {...browserWheel}
        className='flex-1 overflow-hidden web:overflow-clip'>
        {Array.from({ length: layout.slots }, (_, slot) => (
          <GridRow
            key={slot}
            scroll={scroll}
            slot={slot}
            renderCell={renderCell}
          />
        ))}
      </View>
    </GestureDetector>
  )
}
