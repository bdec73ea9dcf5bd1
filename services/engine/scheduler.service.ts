import { LRUCache } from 'lru-cache'

import type {
  CallOutput,
  CallProblem,
  Engine,
  EngineHost,
} from '@/@types/engine'
import type { StoredPath } from '@/@types/files'
import type { Outcome } from '@/@types/outcome'
import { isOnScreen, SPARES_STAY_MS } from '@/constants/engine'
import { createJobQueue, type Job } from '@/services/engine/job-queue.service'
import {
  type PooledWorker,
  startPooledWorker,
} from '@/services/engine/pooled-worker.service'
import { refuse } from '@/utils/common/outcome.helpers'

/**
 * Where one worker has a file already, another opens it as a task of its own,
 * so the job that asked stays free for whichever is ready sooner.
 */
type Task =
  | { kind: 'open' | 'call'; source: string; job: Job }
  | { kind: 'close'; source: string; job?: undefined }

type TaskWorker = PooledWorker<Task>

interface SharedFile {
  source: string
  awaitingClose: (() => void)[]
}

const OPEN_CALL = { name: 'pageCount', input: null } as const

const runningJob = ({ task }: TaskWorker): Job | undefined =>
  task?.kind === 'call' ? task.job : undefined

/** Not while it opens its file: a new worker would only have to start that again. */
const isEvictable = ({ task, isSlow, openSources }: TaskWorker): boolean =>
  isSlow && task?.kind === 'call' && openSources.includes(task.source)

const isSpread = (job: Job): boolean =>
  job.name === 'texts' || isOnScreen(job.getPriority())

const subjectOf = ({ file, name, input }: Job): string =>
  `${file.path}#${input && 'page' in input ? input.page : name}`

