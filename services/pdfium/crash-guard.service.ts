/**
 * A trap or a failed read unwinds PDFium without its clean-up. Later calls could
 * then call a good page bad, so the first throw ends the engine's use.
 */
export interface CrashGuard {
  run: <Result>(work: () => Result) => Result
  /** Does nothing after a failure, when the whole heap is about to go. */
  cleanUp: (work: () => void) => void
}

export const createCrashGuard = (): CrashGuard => {
  let failure: { cause: unknown } | null = null
  const run: CrashGuard['run'] = (work) => {
    if (failure)
      throw new Error('PDFium failed earlier and needs a restart', failure)
    try {
      return work()
    } catch (cause) {
      failure = { cause }
      throw cause
    }
  }
  return {
    run,
    cleanUp: (work) => {
      if (!failure) run(work)
    },
  }
}
