import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ActionButton } from '@/components/ui/action-button'
import { Label } from '@/components/ui/label'

interface ExportProgressProps {
  percent: number
  onCancel: () => void
}

export const ExportProgress = ({
  percent,
  onCancel,
}: ExportProgressProps): ReactElement => {
  const { t } = useTranslation()
  const label = t('markup.export.working')
  return (
    <View className='flex-1 justify-center gap-6 border-t border-line px-6'>
      <View
        accessible
        role='progressbar'
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className='gap-2'>
        <View className='flex-row gap-3'>
          <Label kind='strong' className='flex-1'>
            {label}
          </Label>
          <Label tone='muted'>
            {t('library.arrival.share', { share: percent / 100 })}
          </Label>
        </View>
        <View className='h-1 overflow-hidden rounded-full bg-line'>
          <View className='h-1 bg-accent' style={{ width: `${percent}%` }} />
        </View>
      </View>
      <ActionButton
        kind='secondary'
        label={t('common.cancel')}
        className='self-center'
        onPress={onCancel}
      />
    </View>
  )
}
