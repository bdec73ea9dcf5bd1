import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Label } from '@/components/ui/label'
import { useSyncStore } from '@/controllers/stores/sync.store'

/** On its own, so that nothing else renders as a download moves. */
export const RunProgress = ({
  serverId,
}: {
  serverId: string
}): ReactElement => {
  const { t } = useTranslation()
  const progress = useSyncStore(({ running }) => running[serverId])
  const file = typeof progress === 'object' ? progress : null
  const text = file ? t('sync.downloading', { ...file }) : t('sync.listing')
  const percent = file
    ? Math.floor((100 * (file.number - 1) + file.percent) / file.total)
    : 0
  return (
    <View className='gap-2'>
      <Label testID='sync-result' numberOfLines={1}>
        {text}
      </Label>
      <View
        role='progressbar'
        aria-label={text}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className='h-1 overflow-hidden rounded-full bg-line'>
        <View className='h-1 bg-accent' style={{ width: `${percent}%` }} />
      </View>
    </View>
  )
}
