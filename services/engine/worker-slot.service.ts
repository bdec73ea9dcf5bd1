import type {
  EngineHost,
  EngineReply,
  EngineRequest,
  SourceProblem,
} from '@/@types/engine'
import type { Outcome } from '@/@types/outcome'
import { SLOW_AFTER_MS, STUCK_AFTER_MS } from '@/constants/engine'

/** One worker, with what it holds and what it is doing. */
export interface WorkerSlot<Task> {
  isReady: boolean
  task: Task | null
  /** The task has run for longer than `SLOW_AFTER_MS`. */
  isSlow: boolean
  openSources: string[]
  run: (task: Task, request: EngineRequest) => void
  kill: () => void
}

interface SlotEvents<Task> {
  onChange: () => void
  onDone: (task: Task, outcome: Outcome<unknown, SourceProblem>) => void
  /** The worker died or got stuck, and has been killed. */
  onLost: (slot: WorkerSlot<Task>) => void
}

export const startSlot = <Task>(
  host: EngineHost,
  { onChange, onDone, onLost }: SlotEvents<Task>,
): WorkerSlot<Task> => {
  let isKilled = false
  let slowTimer: ReturnType<typeof setInterval> | undefined
  let stuckTimer: ReturnType<typeof setTimeout> | undefined

  const stopTimers = (): void => {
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
    slot.isSlow = false
    // It repeats, so that the scheduler notices when nobody wants the task any more.
    slowTimer = setInterval(() => {
      slot.isSlow = true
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
      slot.kill()
      onLost(slot)
    } else if (reply.kind === 'ready') {
      slot.isReady = true
    } else if (reply.kind === 'opened') {
      slot.openSources = reply.openSources
      startClocks()
    } else if (slot.task) {
      onDone(slot.task, reply.outcome)
      slot.task = null
      slot.isSlow = false
      slot.openSources = reply.openSources
    }
    onChange()
  }

  const slot: WorkerSlot<Task> = {
    isReady: false,
    task: null,
    isSlow: false,
    openSources: [],
    run: (task, request) => {
      slot.task = task
      startClocks()
      worker.post(request)
    },
    kill: () => {
      isKilled = true
      stopTimers()
      worker.kill()
    },
  }
  const worker = host.startWorker(receive)
  expectReply()
  return slot
}
