import { type ReactElement, useCallback, useState } from 'react'
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native'
import useLatestCallback from 'use-latest-callback'

import type { OpenDocument } from '@/@types/open-document'
import {
  FastScroller,
  SCROLLER_WIDTH,
} from '@/components/page-grid/fast-scroller'
import { GridCell } from '@/components/page-grid/grid-cell'
import { GridRows } from '@/components/page-grid/grid-rows'
import {
  createGridScroll,
  type GridScroll,
} from '@/controllers/page-grid/grid-scroll'
import { usePageLabels } from '@/hooks/labels/use-page-labels'
import { shapeOf } from '@/hooks/page-grid/use-page-shape'
import type { PageFlags } from '@/services/page-grid/page-flags.service'
import { gridLayout } from '@/utils/page-grid/grid-layout.helpers'

interface PageGridProps {
  document: OpenDocument
  /** The only pages to show, in order. Key the grid by this choice. */
  only?: number[]
  flags?: PageFlags | null
  currentPage: number
  onOpen: (page: number) => void
}

/** Starts at the current page, and keeps its place through a rotation. */
export const PageGrid = ({
  document,
  only,
  flags,
  currentPage,
  onOpen,
}: PageGridProps): ReactElement => {
  const { fontScale } = useWindowDimensions()
  const labels = usePageLabels(document)
  const [scroll, setScroll] = useState<GridScroll>()
  const pageAt = useCallback((cell: number) => only?.[cell] ?? cell, [only])
  const open = useLatestCallback((page: number) => {
    if (!scroll?.wasScrolling()) onOpen(page)
  })

  const layOut = ({ nativeEvent }: LayoutChangeEvent): void => {
    const { width, height } = nativeEvent.layout
    if (width * height === 0) return
    const layout = gridLayout(
      { width: width - SCROLLER_WIDTH, height },
      only?.length ?? document.pageCount,
      shapeOf(document, currentPage),
      fontScale,
    )
    const start = scroll
      ? scroll.cellInView()
      : (only?.findLastIndex((page) => page <= currentPage) ?? currentPage)
    setScroll(createGridScroll(layout, start))
  }

  return (
    <View
      testID='pages-room'
      className='ml-2 flex-1 flex-row'
      onLayout={layOut}>
      {scroll && (
        <GridRows
          scroll={scroll}
          renderCell={(cell, column, wantsPicture) => (
            <GridCell
              key={column}
              document={document}
              layout={scroll.layout}
              labels={labels}
              page={pageAt(cell)}
              flags={flags?.get(pageAt(cell))}
              isCurrent={pageAt(cell) === currentPage}
              wantsPicture={wantsPicture}
              onOpen={open}
            />
          )}
        />
      )}
      {scroll && scroll.layout.maxOffset > 0 && (
        <FastScroller
          scroll={scroll}
          pageAt={pageAt}
          nameOf={labels.nameOf}
          pageCount={document.pageCount}
        />
      )}
    </View>
  )
}
