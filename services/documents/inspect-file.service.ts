import type { StoredPath } from '@/@types/files'
import type { Outcome } from '@/@types/outcome'
import { PRIORITY } from '@/constants/engine'
import { documentCache } from '@/services/cache/document-cache.service'
import { forgetLastPlace } from '@/services/cache/last-place.service'
import {
  acquirePageMeasurer,
  findPageMeasurer,
} from '@/services/documents/open-files.service'
import { engine } from '@/services/engine/engine.service'
import { forgetRecentThumbnails } from '@/services/page/thumbnail.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { titleFromFileName } from '@/utils/files/pdf-file.helpers'

export interface FileFacts {
  pageCount: number | null
  isProtected: boolean
}

/** With these, even the first opening has pages in its first render. */
const storeFirstSizes = async (
  path: StoredPath,
  pageCount: number,
): Promise<void> => {
  const { measurer, release } = acquirePageMeasurer({ path }, pageCount)
  await measurer.locate(0, () => PRIORITY.opening)
  measurer.setCurrentPage(0)
  release()
}

/** One of many is unlikely to be opened next, so nothing is prepared for that. */
export const inspectFile = async (
  path: StoredPath,
  isOneOfMany = false,
): Promise<Outcome<FileFacts, 'damaged' | 'tooLarge' | 'engineFailed'>> => {
  const counted = await engine.call(
    { path },
    'pageCount',
    null,
    () => PRIORITY.opening,
  )
  if (counted.ok) {
    if (!isOneOfMany) await storeFirstSizes(path, counted.value)
    return succeed({ pageCount: counted.value, isProtected: false })
  }
  if (counted.problem === 'needsPassword')
    return succeed({ pageCount: null, isProtected: true })
  if (counted.problem === 'damaged' || counted.problem === 'tooLarge')
    return refuse(counted.problem)
  return refuse('engineFailed')
}

/** The title in a file's metadata. Empty where it has none, or cannot be read. */
export const readOwnTitle = async (path: StoredPath): Promise<string> => {
  const read = await engine.call(
    { path },
    'title',
    null,
    () => PRIORITY.opening,
  )
  return read.ok ? titleFromFileName(read.value) : ''
}

/** Closes a file in the engine, so that it can be deleted, and drops all that was made from it. */
export const forgetFile = async (path: StoredPath): Promise<void> => {
  findPageMeasurer(path)?.stop()
  await engine.close(path)
  forgetRecentThumbnails(path)
  forgetLastPlace(path)
  await documentCache.drop(path)
}
