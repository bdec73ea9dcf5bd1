import type { DocumentPickerAsset } from 'expo-document-picker'
import BlobUtil from 'react-native-blob-util'

import type { DocumentFile, DocumentRecord } from '@/@types/library'
import { allDocuments } from '@/controllers/stores/documents.store'
import { describeFile } from '@/modules/incoming-file'
import { phoneFile } from '@/services/files/phone-file.service'
import { importFile } from '@/services/library/import-files.service'
import { linkedFileName } from '@/utils/links/linked-file.helpers'

/** It runs on a native thread, and takes a plain path. Null for an unreadable file. */
const digestOf = ({ fileUri }: DocumentFile): Promise<string | null> => {
  const path = decodeURIComponent(phoneFile(fileUri).uri.replace('file://', ''))
  return BlobUtil.fs.hash(path, 'sha256').catch(() => null)
}

/** The oldest document with these bytes. Only files of the same size are read. */
const findSame = async (
  file: DocumentFile,
): Promise<DocumentRecord | undefined> => {
  const candidates = allDocuments()
    .filter(({ sizeBytes }) => sizeBytes === file.sizeBytes)
    .sort((one, other) => one.createdAt - other.createdAt)
  const digest = candidates.length > 0 && (await digestOf(file))
  if (!digest) return undefined
  for (const candidate of candidates)
    if ((await digestOf(candidate)) === digest) return candidate
  return undefined
}

const assetAt = async (uri: string): Promise<DocumentPickerAsset> => {
  const described = await describeFile(uri)
  const size = Number(described?.size)
  return {
    uri,
    name: described?.name || linkedFileName(uri.replace(/[?#].*/, '')),
    size: size > 0 ? size : undefined,
    lastModified: Date.now(),
  }
}

const underWay = new Set<string>()

const importOne = async (uri: string): Promise<DocumentRecord | undefined> => {
  // An address that arrives during the launch can be reported twice.
  if (underWay.has(uri)) return undefined
  underWay.add(uri)
  try {
    return await importFile(await assetAt(uri), null, findSame)
  } finally {
    underWay.delete(uri)
  }
}

/**
 * Imports files as the picker's are, but for those that the Library already has.
 * Resolves to the first document among them.
 */
export const importIncoming = async (
  addresses: string[],
): Promise<DocumentRecord | undefined> =>
  (await Promise.all(addresses.map(importOne))).find(Boolean)
