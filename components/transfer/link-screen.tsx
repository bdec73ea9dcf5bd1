import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import type { TransferScreenProps } from '@/@types/transfer'
import { ImportRow } from '@/components/library/import-row'
import { ActionButton } from '@/components/ui/action-button'
import { Label } from '@/components/ui/label'
import { ScreenFrame } from '@/components/ui/screen-frame'
import { StayAwake } from '@/components/ui/stay-awake'
import { TextField } from '@/components/ui/text-field'
import { useLinkDownload } from '@/hooks/transfer/use-link-download'

export const LinkScreen = (props: TransferScreenProps): ReactElement => {
  const { t } = useTranslation()
  const { address, failure, arrivalId, change, start } = useLinkDownload(props)
  return (
    <ScreenFrame title={t('transfer.link.title')} onBack={props.onLeave}>
      <ScrollView
        keyboardShouldPersistTaps='handled'
        contentContainerClassName='w-full max-w-2xl gap-4 self-center px-4 py-2'>
        <View className='gap-1'>
          <TextField
            autoFocus
            testID='link-url'
            label={t('transfer.link.address')}
            inputMode='url'
            enterKeyHint='go'
            autoCapitalize='none'
            autoCorrect={false}
            editable={!arrivalId}
            value={address}
            problem={failure?.message}
            onChangeText={change}
            onSubmitEditing={start}
          />
          <Label kind='caption' tone='muted' className='px-1'>
            {failure?.hint ??
              t(`transfer.link.${arrivalId ? 'mayLeave' : 'guide'}`)}
          </Label>
        </View>
        {arrivalId ? (
          <View className='rounded-xl border border-line'>
            <ImportRow id={arrivalId} />
            <StayAwake />
          </View>
        ) : (
          <ActionButton
            testID='link-start'
            icon='download'
            label={t('transfer.link.start')}
            className='self-end'
            onPress={start}
          />
        )}
      </ScrollView>
    </ScreenFrame>
  )
}
