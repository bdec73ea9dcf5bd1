import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { ActionButton } from '@/components/ui/action-button'
import { StateMessage } from '@/components/ui/state-message'
import { useAddActions } from '@/hooks/use-add-actions'

export const EmptyLibrary = (): ReactElement => {
  const { t } = useTranslation()
  const actions = useAddActions()
  return (
    <ScrollView className='flex-1' contentContainerClassName='grow'>
      <StateMessage
        glyph='bookshelf'
        title={t('library.emptyTitle')}
        hint={t('library.emptyHint')}>
        {actions.map(
          ({ id, glyph, emptyLabel, run }, index) =>
            emptyLabel && (
              <ActionButton
                key={id}
                kind={index === 0 ? 'primary' : 'secondary'}
                glyph={glyph}
                label={emptyLabel}
                onPress={run}
              />
            ),
        )}
      </StateMessage>
    </ScrollView>
  )
}
