import { Redirect, router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import type { SyncServer } from '@/@types/sync'
import { ScreenFrame } from '@/components/ui/screen-frame'
import { NotLoaded } from '@/components/ui/state-message'
import { useSyncServers } from '@/hooks/sync/use-sync-servers'

export const leaveServerScreen = (): void => router.dismissTo('/sync')

interface ServerScreenProps {
  /** Shown until the server has been read. */
  title: string
  children: (server: SyncServer) => ReactElement
}

/** Finds the server that the route's `id` names. */
export const ServerScreen = ({
  title,
  children,
}: ServerScreenProps): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { servers, ...loading } = useSyncServers()
  const server = servers?.find((one) => one.id === id)
  if (server) return children(server)
  if (servers) return <Redirect href='/sync' />
  return (
    <ScreenFrame title={title} onBack={leaveServerScreen}>
      <NotLoaded {...loading} />
    </ScreenFrame>
  )
}
