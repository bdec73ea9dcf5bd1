import type { CallProblem } from '@/@types/engine'
import type { DocumentRecord } from '@/@types/library'
import type {
  OpenDocument,
  OpenOptions,
  OpenProblem,
} from '@/@types/open-document'
import type { Outcome, Refusal } from '@/@types/outcome'
import { PRIORITY } from '@/constants/engine'
import {
  acquirePageMeasurer,
  type PageMeasurerLease,
} from '@/services/documents/open-files.service'
import { countPages } from '@/services/documents/page-count.service'
import { findTextArea } from '@/services/documents/text-area.service'
import { engine } from '@/services/engine/engine.service'
import { usualDrawTime } from '@/services/page/draw-time.service'
import { keepLastView } from '@/services/page/last-view.service'
import { createPagePrefetcher } from '@/services/page/page-prefetch.service'
import { forgetRecentThumbnails } from '@/services/page/thumbnail.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'

const atOnce = (): number => PRIORITY.opening

const explain = (problem: CallProblem): Refusal<OpenProblem> =>
  refuse(problem === 'dropped' ? 'engineFailed' : problem)

const toDocument = (
  record: DocumentRecord,
  { measurer, release }: PageMeasurerLease,
): OpenDocument => {
  const { file } = measurer
  const { prefetch, cancel } = createPagePrefetcher(measurer)
  let isHeld = true
  const document: OpenDocument = {
    ...measurer,
    record,
    password: file.password,
    prefetch,
    drawTime: () => usualDrawTime(file),
    findTextArea: (page) => findTextArea(measurer, page),
    release: () => {
      if (!isHeld) return
      isHeld = false
      cancel()
      void keepLastView(document)
      if (!release()) return
      forgetRecentThumbnails(file.path)
      if (file.password !== undefined) void engine.close(file.path)
    },
  }
  return document
}

/** Needs neither the engine nor the disk. Null where `openDocument` has to do it. */
export const openKnownDocument = (
  record: DocumentRecord,
  page: number,
): OpenDocument | null => {
  if (record.isProtected || record.pageCount === null) return null
  const hold = acquirePageMeasurer({ path: record.fileUri }, record.pageCount)
  if (hold.measurer.measureOf(Math.min(page, record.pageCount - 1)))
    return toDocument(record, hold)
  hold.release()
  return null
}

/** Waits for the engine only where the sizes around the page are not stored. */
export const openDocument = async (
  record: DocumentRecord,
  { page, password }: OpenOptions,
): Promise<Outcome<OpenDocument, OpenProblem>> => {
  const counted =
    record.isProtected || record.pageCount === null
      ? await countPages(record, password, atOnce)
      : succeed(record.pageCount)
  if (!counted.ok) return explain(counted.problem)

  const hold = acquirePageMeasurer(
    { path: record.fileUri, password },
    counted.value,
  )
  const document = toDocument(record, hold)
  const located = await document.locate(
    Math.min(page, counted.value - 1),
    atOnce,
  )
  if (located.ok) return succeed(document)
  document.release()
  return explain(located.problem)
}
