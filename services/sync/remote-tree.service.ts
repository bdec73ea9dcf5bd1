import type { Outcome } from '@/@types/outcome'
import type {
  RemoteEntry,
  RemoteFile,
  SyncFailure,
  SyncProblem,
  WebDavClient,
} from '@/@types/sync'
import { SYNC_LIMITS } from '@/constants/sync'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { hasPdfEnding } from '@/utils/files/pdf-file.helpers'
import { endsRun, mayAffectAll } from '@/utils/sync/sync-rules.helpers'

export interface RemoteTree {
  files: RemoteFile[]
  /** Subfolders that could not be listed, so nothing is known of their files. */
  unlisted: (SyncFailure & { href: string })[]
}

type Folder = Pick<RemoteFile, 'url' | 'href' | 'folders'>

/** macOS keeps a file's metadata beside it, under the same name after `._`. */
const isPdf = ({ name, isFolder }: RemoteEntry): boolean =>
  !isFolder && hasPdfEnding(name) && !name.startsWith('._')

const likenessOf = (entries: RemoteEntry[]): string =>
  entries
    .map(({ segment, sizeBytes }) => `${segment}/${sizeBytes}`)
    .sort()
    .join()

/** What ends the run after an item has failed, or null if the other items may still arrive. */
export const endingAfter = async (
  problem: SyncProblem,
  client: WebDavClient,
  root: URL,
): Promise<SyncProblem | null> => {
  if (endsRun(problem)) return problem
  if (!mayAffectAll(problem)) return null
  const listed = await client.list(root.href)
  return listed.ok ? null : listed.problem
}

/** Lists every PDF below a folder, one folder at a time. */
export const listTree = async (
  client: WebDavClient,
  root: URL,
): Promise<Outcome<RemoteTree, SyncProblem>> => {
  const files: RemoteFile[] = []
  const unlisted: RemoteTree['unlisted'] = []
  let folderCount = 0

  /** `above` has the likeness of each folder on the way here. Returns what ends the walk. */
  const walk = async (
    { url, href, folders }: Folder,
    above: string[],
  ): Promise<SyncProblem | null> => {
    if (folders.length > SYNC_LIMITS.depth) return 'tooDeep'
    if (++folderCount > SYNC_LIMITS.folders) return 'tooMany'
    const listed = await client.list(url)
    if (!listed.ok) {
      const { problem } = listed
      if (folders.length === 0) return problem
      unlisted.push({ href, path: `${folders.join('/')}/`, problem })
      return endingAfter(problem, client, root)
    }

    const before = { files: files.length, unlisted: unlisted.length }
    for (const entry of listed.value.filter(isPdf))
      files.push({ ...entry, href: href + entry.segment, folders })
    if (files.length > SYNC_LIMITS.files) return 'tooMany'

    const trail = [...above, likenessOf(listed.value)]
    for (const entry of listed.value.filter(({ isFolder }) => isFolder)) {
      const problem = await walk(
        {
          url: `${entry.url}/`,
          href: `${href}${entry.segment}/`,
          folders: [...folders, entry.name],
        },
        trail,
      )
      if (problem === null) continue
      // On a way down that never ends, the first folder to repeat one above is a link back to it.
      const isFirstRepeat =
        new Set(above).size === above.length &&
        new Set(trail).size === above.length
      if (problem !== 'tooDeep' || !isFirstRepeat) return problem
      files.length = before.files
      unlisted.length = before.unlisted
      unlisted.push({ href, path: `${folders.join('/')}/`, problem })
      break
    }
    return null
  }

  const problem = await walk(
    { url: root.href, href: root.pathname, folders: [] },
    [],
  )
  return problem ? refuse(problem) : succeed({ files, unlisted })
}
