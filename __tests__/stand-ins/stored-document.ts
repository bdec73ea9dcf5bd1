import { randomUUID } from 'node:crypto'
import { mkdirSync, statSync, symlinkSync } from 'node:fs'
import { dirname, resolve } from 'node:path'
import { fileURLToPath } from 'node:url'

import { saveDocument } from '@/controllers/stores/documents.store'
import { phoneFile } from '@/services/files/phone-file.service'

/** Puts a PDF into the phone's library without copying it, and returns its record. */
export const storeDocument = (pdfPath, fields = {}) => {
  const id = randomUUID()
  const record = {
    id,
    folderId: null,
    title: 'Manual',
    fileUri: `library/${id}.pdf`,
    pageCount: null,
    sizeBytes: statSync(pdfPath).size,
    source: 'import',
    isProtected: false,
    remoteItemId: null,
    isAnnotatedCopy: false,
    originalDocId: null,
    createdAt: 0,
    modifiedAt: 0,
    ...fields,
  }
  const target = fileURLToPath(phoneFile(record.fileUri).uri)
  mkdirSync(dirname(target), { recursive: true })
  symlinkSync(resolve(pdfPath), target)
  saveDocument(record)
  return record
}
