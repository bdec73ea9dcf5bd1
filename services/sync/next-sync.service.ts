import { recordTable } from '@/services/storage/key-value.service'
import type * as Sync from '@/services/sync/sync.service'

// MMKV answers at once, so a start with nothing due loads no more of sync than this.
const notes = recordTable<number>('sync')
const KEY = 'dueAt'

export const noteNextSync = (time: number): void =>
  time === Infinity ? notes.remove(KEY) : notes.put(KEY, time)

/** Runs the servers whose time has come, and tells whether anything was downloaded. */
export const syncIfDue = async (): Promise<boolean> => {
  if (Date.now() < (notes.get(KEY) ?? Infinity)) return false
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- evaluated on first use
    const sync: typeof Sync = require('@/services/sync/sync.service')
    return await sync.syncDueServers()
  } catch {
    // The servers stay due, and the Sync tab says if their records cannot be read.
    return false
  }
}
