import { randomUUID } from 'expo-crypto'

import type { SyncProblem, SyncRun, SyncServer, SyncTally } from '@/@types/sync'
import { showProgress, useSyncStore } from '@/controllers/stores/sync.store'
import { fileStore } from '@/services/files/file-store.service'
import { backgroundFetch } from '@/services/sync/background-fetch.service'
import { noteNextSync } from '@/services/sync/next-sync.service'
import { passwordStore } from '@/services/sync/password-store.service'
import { syncFolder } from '@/services/sync/sync-folder.service'
import {
  readRuns,
  readServers,
  writeRun,
} from '@/services/sync/sync-records.service'
import { createWebDavClient } from '@/services/sync/webdav-client.service'
import { dueAt, serverAfter } from '@/utils/sync-rules.helpers'

const underWay = new Map<
  string,
  { controller: AbortController; finished: Promise<SyncRun> }
>()

/** Reads the records for the screens, and sets the schedule by them. */
export const loadServers = async (): Promise<SyncServer[]> => {
  const [servers, runs] = await Promise.all([readServers(), readRuns()])
  useSyncStore.setState({ servers, runs })
  const next = Math.min(...servers.map(dueAt))
  noteNextSync(next)
  // Where the system refuses background work, a due run still starts on opening.
  await backgroundFetch.setWanted(next !== Infinity).catch(() => {})
  return servers
}

const runOnce = async (
  server: SyncServer,
  signal: AbortSignal,
): Promise<SyncRun> => {
  const { id: serverId } = server
  const startedAt = Date.now()
  const tally: SyncTally = {
    downloaded: 0,
    skipped: 0,
    failed: 0,
    failures: [],
  }
  let problem: SyncProblem | null
  try {
    const password = (await passwordStore.read(server.passwordRef)) ?? ''
    problem = await syncFolder({
      server,
      client: createWebDavClient({ ...server, password }, signal),
      signal,
      tally,
      onProgress: (progress) => showProgress(serverId, progress),
    })
  } catch (error) {
    problem = fileStore.ranOutOfRoom(error) ? 'diskFull' : 'copyFailed'
  }
  const run = {
    ...tally,
    id: randomUUID(),
    serverId,
    startedAt,
    finishedAt: Date.now(),
    problem,
  }
  await writeRun(serverAfter(server, run), run)
  await loadServers()
  return run
}

/** Starts a run, or joins the one under way. It throws only if the run cannot be logged. */
export const syncServer = (server: SyncServer): Promise<SyncRun> => {
  const joined = underWay.get(server.id)
  if (joined) return joined.finished
  showProgress(server.id, 'listing')
  const controller = new AbortController()
  const finished = runOnce(server, controller.signal).finally(() => {
    underWay.delete(server.id)
    showProgress(server.id, undefined)
  })
  underWay.set(server.id, { controller, finished })
  return finished
}

/** Resolves once the server has no run under way. Finished files stay. */
export const stopSync = async (serverId: string): Promise<void> => {
  const run = underWay.get(serverId)
  run?.controller.abort()
  await run?.finished.catch(() => {})
}

/** Side by side, so that a slow server holds up no other. Tells whether anything was downloaded. */
export const syncDueServers = async (): Promise<boolean> => {
  await loadServers()
  const { servers } = useSyncStore.getState()
  const due = (servers ?? []).filter((server) => dueAt(server) <= Date.now())
  const runs = await Promise.all(due.map(syncServer))
  return runs.some(({ downloaded }) => downloaded > 0)
}
