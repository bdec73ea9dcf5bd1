import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'

import { Glyph, type GlyphName } from '@/components/ui/glyph'
import { Label } from '@/components/ui/label'

const notice = (glyph: GlyphName, text?: string): ReactElement | null =>
  text ? (
    <View
      role='alert'
      className='mx-4 max-w-lg flex-row items-center gap-3 rounded-3xl bg-content px-4 py-3'>
      <Glyph name={glyph} tone='inverse' />
      <Label tone='inverse' className='shrink'>
        {text}
      </Label>
    </View>
  ) : null

const LOOKS: ToastConfig = {
  success: ({ text1 }) => notice('check-circle-outline', text1),
  error: ({ text1 }) => notice('alert-circle-outline', text1),
}

/** Shows the toasts of `notice.service`, above the tab bar and the slider. */
export const Notices = (): ReactElement => (
  <Toast
    config={LOOKS}
    position='bottom'
    bottomOffset={useSafeAreaInsets().bottom + 128}
  />
)
