import type { Transport } from '@/@types/network'

export const transport: Transport = {
  // A page may not read a redirect. The browser follows it, and drops the
  // password where the origin changes.
  fetch: (url, request) =>
    fetch(url, {
      ...request,
      cache: 'no-store',
      credentials: 'omit',
      referrerPolicy: 'no-referrer',
    }),
  hidesCuts: false,
  isOffline: async () => !navigator.onLine,
}
