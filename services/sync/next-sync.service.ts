import { readDueTime } from '@/services/sync/due-time.service'
import type * as Sync from '@/services/sync/sync.service'

/** Runs the servers whose time has come, and tells whether anything was downloaded. */
export const syncIfDue = async (): Promise<boolean> => {
  if (Date.now() < readDueTime()) return false
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- evaluated on first use
    const sync: typeof Sync = require('@/services/sync/sync.service')
    return await sync.syncDueServers()
  } catch {
    // The servers stay due, and the Sync tab says if their records cannot be read.
    return false
  }
}
