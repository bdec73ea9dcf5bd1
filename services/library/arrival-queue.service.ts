import type { Transfer } from '@/@types/files'
import type { ArrivalProblem } from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import { expectArrival } from '@/controllers/stores/arrivals.store'
import { refuse } from '@/utils/outcome.helpers'

// Files share one disk, so they take turns and the first is readable sooner.
let lastTurn = Promise.resolve(true)

/** Lists a file as arriving, copies it in its turn, and tells whether it arrived. */
export const queueArrival = (
  name: string,
  totalBytes: number | null,
  bringIn: (transfer: Transfer) => Promise<Outcome<unknown, ArrivalProblem>>,
): Promise<boolean> => {
  const { transfer, settle } = expectArrival(name, totalBytes)
  const cancelled = new Promise<boolean>((resolve) =>
    transfer.signal.addEventListener('abort', () => resolve(false)),
  )
  const arrive = async (): Promise<boolean> => {
    const outcome = await bringIn(transfer).catch(() => refuse('copyFailed'))
    settle(outcome)
    return outcome.ok
  }
  // A native copy cannot be stopped. Once cancelled, it holds up nothing.
  lastTurn = lastTurn.then(() => Promise.race([arrive(), cancelled]))
  return lastTurn
}
