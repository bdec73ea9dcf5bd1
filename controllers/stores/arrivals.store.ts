import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'

import type { Transfer } from '@/@types/files'
import type { Arrival, ArrivalProblem, FailureReason } from '@/@types/library'
import type { Outcome } from '@/@types/outcome'

interface ArrivalsState {
  /** In the order in which they began. */
  arrivals: Record<string, Arrival>
}

interface ExpectedArrival {
  id: string
  transfer: Transfer
  /** Takes it off the list, unless there is a problem to show. */
  settle: (
    outcome: Outcome<unknown, ArrivalProblem>,
    reason?: FailureReason,
  ) => void
}

const PROGRESS_STEP_MS = 100

export const useArrivalsStore = create<ArrivalsState>(() => ({ arrivals: {} }))

const put = (id: string, arrival: Arrival): void =>
  useArrivalsStore.setState(({ arrivals }) => ({
    arrivals: { ...arrivals, [id]: arrival },
  }))

const amend = (id: string, change: Partial<Arrival>): void => {
  const arrival = useArrivalsStore.getState().arrivals[id]
  if (arrival) put(id, { ...arrival, ...change })
}

const drop = (id: string): void =>
  useArrivalsStore.setState(({ arrivals: { [id]: _dropped, ...rest } }) => ({
    arrivals: rest,
  }))

export const isAnyUnderWay = ({ arrivals }: ArrivalsState): boolean =>
  Object.values(arrivals).some(({ problem }) => !problem)

export const dismissArrivals = (): void =>
  Object.values(useArrivalsStore.getState().arrivals).forEach(({ dismiss }) =>
    dismiss(),
  )

/** Lists a file in the Library, with its progress and a way to cancel it. */
export const expectArrival = (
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
