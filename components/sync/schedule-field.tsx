import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Schedule } from '@/@types/sync'
import { ActionButton } from '@/components/ui/action-button'
import { Label } from '@/components/ui/label'
import { SCHEDULES } from '@/constants/sync'

interface ScheduleFieldProps {
  schedule: Schedule
  onChange: (schedule: Schedule) => void
}

export const ScheduleField = ({
  schedule,
  onChange,
}: ScheduleFieldProps): ReactElement => {
  const { t } = useTranslation()
  return (
    <View className='gap-2'>
      <Label kind='control' tone='muted' className='px-1'>
        {t('sync.form.schedule')}
      </Label>
      <View
        role='radiogroup'
        aria-label={t('sync.form.schedule')}
        className='flex-row flex-wrap gap-2'>
        {SCHEDULES.map((choice) => (
          <ActionButton
            key={choice}
            role='radio'
            aria-checked={choice === schedule}
            kind={choice === schedule ? 'primary' : 'secondary'}
            label={t(`sync.schedule.${choice}`)}
            onPress={() => onChange(choice)}
          />
        ))}
      </View>
    </View>
  )
}
