import { LANGUAGES } from '@/constants/languages'
import { LANGUAGE_PACKS } from '@/i18n/language-packs'
import * as en from '@/i18n/locales/en'

const PLURAL = /_(zero|one|two|few|many|other)$/

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  )

const english = Object.fromEntries(flatten(en))
const placeholdersIn = (text) => (text.match(/{{.*?}}/g) ?? []).sort()

describe.each(LANGUAGES)('%s', (language) => {
  const words = Object.fromEntries(
    flatten(language === 'en' ? en : LANGUAGE_PACKS[language]().words),
  )

  test("has exactly English's keys, with its own plural forms", () => {
    const forms = new Intl.PluralRules(language).resolvedOptions()
      .pluralCategories
    const wanted = Object.keys(english).flatMap((key) =>
      forms.map((form) => key.replace(PLURAL, `_${form}`)),
    )
    expect({
      missing: [...new Set(wanted)].filter((key) => !words[key]?.trim()),
      extra: Object.keys(words).filter((key) => !wanted.includes(key)),
    }).toEqual({ missing: [], extra: [] })
  })

  test('keeps every placeholder with its format', () => {
    for (const [key, text] of Object.entries(words)) {
      const original = english[key.replace(PLURAL, '_other')] ?? text
      // Only in English is "one" sure to mean 1, so that the number can be left out.
      if (language === 'en' && key.endsWith('_one')) continue
      expect([key, placeholdersIn(text)]).toEqual([
        key,
        placeholdersIn(original),
      ])
    }
  })
})
