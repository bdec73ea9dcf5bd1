import type { DocumentRecord } from '@/@types/library'
import type { OpenDocument } from '@/@types/open-document'
import type {
  Destination,
  FileLink,
  RemotePlace,
} from '@/@types/pdf/navigation'
import { PRIORITY } from '@/constants/engine'
import { allDocuments } from '@/controllers/stores/documents.store'
import { useFoldersStore } from '@/controllers/stores/folders.store'
import { setLinkedPlace } from '@/controllers/stores/links/linked-place.store'
import { i18next } from '@/i18n'
import { engine } from '@/services/engine/engine.service'
import { openTab } from '@/services/reader/reading.service'
import { showErrorToast } from '@/services/ui/toast.service'
import {
  findLinkedDocument,
  linkedFileName,
} from '@/utils/links/linked-file.helpers'

/** Opens the Library's document for a link to another file, or names that file. */
export const openLinkedDocument = (
  { file, place }: FileLink,
  from: DocumentRecord,
): void => {
  const folders = useFoldersStore.getState()
  const found = findLinkedDocument(file, from, allDocuments(), folders)
  if (!found) {
    const name = linkedFileName(file)
    return showErrorToast(i18next.t('reader.links.fileMissing', { name }))
  }
  if (openTab(found.id)) setLinkedPlace(found.id, place ?? undefined)
}

/** With its page measured, ready for a jump. Null, with a message, where it is not found. */
export const findLinkedPlace = async (
  { file, record, locate }: OpenDocument,
  place: RemotePlace,
): Promise<Destination | null> => {
  const atOnce = (): number => PRIORITY.opening
  const found = await engine.call(file, 'destination', { place }, atOnce)
  if (found.ok && found.value) {
    await locate(found.value.page, atOnce)
    return found.value
  }
  showErrorToast(
    found.ok
      ? i18next.t('reader.links.placeMissing', { title: record.title })
      : i18next.t('reader.problems.engineFailed.title'),
  )
  return null
}
