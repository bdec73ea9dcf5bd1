import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { ActionButton } from '@/components/ui/action-button'
import { StateMessage } from '@/components/ui/state-message'
import { useAddActions } from '@/hooks/library/use-add-actions'

const ICONS = {
  empty: 'bookshelf',
  emptyFolder: 'folder-open-outline',
  noMatch: 'magnify',
} as const

interface EmptyLibraryProps {
  folderId: string | null
  isSearching: boolean
}

export const EmptyLibrary = ({
  folderId,
  isSearching,
}: EmptyLibraryProps): ReactElement => {
  const { t } = useTranslation()
  const actions = useAddActions(folderId)
  const reason = isSearching ? 'noMatch' : folderId ? 'emptyFolder' : 'empty'
  // During a search the message keeps to the top, clear of the keyboard.
  return (
    <ScrollView
      className='flex-1'
      contentContainerClassName={isSearching ? '' : 'grow'}>
      <StateMessage
        icon={ICONS[reason]}
        title={t(`library.${reason}Title`)}
        hint={t(`library.${reason}Hint`)}>
        {!isSearching &&
          actions.map(
            ({ id, icon, emptyLabel, run }, index) =>
              emptyLabel && (
                <ActionButton
                  key={id}
                  kind={index === 0 ? 'primary' : 'secondary'}
                  icon={icon}
                  label={emptyLabel}
                  onPress={run}
                />
              ),
          )}
      </StateMessage>
    </ScrollView>
  )
}
