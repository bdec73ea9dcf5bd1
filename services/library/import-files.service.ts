import {
  type DocumentPickerAsset,
  getDocumentAsync,
} from 'expo-document-picker'

import type { Outcome } from '@/@types/outcome'
import { LARGEST_FILE_BYTES } from '@/constants/pdf-limits'
import { expectArrival } from '@/controllers/stores/arrivals.store'
import { pickedFiles } from '@/services/files/picked-files.service'
import { addDocument } from '@/services/library/add-document.service'
import { refuse, succeed } from '@/utils/outcome.helpers'
import { titleFromFileName } from '@/utils/pdf-file.helpers'

// Files share one disk, so they take turns and the first is readable sooner.
let lastTurn: Promise<unknown> = Promise.resolve()

const enqueue = (asset: DocumentPickerAsset): void => {
  const { transfer, settle } = expectArrival(asset.name, asset.size ?? null)
  const cancelled = new Promise((resolve) =>
    transfer.signal.addEventListener('abort', resolve),
  )
  const bringIn = async (): Promise<void> => {
    const title = titleFromFileName(asset.name)
    const source = pickedFiles.sourceOf(asset)
    settle(
      (asset.size ?? 0) > LARGEST_FILE_BYTES
        ? refuse('tooLarge')
        : await addDocument(source, { title, source: 'import' }, transfer),
    )
    pickedFiles.release(asset)
  }
  // A native copy cannot be stopped. Once cancelled, it holds up nothing.
  const takeTurn = (): Promise<unknown> => Promise.race([bringIn(), cancelled])
  lastTurn = lastTurn.then(takeTurn, takeTurn)
}

/**
 * Shows the system's picker, and returns how many files were chosen. They go on
 * arriving whatever screen is open.
 */
export const importFiles = async (): Promise<
  Outcome<number, 'pickerFailed'>
> => {
  const picked = await getDocumentAsync({
    type: 'application/pdf',
    multiple: true,
    // The picker would make that copy on the UI thread, with no progress.
    copyToCacheDirectory: false,
    base64: false,
  }).catch(() => null)
  if (!picked) return refuse('pickerFailed')
  picked.assets?.forEach(enqueue)
  return succeed(picked.assets?.length ?? 0)
}
