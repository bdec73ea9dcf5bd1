import { create } from 'zustand'

import type { SyncProgress, SyncRun, SyncServer } from '@/@types/sync'

interface SyncState {
  /** Null until they have been read from the database. */
  servers: SyncServer[] | null
  /** Of all servers, newest first. */
  runs: SyncRun[]
  /** The runs under way, by server. */
  running: Partial<Record<string, SyncProgress | 'listing'>>
}

export const useSyncStore = create<SyncState>(() => ({
  servers: null,
  runs: [],
  running: {},
}))

export const showProgress = (
  serverId: string,
  progress: SyncState['running'][string],
): void =>
  useSyncStore.setState(({ running }) => ({
    running: { ...running, [serverId]: progress },
  }))
