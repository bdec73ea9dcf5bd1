import { fetch } from 'expo/fetch'
import { getNetworkStateAsync } from 'expo-network'

import type { Transport } from '@/@types/network'

export const transport: Transport = {
  fetch: async (url, request) => {
    const response = await fetch(url, {
      ...request,
      // expo/fetch has no `cache` option, and iOS keeps a cache of replies.
      headers: { 'Cache-Control': 'no-cache, no-store', ...request.headers },
      // A session cookie would outlive a changed password.
      credentials: 'omit',
      // iOS would drop the password on every redirect, even within an origin.
      redirect: 'manual',
    })
    return {
      // The system spells a host such as bücher.example in Punycode, which a
      // phone's URL class would take for another origin.
      url,
      status: response.status,
      headers: response.headers,
      get body() {
        return response.body
      },
    }
  },
  readerOf: (body) => {
    const reader = body.getReader()
    return async () => (await reader.read()).value ?? null
  },
  // Android reports no failure that comes before the first read.
  hidesCuts: true,
  isOffline: async () => (await getNetworkStateAsync()).isConnected === false,
}
