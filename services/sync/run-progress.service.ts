import type { RemoteFile, SyncProgress } from '@/@types/sync'

/** Small files arrive faster than their names can be read, or drawn. */
const STEP_MS = 100

interface RunProgress {
  /** The bytes so far of the file at this place in the list. */
  report: (index: number, bytes: number) => void
  end: () => void
}

/** Shows a file's bytes as a whole percentage. The latest is never more than a step late. */
export const createRunProgress = (
  wanted: RemoteFile[],
  show: (progress: SyncProgress) => void,
): RunProgress => {
  let latest: SyncProgress | undefined
  let shown: SyncProgress | undefined
  let timer: ReturnType<typeof setTimeout> | undefined

  const showLatest = (): void => {
    timer = undefined
    if (!latest || latest === shown) return
    show((shown = latest))
    timer = setTimeout(showLatest, STEP_MS)
  }

  return {
    report: (index, bytes) => {
      const { name, sizeBytes } = wanted[index]
      const number = index + 1
      const percent = sizeBytes
        ? Math.floor(100 * Math.min(1, bytes / sizeBytes))
        : 0
      if (latest?.number === number && latest.percent === percent) return
      latest = { name, number, total: wanted.length, percent }
      if (timer === undefined) showLatest()
    },
    end: () => clearTimeout(timer),
  }
}
