import type { FlatListProps } from 'react-native'

import type { OutlineEntry } from '@/@types/pdf/navigation'

export const ROW_HEIGHT = 48

/** Rows are named by their index in the outline. */
export interface OutlineListProps {
  outline: OutlineEntry[]
  current: number
  numberOf: (page: number) => string
  onOpen: (index: number) => void
}

/** What the tree and the filter's matches share as windowed lists. */
export const OUTLINE_LIST = {
  keyExtractor: (item: number): string => `${item}`,
  initialNumToRender: 20,
  windowSize: 5,
  keyboardShouldPersistTaps: 'handled',
  getItemLayout: (_rows, index) => ({
    index,
    length: ROW_HEIGHT,
    offset: index * ROW_HEIGHT,
  }),
} satisfies Partial<FlatListProps<number>>
