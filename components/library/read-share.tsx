import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Label } from '@/components/ui/label'

/** How far a document has been read, on its cover. */
export const ReadShare = ({ share }: { share: number }): ReactElement => {
  const { t } = useTranslation()
  return (
    <View className='flex-row items-center gap-1.5 rounded border border-line bg-raised px-1.5'>
      <View className='h-1 flex-1 overflow-hidden rounded-full bg-line'>
        <View className='h-1 bg-accent' style={{ width: `${share * 100}%` }} />
      </View>
      <Label kind='control' className='text-xs'>
        {t('library.arrival.share', { share })}
      </Label>
    </View>
  )
}
