import {
  type DocumentPickerAsset,
  getDocumentAsync,
} from 'expo-document-picker'

import type { DocumentRecord } from '@/@types/library'
import type { Outcome } from '@/@types/outcome'
import { LARGEST_FILE_BYTES } from '@/constants/pdf-limits'
import { pickedFiles } from '@/services/files/picked-files.service'
import {
  addDocument,
  type FindSame,
} from '@/services/library/add-document.service'
import { queueImport } from '@/services/library/import-queue.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { titleFromFileName } from '@/utils/files/pdf-file.helpers'

/** Resolves to the document, unless the import was refused or cancelled. */
export const importFile = async (
  asset: DocumentPickerAsset,
  folderId: string | null,
  findSame?: FindSame,
): Promise<DocumentRecord | undefined> => {
  let record: DocumentRecord | undefined
  await queueImport(asset.name, asset.size ?? null, async (transfer) => {
    const title = titleFromFileName(asset.name)
    const source = pickedFiles.sourceOf(asset)
    const outcome =
      (asset.size ?? 0) > LARGEST_FILE_BYTES
        ? refuse('tooLarge')
        : await addDocument(
            source,
            { title, source: 'import', folderId },
            transfer,
            findSame,
          )
    pickedFiles.release(asset)
    if (outcome.ok) record = outcome.value
    return outcome
  })
  return record
}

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
  picked.assets?.forEach((asset) => importFile(asset, folderId))
  return succeed(picked.assets?.length ?? 0)
}
