import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { expectArrival } from '@/controllers/stores/arrivals.store'
import type { AddAction } from '@/hooks/use-add-actions'
import { useOpenItem } from '@/hooks/use-open-item'
import { datedNotebook } from '@/services/notebook/dated-notebook.service'
import { createNotebook } from '@/services/notebook/notebooks.service'
import {
  pickPhotos,
  takePhotosIn,
} from '@/services/notebook/take-photos.service'
import { tellProblem } from '@/services/notice.service'
import { succeed } from '@/utils/outcome.helpers'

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
    const { transfer, settle } = expectArrival(details.title, uris.length)
    const id = await takePhotosIn(details, uris, transfer)
    settle(succeed(null))
    if (id) open(id)
  }

  return [
    {
      id: 'notebook',
      glyph: 'notebook-plus-outline',
      label: t('notebook.new'),
      emptyLabel: t('notebook.new'),
      run: () => router.navigate({ pathname: '/new-notebook', params }),
    },
    {
      id: 'quick-note',
      glyph: 'note-edit-outline',
      label: t('notebook.quickNote'),
      run: () =>
        createNotebook(datedNotebook('quickNote', folderId), 'lined').then(
          open,
          () => tellProblem(t('common.notSaved')),
        ),
    },
    {
      id: 'scan',
      glyph: 'camera-outline',
      label: t('notebook.scan'),
      run: () => router.navigate({ pathname: '/scan', params }),
    },
    {
      id: 'photos',
      glyph: 'image-multiple-outline',
      label: t('notebook.photos'),
      run: startFromPhotos,
    },
  ]
}
