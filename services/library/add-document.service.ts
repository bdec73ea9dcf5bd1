import type { FileSource, Transfer } from '@/@types/files'
import type {
  DocumentDetails,
  DocumentFile,
  DocumentRecord,
  ImportProblem,
} from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import { addDocumentRecords } from '@/controllers/stores/documents.store'
import { inspectFile } from '@/services/documents/inspect-file.service'
import { fileStore } from '@/services/files/file-store.service'
import {
  discardOrphanFile,
  noteRemoval,
} from '@/services/library/orphan-files.service'
import { receiveFile } from '@/services/library/receive-file.service'
import type { Statement } from '@/services/storage/database.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { documentIdOf } from '@/utils/library/library-path.helpers'

/**
 * Has the engine open a received file. A failure of the engine says nothing
 * about the file, which passes with its pages unknown.
 */
export const checkFile = async (
  file: DocumentFile,
  isOneOfMany = false,
): Promise<Outcome<DocumentFile, 'damaged' | 'tooLarge'>> => {
  const facts = await inspectFile(file.fileUri, isOneOfMany)
  if (facts.ok) return succeed({ ...file, ...facts.value })
  if (facts.problem === 'engineFailed') return succeed(file)
  return refuse(facts.problem)
}

export const documentOf = (
  file: DocumentFile,
  details: DocumentDetails,
): DocumentRecord => {
  const now = Date.now()
  return {
    id: documentIdOf(file.fileUri),
    folderId: null,
    remoteItemId: null,
    isAnnotatedCopy: false,
    originalDocId: null,
    createdAt: now,
    modifiedAt: now,
    ...details,
    ...file,
  }
}

/** All or none. Throws where there is no room for the records, and leaves the files alone. */
export const saveNewDocuments = async (
  records: DocumentRecord[],
  ...alongside: Statement[]
): Promise<void> => {
  const paths = records.map(({ fileUri }) => fileUri)
  await addDocumentRecords(records, noteRemoval(paths), ...alongside)
  fileStore.askToKeep()
}

/** Makes a received file a new document, or discards it if there is no room for its record. */
export const recordDocument = async (
  file: DocumentFile,
  details: DocumentDetails,
): Promise<Outcome<DocumentRecord, 'diskFull'>> => {
  try {
    const record = documentOf(file, details)
    await saveNewDocuments([record])
    return succeed(record)
  } catch {
    await discardOrphanFile(file.fileUri)
    return refuse('diskFull')
  }
}

/** The document that already has a received file's bytes, if any. Never rejects. */
export type FindSame = (
  file: DocumentFile,
) => Promise<DocumentRecord | undefined>

/** Receives a file, checks it, then records it. `queueImport` does the same for many. */
export const addDocument = async (
  source: FileSource,
  details: DocumentDetails,
  transfer: Transfer,
): Promise<Outcome<DocumentRecord, ImportProblem>> => {
  const received = await receiveFile(source, transfer, { name: details.title })
  if (!received.ok) return received
  const checked = await checkFile(received.value)
  if (checked.ok && !transfer.signal.aborted)
    return recordDocument(checked.value, details)
  await discardOrphanFile(received.value.fileUri)
  return checked.ok ? refuse('cancelled') : checked
}
