import type { DeviceLanguage } from '@/@types/settings'

export const deviceLanguage: DeviceLanguage = {
  // expo-localization also formats numbers for each tag, which would delay the start.
  wanted: () => navigator.languages,
  watch: (onChange) => window.addEventListener('languagechange', onChange),
  // It picks the screen reader's voice, and the Japanese or Chinese form of a character.
  declare: (language) => {
    document.documentElement.lang = language
  },
}
