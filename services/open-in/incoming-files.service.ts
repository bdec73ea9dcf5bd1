import { File } from 'expo-file-system'
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking'
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing'
import { Platform } from 'react-native'

import {
  isFileAddress,
  isInInbox,
} from '@/utils/open-in/incoming-address.helpers'

/** iOS has no share extension here: its share sheet opens a PDF by address. */
const takeShared = (): string[] => {
  if (Platform.OS !== 'android') return []
  try {
    const addresses = getSharedPayloads().map(({ value }) => value)
    if (addresses.length > 0) clearSharedPayloads()
    return addresses
  } catch (error) {
    // This runs at every start, which another app's intent must not be able to stop.
    console.warn('A shared file could not be read', error)
    return []
  }
}

/** The import moves a file on iOS, so it takes only a copy that is still waiting. */
const canImport = (address: string): boolean =>
  isFileAddress(address) &&
  (Platform.OS !== 'ios' || (isInInbox(address) && new File(address).exists))

/**
 * Reports the files that other apps hand over, starting with those that launched
 * this one. Returns the way to stop.
 *
 * The router's first address will not do on Android. It gives up after 150 ms,
 * and misses an intent that reaches a restored activity before JavaScript runs.
 * expo-linking and expo-sharing each hold the latest until it is cleared.
 */
export const watchIncomingFiles = (
  onFiles: (addresses: string[]) => void,
): (() => void) => {
  const take = (address: string | null): void => {
    const opened = address && isFileAddress(address) ? [address] : []
    if (opened.length > 0) clearInitialURL()
    const addresses = [...opened, ...takeShared()].filter(canImport)
    if (addresses.length > 0) onFiles(addresses)
  }
  const subscription = addEventListener('url', ({ url }) => take(url))
  take(getLinkingURL())
  return () => subscription.remove()
}
