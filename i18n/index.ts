// Hermes has no Intl.PluralRules, and i18next picks wrong plurals without it.
import 'intl-pluralrules'

import dayjs from 'dayjs'
import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'

import { usePreferences } from '@/controllers/stores/settings.store'
import { LANGUAGE_PACKS } from '@/i18n/language-packs'
import * as en from '@/i18n/locales/en'
import { deviceLanguage } from '@/services/settings/device-language.service'
import { firstSpoken } from '@/utils/settings/language.helpers'

const applyLanguage = (): void => {
  const chosen = usePreferences.getState().language
  const language = firstSpoken(chosen ? [chosen] : deviceLanguage.wanted())
  deviceLanguage.declare(language)
  if (language === i18next.language) return
  if (language !== 'en') {
    const { words, dates } = LANGUAGE_PACKS[language]()
    i18next.addResourceBundle(language, 'translation', words)
    dayjs.locale(dates)
  } else {
    dayjs.locale('en')
  }
  void i18next.changeLanguage(language)
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  interpolation: { escapeValue: false },
})

// None of this waits for React: a sync in the background writes titles with no screen.
applyLanguage()
usePreferences.subscribe((now, before) => {
  if (now.language !== before.language) applyLanguage()
})
deviceLanguage.watch(applyLanguage)

export { i18next }
