import type { StorageLock } from '@/services/storage/storage-lock.service'

const LOCK = 'stores'
/** Milliseconds for which the page before a reload may still hold the lock. */
const HANDOVER = 700

// The browser frees the lock when its tab closes or dies.
const held = new Promise<void>((resolve) => {
  void navigator.locks.request(LOCK, () => new Promise(() => resolve()))
})

let hasWaited = false

export const storageLock: StorageLock = {
  // What a waiting tab read at its start is out of date by its turn, so it only reloads.
  granted: held.then(() =>
    hasWaited ? new Promise<void>(() => {}) : undefined,
  ),
  onWaiting: (listener) => {
    const timer = setTimeout(async () => {
      const { pending = [] } = await navigator.locks.query()
      if (!pending.some(({ name }) => name === LOCK)) return
      hasWaited = true
      listener()
      await held
      location.reload()
    }, HANDOVER)
    void held.then(() => clearTimeout(timer))
  },
}
