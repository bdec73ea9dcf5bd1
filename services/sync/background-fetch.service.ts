import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-fetch'
import { isTaskRegisteredAsync } from 'expo-task-manager'

import type { BackgroundFetch } from '@/@types/sync'
import { BACKGROUND_TASK, CHECK_MINUTES } from '@/constants/sync'

export const backgroundFetch: BackgroundFetch = {
  setWanted: async (isWanted) => {
    if (isWanted === (await isTaskRegisteredAsync(BACKGROUND_TASK))) return
    if (!isWanted) return unregisterTaskAsync(BACKGROUND_TASK)
    await registerTaskAsync(BACKGROUND_TASK, {
      minimumInterval: CHECK_MINUTES * 60,
      stopOnTerminate: false,
      startOnBoot: true,
    })
  },
}
