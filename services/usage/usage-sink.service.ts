import type { UsageSink } from '@/@types/usage'
import { USAGE_EVENTS } from '@/constants/usage'
import { usePreferences } from '@/controllers/stores/settings.store'

const PATIENCE_MS = 3000

/** Posts each event once, while the setting is on. A failed or slow call is dropped. */
export const createPostingSink = (address: string): UsageSink => ({
  record: (event, { count }) => {
    if (!usePreferences.getState().usageData) return
    // A cast gets past the types, but not past this.
    if (!USAGE_EVENTS.includes(event) || !Number.isInteger(count)) return
    const call = new AbortController()
    const timer = setTimeout(() => call.abort(), PATIENCE_MS)
    void fetch(address, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ event, count }),
      // A cookie would be an identifier.
      credentials: 'omit',
      referrerPolicy: 'no-referrer',
      redirect: 'manual',
      signal: call.signal,
    })
      .catch(() => undefined)
      .finally(() => clearTimeout(timer))
  },
})