/** Keeps no backlog: whenever a worker is free, it asks every call how urgent it is now. */
export const createScheduler = (host: EngineHost): Engine => {
  const queue = createJobQueue(() => planSoon())
  const files = new Map<StoredPath, SharedFile>()
  const slowSubjects = new LRUCache<string, true>({ max: 64 })
  const lastServers = new LRUCache<string, TaskWorker>({ max: 64 })
  let workers: TaskWorker[] = []
  let isUp = false
  let isPlanned = false
  let limit = host.workerLimit
  let spareTimer: ReturnType<typeof setTimeout> | undefined

  const retire = (worker: TaskWorker): void => {
    worker.kill()
    workers = workers.filter((other) => other !== worker)
  }

  const grow = (count: number): void => {
    while (isUp && workers.length < Math.min(count, limit)) {
      workers.push(
        startPooledWorker<Task>(host, {
          onChange: planSoon,
          onDone: ({ kind, job }, outcome) => {
            if (job && (kind === 'call' || !outcome.ok))
              queue.finish(job, outcome)
          },
          onLost: (worker) => {
            retire(worker)
            if (worker.task?.job) queue.charge(worker.task.job)
            if (!worker.isReady && !workers.some(({ isReady }) => isReady))
              queue.all().forEach(queue.charge)
          },
        }),
      )
    }
  }

  const allowSpares = (): void => {
    limit = host.workerLimit + (host.spareWorkers ?? 0)
    clearTimeout(spareTimer)
    spareTimer = setTimeout(() => {
      if (queue.all().some(({ name }) => name === 'texts')) return allowSpares()
      limit = host.workerLimit
      planSoon()
    }, SPARES_STAY_MS)
  }

  const share = (path: StoredPath): SharedFile => {
    const file = files.get(path) ?? {
      source: host.share(path),
      awaitingClose: [],
    }
    files.set(path, file)
    return file
  }

  const holdersOf = (source: string): TaskWorker[] =>
    workers.filter(
      ({ openSources, task }) =>
        openSources.includes(source) || task?.source === source,
    )

  const releaseFiles = (): void => {
    for (const [path, { source, awaitingClose }] of files) {
      const holders = holdersOf(source)
      if (holders.length === 0) {
        files.delete(path)
        host.unshare(path)
        awaitingClose.forEach((resolve) => resolve())
      } else if (awaitingClose.length > 0) {
        const close = { kind: 'close', source } as const
        for (const worker of holders) if (!worker.task) worker.run(close, close)
      }
    }
  }

  const isSlow = (job: Job | undefined): boolean =>
    job !== undefined && slowSubjects.has(subjectOf(job))

  /** PDFium cannot be interrupted, so a slow call ends with its worker. */
  const evictSlowCalls = (waiting: Job[]): void => {
    for (const worker of workers) {
      const job = runningJob(worker)
      if (!job || !isEvictable(worker)) continue
      slowSubjects.set(subjectOf(job), true)
      if (job.getPriority() === null || !queue.all().includes(job))
        retire(worker)
    }
    const blocked = workers.filter((worker) => worker.isSlow)
    const isStarving =
      blocked.length >= Math.max(2, limit) &&
      waiting.some((job) => !isSlow(job))
    const victim = blocked.findLast(isEvictable)
    if (isStarving && victim) retire(victim)
  }

  /**
   * Walking a file's page tree and decoding a page's pictures cost each worker
   * the same again. So only a page on screen and a search are spread over several.
   */
  const tieOf = (job: Job): TaskWorker | undefined => {
    if (isSpread(job) && job.name !== 'measure') return undefined
    const last = lastServers.get(subjectOf(job))
    return workers.find((worker) => worker === last && !worker.isSlow)
  }

  /** Starts a job, or a step towards it. False where it lacks only a worker. */
  const advance = (job: Job, unclaimedOpenings: Set<TaskWorker>): boolean => {
    const file = share(job.file.path)
    const { source } = file
    const slowCount = workers.map(runningJob).filter(isSlow).length
    if (file.awaitingClose.length > 0) return true
    if (isSlow(job) && slowCount >= Math.max(1, host.workerLimit - 1))
      return true

    const tiedTo = tieOf(job)
    const free = (tiedTo ? [tiedTo] : workers).filter(
      ({ isReady, task }) => isReady && !task,
    )
    const head = { kind: 'call', source, password: job.file.password } as const
    const hasFile = (worker: TaskWorker): boolean =>
      worker.openSources.includes(source)
    const mayOpen =
      isSpread(job) || holdersOf(source).every((worker) => worker.isSlow)
    const holder =
      mayOpen && !workers.some(hasFile) ? free.at(0) : free.find(hasFile)
    if (holder) {
      lastServers.set(subjectOf(job), holder)
      const { name, input } = job
      holder.run({ kind: 'call', source, job }, { ...head, name, input })
      return true
    }
    for (const worker of unclaimedOpenings)
      if (worker.task?.source === source)
        return unclaimedOpenings.delete(worker)
    if (!mayOpen) return true
    free[0]?.run({ kind: 'open', source, job }, { ...head, ...OPEN_CALL })
    return free.length > 0 || tiedTo !== undefined
  }

  const plan = (): void => {
    isPlanned = false
    for (const spare of workers.slice(limit)) if (!spare.task) retire(spare)
    evictSlowCalls(queue.waiting(workers.map(runningJob)))
    releaseFiles()
    const waiting = queue.waiting(workers.map(runningJob))
    if (!isUp) return
    const openings = new Set(
      workers.filter(({ task }) => task?.kind === 'open'),
    )
    const unserved = waiting.filter((job) => !advance(job, openings))
    grow(workers.filter(({ isReady }) => isReady).length + unserved.length)
  }

  /** Waits for the caller's other calls, so that they are ranked together. */
  const planSoon = (): void => {
    if (!isPlanned) queueMicrotask(plan)
    isPlanned = true
  }

  host.watch((canRun) => {
    isUp = canRun
    if (!isUp) workers.forEach(retire)
    planSoon()
  })

  return {
    warmUp: () => grow(host.workerLimit),
    call: (file, name, input, getPriority) => {
      if (name === 'texts') allowSpares()
      planSoon()
      return queue.add({ file, name, input, getPriority }) as Promise<
        Outcome<CallOutput<typeof name>, CallProblem>
      >
    },
    close: (path) =>
      new Promise((resolve) => {
        for (const job of queue.all())
          if (job.file.path === path) queue.finish(job, refuse('dropped'))
        const file = files.get(path)
        if (file) file.awaitingClose.push(resolve)
        else resolve()
        planSoon()
      }),
  }
}
