import type {
  EngineHost,
  EngineReply,
  EngineRequest,
  SourceProblem,
} from '@/@types/engine'
import type { Outcome } from '@/@types/outcome'
import {
  LATE_AFTER_MS,
  SLOW_AFTER_MS,
  STUCK_AFTER_MS,
} from '@/constants/engine'

/** One worker, with what it holds and what it is doing. */
export interface PooledWorker<Task> {
  isReady: boolean
  task: Task | null
  /** The task has run for longer than `LATE_AFTER_MS`. */
  isLate: boolean
  /** The task has run for longer than `SLOW_AFTER_MS`. */
  isSlow: boolean
  openSources: string[]
  run: (task: Task, request: EngineRequest) => void
  kill: () => void
}

interface WorkerEvents<Task> {
  onChange: () => void
  onDone: (task: Task, outcome: Outcome<unknown, SourceProblem>) => void
  /** The worker died or got stuck, and has been killed. */
  onLost: (worker: PooledWorker<Task>) => void
}

export const startPooledWorker = <Task>(
  host: EngineHost,
  { onChange, onDone, onLost }: WorkerEvents<Task>,
): PooledWorker<Task> => {
  let isKilled = false
  let lateTimer: ReturnType<typeof setTimeout> | undefined
  let slowTimer: ReturnType<typeof setInterval> | undefined
  let stuckTimer: ReturnType<typeof setTimeout> | undefined

  const stopTimers = (): void => {
    clearTimeout(lateTimer)
    clearInterval(slowTimer)
    clearTimeout(stuckTimer)
  }

  const expectReply = (): void => {
    clearTimeout(stuckTimer)
    stuckTimer = setTimeout(
      () => receive({ kind: 'failed', reason: 'no progress' }),
      STUCK_AFTER_MS,
    )
  }

  const startClocks = (): void => {
    stopTimers()
    worker.isLate = worker.isSlow = false
    lateTimer = setTimeout(() => {
      worker.isLate = true
      onChange()
    }, LATE_AFTER_MS)
    // It repeats, so that the scheduler notices when nobody wants the task any more.
    slowTimer = setInterval(() => {
      worker.isSlow = true
      onChange()
    }, SLOW_AFTER_MS)
    expectReply()
  }

  const receive = (reply: EngineReply): void => {
    if (isKilled) return
    if (reply.kind === 'progress') return expectReply()
    stopTimers()
    if (reply.kind === 'failed') {
      console.warn(`The PDF engine stopped: ${reply.reason}`)
      worker.kill()
      onLost(worker)
    } else if (reply.kind === 'ready') {
      worker.isReady = true
    } else if (reply.kind === 'opened') {
      worker.openSources = reply.openSources
      startClocks()
    } else if (worker.task) {
      onDone(worker.task, reply.outcome)
      worker.task = null
      worker.isLate = worker.isSlow = false
      worker.openSources = reply.openSources
    }
    onChange()
  }

  const worker: PooledWorker<Task> = {
    isReady: false,
    task: null,
    isLate: false,
    isSlow: false,
    openSources: [],
    run: (task, request) => {
      worker.task = task
      startClocks()
      thread.post(request)
    },
    kill: () => {
      isKilled = true
      stopTimers()
      thread.kill()
    },
  }
  const thread = host.startWorker(receive)
  expectReply()
  return worker
}
