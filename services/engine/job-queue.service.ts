import type {
  CallInput,
  CallName,
  CallProblem,
  EngineFile,
  Urgency,
} from '@/@types/engine'
import type { Outcome } from '@/@types/outcome'
import { refuse } from '@/utils/outcome.helpers'

const ATTEMPTS = 2

export interface Job {
  file: EngineFile
  name: CallName
  input: CallInput<CallName>
  urgency: Urgency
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

export const createJobQueue = (): JobQueue => {
  const jobs = new Map<
    Job,
    { failures: number; resolve: (outcome: JobOutcome) => void }
  >()

  const finish = (job: Job, outcome: JobOutcome): void => {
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
        const priority = job.urgency()
        if (priority === null) finish(job, refuse('dropped'))
        else ranked.push([job, priority])
      }
      return ranked.sort((a, b) => a[1] - b[1]).map(([job]) => job)
    },
  }
}
