import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import { useTapShield } from '@/hooks/ui/use-tap-shield'

interface ScreenFrameProps {
  title: string
  onBack?: () => void
  /** The tab bar lies below, and clears the home bar. So it does wherever there is no Back. */
  inTab?: boolean
  actions?: ReactNode
  children: ReactNode
}

export const ScreenFrame = ({
  title,
  onBack,
  inTab = !onBack,
  actions,
  children,
}: ScreenFrameProps): ReactElement => {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  useTapShield()
  return (
    <View
      className='flex-1 bg-ground'
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: inTab ? 0 : insets.bottom,
      }}>
      <View className='min-h-16 flex-row items-center gap-1 px-4'>
        {onBack && (
          <IconButton
            icon='arrow-left'
            label={t('common.back')}
            className='-ml-3'
            onPress={onBack}
          />
        )}
        <Label
          kind={onBack ? 'heading' : 'title'}
          role='heading'
          numberOfLines={2}
          className='flex-1'>
          {title}
        </Label>
        {actions}
      </View>
      {children}
    </View>
  )
}
