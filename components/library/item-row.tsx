import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { LibraryItem } from '@/@types/library'
import { type CellOptions, ItemCell } from '@/components/library/item-cell'

interface ItemRowProps extends CellOptions {
  /** The whole list, which stays the same while it scrolls. */
  items: LibraryItem[]
  row: number
  height: number
}

const ROW = {
  grid: 'flex-row px-2',
  list: 'w-full max-w-2xl flex-row self-center',
}

const Row = ({ items, row, height, ...cell }: ItemRowProps): ReactElement => {
  // Once for the row, since the hook costs a tenth of a cell in a fling.
  const { t, i18n } = useTranslation()
  const { columns, layout } = cell
  return (
    <View className={ROW[layout]} style={{ height }}>
      {items.slice(row * columns, (row + 1) * columns).map((item) => (
        <ItemCell
          key={item.id}
          item={item}
          t={t}
          language={i18n.language}
          {...cell}
        />
      ))}
    </View>
  )
}

export const ItemRow = memo(Row)
