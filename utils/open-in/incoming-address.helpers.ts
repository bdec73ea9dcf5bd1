/** A file that another app hands over: Android lends it, and iOS has copied it. */
export const isFileAddress = (address: string): boolean =>
  /^(content|file):\/\//i.test(address)

/** What expo-sharing reports in place of Android's SEND intent. */
export const isShareAddress = (address: string): boolean =>
  /^[\w.+-]+:\/\/expo-sharing\/?$/.test(address)

/** Where iOS puts the app's own copy: `Documents/Inbox`, or `tmp/<app>-Inbox`. */
export const isInInbox = (address: string): boolean =>
  /^file:.*[/-]Inbox\/[^/]+$/.test(address)
