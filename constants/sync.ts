import type { Schedule } from '@/@types/sync'

export const SCHEDULES: Schedule[] = [
  'off',
  'hourly',
  'daily',
  'weekly',
  'monthly',
]

/** How often the schedule is looked at, and how long a retry waits. */
export const CHECK_MINUTES = 15

export const BACKGROUND_TASK = 'webdav-sync'

export const SYNC_LIMITS = {
  depth: 24,
  folders: 10_000,
  files: 50_000,
  listingBytes: 16 * 2 ** 20,
  /** Files up to this size are downloaded ahead of their turn, this many at a time. */
  smallFileBytes: 4 * 2 ** 20,
  filesAhead: 3,
  loggedRuns: 20,
  loggedFailures: 20,
}
