import dayjs from 'dayjs'

import type {
  SyncProblem,
  SyncRun,
  SyncServer,
  VersionStamp,
} from '@/@types/sync'
import { CHECK_MINUTES } from '@/constants/sync'

const UNITS = {
  hourly: 'hour',
  daily: 'day',
  weekly: 'week',
  monthly: 'month',
} as const

const PASSING_PROBLEMS: SyncProblem[] = [
  'offline',
  'unreachable',
  'stalled',
  'cutOff',
  'serverError',
  'copyFailed',
]

const mayPass = (problem: SyncProblem | null): boolean =>
  problem !== null && PASSING_PROBLEMS.includes(problem)

/** False also where the server says too little to tell. */
export const isSameVersion = (
  held: VersionStamp,
  listed: VersionStamp,
): boolean => {
  if (held.etag !== null && listed.etag !== null)
    return held.etag === listed.etag
  return (
    listed.lastModified !== null &&
    held.lastModified === listed.lastModified &&
    held.sizeBytes === listed.sizeBytes
  )
}

/** When a server next syncs by itself. Infinity where it never does. */
export const dueAt = ({
  schedule,
  isPaused,
  lastRunAt,
  lastError,
}: SyncServer): number => {
  const last = dayjs(lastRunAt ?? 0)
  const retryAt = last.add(CHECK_MINUTES, 'minute').valueOf()
  if (isPaused) return Infinity
  // "Sync will retry" is promised with no schedule too.
  if (schedule === 'off') return lastError === 'offline' ? retryAt : Infinity
  if (lastError === 'offline') return 0
  return mayPass(lastError) ? retryAt : last.add(1, UNITS[schedule]).valueOf()
}

export const serverAfter = (server: SyncServer, run: SyncRun): SyncServer => {
  const problems = run.failures.map(({ problem }) => problem)
  const lastError =
    run.problem ?? problems.find(mayPass) ?? problems.at(0) ?? null
  return {
    ...server,
    lastRunAt: run.finishedAt,
    lastError,
    status: lastError ? 'error' : 'ok',
    isPaused:
      run.problem === 'signInRefused' ||
      (server.isPaused && run.problem !== null),
  }
}

/** Whether the files after this one would fail in the same way. */
export const endsRun = (problem: SyncProblem): boolean =>
  [
    'offline',
    'signInRefused',
    'diskFull',
    'targetMissing',
    'cancelled',
  ].includes(problem)
