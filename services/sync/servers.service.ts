import { randomUUID } from 'expo-crypto'

import type { Outcome } from '@/@types/outcome'
import type { ServerDraft, SyncProblem, SyncServer } from '@/@types/sync'
import { saveIndex } from '@/services/storage/index-backup.service'
import { passwordStore } from '@/services/sync/password-store.service'
import { loadServers, stopSync } from '@/services/sync/sync.service'
import {
  deleteServer,
  readServers,
  writeServer,
} from '@/services/sync/sync-records.service'
import {
  moveToTarget,
  releaseDocuments,
} from '@/services/sync/synced-documents.service'
import { createWebDavClient } from '@/services/sync/webdav-client.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import {
  folderUrlOf,
  keepsPassword,
  tidyDraft,
} from '@/utils/sync/webdav-address.helpers'

const completeDraft = async (
  draft: ServerDraft,
  saved?: SyncServer,
): Promise<ServerDraft> => {
  const tidy = tidyDraft(draft)
  if (tidy.password || !saved || !keepsPassword(tidy, saved)) return tidy
  return {
    ...tidy,
    password: (await passwordStore.read(saved.passwordRef)) ?? '',
  }
}

/** Lists the remote folder once, and saves nothing. */
export const testConnection = async (
  draft: ServerDraft,
  saved?: SyncServer,
): Promise<Outcome<null, SyncProblem>> => {
  const account = await completeDraft(draft, saved).catch(() => null)
  if (!account) return refuse('copyFailed')
  const listed = await createWebDavClient(account).list(
    folderUrlOf(account).href,
  )
  return listed.ok ? succeed(null) : listed
}

/** Adds a server, or changes `saved`, which stops its run and resumes a paused schedule. */
export const saveServer = async (
  draft: ServerDraft,
  saved?: SyncServer,
): Promise<Outcome<SyncServer, 'notSaved'>> => {
  try {
    const { password, ...settings } = await completeDraft(draft, saved)
    const id = saved?.id ?? randomUUID()
    // Under a fresh key, so that no crash leaves one host's password with another's address.
    const passwordRef = `webdav.${randomUUID()}`
    await passwordStore.write(passwordRef, password)
    await stopSync(id)
    const before = (await readServers()).find((server) => server.id === id)
    // A mended or redirected server is due at once, not after a whole interval.
    const isCurrent =
      before?.status === 'ok' &&
      folderUrlOf(before).href === folderUrlOf(settings).href
    const server: SyncServer = {
      ...settings,
      id,
      passwordRef,
      isPaused: false,
      status: isCurrent ? 'ok' : 'idle',
      lastError: null,
      lastRunAt: isCurrent ? before.lastRunAt : null,
    }
    if (before && before.localFolderId !== server.localFolderId)
      moveToTarget(before, server.localFolderId)
    await saveIndex()
    await writeServer(server)
    if (before) await passwordStore.remove(before.passwordRef)
    await loadServers()
    return succeed(server)
  } catch {
    return refuse('notSaved')
  }
}

/** Its documents stay in the Library. */
export const removeServer = async (
  server: SyncServer,
): Promise<Outcome<null, 'notSaved'>> => {
  const { id, passwordRef } = server
  try {
    await stopSync(id)
    releaseDocuments(server)
    await saveIndex()
    await passwordStore.remove(passwordRef)
    await deleteServer(id)
    await loadServers()
    return succeed(null)
  } catch {
    return refuse('notSaved')
  }
}
