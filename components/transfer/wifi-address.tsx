import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

import { Label } from '@/components/ui/label'

export const WifiAddress = ({ url }: { url: string }): ReactElement => {
  const { t } = useTranslation()
  return (
    <View className='items-center gap-3 border-b border-line px-4 pb-4'>
      <Label className='text-center'>{t('transfer.wifi.guide')}</Label>
      <View className='w-full rounded-xl bg-sunken p-3'>
        <Label
          selectable
          adjustsFontSizeToFit
          numberOfLines={1}
          testID='wifi-address'
          kind='heading'
          className='text-center'>
          {url}
        </Label>
      </View>
      {/* A camera needs dark on white, with a margin, in either theme. */}
      <View
        accessible
        role='img'
        aria-label={t('transfer.wifi.qrCode')}
        className='rounded-xl bg-white p-5'>
        <QRCode value={url} size={152} />
      </View>
      <Label kind='caption' tone='muted' className='text-center'>
        {t('transfer.wifi.stayHere')}
      </Label>
    </View>
  )
}
