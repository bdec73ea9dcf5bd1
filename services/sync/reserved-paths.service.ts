import type { StoredPath } from '@/@types/files'
import { noteRemoval } from '@/services/library/orphan-files.service'
import { reservePath } from '@/services/library/unfinished-imports.service'
import { commit } from '@/services/storage/database.service'

/** After a kill, the next start sweeps the unused ones in turn. */
const AT_ONCE = 64

export interface ReservedPaths {
  take: () => Promise<StoredPath>
  /** Never fails: a note that stays is swept at the next start. */
  releaseRest: () => Promise<void>
}

/** Fresh paths for up to `count` files, with one transaction for many. */
export const reservePaths = (count: number): ReservedPaths => {
  const free: StoredPath[] = []
  let reserving: Promise<void> | undefined

  const reserveMore = async (): Promise<void> => {
    const length = Math.min(AT_ONCE, Math.max(1, count))
    const paths = Array.from({ length }, () => reservePath())
    free.push(...(await Promise.all(paths)))
    count -= length
  }

  const take = async (): Promise<StoredPath> => {
    const path = free.pop()
    if (path) return path
    await (reserving ??= reserveMore().finally(() => (reserving = undefined)))
    return take()
  }

  return {
    take,
    releaseRest: async () => {
      if (free.length > 0)
        await commit(noteRemoval(free.splice(0))).catch(() => {})
    },
  }
}
