import type { FileSource, Transfer } from '@/@types/files'
import type {
  DocumentDetails,
  DocumentFile,
  DocumentRecord,
  ImportProblem,
} from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import { addDocumentRecord } from '@/controllers/stores/documents.store'
import { inspectFile } from '@/services/documents/inspect-file.service'
import { fileStore } from '@/services/files/file-store.service'
import {
  discardOrphanFile,
  noteRemoval,
} from '@/services/library/orphan-files.service'
import { receiveFile } from '@/services/library/receive-file.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { documentIdOf } from '@/utils/library/library-path.helpers'

/**
 * Has the engine open a received file. A failure of the engine says nothing
 * about the file, which passes with its pages unknown.
 */
export const checkFile = async (
  file: DocumentFile,
): Promise<Outcome<DocumentFile, 'damaged' | 'tooLarge'>> => {
  const facts = await inspectFile(file.fileUri)
  if (facts.ok) return succeed({ ...file, ...facts.value })
  if (facts.problem === 'engineFailed') return succeed(file)
  return refuse(facts.problem)
}

/** Throws where there is no room for the record, and leaves the file alone. */
export const addDocumentOf = async (
  file: DocumentFile,
  details: DocumentDetails,
): Promise<DocumentRecord> => {
  const now = Date.now()
  const record: DocumentRecord = {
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
  await addDocumentRecord(record, noteRemoval(file.fileUri))
  fileStore.askToKeep()
  return record
}

/** Makes a received file a new document, or discards it if there is no room for its record. */
export const recordDocument = async (
  file: DocumentFile,
  details: DocumentDetails,
): Promise<Outcome<DocumentRecord, 'diskFull'>> => {
  try {
    return succeed(await addDocumentOf(file, details))
  } catch {
    await discardOrphanFile(file.fileUri)
    return refuse('diskFull')
  }
}

/** The document that already has a received file's bytes, if any. Never rejects. */
export type FindSame = (
  file: DocumentFile,
) => Promise<DocumentRecord | undefined>

/** The one way into the Library: receive the file, check it, then record it. */
export const addDocument = async (
  source: FileSource,
  details: DocumentDetails,
  transfer: Transfer,
  findSame?: FindSame,
): Promise<Outcome<DocumentRecord, ImportProblem>> => {
  const received = await receiveFile(source, transfer)
  if (!received.ok) return received
  const same = await findSame?.(received.value)
  if (same) {
    await discardOrphanFile(received.value.fileUri)
    return succeed(same)
  }
  const checked = await checkFile(received.value)
  if (checked.ok && !transfer.signal.aborted)
    return recordDocument(checked.value, details)
  await discardOrphanFile(received.value.fileUri)
  return checked.ok ? refuse('cancelled') : checked
}
