import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular'
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { vars } from 'nativewind'
import type { PropsWithChildren, ReactElement } from 'react'
import { Platform } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { PaperProvider } from 'react-native-paper'

import { TapShieldHost } from '@/components/ui/tap-shield'
import { Toasts } from '@/components/ui/toasts'
import { PAPER_THEMES } from '@/constants/paper-theme'
import { FONTS, PALETTES } from '@/constants/theme'
import { useScheme } from '@/hooks/ui/use-palette'

const COLOR_VARIABLES = {
  light: vars(PALETTES.light),
  dark: vars(PALETTES.dark),
}

/** The fonts, colours and providers that every screen stands on. */
export const AppShell = ({
  children,
}: PropsWithChildren): ReactElement | null => {
  const scheme = useScheme()
  const [fontsReady, fontsFailed] = useFonts({
    [FONTS.body]: SourceSans3_400Regular,
    [FONTS.strong]: SourceSans3_600SemiBold,
  })
  // A browser redraws text when its font arrives; a phone does not.
  if (Platform.OS !== 'web' && !fontsReady && !fontsFailed) return null

  return (
    <GestureHandlerRootView>
      <TapShieldHost
        className='flex-1 bg-ground'
        style={COLOR_VARIABLES[scheme]}>
        <PaperProvider theme={PAPER_THEMES[scheme]}>{children}</PaperProvider>
        <Toasts />
        <StatusBar style='auto' />
      </TapShieldHost>
    </GestureHandlerRootView>
  )
}
