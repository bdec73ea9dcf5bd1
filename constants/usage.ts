/** All that usage data can ever name. */
export const USAGE_EVENTS = [
  'appStarted',
  'documentAdded',
  'notebookAdded',
  'tabOpened',
] as const

/** Expo writes it into the bundle at build time. Without it nothing is sent. */
export const USAGE_ADDRESS: string | undefined =
  process.env.EXPO_PUBLIC_USAGE_URL
