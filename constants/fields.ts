import { Platform, type TextInputProps } from 'react-native'

/** Enter puts a phone's keyboard away. In a browser it would only drop the focus, late. */
export const ON_ENTER = Platform.select<Pick<TextInputProps, 'blurOnSubmit'>>({
  web: { blurOnSubmit: false },
})
