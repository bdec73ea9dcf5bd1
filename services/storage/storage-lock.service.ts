export interface StorageLock {
  /** Resolves once no other copy of the app has the stores open. */
  granted: Promise<void>
  /** Calls back if this copy has to wait for another. */
  onWaiting: (listener: () => void) => void
}

/** A phone runs one copy of an app. */
export const storageLock: StorageLock = {
  granted: Promise.resolve(),
  onWaiting: () => {},
}
