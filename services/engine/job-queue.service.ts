import type {
  CallInput,
  CallName,
  CallProblem,
  EngineFile,
  GetPriority,
} from '@/@types/engine'
import type { Outcome } from '@/@types/outcome'
import { isOnScreen, PRIORITY } from '@/constants/engine'
import { refuse } from '@/utils/common/outcome.helpers'

const ATTEMPTS = 2
const PAINT_MS = 35

export interface Job {
  file: EngineFile
  name: CallName
  input: CallInput<CallName>
  getPriority: GetPriority
}

type JobOutcome = Outcome<unknown, CallProblem>

/** The calls that have no answer yet, whether they wait or run. */
export interface JobQueue {
  add: (job: Job) => Promise<JobOutcome>
  finish: (job: Job, outcome: JobOutcome) => void
  /** Counts a lost worker against a job, and gives the job up after the last attempt. */
  charge: (job: Job) => void
  /** Drops what nobody wants or runs any more. Returns what waits, most urgent first. */
  waiting: (running: (Job | undefined)[]) => Job[]
  all: () => Job[]
}

export const createJobQueue = (onChange: () => void): JobQueue => {
  const jobs = new Map<
    Job,
    { failures: number; resolve: (outcome: JobOutcome) => void }
  >()

  let paintTimer: ReturnType<typeof setTimeout> | undefined

  /** Other work waits a moment, so that the cores are free to paint what has just arrived. */
  const makeWayForPaint = (): void => {
    clearTimeout(paintTimer)
    paintTimer = setTimeout(() => {
      paintTimer = undefined
      onChange()
    }, PAINT_MS)
  }

  const finish = (job: Job, outcome: JobOutcome): void => {
    if (outcome.ok && job.getPriority() === PRIORITY.visiblePage)
      makeWayForPaint()
    jobs.get(job)?.resolve(outcome)
    jobs.delete(job)
  }

  return {
    finish,
    all: () => [...jobs.keys()],
    add: (job) =>
      new Promise((resolve) => jobs.set(job, { failures: 0, resolve })),
    charge: (job) => {
      const entry = jobs.get(job)
      if (entry && ++entry.failures >= ATTEMPTS)
        finish(job, refuse('engineFailed'))
    },
    waiting: (running) => {
      const ranked: [Job, number][] = []
      for (const job of jobs.keys()) {
        if (running.includes(job)) continue
        const priority = job.getPriority()
        if (priority === null) finish(job, refuse('dropped'))
        else if (!paintTimer || isOnScreen(priority))
          ranked.push([job, priority])
      }
      return ranked.sort((a, b) => a[1] - b[1]).map(([job]) => job)
    },
  }
}
