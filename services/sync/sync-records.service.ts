import type {
  RemoteItem,
  SyncFailure,
  SyncRun,
  SyncServer,
} from '@/@types/sync'
import { SYNC_LIMITS } from '@/constants/sync'
import {
  commit,
  select,
  type Statement,
  upsert,
} from '@/services/storage/database.service'
import {
  failuresToLog,
  serverAfter,
  withLateFailure,
} from '@/utils/sync/sync-rules.helpers'

/** A run's `message` holds these as JSON. */
type RunMessage = Pick<SyncRun, 'problem' | 'failures'>
type RunRow = Omit<SyncRun, keyof RunMessage> & { message: string }

export const readServers = async (): Promise<SyncServer[]> => {
  const rows = await select<SyncServer>(
    'SELECT * FROM syncServers ORDER BY rowid',
  )
  return rows.map((row) => ({ ...row, isPaused: Boolean(row.isPaused) }))
}

export const writeServer = (server: SyncServer): Promise<void> =>
  commit(upsert('syncServers', server))

/** Its items and runs go with it. */
export const deleteServer = (id: string): Promise<void> =>
  commit(['DELETE FROM syncServers WHERE id = ?', id])

export const readRuns = async (): Promise<SyncRun[]> => {
  const rows = await select<RunRow>(
    'SELECT * FROM syncRuns ORDER BY rowid DESC',
  )
  return rows.map(({ message, ...row }) => ({
    ...row,
    ...(JSON.parse(message) as RunMessage),
  }))
}

const messageOf = ({ problem, failures }: RunMessage): string =>
  JSON.stringify({ problem, failures: failuresToLog(failures) })

export const putRun = ({ problem, failures, ...row }: SyncRun): Statement =>
  upsert('syncRuns', { ...row, message: messageOf({ problem, failures }) })

/** The last success outlives the log's limit, since "Last sync" is its time. */
export const writeRun = (server: SyncServer, run: SyncRun): Promise<void> =>
  commit(upsert('syncServers', serverAfter(server, run)), putRun(run), [
    `DELETE FROM syncRuns WHERE id IN (
       SELECT id FROM syncRuns WHERE serverId = ? ORDER BY rowid DESC LIMIT -1 OFFSET ?)
     AND rowid IS NOT (SELECT max(rowid) FROM syncRuns WHERE serverId = ? AND message = ?)`,
    server.id,
    SYNC_LIMITS.loggedRuns,
    server.id,
    messageOf({ problem: null, failures: [] }),
  ])

/** Turns a download into a failure, for a file that was checked after its run. */
export const logLateFailure = async (
  serverId: string,
  failure: SyncFailure,
): Promise<void> => {
  const run = (await readRuns()).find((one) => one.serverId === serverId)
  if (!run) return
  await commit(putRun(withLateFailure(run, failure)), [
    `UPDATE syncServers SET status = 'error', lastError = coalesce(lastError, ?) WHERE id = ?`,
    failure.problem,
    serverId,
  ])
}

export const readItems = (serverId: string): Promise<RemoteItem[]> =>
  select('SELECT * FROM remoteItems WHERE serverId = ?', serverId)

export const putItems = (items: RemoteItem[]): Statement => [
  `INSERT OR REPLACE INTO remoteItems (id, serverId, href, etag, lastModified, sizeBytes, localDocId)
   SELECT value ->> 'id', value ->> 'serverId', value ->> 'href', value ->> 'etag',
     value ->> 'lastModified', value ->> 'sizeBytes', value ->> 'localDocId'
   FROM json_each(?)`,
  JSON.stringify(items),
]

export const deleteItems = (items: RemoteItem[]): Promise<void> =>
  commit(
    ...items.map(({ id }): Statement => [
      'DELETE FROM remoteItems WHERE id = ?',
      id,
    ]),
  )

export const hasItem = async (id: string | null): Promise<boolean> =>
  (await select('SELECT 1 FROM remoteItems WHERE id = ?', id)).length > 0
