import { engineHost } from '@/services/engine/engine-host.service'
import { createScheduler } from '@/services/engine/scheduler.service'

export const engine = createScheduler(engineHost)
