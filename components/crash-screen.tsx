import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { AppShell } from '@/components/app-shell'
import { ActionButton } from '@/components/ui/action-button'
import { StateMessage } from '@/components/ui/state-message'

export const CrashScreen = ({ retry }: ErrorBoundaryProps): ReactElement => {
  const { t } = useTranslation()
  return (
    <AppShell>
      <StateMessage
        icon='alert-circle-outline'
        title={t('common.crashTitle')}
        hint={t('common.crashHint')}>
        <ActionButton label={t('common.retry')} onPress={retry} />
      </StateMessage>
    </AppShell>
  )
}
