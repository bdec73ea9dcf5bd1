import { randomUUID } from 'expo-crypto'

import type { SyncProblem, SyncRun, SyncServer, SyncTally } from '@/@types/sync'
import { showProgress, useSyncStore } from '@/controllers/stores/sync.store'
import { fileStore } from '@/services/files/file-store.service'
import { saveIndex } from '@/services/storage/index-backup.service'
import { backgroundFetch } from '@/services/sync/background-fetch.service'
import { noteDueTime } from '@/services/sync/due-time.service'
import { admitWaitingFiles } from '@/services/sync/keep-file.service'
import { passwordStore } from '@/services/sync/password-store.service'
import { syncFolder } from '@/services/sync/sync-folder.service'
import {
  readRuns,
  readServers,
  writeRun,
} from '@/services/sync/sync-records.service'
import { readWaitingFiles } from '@/services/sync/waiting-files.service'
import { createWebDavClient } from '@/services/sync/webdav-client.service'
import { dueAt } from '@/utils/sync/sync-rules.helpers'

const underWay = new Map<
  string,
  { controller: AbortController; finished: Promise<SyncRun> }
>()
/** The log has these as interrupted, which is true only once the app has gone. */
const liveRunIds = new Set<string>()

const dueTimeOf = (server: SyncServer, runs: SyncRun[]): number =>
  dueAt(
    server,
    runs.filter(({ serverId }) => serverId === server.id),
  )

/** Reads the records for the screens, and sets the schedule by them. */
export const loadServers = async (): Promise<SyncServer[]> => {
  const hasWaitingFiles = (await readWaitingFiles()).length > 0
  const [servers, runs] = await Promise.all([readServers(), readRuns()])
  useSyncStore.setState({
    servers,
    runs: runs.filter(({ id }) => !liveRunIds.has(id)),
  })
  const next = Math.min(...servers.map((server) => dueTimeOf(server, runs)))
  noteDueTime(hasWaitingFiles ? 0 : next)
  // Where the system refuses background work, a due run still starts on opening.
  await backgroundFetch.setWanted(next !== Infinity).catch(() => {})
  return servers
}

const runOnce = async (
  server: SyncServer,
  signal: AbortSignal,
): Promise<SyncRun> => {
  const { id: serverId } = server
  const id = randomUUID()
  const startedAt = Date.now()
  const tally: SyncTally = {
    downloaded: 0,
    skipped: 0,
    failed: 0,
    failures: [],
  }
  const endedBy = (problem: SyncProblem | null): SyncRun => ({
    ...tally,
    id,
    serverId,
    startedAt,
    finishedAt: Date.now(),
    problem,
  })

  let problem: SyncProblem | null
  liveRunIds.add(id)
  try {
    await writeRun(server, endedBy('interrupted'))
    await loadServers()
    // It restores a lost index, without which every file would be fetched again.
    await saveIndex()
    const password = (await passwordStore.read(server.passwordRef)) ?? ''
    problem = await syncFolder({
      server,
      client: createWebDavClient({ ...server, password }, signal),
      signal,
      tally,
      onProgress: (progress) => showProgress(serverId, progress),
      runSoFar: () => endedBy('interrupted'),
    })
  } catch (error) {
    problem = fileStore.ranOutOfRoom(error) ? 'diskFull' : 'copyFailed'
  }
  const run = endedBy(problem)
  await writeRun(server, run).finally(() => liveRunIds.delete(id))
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
  await admitWaitingFiles()
  await loadServers()
  const { servers, runs } = useSyncStore.getState()
  const due = (servers ?? []).filter(
    (server) => dueTimeOf(server, runs) <= Date.now(),
  )
  const finished = await Promise.all(due.map(syncServer))
  return finished.some(({ downloaded }) => downloaded > 0)
}
