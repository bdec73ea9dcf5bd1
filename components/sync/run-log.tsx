import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { RunSummary } from '@/components/sync/run-summary'
import { leaveServerScreen } from '@/components/sync/server-screen'
import { Label } from '@/components/ui/label'
import { ScreenFrame } from '@/components/ui/screen-frame'
import { StateMessage } from '@/components/ui/state-message'
import { SYNC_LIMITS } from '@/constants/sync'
import { useSyncStore } from '@/controllers/stores/sync.store'
import { useSyncWording } from '@/hooks/sync/use-sync-wording'

export const RunLog = ({ serverId }: { serverId: string }): ReactElement => {
  const { t } = useTranslation()
  const wording = useSyncWording()
  const runs = useSyncStore((state) => state.runs)
    .filter((run) => run.serverId === serverId)
    .slice(0, SYNC_LIMITS.loggedRuns)
  return (
    <ScreenFrame title={t('sync.log')} onBack={leaveServerScreen}>
      <ScrollView contentContainerClassName='w-full max-w-2xl grow self-center px-4'>
        {runs.length === 0 && (
          <StateMessage
            icon='history'
            title={t('sync.logEmpty')}
            hint={t('sync.logEmptyHint', { limit: SYNC_LIMITS.loggedRuns })}
          />
        )}
        {runs.map((run) => (
          <View
            key={run.id}
            testID='sync-run'
            className='border-b border-line py-3'>
            <Label kind='control' tone='muted'>
              {wording.time(run.startedAt)}
            </Label>
            <RunSummary run={run} />
          </View>
        ))}
      </ScrollView>
    </ScreenFrame>
  )
}
