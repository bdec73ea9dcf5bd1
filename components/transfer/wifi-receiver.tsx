import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'

import type { TransferScreenProps, Upload } from '@/@types/transfer'
import { ImportRow } from '@/components/library/import-row'
import { WifiAddress } from '@/components/transfer/wifi-address'
import { WifiHelp, WifiProblem } from '@/components/transfer/wifi-help'
import { Icon } from '@/components/ui/icon'
import { Label } from '@/components/ui/label'
import { Waiting } from '@/components/ui/state-message'
import { StayAwake } from '@/components/ui/stay-awake'
import { useWifiTransfer } from '@/hooks/transfer/use-wifi-transfer'

const UploadRow = ({ arrivalId, title }: Upload): ReactElement => {
  const { t } = useTranslation()
  if (title === undefined) return <ImportRow id={arrivalId} />
  return (
    <View accessible className='min-h-14 flex-row items-center gap-3 px-4'>
      <Icon name='check-circle-outline' tone='success' />
      <Label kind='control' numberOfLines={2} className='flex-1'>
        {title}
      </Label>
      <Label kind='caption' tone='success'>
        {t('transfer.wifi.added')}
      </Label>
    </View>
  )
}

export const WifiReceiver = ({
  folderId,
}: TransferScreenProps): ReactElement => {
  const { address, uploads, retry } = useWifiTransfer(folderId)
  if (!address) return <Waiting />
  return (
    <>
      {address.ok && <StayAwake />}
      <FlatList
        data={uploads}
        keyExtractor={({ arrivalId }) => arrivalId}
        renderItem={({ item }) => <UploadRow {...item} />}
        ListHeaderComponent={
          address.ok ? (
            <WifiAddress url={address.value} />
          ) : (
            <WifiProblem problem={address.problem} onRetry={retry} />
          )
        }
        ListEmptyComponent={address.ok ? <WifiHelp /> : null}
        contentContainerClassName='w-full max-w-2xl self-center pb-4'
      />
    </>
  )
}
