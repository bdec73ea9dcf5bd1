import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { ServerRow } from '@/components/sync/server-row'
import { ActionButton } from '@/components/ui/action-button'
import { IconButton } from '@/components/ui/icon-button'
import { ScreenFrame } from '@/components/ui/screen-frame'
import { NotLoaded, StateMessage } from '@/components/ui/state-message'
import { useSyncServers } from '@/hooks/sync/use-sync-servers'

const SyncRoute = (): ReactElement => {
  const { t } = useTranslation()
  const { servers, ...loading } = useSyncServers()
  const isEmpty = servers?.length === 0
  const add = {
    testID: 'server-add',
    label: t('sync.add'),
    onPress: (): void => router.navigate('/sync-server/new'),
  }
  return (
    <ScreenFrame
      title={t('common.tabs.sync')}
      actions={
        servers && !isEmpty && <IconButton filled icon='plus' {...add} />
      }>
      <ScrollView contentContainerClassName='w-full max-w-2xl grow self-center px-4'>
        {servers ? (
          servers.map((server) => <ServerRow key={server.id} server={server} />)
        ) : (
          <NotLoaded {...loading} />
        )}
        {isEmpty && (
          <StateMessage
            icon='cloud-sync-outline'
            title={t('sync.emptyTitle')}
            hint={t('sync.emptyHint')}>
            <ActionButton icon='plus' {...add} />
          </StateMessage>
        )}
      </ScrollView>
    </ScreenFrame>
  )
}

export default SyncRoute
