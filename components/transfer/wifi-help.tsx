import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, Platform, View } from 'react-native'

import type { WifiProblemName } from '@/@types/transfer'
import { ActionButton } from '@/components/ui/action-button'
import { Label } from '@/components/ui/label'
import { StateMessage } from '@/components/ui/state-message'

const ALLOW = Platform.OS === 'ios' ? 'allowOnIos' : 'allowOnAndroid'
const HINTS = {
  noNetwork: 'noNetworkHint',
  denied: ALLOW,
  notStarted: 'notStartedHint',
} as const

const SettingsButton = (): ReactElement => {
  const { t } = useTranslation()
  return (
    <ActionButton
      kind='secondary'
      label={t('transfer.wifi.openSettings')}
      onPress={() => void Linking.openSettings()}
    />
  )
}

interface WifiProblemProps {
  problem: WifiProblemName
  onRetry: () => void
}

export const WifiProblem = ({
  problem,
  onRetry,
}: WifiProblemProps): ReactElement => {
  const { t } = useTranslation()
  return (
    <StateMessage
      icon={problem === 'noNetwork' ? 'wifi-off' : 'wifi-alert'}
      title={t(`transfer.wifi.${problem}`)}
      hint={t(`transfer.wifi.${HINTS[problem]}`)}>
      {problem === 'denied' && <SettingsButton />}
      <ActionButton label={t('common.retry')} onPress={onRetry} />
    </StateMessage>
  )
}

/** An app is not told of connections that the system or the network blocks. */
export const WifiHelp = (): ReactElement => {
  const { t } = useTranslation()
  return (
    <View className='items-start gap-2 p-4'>
      <Label kind='strong' role='heading'>
        {t('transfer.wifi.help')}
      </Label>
      <Label kind='caption' tone='muted'>
        {t('transfer.wifi.sameNetwork')}
      </Label>
      <Label kind='caption' tone='muted' className='mb-1'>
        {t(`transfer.wifi.${ALLOW}`)}
      </Label>
      <SettingsButton />
    </View>
  )
}
