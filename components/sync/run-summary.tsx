import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { SyncRun } from '@/@types/sync'
import { Label } from '@/components/ui/label'
import { useSyncWording } from '@/hooks/sync/use-sync-wording'

interface RunSummaryProps {
  run: SyncRun
  /** How many of the failed files to name. All that were logged, unless given. */
  named?: number
  testID?: string
}

export const RunSummary = ({
  run,
  named,
  testID,
}: RunSummaryProps): ReactElement => {
  const { t } = useTranslation()
  const wording = useSyncWording()
  const details = run.failures.slice(0, named).map(wording.failure)
  const unnamed = run.failed - details.length
  if (unnamed > 0) details.push(t('sync.moreFailures', { count: unnamed }))
  if (run.problem && run.downloaded + run.skipped + run.failed > 0)
    details.unshift(wording.counts(run))
  return (
    <View className='gap-1'>
      <Label
        testID={testID}
        tone={run.problem || run.failed > 0 ? 'danger' : 'content'}>
        {run.problem ? wording.problem(run.problem) : wording.counts(run)}
      </Label>
      {details.map((detail) => (
        <Label key={detail} kind='caption' tone='muted'>
          {detail}
        </Label>
      ))}
    </View>
  )
}
