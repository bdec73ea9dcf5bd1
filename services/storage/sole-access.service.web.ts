import type { SoleAccess } from '@/services/storage/sole-access.service'

const LOCK = 'stores'
/** Milliseconds for which the page before a reload may still hold the lock. */
const HANDOVER = 700

// The browser frees the lock when its tab closes or dies.
const granted = new Promise<void>((resolve) => {
  void navigator.locks.request(LOCK, () => new Promise(() => resolve()))
})

export const soleAccess: SoleAccess = {
  granted,
  onWaiting: (listener) => {
    const timer = setTimeout(async () => {
      const { pending = [] } = await navigator.locks.query()
      if (!pending.some(({ name }) => name === LOCK)) return
      listener()
      // What this tab read at its start is out of date by the time its turn comes.
      await granted
      location.reload()
    }, HANDOVER)
    void granted.then(() => clearTimeout(timer))
  },
}
