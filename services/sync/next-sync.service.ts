import { recordTable } from '@/services/storage/key-value.service'

// MMKV answers at once, so a start with nothing due loads no more of sync than this.
const notes = recordTable<number>('sync')
const KEY = 'dueAt'

export const noteNextSync = (time: number): void =>
  time === Infinity ? notes.remove(KEY) : notes.put(KEY, time)

/** Runs the servers whose time has come, and tells whether anything was downloaded. */
export const syncIfDue = async (): Promise<boolean> => {
  if (Date.now() < (notes.get(KEY) ?? Infinity)) return false
  try {
    const { syncDueServers } = await import('@/services/sync/sync.service')
    return await syncDueServers()
  } catch {
    // The servers stay due, and the Sync tab says if their records cannot be read.
    return false
  }
}
