import { useColorScheme } from 'react-native'

import { type Palette, PALETTES } from '@/constants/theme'

export const useScheme = (): 'light' | 'dark' =>
  useColorScheme() === 'dark' ? 'dark' : 'light'

/** Raw colours, for the props that take no class name. */
export const usePalette = (): Palette => PALETTES[useScheme()]
