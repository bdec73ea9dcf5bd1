import {
  AFTER_FIRST_UNLOCK,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store'

import type { PasswordStore } from '@/@types/sync'

// A background sync runs while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK }

export const passwordStore: PasswordStore = {
  read: (key) => getItemAsync(key, OPTIONS),
  write: (key, password) => setItemAsync(key, password, OPTIONS),
  remove: (key) => deleteItemAsync(key, OPTIONS),
}
