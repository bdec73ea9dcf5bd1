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
import {
  findHeavyJob,
  isFree,
  isInCall,
  openFile,
  runningJob,
  subjectOf,
  type Task,
  type TaskWorker,
  worksOn,
} from '@/services/engine/engine-tasks'
import { createJobQueue, type Job } from '@/services/engine/job-queue.service'
import { startPooledWorker } from '@/services/engine/pooled-worker.service'
import { refuse } from '@/utils/common/outcome.helpers'

interface SharedFile {
  source: string
  awaitingClose: (() => void)[]
}

const isEvictable = (worker: TaskWorker): boolean =>
  worker.isSlow && isInCall(worker)

const isSpread = (job: Job): boolean =>
  job.name === 'texts' || isOnScreen(job.getPriority())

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

  const allowSpares = (count = host.spareWorkers ?? 0): void => {
    limit = Math.max(limit, host.workerLimit + count)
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

  /** A page shows that it is heavy only once it has the workers, so a spare gets ready for the others. */
  const standBy = (heavy: Job): void => {
    allowSpares(1)
    grow(host.workerLimit + 1)
    if (!queue.all().includes(heavy)) return
    const { source } = share(heavy.file.path)
    const spare = workers.find(isFree)
    if (spare && !spare.openSources.includes(source))
      openFile(spare, source, heavy)
  }

  /**
   * Walking a file's page tree and decoding a page's pictures cost each worker
   * the same again. So only a page on screen and a search are spread over several.
   */
  const tieOf = (job: Job): TaskWorker | undefined => {
    if (isSpread(job) && job.name !== 'measure') return undefined
    const last = lastServers.get(subjectOf(job))
    if (!last || last.isSlow || !workers.includes(last)) return undefined
    return last.isLate && !worksOn(last, job) ? undefined : last
  }

  /** Starts a job, or a step towards it. False where it lacks only a worker. */
  const advance = (job: Job, unclaimedOpenings: Set<TaskWorker>): boolean => {
    const file = share(job.file.path)
    const { source } = file
    const slowCount = workers.map(runningJob).filter(isSlow).length
    if (file.awaitingClose.length > 0) return true
    if (isSlow(job) && slowCount >= Math.max(1, host.workerLimit - 1))
      return true
    const sharers = workers.filter((worker) => worksOn(worker, job))
    if (sharers.length >= host.workerLimit) return true

    const tiedTo = tieOf(job)
    const free = (tiedTo ? [tiedTo] : workers).filter(isFree)
    const hasFile = (worker: TaskWorker): boolean =>
      worker.openSources.includes(source)
    const mayOpen =
      isSpread(job) || holdersOf(source).every((worker) => worker.isSlow)
    const holder =
      mayOpen && !workers.some(hasFile) ? free.at(0) : free.find(hasFile)
    if (holder) {
      lastServers.set(subjectOf(job), holder)
      const { name, input } = job
      const head = {
        kind: 'call',
        source,
        password: job.file.password,
      } as const
      holder.run({ kind: 'call', source, job }, { ...head, name, input })
      return true
    }
    for (const worker of unclaimedOpenings)
      if (worker.task?.source === source)
        return unclaimedOpenings.delete(worker)
    if (!mayOpen) return true
    if (free.length > 0) openFile(free[0], source, job)
    return free.length > 0 || tiedTo !== undefined
  }

  const plan = (): void => {
    isPlanned = false
    const heavy = findHeavyJob(workers)
    if (heavy) standBy(heavy)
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
