import { getLocales } from 'expo-localization'
import { AppState } from 'react-native'

import type { DeviceLanguage } from '@/@types/settings'

export const deviceLanguage: DeviceLanguage = {
  wanted: () => getLocales().map(({ languageTag }) => languageTag),
  // iOS restarts the app after a change. Android only brings it back to the front.
  watch: (onChange) => void AppState.addEventListener('change', onChange),
  declare: () => undefined,
}
