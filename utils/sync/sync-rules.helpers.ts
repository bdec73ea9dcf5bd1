import dayjs from 'dayjs'

import type {
  RemoteFile,
  SyncFailure,
  SyncProblem,
  SyncRun,
  SyncServer,
  VersionStamp,
} from '@/@types/sync'
import { CHECK_MINUTES, SYNC_LIMITS } from '@/constants/sync'

const UNITS = {
  hourly: 'hour',
  daily: 'day',
  weekly: 'week',
  monthly: 'month',
} as const

const PASSING_PROBLEMS: SyncProblem[] = [
  'offline',
  'unreachable',
  'untrusted',
  'stalled',
  'cutOff',
  'serverError',
  'copyFailed',
  'unchecked',
]

/** Only the user can mend these, so an early retry is of no use. */
const LASTING_PROBLEMS: SyncProblem[] = [
  'tooDeep',
  'tooMany',
  'targetMissing',
  'diskFull',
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

/**
 * When a server next syncs by itself, given its runs from the newest back.
 * Infinity where it never does.
 */
export const dueAt = (
  { schedule, isPaused, lastRunAt, lastError }: SyncServer,
  runs: SyncRun[],
): number => {
  const [ending, endingBefore] = runs.map(({ problem }) => problem)
  const last = dayjs(lastRunAt ?? 0)
  const retryAt = last.add(CHECK_MINUTES, 'minute').valueOf()
  if (isPaused) return Infinity
  // Twice in a row, the run itself may be what ends the app.
  if (lastError === 'interrupted')
    return endingBefore === 'interrupted' ? retryAt : 0
  // "Sync will retry" is promised with no schedule too.
  if (schedule === 'off') return lastError === 'offline' ? retryAt : Infinity
  if (lastError === 'offline') return 0
  // A captive portal can answer in any way, so no answer uses up the interval.
  const isUnfinished = ending && !LASTING_PROBLEMS.includes(ending)
  return isUnfinished || mayPass(lastError)
    ? retryAt
    : last.add(1, UNITS[schedule]).valueOf()
}

export const hasSucceeded = ({ problem, failed }: SyncRun): boolean =>
  problem === null && failed === 0

export const pathOf = ({ folders, name }: RemoteFile): string =>
  [...folders, name].join('/')

export const isRefusedSignIn = ({ problem }: SyncFailure): boolean =>
  problem === 'signInRefused'

/** What paused the schedule comes first, so that it is always named. */
export const failuresToLog = (failures: SyncFailure[]): SyncFailure[] =>
  [
    ...failures.filter(isRefusedSignIn),
    ...failures.filter((failure) => !isRefusedSignIn(failure)),
  ].slice(0, SYNC_LIMITS.loggedFailures)

/** The file was counted as downloaded, or as skipped by a run that found it waiting. */
export const withLateFailure = (
  run: SyncRun,
  failure: SyncFailure,
): SyncRun => ({
  ...run,
  ...(run.downloaded > 0
    ? { downloaded: run.downloaded - 1 }
    : { skipped: Math.max(0, run.skipped - 1) }),
  failed: run.failed + 1,
  failures: [...run.failures, failure],
})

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
  ['offline', 'diskFull', 'targetMissing', 'cancelled'].includes(problem)

/** Whether it may be one item's fault, or else a changed password or a captive portal. */
export const mayAffectAll = (problem: SyncProblem): boolean =>
  ['signInRefused', 'notPdf', 'notWebDav', 'redirected'].includes(problem)
