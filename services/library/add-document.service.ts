import { randomUUID } from 'expo-crypto'

import type { FileSource, Transfer } from '@/@types/files'
import type {
  ArrivalProblem,
  DocumentDetails,
  DocumentFile,
  DocumentRecord,
} from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import { saveDocument } from '@/controllers/stores/documents.store'
import { inspectFile } from '@/services/documents/inspect-file.service'
import { fileStore } from '@/services/files/file-store.service'
import {
  discardLooseFile,
  markKept,
} from '@/services/library/loose-files.service'
import { receiveFile } from '@/services/library/receive-file.service'
import { refuse, succeed } from '@/utils/outcome.helpers'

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

/** Makes a received file a new document, or discards it if the index is full. */
export const recordDocument = async (
  file: DocumentFile,
  details: DocumentDetails,
): Promise<Outcome<DocumentRecord, 'diskFull'>> => {
  const now = Date.now()
  const record: DocumentRecord = {
    id: randomUUID(),
    folderId: null,
    remoteItemId: null,
    isAnnotatedCopy: false,
    originalDocId: null,
    createdAt: now,
    modifiedAt: now,
    ...details,
    ...file,
  }
  try {
    saveDocument(record)
  } catch {
    await discardLooseFile(file.fileUri)
    return refuse('diskFull')
  }
  markKept(file.fileUri)
  fileStore.askToKeep()
  return succeed(record)
}

/** The one way into the Library: receive the file, check it, then record it. */
export const addDocument = async (
  source: FileSource,
  details: DocumentDetails,
  transfer: Transfer,
): Promise<Outcome<DocumentRecord, ArrivalProblem>> => {
  const received = await receiveFile(source, transfer)
  if (!received.ok) return received
  const checked = await checkFile(received.value)
  if (checked.ok && !transfer.signal.aborted)
    return recordDocument(checked.value, details)
  await discardLooseFile(received.value.fileUri)
  return checked.ok ? refuse('cancelled') : checked
}
