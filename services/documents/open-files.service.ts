import type { EngineFile } from '@/@types/engine'
import type { StoredPath } from '@/@types/files'
import {
  type PageMeasurer,
  startPageMeasurer,
} from '@/services/documents/page-measurer.service'

const openFiles = new Map<
  StoredPath,
  { measurer: PageMeasurer; holders: number }
>()

export interface PageMeasurerLease {
  measurer: PageMeasurer
  /** Call once. Tells whether this was the file's last holder. */
  letGo: () => boolean
}

export const findPageMeasurer = (path: StoredPath): PageMeasurer | undefined =>
  openFiles.get(path)?.measurer

/** All who hold one file, such as two panes, share one survey, until its count is corrected. */
export const acquirePageMeasurer = (
  file: EngineFile,
  pageCount: number,
): PageMeasurerLease => {
  const entry = openFiles.get(file.path) ?? {
    measurer: startPageMeasurer(file, pageCount),
    holders: 0,
  }
  if (entry.measurer.pageCount !== pageCount) {
    entry.measurer.stop()
    entry.measurer = startPageMeasurer(file, pageCount)
  }
  openFiles.set(file.path, entry)
  entry.holders++
  return {
    measurer: entry.measurer,
    letGo: () => {
      if (--entry.holders > 0) return false
      entry.measurer.stop()
      openFiles.delete(file.path)
      return true
    },
  }
}
