import { router } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { SyncServer } from '@/@types/sync'
import { RunProgress } from '@/components/sync/run-progress'
import { RunSummary } from '@/components/sync/run-summary'
import { ActionButton } from '@/components/ui/action-button'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import { QuestionDialog } from '@/components/ui/question-dialog'
import { useSyncStore } from '@/controllers/stores/sync.store'
import { useSyncWording } from '@/hooks/sync/use-sync-wording'
import { removeServer } from '@/services/sync/servers.service'
import { stopSync, syncServer } from '@/services/sync/sync.service'
import { showErrorToast } from '@/services/ui/toast.service'
import { hasSucceeded } from '@/utils/sync/sync-rules.helpers'
import { describePlace } from '@/utils/sync/webdav-address.helpers'

const STATUS_GLYPHS = {
  idle: { name: 'cloud-outline', tone: 'muted' },
  running: { name: 'cloud-sync-outline', tone: 'accent' },
  ok: { name: 'cloud-check-outline', tone: 'success' },
  error: { name: 'alert-circle-outline', tone: 'danger' },
} as const

export const ServerRow = ({ server }: { server: SyncServer }): ReactElement => {
  const { id, schedule } = server
  const { t } = useTranslation()
  const wording = useSyncWording()
  const [isRemoving, setRemoving] = useState(false)
  const isRunning = useSyncStore(({ running }) => running[id] !== undefined)
  const lastRun = useSyncStore(({ runs }) =>
    runs.find(({ serverId }) => serverId === id),
  )
  const lastSuccess = useSyncStore(({ runs }) =>
    runs.find((run) => run.serverId === id && hasSucceeded(run)),
  )
  const status = isRunning ? 'running' : server.status
  const { host, path } = describePlace(server)
  const timing = [
    lastSuccess &&
      t('sync.lastRun', { time: wording.time(lastSuccess.finishedAt) }),
    schedule !== 'off' && t(`sync.schedule.${schedule}`),
  ].filter(Boolean)

  const tellNotSaved = (): void => showErrorToast(t('common.notSaved'))
  const remove = async (): Promise<void> => {
    setRemoving(false)
    if (!(await removeServer(server)).ok) tellNotSaved()
  }

  return (
    <View testID='sync-server' className='gap-3 border-b border-line py-4'>
      <View className='flex-row items-center gap-3'>
        <View
          accessible
          role='img'
          aria-label={t(`sync.status.${status}`)}
          className='size-11 items-center justify-center rounded-full bg-sunken'>
          <Icon {...STATUS_GLYPHS[status]} />
        </View>
        <View className='flex-1'>
          <Label kind='strong' role='heading' numberOfLines={1}>
            {host}
          </Label>
          <Label kind='caption' tone='muted' numberOfLines={2}>
            {path}
          </Label>
        </View>
      </View>
      <View className='gap-1'>
        {isRunning && <RunProgress serverId={id} />}
        <View aria-live='polite'>
          {!isRunning &&
            (lastRun && server.status !== 'idle' ? (
              <RunSummary testID='sync-result' run={lastRun} named={2} />
            ) : (
              <Label testID='sync-result'>
                {t(lastRun ? 'sync.edited' : 'sync.never')}
              </Label>
            ))}
        </View>
        {server.isPaused && schedule !== 'off' && (
          <Label kind='caption'>{t('sync.paused')}</Label>
        )}
        {lastRun && lastRun !== lastSuccess && (
          <Label kind='caption' tone='muted'>
            {t('sync.lastAttempt', { time: wording.time(lastRun.finishedAt) })}
          </Label>
        )}
        {timing.length > 0 && (
          <Label kind='caption' tone='muted'>
            {timing.join(' · ')}
          </Label>
        )}
      </View>
      <View className='flex-row flex-wrap items-center gap-1'>
        <ActionButton
          kind='secondary'
          icon='sync'
          testID='sync-now'
          label={t('sync.now')}
          busy={isRunning}
          onPress={() => void syncServer(server).catch(tellNotSaved)}
        />
        <View className='-mr-2 grow flex-row justify-end'>
          {isRunning && (
            <IconButton
              icon='stop-circle-outline'
              label={t('sync.stop')}
              className='mr-auto'
              onPress={() => void stopSync(id)}
            />
          )}
          <IconButton
            icon='history'
            label={t('sync.log')}
            onPress={() =>
              router.navigate({ pathname: '/sync-server/log', params: { id } })
            }
          />
          <IconButton
            icon='pencil-outline'
            label={t('sync.edit')}
            onPress={() =>
              router.navigate({ pathname: '/sync-server/edit', params: { id } })
            }
          />
          <IconButton
            icon='trash-can-outline'
            label={t('sync.remove')}
            onPress={() => setRemoving(true)}
          />
        </View>
      </View>
      {isRemoving && (
        <QuestionDialog
          destructive
          title={t('sync.removeTitle', { host })}
          message={t('sync.removeHint')}
          confirmLabel={t('sync.removeConfirm')}
          onConfirm={() => void remove()}
          onCancel={() => setRemoving(false)}
        />
      )}
    </View>
  )
}
