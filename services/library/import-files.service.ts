import {
  type DocumentPickerAsset,
  getDocumentAsync,
} from 'expo-document-picker'

import type { Outcome } from '@/@types/outcome'
import { LARGEST_FILE_BYTES } from '@/constants/pdf-limits'
import { pickedFiles } from '@/services/files/picked-files.service'
import { addDocument } from '@/services/library/add-document.service'
import { queueImport } from '@/services/library/import-queue.service'
import { refuse, succeed } from '@/utils/common/outcome.helpers'
import { titleFromFileName } from '@/utils/files/pdf-file.helpers'

const enqueue = (asset: DocumentPickerAsset, folderId: string | null): void =>
  void queueImport(asset.name, asset.size ?? null, async (transfer) => {
    const title = titleFromFileName(asset.name)
    const source = pickedFiles.sourceOf(asset)
    const outcome =
      (asset.size ?? 0) > LARGEST_FILE_BYTES
        ? refuse('tooLarge')
        : await addDocument(
            source,
            { title, source: 'import', folderId },
            transfer,
          )
    pickedFiles.release(asset)
    return outcome
  })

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
  picked.assets?.forEach((asset) => enqueue(asset, folderId))
  return succeed(picked.assets?.length ?? 0)
}
