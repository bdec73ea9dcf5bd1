import type { NotebookRecord } from '@/@types/notebook'
import { MOST_SHARED_PHOTO_MB } from '@/constants/notebook'
import { findNotebook } from '@/controllers/stores/notebooks.store'
import { i18next } from '@/i18n'
import { fileStore } from '@/services/files/file-store.service'
import { shareBytes } from '@/services/files/share.service'
import { photoFolder } from '@/services/notebook/notebook-cleanup.service'
import { showErrorToast } from '@/services/ui/toast.service'
import { fileNameFor } from '@/utils/files/file-name.helpers'

const share = async (record: NotebookRecord): Promise<void> => {
  const photos = await fileStore.list(photoFolder(record.id))
  const photoBytes = photos.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)
  const limit = MOST_SHARED_PHOTO_MB
  if (photoBytes > limit * 1e6)
    return showErrorToast(i18next.t('notebook.shareTooLarge', { limit }))

  const { composeNotebookPdf } = await import('./notebook-pdf.service')
  const shared = await shareBytes(
    await composeNotebookPdf(record),
    fileNameFor(record.title, 'pdf'),
    'application/pdf',
  )
  if (!shared.ok) showErrorToast(i18next.t(`library.problem.${shared.problem}`))
}

/** Offers a notebook's pages as a PDF, and reports any problem itself. */
export const shareNotebook = async (id: string): Promise<void> => {
  const record = findNotebook(id)
  if (!record) return
  await share(record).catch(() =>
    showErrorToast(i18next.t('library.problem.shareFailed')),
  )
}
