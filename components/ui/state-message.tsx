import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, useWindowDimensions, View } from 'react-native'

import type { IconName } from '@/@types/ui'
import { ActionButton } from '@/components/ui/action-button'
import { Icon } from '@/components/ui/icon'
import { Label } from '@/components/ui/label'
import { usePalette } from '@/hooks/ui/use-palette'

/** On a lower screen the icon would push the buttons out of view. */
const ROOM_FOR_GLYPH = 480

interface StateMessageProps {
  icon: IconName
  title: string
  hint?: string
  /** The buttons for what to do next. */
  children?: ReactNode
}

/** Fills the place of content that is empty or could not be had. */
export const StateMessage = ({
  icon,
  title,
  hint,
  children,
}: StateMessageProps): ReactElement => (
  <View className='grow items-center justify-center gap-2 p-6'>
    {useWindowDimensions().height >= ROOM_FOR_GLYPH && (
      <View className='mb-2 size-16 items-center justify-center rounded-full bg-sunken'>
        <Icon name={icon} size={32} />
      </View>
    )}
    <Label kind='heading' role='heading' className='text-center'>
      {title}
    </Label>
    {hint !== undefined && (
      <Label tone='muted' className='max-w-sm text-center'>
        {hint}
      </Label>
    )}
    <View className='mt-3 flex-row flex-wrap justify-center gap-3'>
      {children}
    </View>
  </View>
)

export const Waiting = (): ReactElement => {
  const { t } = useTranslation()
  return (
    <View className='grow items-center justify-center p-6'>
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={usePalette().accent}
      />
    </View>
  )
}

interface NotLoadedProps {
  failed: boolean
  onRetry: () => void
}

export const NotLoaded = ({
  failed,
  onRetry,
}: NotLoadedProps): ReactElement => {
  const { t } = useTranslation()
  if (!failed) return <Waiting />
  return (
    <StateMessage icon='alert-circle-outline' title={t('common.notLoaded')}>
      <ActionButton label={t('common.retry')} onPress={onRetry} />
    </StateMessage>
  )
}
