import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { type ReactElement, useState } from 'react'
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native'
import useLatestCallback from 'use-latest-callback'

import type { NotebookPage } from '@/@types/notebook'
import { type PageAction, PageRow } from '@/components/notebook/page-row'

const ROW_HEIGHT = 92

interface PageListProps {
  pages: NotebookPage[]
  /** The page that is in sight when the list mounts. */
  start: number
  onAction: (action: PageAction, index: number) => void
}

/** Mounts only the rows near the screen, so only their thumbnails are made. */
export const PageList = ({
  pages,
  start,
  onAction,
}: PageListProps): ReactElement => {
  const { fontScale } = useWindowDimensions()
  const length = Math.round(ROW_HEIGHT * Math.max(1, fontScale))
  const act = useLatestCallback(onAction)
  const [firstRow, setFirstRow] = useState<number>()
  // A list that starts lower than it can scroll never draws the rows above.
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const lowest = pages.length - layout.height / length
    setFirstRow((row) => row ?? Math.max(0, Math.min(start - 1, lowest)))
  }
  return (
    <View className='flex-1' onLayout={measure}>
      {firstRow !== undefined && (
        <BottomSheetFlatList<NotebookPage>
          data={pages}
          keyExtractor={({ id }) => id}
          getItemLayout={(_, index) => ({
            length,
            index,
            offset: length * index,
          })}
          initialScrollIndex={firstRow}
          // While it has a first row, a browser's list draws nothing new at its very top.
          onContentSizeChange={(_, height) => height > 0 && setFirstRow(0)}
          windowSize={3}
          renderItem={({ item, index }) => (
            <PageRow
              page={item}
              index={index}
              isLast={index === pages.length - 1}
              height={length}
              onAction={act}
            />
          )}
        />
      )}
    </View>
  )
}
