import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { AddAction } from '@/@types/library'
import { startImportJob } from '@/controllers/stores/imports.store'
import { useOpenItem } from '@/hooks/library/use-open-item'
import { datedNotebook } from '@/services/notebook/dated-notebook.service'
import { startQuickNote } from '@/services/notebook/quick-note.service'
import {
  pickPhotos,
  takePhotosIn,
} from '@/services/notebook/take-photos.service'
import { showErrorToast } from '@/services/ui/toast.service'
import { succeed } from '@/utils/common/outcome.helpers'

/** The ways to start a notebook in a folder of the Library. */
export const useNotebookAddActions = (folderId: string | null): AddAction[] => {
  const { t } = useTranslation()
  const router = useRouter()
  const open = useOpenItem()
  const params = folderId === null ? {} : { folderId }

  const startFromPhotos = async (): Promise<void> => {
    const uris = await pickPhotos()
    if (uris.length === 0) return
    const details = datedNotebook('photos', folderId)
    const { transfer, settle } = startImportJob(details.title, uris.length)
    const id = await takePhotosIn(details, uris, transfer)
    settle(succeed(null))
    if (id) open(id)
  }

  return [
    {
      id: 'notebook',
      icon: 'notebook-plus-outline',
      label: t('notebook.new'),
      emptyLabel: t('notebook.new'),
      run: () => router.navigate({ pathname: '/new-notebook', params }),
    },
    {
      id: 'quick-note',
      icon: 'note-edit-outline',
      label: t('notebook.quickNote'),
      run: () =>
        startQuickNote(folderId).then(open, () =>
          showErrorToast(t('common.notSaved')),
        ),
    },
    {
      id: 'scan',
      icon: 'camera-outline',
      label: t('notebook.scan'),
      run: () => router.navigate({ pathname: '/scan', params }),
    },
    {
      id: 'photos',
      icon: 'image-multiple-outline',
      label: t('notebook.photos'),
      run: startFromPhotos,
    },
  ]
}
