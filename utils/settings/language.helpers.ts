import { type Language, LANGUAGES } from '@/constants/languages'

const isLanguage = (code: string): code is Language =>
  LANGUAGES.includes(code as Language)

/** The first of some tags, such as "de-AT", that the app speaks, or else English. */
export const firstSpoken = (tags: readonly string[]): Language =>
  tags.map((tag) => tag.split('-')[0]).find(isLanguage) ?? 'en'
