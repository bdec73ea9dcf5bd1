import { useWindowDimensions } from 'react-native'

import { ONE_ROW_FROM, TOP_BAR_ROW } from '@/constants/viewport'
import { useReaderBars } from '@/controllers/stores/reader-bars.store'

/** Before the first layout it is worked out, so that the first pages are not laid out twice. */
export const useTopBarHeight = (): number => {
  const { width } = useWindowDimensions()
  const rows = width >= ONE_ROW_FROM ? 1 : 2
  return useReaderBars(
    (bars) => bars.topBarHeights[width] ?? rows * TOP_BAR_ROW + 1,
  )
}
