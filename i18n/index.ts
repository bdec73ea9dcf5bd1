// Hermes has no Intl.PluralRules, and i18next picks wrong plurals without it.
import 'intl-pluralrules'

import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'

import * as en from '@/i18n/locales/en'

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  interpolation: { escapeValue: false },
})

export { i18next }
