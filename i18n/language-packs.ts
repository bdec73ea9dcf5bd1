/* eslint-disable @typescript-eslint/no-require-imports -- `import()` cannot answer before the first render */
import type { Language } from '@/constants/languages'

interface LanguagePack {
  words: object
  dates: ILocale
}

/** A language is evaluated only when it is first used. */
export const LANGUAGE_PACKS: Record<
  Exclude<Language, 'en'>,
  () => LanguagePack
> = {
  de: () => ({
    words: require('./locales/de.json'),
    dates: require('dayjs/locale/de'),
  }),
  es: () => ({
    words: require('./locales/es.json'),
    dates: require('dayjs/locale/es'),
  }),
  fr: () => ({
    words: require('./locales/fr.json'),
    dates: require('dayjs/locale/fr'),
  }),
  it: () => ({
    words: require('./locales/it.json'),
    dates: require('dayjs/locale/it'),
  }),
  ja: () => ({
    words: require('./locales/ja.json'),
    dates: require('dayjs/locale/ja'),
  }),
  ko: () => ({
    words: require('./locales/ko.json'),
    dates: require('dayjs/locale/ko'),
  }),
  nl: () => ({
    words: require('./locales/nl.json'),
    dates: require('dayjs/locale/nl'),
  }),
  pt: () => ({
    words: require('./locales/pt.json'),
    dates: require('dayjs/locale/pt'),
  }),
  ru: () => ({
    words: require('./locales/ru.json'),
    dates: require('dayjs/locale/ru'),
  }),
  zh: () => ({
    words: require('./locales/zh.json'),
    dates: require('dayjs/locale/zh'),
  }),
}
