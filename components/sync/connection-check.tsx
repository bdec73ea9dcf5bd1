import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import { ActionButton } from '@/components/ui/action-button'
import { Label } from '@/components/ui/label'
import type { ConnectionTest } from '@/hooks/sync/use-server-form'
import { useSyncWording } from '@/hooks/sync/use-sync-wording'

interface ConnectionCheckProps {
  tested?: ConnectionTest
  onTest: () => void
}

export const ConnectionCheck = ({
  tested,
  onTest,
}: ConnectionCheckProps): ReactElement => {
  const { t } = useTranslation()
  const wording = useSyncWording()
  const verdict = (outcome: Exclude<ConnectionTest, 'running'>): string => {
    if (outcome.ok) return t('sync.form.testPassed')
    return outcome.problem === 'offline'
      ? t('sync.form.testOffline')
      : wording.problem(outcome.problem)
  }
  return (
    <View className='items-start gap-2 border-b border-line pb-4'>
      <ActionButton
        kind='secondary'
        icon='lan-connect'
        testID='server-test'
        label={t('sync.form.test')}
        busy={tested === 'running'}
        onPress={() => {
          Keyboard.dismiss()
          onTest()
        }}
      />
      {typeof tested === 'object' && (
        <Label
          role='alert'
          tone={tested.ok ? 'success' : 'danger'}
          className='px-1'>
          {verdict(tested)}
        </Label>
      )}
    </View>
  )
}
