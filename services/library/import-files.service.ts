import {
  type DocumentPickerAsset,
  getDocumentAsync,
} from 'expo-document-picker'

import type { DocumentRecord } from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import { LARGEST_FILE_BYTES } from '@/constants/pdf-limits'
import { startImportJob } from '@/controllers/stores/imports.store'
import { pickedFiles } from '@/services/files/picked-files.service'
import {
  checkFile,
  type FindSame,
} from '@/services/library/add-document.service'
import {
  type QueuedImport,
  queueImport,
} from '@/services/library/import-queue.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { titleFromFileName } from '@/utils/files/pdf-file.helpers'

/** More files than a screen shows. */
const MANY = 20

const importPicked = async (
  asset: DocumentPickerAsset,
  folderId: string | null,
  handling: Pick<QueuedImport, 'check' | 'findSame'>,
): Promise<DocumentRecord | undefined> => {
  const { name, size: totalBytes = null } = asset
  try {
    if ((totalBytes ?? 0) > LARGEST_FILE_BYTES)
      return void startImportJob(name, totalBytes).settle(refuse('tooLarge'))
    return await queueImport({
      name,
      totalBytes,
      source: pickedFiles.sourceOf(asset),
      details: { title: titleFromFileName(name), source: 'import', folderId },
      ...handling,
    })
  } finally {
    pickedFiles.release(asset)
  }
}

/** Resolves to the document, unless the import was refused or cancelled. */
export const importFile = (
  asset: DocumentPickerAsset,
  folderId: string | null,
  findSame?: FindSame,
): Promise<DocumentRecord | undefined> =>
  importPicked(asset, folderId, { check: checkFile, findSame })

/**
 * Shows the system's picker, and returns how many files were chosen. They go on
 * arriving whatever screen is open.
 */
export const importFiles = async (
  folderId: string | null,
): Promise<Outcome<number, 'pickerFailed'>> => {
  const picked = await getDocumentAsync({
    type: 'application/pdf',
    multiple: true,
    // The picker would make that copy on the UI thread, with no progress.
    copyToCacheDirectory: false,
    base64: false,
  }).catch(() => null)
  if (!picked) return refuse('pickerFailed')
  const assets = picked.assets ?? []
  const check: QueuedImport['check'] = (file) =>
    checkFile(file, assets.length > MANY)
  for (const asset of assets) void importPicked(asset, folderId, { check })
  return succeed(assets.length)
}
