import type { SyncServer } from '@/@types/sync'
import { useSyncStore } from '@/controllers/stores/sync.store'
import { useLoaded } from '@/hooks/ui/use-loaded'
import { loadServers } from '@/services/sync/sync.service'

interface SyncServers {
  /** Null until they have been read. */
  servers: SyncServer[] | null
  failed: boolean
  onRetry: () => void
}

export const useSyncServers = (): SyncServers => {
  const { value, reload } = useLoaded(loadServers)
  const servers = useSyncStore((state) => state.servers)
  return { servers, failed: value === null, onRetry: reload }
}
