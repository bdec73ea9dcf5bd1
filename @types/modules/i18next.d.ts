import 'i18next'

declare module 'i18next' {
  interface CustomTypeOptions {
    // eslint-disable-next-line @typescript-eslint/consistent-type-imports
    resources: { translation: typeof import('@/i18n/locales/en') }
  }
}
