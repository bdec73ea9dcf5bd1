import '@/global.css'
import '@/i18n'
// Routes load on first use. The reader's code is loaded now, so that no tap waits for it.
import '@/components/reader/reader-screen'

import { Stack } from 'expo-router'
import { type ReactElement, useEffect } from 'react'

import { AppShell } from '@/components/app-shell'
import { EngineHost } from '@/components/engine-host'
import { OpenIn } from '@/components/open-in/open-in'
import { ResumeReading } from '@/components/resume-reading'
import { StorageGuard } from '@/components/storage-guard'
import { useScheduledSync } from '@/hooks/sync/use-scheduled-sync'
import { reportUsage } from '@/services/usage/usage-events.service'

export { CrashScreen as ErrorBoundary } from '@/components/crash-screen'

export const unstable_settings = { anchor: '(tabs)' }

const RootLayout = (): ReactElement => {
  useScheduledSync()
  useEffect(() => reportUsage(), [])
  return (
    <AppShell>
      <StorageGuard>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name='(tabs)' />
          <Stack.Screen
            name='reader/index'
            options={{ gestureEnabled: false, animation: 'none' }}
          />
        </Stack>
        <EngineHost />
        <OpenIn />
        <ResumeReading />
      </StorageGuard>
    </AppShell>
  )
}

export default RootLayout
