import type { Job } from '@/services/engine/job-queue.service'
import type { PooledWorker } from '@/services/engine/pooled-worker.service'

/**
 * Where one worker has a file already, another opens it as a task of its own,
 * so the job that asked stays free for whichever is ready sooner.
 */
export type Task =
  | { kind: 'open' | 'call'; source: string; job: Job }
  | { kind: 'close'; source: string; job?: undefined }

export type TaskWorker = PooledWorker<Task>

export const runningJob = ({ task }: TaskWorker): Job | undefined =>
  task?.kind === 'call' ? task.job : undefined

export const isFree = ({ isReady, task }: TaskWorker): boolean =>
  isReady && !task

/** A job's page, or else its kind of call. */
export const subjectOf = ({ file, name, input }: Job): string =>
  `${file.path}#${input && 'page' in input ? input.page : name}`

export const worksOn = (worker: TaskWorker, job: Job): boolean => {
  const running = runningJob(worker)
  return running !== undefined && subjectOf(running) === subjectOf(job)
}

/** Not while it opens its file: a new worker would only have to start that again. */
export const isInCall = ({ task, openSources }: TaskWorker): boolean =>
  task?.kind === 'call' && openSources.includes(task.source)

/** A job whose page has kept two workers for longer than an ordinary page takes. */
export const findHeavyJob = (workers: TaskWorker[]): Job | undefined => {
  const late = workers.filter((worker) => worker.isLate && isInCall(worker))
  return late
    .map(runningJob)
    .find((job) => job && late.filter((one) => worksOn(one, job)).length > 1)
}

export const openFile = (worker: TaskWorker, source: string, job: Job): void =>
  worker.run(
    { kind: 'open', source, job },
    {
      kind: 'call',
      source,
      password: job.file.password,
      name: 'pageCount',
      input: null,
    },
  )
