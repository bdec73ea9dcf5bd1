import type { ReactElement, ReactNode } from 'react'
import { PixelRatio, Platform, type ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useStore } from 'zustand'

import type { GridScroll } from '@/controllers/page-grid/grid-scroll'
import { usePalette } from '@/hooks/ui/use-palette'
import { rowInSlot, slotTop } from '@/utils/page-grid/grid-layout.helpers'

const ROW: ViewStyle = {
  position: 'absolute',
  left: 0,
  top: 0,
  flexDirection: 'row',
  // Rows overlap, or a seam would show between them off the pixel grid.
  paddingBottom: 1,
  ...Platform.select({ web: { willChange: 'transform' } }),
}

export type RenderCell = (
  index: number,
  column: number,
  wantsPicture: boolean,
) => ReactNode

interface GridRowProps {
  scroll: GridScroll
  slot: number
  renderCell: RenderCell
}

/** One slot of the grid. The UI thread places it, and React only changes what it holds. */
export const GridRow = ({
  scroll: { layout, offset, mounted },
  slot,
  renderCell,
}: GridRowProps): ReactElement => {
  const row = useStore(mounted, ({ topRow }) => rowInSlot(layout, topRow, slot))
  const wantsPictures = useStore(
    mounted,
    ({ topRow, settledRow }) =>
      rowInSlot(layout, topRow, slot) === rowInSlot(layout, settledRow, slot),
  )
  // Opaque rows spare each frame the drawing of all that lies behind the sheet.
  const backgroundColor = usePalette().raised
  const density = PixelRatio.get()
  const placement = useAnimatedStyle(() => {
    const y = slotTop(layout, offset.get(), slot)
    return { transform: [{ translateY: Math.round(y * density) / density }] }
  })

  const first = row * layout.columns
  const length = Math.min(layout.columns, layout.cellCount - first)
  return (
    <Animated.View style={[ROW, { backgroundColor }, placement]}>
      {Array.from({ length }, (_, column) =>
        renderCell(first + column, column, wantsPictures),
      )}
    </Animated.View>
  )
}
