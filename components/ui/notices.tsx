import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message'

import { Glyph, type GlyphName } from '@/components/ui/glyph'
import { Label } from '@/components/ui/label'

const notice = (
  glyph: GlyphName,
  { isVisible, text1 }: ToastConfigParams<unknown>,
): ReactElement | null =>
  isVisible ? (
    <View
      role='alert'
      className='mx-4 max-w-lg flex-row items-center gap-3 rounded-3xl bg-content px-4 py-3'>
      <Glyph name={glyph} tone='inverse' />
      <Label tone='inverse' className='shrink'>
        {text1}
      </Label>
    </View>
  ) : null

const LOOKS: ToastConfig = {
  success: (toast) => notice('check-circle-outline', toast),
  error: (toast) => notice('alert-circle-outline', toast),
}

/** Shows the toasts of `notice.service`, above the tab bar and the slider. */
export const Notices = (): ReactElement => (
  <Toast
    config={LOOKS}
    position='bottom'
    bottomOffset={useSafeAreaInsets().bottom + 128}
  />
)
