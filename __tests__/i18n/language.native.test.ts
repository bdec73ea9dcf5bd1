let mockTags = ['en-US']
jest.mock('expo-localization', () => ({
  getLocales: () => mockTags.map((languageTag) => ({ languageTag })),
}))
jest.mock('@/i18n/locales/ko.json', () => {
  throw new Error('A language that is not in use was evaluated')
})

/** Starts as a sync in the background does, with no screen. */
const start = (tags, stored = null) => {
  jest.resetModules()
  mockTags = tags
  const { AppState } = require('react-native')
  const listen = jest.spyOn(AppState, 'addEventListener')
  const { updatePreferences } = require('@/controllers/stores/settings.store')
  updatePreferences({ language: stored })
  const { i18next } = require('@/i18n')
  const { formatDay } = require('@/utils/common/date.helpers')
  return {
    i18next,
    updatePreferences,
    day: () => formatDay(new Date(2027, 9, 7).getTime(), i18next.language),
    changeDevice: (...changed) => {
      mockTags = changed
      for (const [, listener] of listen.mock.calls) listener('active')
    },
  }
}

test.each([
  [['de-AT'], null, 'de', '7. Okt. 2027'],
  [['sv-SE', 'zh-Hans-CN', 'en-US'], null, 'zh', '2027年10月7日'],
  [['sv-SE'], null, 'en', 'Oct 7, 2027'],
  [['de-DE'], 'fr', 'fr', '7 oct. 2027'],
])(
  'a device in %j with %s stored starts in %s',
  (tags, stored, language, day) => {
    const app = start(tags, stored)
    expect([app.i18next.resolvedLanguage, app.day()]).toEqual([language, day])
  },
)

test("follows the device's language until one is chosen", () => {
  const { i18next, updatePreferences, changeDevice } = start(['en-GB'])
  changeDevice('ja-JP')
  expect(i18next.t('common.tabs.settings')).toBe('設定')
  updatePreferences({ language: 'nl' })
  changeDevice('it-IT')
  expect(i18next.t('common.tabs.settings')).toBe('Instellingen')
  updatePreferences({ language: null })
  expect(i18next.t('common.tabs.settings')).toBe('Impostazioni')
})

test('picks Russian plurals with no Intl.PluralRules, as on Hermes', () => {
  delete Intl.PluralRules
  const { i18next } = start(['ru-RU'])
  expect(
    [21, 3, 11].map((count) => i18next.t('library.pages', { count })),
  ).toEqual(['21 страница', '3 страницы', '11 страниц'])
})
