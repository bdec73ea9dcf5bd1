import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { TransferScreenProps } from '@/@types/transfer'
import { WifiReceiver } from '@/components/transfer/wifi-receiver'
import { ScreenFrame } from '@/components/ui/screen-frame'

export const WifiScreen = (props: TransferScreenProps): ReactElement => {
  const { t } = useTranslation()
  return (
    <ScreenFrame title={t('transfer.wifi.title')} onBack={props.onLeave}>
      <WifiReceiver {...props} />
    </ScreenFrame>
  )
}
