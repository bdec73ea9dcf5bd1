import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
  type ScrollEventsHandlersHookType,
  useScrollEventsHandlersDefault,
} from '@gorhom/bottom-sheet'
import { type ReactElement, useCallback, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { useStore } from 'zustand'

import type { OpenDocument } from '@/@types/open-document'
import type { SearchHit } from '@/@types/pdf/page-text'
import { ResultRow } from '@/components/search/result-row'
import { Label } from '@/components/ui/label'
import type { SearchControl } from '@/controllers/search/search-control'
import type { SectionTitle } from '@/hooks/contents/use-section-title'
import type { PageLabels } from '@/hooks/labels/use-page-labels'
import { useResultWindow } from '@/hooks/search/use-result-window'
import type { SearchLayout } from '@/utils/search/search-layout.helpers'

/** A phone's sheet holds its list at the top whenever it moves, as it does with the keyboard. */
const useFreeScrolling: ScrollEventsHandlersHookType = (...setup) => ({
  ...useScrollEventsHandlersDefault(...setup),
  handleOnScroll: undefined,
})

interface ResultListProps {
  document: OpenDocument
  search: SearchControl
  pattern: RegExp
  layout: SearchLayout
  labels: PageLabels
  sectionTitle: SectionTitle
}

/** Key it by the pattern. */
export const ResultList = ({
  search,
  layout: { rowHeight, listHeight },
  labels,
  ...shared
}: ResultListProps): ReactElement => {
  const { t } = useTranslation()
  const { phase, totals, current, wholeWords } = useStore(search.state)
  const list = useRef<BottomSheetScrollViewMethods>(null)
  const { rows, contentHeight, handlers } = useResultWindow({
    list,
    totals,
    current,
    rowHeight,
    height: listHeight,
  })
  const open = useCallback(
    (hit: SearchHit) => {
      Keyboard.dismiss()
      search.show(hit)
    },
    [search],
  )

  return (
    <View className='flex-1 border-t border-line'>
      {phase === 'done' && rows.length === 0 ? (
        <Label kind='caption' tone='muted' className='px-5 py-3'>
          {t(wholeWords ? 'search.noWholeWords' : 'search.noResults')}
        </Label>
      ) : (
        <BottomSheetScrollView
          ref={list}
          testID='search-list'
          keyboardShouldPersistTaps='handled'
          keyboardDismissMode='none'
          bounces={false}
          scrollEventsHandlersHook={useFreeScrolling}
          {...handlers}>
          <View style={{ height: contentHeight }}>
            {rows.map(({ page, onPage, top }) => (
              <ResultRow
                key={`${page} ${onPage}`}
                {...shared}
                page={page}
                onPage={onPage}
                pageName={labels.nameOf(page)}
                top={top}
                height={rowHeight}
                current={page === current?.page && onPage === current.onPage}
                onOpen={open}
              />
            ))}
          </View>
        </BottomSheetScrollView>
      )}
    </View>
  )
}
