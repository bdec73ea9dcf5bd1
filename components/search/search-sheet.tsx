import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { SearchStatus } from '@/components/search/search-status'
import { Sheet } from '@/components/ui/sheet'
import { SheetInput } from '@/components/ui/sheet-input'
import type { SearchControl } from '@/controllers/search/search-control'
import { LONGEST_QUERY } from '@/utils/search/search-pattern.helpers'

interface SearchSheetProps {
  search: SearchControl
  height: number
  onClose: () => void
}

export const SearchSheet = ({
  search,
  height,
  onClose,
}: SearchSheetProps): ReactElement => {
  const { t } = useTranslation()
  return (
    <Sheet
      modeless
      title={t('search.title')}
      height={height}
      onClose={onClose}
      header={
        <SheetInput
          testID='search-input'
          label={t('search.field')}
          autoFocus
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
      }>
      <SearchStatus search={search} />
    </Sheet>
  )
}
