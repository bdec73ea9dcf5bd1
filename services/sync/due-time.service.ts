import { recordTable } from '@/services/storage/key-value.service'

// MMKV answers at once, so a start with nothing due opens no database for sync.
const notes = recordTable<number>('sync')
const KEY = 'dueAt'

/** When sync next has work to do. JSON has no Infinity. */
export const noteDueTime = (time: number): void =>
  notes.put(KEY, Math.min(time, Number.MAX_SAFE_INTEGER))

/** A lost note counts as due, so that it cannot end the schedule. */
export const readDueTime = (): number => notes.get(KEY) ?? 0
