import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import {
  OUTLINE_LIST,
  type OutlineListProps,
} from '@/components/contents/outline-list'
import { OutlineRow } from '@/components/contents/outline-row'
import { StateMessage } from '@/components/ui/state-message'
import { parentsOf } from '@/utils/contents/outline.helpers'
import { matchingEntries } from '@/utils/contents/outline-filter.helpers'

/** The entries that pass the filter, each with the one that it lies under. */
export const OutlineMatches = ({
  outline,
  query,
  current,
  ...row
}: OutlineListProps & { query: string }): ReactElement => {
  const { t } = useTranslation()
  const matches = useMemo(
    () => matchingEntries(outline, query),
    [outline, query],
  )
  return (
    <BottomSheetFlatList<number>
      {...OUTLINE_LIST}
      // A new query starts at the top.
      key={query}
      data={matches}
      renderItem={({ item }) => (
        <OutlineRow
          {...row}
          entry={outline[item]}
          index={item}
          current={item === current}
          parent={outline[parentsOf(outline)[item]]?.title}
        />
      )}
      ListEmptyComponent={
        <StateMessage
          icon='text-search'
          title={t('reader.contents.noMatch')}
          hint={t('reader.contents.noMatchHint')}
        />
      }
    />
  )
}
