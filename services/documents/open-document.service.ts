import type { CallProblem } from '@/@types/engine'
import type { DocumentRecord } from '@/@types/library'
import type {
  OpenDocument,
  OpenOptions,
  OpenProblem,
} from '@/@types/open-document'
import type { Outcome, Refusal } from '@/@types/outcome'
import { PRIORITY } from '@/constants/engine'
import { keepLastView } from '@/services/documents/last-view.service'
import { createLookAhead } from '@/services/documents/look-ahead.service'
import {
  holdSurvey,
  type SurveyHold,
} from '@/services/documents/open-files.service'
import { countPages } from '@/services/documents/page-count.service'
import { forgetRecentThumbnails } from '@/services/documents/thumbnail.service'
import { engine } from '@/services/engine/engine.service'
import { refuse, succeed } from '@/utils/outcome.helpers'

const atOnce = (): number => PRIORITY.opening

const explain = (problem: CallProblem): Refusal<OpenProblem> =>
  refuse(problem === 'dropped' ? 'engineFailed' : problem)

const toDocument = (
  record: DocumentRecord,
  { survey, letGo }: SurveyHold,
): OpenDocument => {
  const { file } = survey
  const { prepare, cancel } = createLookAhead(survey)
  let isHeld = true
  const document: OpenDocument = {
    ...survey,
    record,
    password: file.password,
    prepare,
    release: () => {
      if (!isHeld) return
      isHeld = false
      cancel()
      void keepLastView(document)
      if (!letGo()) return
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
  const hold = holdSurvey({ path: record.fileUri }, record.pageCount)
  if (hold.survey.measureOf(Math.min(page, record.pageCount - 1)))
    return toDocument(record, hold)
  hold.letGo()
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

  const hold = holdSurvey({ path: record.fileUri, password }, counted.value)
  const document = toDocument(record, hold)
  const located = await document.locate(
    Math.min(page, counted.value - 1),
    atOnce,
  )
  if (located.ok) return succeed(document)
  document.release()
  return explain(located.problem)
}
