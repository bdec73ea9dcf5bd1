import { BackgroundFetchResult } from 'expo-background-fetch'
import { defineTask } from 'expo-task-manager'
import { Platform } from 'react-native'

import { BACKGROUND_TASK } from '@/constants/sync'
import { syncIfDue } from '@/services/sync/next-sync.service'

/** iOS ends an app that has not answered in 30 s. One that has is only suspended, run and all. */
const IOS_ANSWER_MS = 25_000

// The system can start the app with no screen, so the entry point imports this file.
defineTask(BACKGROUND_TASK, async () => {
  let timer: ReturnType<typeof setTimeout> | undefined
  const hasNews = await new Promise<boolean>((resolve) => {
    if (Platform.OS === 'ios')
      timer = setTimeout(() => resolve(true), IOS_ANSWER_MS)
    void syncIfDue().then(resolve)
  })
  clearTimeout(timer)
  return hasNews ? BackgroundFetchResult.NewData : BackgroundFetchResult.NoData
})
