import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import type { ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'

import type { NotebookPage } from '@/@types/notebook'
import { type PageAction, PageRow } from '@/components/notebook/page-row'
import { useLatestCall } from '@/hooks/use-latest-call'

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
  const screen = useWindowDimensions()
  const length = Math.round(ROW_HEIGHT * Math.max(1, screen.fontScale))
  const fitting = Math.ceil(screen.height / length)
  const act = useLatestCall(onAction)
  return (
    <BottomSheetFlatList<NotebookPage>
      data={pages}
      keyExtractor={({ id }) => id}
      getItemLayout={(_, index) => ({ length, index, offset: length * index })}
      initialScrollIndex={Math.max(0, Math.min(start, pages.length) - 1)}
      initialNumToRender={fitting}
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
  )
}
