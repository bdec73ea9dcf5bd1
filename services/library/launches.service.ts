import { randomUUID } from 'expo-crypto'

import type { Launches } from '@/@types/library'

const id = randomUUID()

export const launches: Launches = {
  current: async () => id,
  running: async () => [id],
}
