import type { EngineFile } from '@/@types/engine'
import type { StoredPath } from '@/@types/files'
import {
  type PageMeasurer,
  startPageMeasurer,
} from '@/services/documents/page-measurer.service'
import { createRefCounter } from '@/utils/common/ref-counter.helpers'

const openFiles = createRefCounter<{ measurer: PageMeasurer }>()

export interface PageMeasurerLease {
  measurer: PageMeasurer
  /** Call once. Tells whether this was the file's last holder. */
  release: () => boolean
}

export const findPageMeasurer = (path: StoredPath): PageMeasurer | undefined =>
  openFiles.get(path)?.measurer

/** All who hold one file, such as two panes, share one page measurer, until its count is corrected. */
export const acquirePageMeasurer = (
  file: EngineFile,
  pageCount: number,
): PageMeasurerLease => {
  const { value: entry, release } = openFiles.acquire(file.path, () => ({
    measurer: startPageMeasurer(file, pageCount),
  }))
  if (entry.measurer.pageCount !== pageCount) {
    entry.measurer.stop()
    entry.measurer = startPageMeasurer(file, pageCount)
  }
  return {
    measurer: entry.measurer,
    release: () => {
      const wasLast = release()
      if (wasLast) entry.measurer.stop()
      return wasLast
    },
  }
}
