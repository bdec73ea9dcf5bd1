import type { RemoteItem, SyncRun, SyncServer } from '@/@types/sync'
import { SYNC_LIMITS } from '@/constants/sync'
import {
  commit,
  select,
  type Statement,
  upsert,
} from '@/services/storage/database.service'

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

export const writeRun = (
  server: SyncServer,
  { problem, failures, ...row }: SyncRun,
): Promise<void> => {
  const message = JSON.stringify({
    problem,
    failures: failures.slice(0, SYNC_LIMITS.loggedFailures),
  })
  return commit(
    upsert('syncServers', server),
    upsert('syncRuns', { ...row, message }),
    [
      `DELETE FROM syncRuns WHERE id IN (
       SELECT id FROM syncRuns WHERE serverId = ? ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
      server.id,
      SYNC_LIMITS.loggedRuns,
    ],
  )
}

export const readItems = (serverId: string): Promise<RemoteItem[]> =>
  select('SELECT * FROM remoteItems WHERE serverId = ?', serverId)

export const writeItem = (item: RemoteItem): Promise<void> =>
  commit(upsert('remoteItems', item))

export const deleteItems = (items: RemoteItem[]): Promise<void> =>
  commit(
    ...items.map(({ id }): Statement => [
      'DELETE FROM remoteItems WHERE id = ?',
      id,
    ]),
  )

export const hasItem = async (id: string | null): Promise<boolean> =>
  (await select('SELECT 1 FROM remoteItems WHERE id = ?', id)).length > 0
