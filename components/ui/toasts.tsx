import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message'

import type { IconName } from '@/@types/ui'
import { Icon } from '@/components/ui/icon'
import { Label } from '@/components/ui/label'

const notice = (
  icon: IconName,
  { isVisible, text1 }: ToastConfigParams<unknown>,
): ReactElement | null =>
  isVisible ? (
    <View
      role='alert'
      pointerEvents='none'
      className='mx-4 max-w-lg flex-row items-center gap-3 rounded-3xl bg-content px-4 py-3'>
      <Icon name={icon} tone='inverse' />
      <Label tone='inverse' className='shrink'>
        {text1}
      </Label>
    </View>
  ) : null

const LOOKS: ToastConfig = {
  success: (toast) => notice('check-circle-outline', toast),
  error: (toast) => notice('alert-circle-outline', toast),
}

/** Shows the toasts of `toast.service`, above the tab bar and the slider. They take no touch. */
export const Toasts = (): ReactElement => (
  <Toast
    config={LOOKS}
    position='bottom'
    bottomOffset={useSafeAreaInsets().bottom + 128}
  />
)
