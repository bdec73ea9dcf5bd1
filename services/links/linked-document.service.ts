import type { DocumentRecord } from '@/@types/library'
import type { FileLink } from '@/@types/navigation'
import { allDocuments } from '@/controllers/stores/documents.store'
import { useFoldersStore } from '@/controllers/stores/folders.store'
import { setLinkedPlace } from '@/controllers/stores/links/linked-place.store'
import { i18next } from '@/i18n'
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
