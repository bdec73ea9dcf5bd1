import '@/global.css'
import '@/i18n'

import { Stack } from 'expo-router'
import type { ReactElement } from 'react'

import { AppShell } from '@/components/app-shell'

export { CrashScreen as ErrorBoundary } from '@/components/crash-screen'

export const unstable_settings = { anchor: '(tabs)' }

const RootLayout = (): ReactElement => (
  <AppShell>
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name='(tabs)' />
      <Stack.Screen
        name='reader/index'
        options={{ gestureEnabled: false, animation: 'none' }}
      />
    </Stack>
  </AppShell>
)

export default RootLayout
