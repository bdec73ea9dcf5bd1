import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { TransferScreenProps } from '@/@types/transfer'
import { StateMessage } from '@/components/ui/state-message'

/** A browser cannot listen for connections. */
export const WifiReceiver = (_: TransferScreenProps): ReactElement => {
  const { t } = useTranslation()
  return (
    <StateMessage
      icon='cellphone-wireless'
      title={t('transfer.wifi.needsApp')}
      hint={t('transfer.wifi.needsAppHint')}
    />
  )
}
