import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

let latestType: string | undefined

const show = (type: string, text1: string, visibilityTime: number): void => {
  latestType = type
  Toast.show({ type, text1, visibilityTime })
  AccessibilityInfo.announceForAccessibility(text1)
}

export const showSuccessToast = (message: string): void =>
  show('success', message, 2500)

export const showErrorToast = (message: string): void =>
  show('error', message, 6000)

/** An error stays, as it may not have been read. */
export const hideSuccessToast = (): void => {
  if (latestType === 'success') Toast.hide()
}
