import type { StorageUse } from '@/@types/settings'
import { allDocuments } from '@/controllers/stores/documents.store'
import { documentCache } from '@/services/cache/document-cache.service'
import { fileStore } from '@/services/files/file-store.service'
import { photoFolder } from '@/services/notebook/notebook-cleanup.service'
import { select } from '@/services/storage/database.service'

interface Sized {
  sizeBytes: number
}

const total = (parts: Sized[]): number =>
  parts.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)

/** Documents and the cache are counted from their records, so their files are never listed. */
export const measureStorage = async (): Promise<StorageUse> => {
  const [photos, database] = await Promise.all([
    fileStore.list(photoFolder('')),
    select<Sized>(
      'SELECT page_count * page_size AS sizeBytes FROM pragma_page_count, pragma_page_size',
    ),
  ])
  return {
    documents: total(allDocuments()),
    notes: total(photos) + total(database),
    cache: documentCache.sizeBytes(),
  }
}
