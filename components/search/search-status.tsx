import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { useStore } from 'zustand'

import { WholeWordsToggle } from '@/components/search/whole-words-toggle'
import { ActionButton } from '@/components/ui/action-button'
import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import type { SearchControl } from '@/controllers/search/search-control'
import { indexOfHit, totalOf } from '@/utils/search/search-hits.helpers'
import { SHORTEST_QUERY } from '@/utils/search/search-pattern.helpers'

const ROW = 'flex-1 flex-row items-center gap-1'

/** The count, Whole words and the two arrows, or why there is no count. */
export const SearchStatus = ({
  search,
}: {
  search: SearchControl
}): ReactElement => {
  const { t } = useTranslation()
  const { phase, wholeWords, totals, current, percentRead } = useStore(
    search.state,
  )
  const total = totalOf(totals)
  const number = current ? indexOfHit(totals, current) + 1 : 0

  if (phase === 'failed') {
    return (
      <View className={ROW}>
        <Label role='alert' kind='caption' tone='danger' className='flex-1'>
          {t('search.failed')}
        </Label>
        <ActionButton
          kind='plain'
          label={t('common.retry')}
          onPress={search.submit}
        />
      </View>
    )
  }

  const step = (direction: 1 | -1): void => {
    Keyboard.dismiss()
    search.step(direction)
  }
  const isSearching = phase === 'searching'
  return (
    <View className={ROW}>
      <View className='flex-1' aria-live={isSearching ? 'off' : 'polite'}>
        {phase !== 'idle' && (
          <View
            testID='search-count'
            dataSet={{ state: isSearching ? 'searching' : 'done' }}>
            <Label kind='control' numberOfLines={phase === 'done' ? 2 : 1}>
              {number > 0
                ? t('search.position', { number, total })
                : t('search.total', { total })}
            </Label>
          </View>
        )}
        {phase !== 'done' && (
          <Label kind='caption' tone='muted' numberOfLines={2}>
            {t(`search.${phase}`, {
              shortest: SHORTEST_QUERY,
              percent: percentRead,
            })}
          </Label>
        )}
      </View>
      {phase !== 'noText' && (
        <>
          <WholeWordsToggle
            selected={wholeWords}
            onPress={search.toggleWholeWords}
          />
          <IconButton
            testID='search-previous'
            icon='chevron-up'
            label={t('search.previous')}
            disabled={number === 0}
            onPress={() => step(-1)}
          />
          <IconButton
            testID='search-next'
            icon='chevron-down'
            label={t('search.next')}
            disabled={number === 0}
            onPress={() => step(1)}
          />
        </>
      )}
    </View>
  )
}
