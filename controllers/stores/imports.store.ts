import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'

import type { Transfer } from '@/@types/files'
import type {
  FailureReason,
  ImportJob,
  ImportJobProblem,
} from '@/@types/library'
import type { Outcome } from '@/@types/outcome'

interface ArrivalsState {
  /** In the order in which they began. */
  jobs: Record<string, ImportJob>
  underWayCount: number
}

interface ExpectedArrival {
  id: string
  transfer: Transfer
  /** Takes it off the list, unless there is a problem to show. */
  settle: (
    outcome: Outcome<unknown, ImportJobProblem>,
    reason?: FailureReason,
  ) => void
}

const PROGRESS_STEP_MS = 100
/** Showing a change copies the whole list, so a longer one is shown in steps. */
const SHORT_LIST = 20
const LONG_LIST_STEP_MS = 500

export const useImportsStore = create<ArrivalsState>(() => ({
  jobs: {},
  underWayCount: 0,
}))

const jobs = new Map<string, ImportJob>()
let showTimer: ReturnType<typeof setTimeout> | undefined

const show = (): void => {
  clearTimeout(showTimer)
  showTimer = undefined
  useImportsStore.setState({
    jobs: Object.fromEntries(jobs),
    underWayCount: [...jobs.values()].filter(({ problem }) => !problem).length,
  })
}

const showChange = (): void => {
  if (jobs.size <= SHORT_LIST) show()
  else showTimer ??= setTimeout(show, LONG_LIST_STEP_MS)
}

const put = (id: string, job: ImportJob): void => {
  jobs.set(id, job)
  showChange()
}

const amend = (id: string, change: Partial<ImportJob>): void => {
  const job = jobs.get(id)
  if (job) put(id, { ...job, ...change })
}

const drop = (id: string): void => {
  if (jobs.delete(id)) showChange()
}

export const isAnyUnderWay = ({ underWayCount }: ArrivalsState): boolean =>
  underWayCount > 0

export const isLongImportUnderWay = ({
  underWayCount,
}: ArrivalsState): boolean => underWayCount > SHORT_LIST

export const dismissImportJobs = (): void =>
  jobs.forEach(({ dismiss }) => dismiss())

/** Lists a file in the Library, with its progress and a way to cancel it. */
export const startImportJob = (
  name: string,
  totalBytes: number | null,
): ExpectedArrival => {
  const id = randomUUID()
  const controller = new AbortController()
  let shownAt = -Infinity

  const dismiss = (): void => {
    controller.abort()
    drop(id)
  }
  const onProgress = (receivedBytes: number): void => {
    const now = performance.now()
    if (now - shownAt < PROGRESS_STEP_MS && receivedBytes !== totalBytes) return
    shownAt = now
    amend(id, { receivedBytes })
  }

  put(id, { name, totalBytes, receivedBytes: null, problem: null, dismiss })
  return {
    id,
    transfer: { signal: controller.signal, onProgress },
    settle: (outcome, reason) =>
      outcome.ok || outcome.problem === 'cancelled'
        ? drop(id)
        : amend(id, { problem: outcome.problem, reason }),
  }
}
