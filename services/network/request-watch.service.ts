const STALL_SECONDS = 30

export interface RequestWatch {
  /** Aborts on a cancel, on a stall, and at `end`. */
  signal: AbortSignal
  /**
   * Only time spent in here counts towards a stall, so a slow disk is none. It
   * rejects with the signal, even where the transport never answers an abort.
   */
  waitFor: <Value>(job: Promise<Value>) => Promise<Value>
  interruption: () => 'cancelled' | 'stalled' | null
  end: () => void
}

/** Silence is counted in ticks, so time for which the app is suspended adds none. */
export const watchRequest = (cancel?: AbortSignal): RequestWatch => {
  const controller = new AbortController()
  let silentSeconds: number | null = null
  let hasStalled = false
  let interrupt: (() => void) | undefined

  const end = (): void => {
    clearInterval(ticker)
    cancel?.removeEventListener('abort', end)
    controller.abort()
    interrupt?.()
  }
  const ticker = setInterval(() => {
    if (silentSeconds === null) return
    silentSeconds += 1
    hasStalled = silentSeconds >= STALL_SECONDS
    if (hasStalled) end()
  }, 1000)

  cancel?.addEventListener('abort', end)
  if (cancel?.aborted) end()

  return {
    signal: controller.signal,
    end,
    waitFor: <Value>(job: Promise<Value>) =>
      new Promise<Value>((resolve, reject) => {
        silentSeconds = 0
        interrupt = () => reject(new Error('The request has ended'))
        job.then(resolve, reject)
        if (controller.signal.aborted) interrupt()
      }).finally(() => (silentSeconds = null)),
    interruption: () => {
      if (cancel?.aborted) return 'cancelled'
      return hasStalled ? 'stalled' : null
    },
  }
}
