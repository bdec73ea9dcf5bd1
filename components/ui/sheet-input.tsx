import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import type { ReactElement } from 'react'
import { Platform, TextInput, type TextInputProps } from 'react-native'

import { ON_ENTER } from '@/constants/fields'
import { FONTS } from '@/constants/theme'
import { usePalette } from '@/hooks/ui/use-palette'

// The sheet's own input lifts it above a phone's keyboard, but throws in a browser.
const Input = Platform.OS === 'web' ? TextInput : BottomSheetTextInput

/** A text field inside a `Sheet`. */
export const SheetInput = ({
  label,
  style,
  ...props
}: TextInputProps & { label: string }): ReactElement => {
  const palette = usePalette()
  return (
    <Input
      aria-label={label}
      placeholder={label}
      placeholderTextColor={palette.muted}
      style={[
        {
          minHeight: 44,
          minWidth: 0,
          paddingHorizontal: 16,
          paddingVertical: 10,
          borderRadius: 22,
          backgroundColor: palette.sunken,
          color: palette.content,
          outlineColor: palette.accent,
          fontFamily: FONTS.body,
          fontSize: 16,
        },
        style,
      ]}
      {...ON_ENTER}
      {...props}
    />
  )
}
