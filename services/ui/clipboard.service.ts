import { setStringAsync } from 'expo-clipboard'

/** False where the system refuses, as Android does with a very long text. */
export const copyText = (text: string): Promise<boolean> =>
  setStringAsync(text).catch(() => false)
