import { launchImageLibraryAsync } from 'expo-image-picker'

import type { Transfer } from '@/@types/files'
import type { PhotoTarget } from '@/@types/notebook'
import { i18next } from '@/i18n'
import { addPhotoPages } from '@/services/notebook/photo-pages.service'
import { showErrorToast } from '@/services/ui/toast.service'

/** The system's picker needs no permission. Gives none on a cancel or a failure. */
export const pickPhotos = async (): Promise<string[]> => {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      quality: 1,
    })
    return assets?.map(({ uri }) => uri) ?? []
  } catch {
    showErrorToast(i18next.t('notebook.pickerFailed'))
    return []
  }
}

/** Adds photos as pages and reports any problem. Gives the notebook's id if it gained a page. */
export const takePhotosIn = async (
  target: PhotoTarget,
  uris: string[],
  transfer?: Transfer,
): Promise<string | null> => {
  const added = await addPhotoPages(target, uris, transfer)
  if (!added.ok) {
    if (added.problem === 'notSaved')
      showErrorToast(i18next.t('common.notSaved'))
    return null
  }
  const { notebookId, unreadable: count } = added.value
  if (count > 0) showErrorToast(i18next.t('notebook.unreadable', { count }))
  return notebookId
}
