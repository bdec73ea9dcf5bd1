import type { CallProblem, GetPriority } from '@/@types/engine'
import type { DocumentRecord } from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import {
  amendDocument,
  findDocument,
} from '@/controllers/stores/documents.store'
import {
  isKnownForTrueCounts,
  noteTrueCounts,
} from '@/services/cache/true-counts.service'
import { engine } from '@/services/engine/engine.service'

const noteOnRecord = (
  { id, fileUri }: DocumentRecord,
  outcome: Outcome<number, CallProblem>,
): void => {
  const stored = findDocument(id)
  if (stored?.fileUri !== fileUri) return
  if (outcome.ok && stored.pageCount !== outcome.value)
    amendDocument(id, { pageCount: outcome.value })
  if (!outcome.ok && outcome.problem === 'needsPassword' && !stored.isProtected)
    amendDocument(id, { isProtected: true })
}

/** Has the engine open a document, which also tries the password. */
export const countPages = async (
  record: DocumentRecord,
  password: string | undefined,
  getPriority: GetPriority,
): Promise<Outcome<number, CallProblem>> => {
  const file = { path: record.fileUri, password }
  const outcome = await engine.call(file, 'pageCount', null, getPriority)
  try {
    noteOnRecord(record, outcome)
  } catch {
    // A full store must not keep a document from opening.
  }
  return outcome
}

/**
 * Has a file's page tree checked, unless it has passed before. That corrects a
 * count that an older release took from the file, and lets jumps follow the counts.
 */
export const checkPageCount = async (
  record: DocumentRecord,
  getPriority: GetPriority,
): Promise<void> => {
  const path = record.fileUri
  if (record.isProtected || isKnownForTrueCounts(path)) return
  if (!(await countPages(record, undefined, getPriority)).ok) return
  const checked = await engine.call(
    { path },
    'hasTrueCounts',
    null,
    getPriority,
  )
  if (checked.ok && checked.value) await noteTrueCounts(path)
}
