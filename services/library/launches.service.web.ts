import { randomUUID } from 'expo-crypto'

import type { Launches } from '@/@types/library'

/** The browser frees a tab's locks when the tab closes or dies. */
const lockForLife = (name: string): Promise<string> =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request(name, () => new Promise(() => resolve(name)))
      .catch(reject)
  })

let id: Promise<string> | undefined

export const launches: Launches = {
  current: () => (id ??= lockForLife(randomUUID())),
  running: async () => {
    const { held = [] } = await navigator.locks.query()
    return held.flatMap(({ name }) => name ?? [])
  },
}
