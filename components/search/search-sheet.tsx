import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import type { OpenDocument } from '@/@types/open-document'
import { ResultList } from '@/components/search/result-list'
import { SearchStatus } from '@/components/search/search-status'
import { Label } from '@/components/ui/label'
import { Sheet } from '@/components/ui/sheet'
import { SheetInput } from '@/components/ui/sheet-input'
import type { SearchControl } from '@/controllers/search/search-control'
import { useSectionTitle } from '@/hooks/contents/use-section-title'
import { usePageLabels } from '@/hooks/labels/use-page-labels'
import { useSearchLayout } from '@/hooks/search/use-search-layout'
import { LONGEST_QUERY } from '@/utils/search/search-pattern.helpers'

interface SearchSheetProps {
  document: OpenDocument
  search: SearchControl
  onClose: () => void
}

export const SearchSheet = ({
  document,
  search,
  onClose,
}: SearchSheetProps): ReactElement => {
  const { t } = useTranslation()
  const labels = usePageLabels(document)
  const sectionTitle = useSectionTitle(document)
  const damagedPages = useStore(search.state, (state) => state.damagedPages)
  const layout = useSearchLayout(damagedPages > 0)
  const { isOneRow, controlsHeight, rowHeight, listHeight, coveredHeight } =
    layout
  const [keptQuery] = useState(() => search.state.getState().query)
  const isKept = useStore(
    search.state,
    ({ query }) => query !== '' && query === keptQuery,
  )
  const pattern = useStore(search.state, ({ phase, pattern }) =>
    phase === 'searching' || phase === 'done' ? pattern : null,
  )
  useEffect(() => search.open(), [search])
  useEffect(() => search.setCovered(coveredHeight), [coveredHeight, search])

  return (
    <Sheet
      modeless
      title={t('search.title')}
      height={controlsHeight + (pattern ? listHeight : 0)}
      onClose={onClose}
      header={
        <>
          <SheetInput
            testID='search-input'
            label={t('search.field')}
            defaultValue={keptQuery}
            autoFocus
            selectTextOnFocus={isKept}
            disableFullscreenUI
            autoCapitalize='none'
            autoComplete='off'
            autoCorrect={false}
            blurOnSubmit={false}
            enterKeyHint='search'
            maxLength={LONGEST_QUERY}
            style={{ flex: 1 }}
            onChangeText={search.type}
            onSubmitEditing={search.submit}
          />
          {isOneRow && (
            <View className='h-12 w-[55%] pl-2'>
              <SearchStatus search={search} />
            </View>
          )}
        </>
      }>
      {isOneRow ? (
        <View className='h-1.5' />
      ) : (
        <View className='pl-5 pr-2' style={{ height: rowHeight + 4 }}>
          <SearchStatus search={search} />
        </View>
      )}
      {damagedPages > 0 && (
        <Label
          testID='search-incomplete'
          role='status'
          kind='caption'
          tone='danger'
          className='px-5'>
          {t('search.incomplete', { pages: damagedPages })}
        </Label>
      )}
      {pattern && listHeight > 0 && (
        <ResultList
          key={String(pattern)}
          {...{ document, search, pattern, layout, labels, sectionTitle }}
        />
      )}
    </Sheet>
  )
}
