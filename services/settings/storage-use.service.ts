import type { StorageUse } from '@/@types/settings'
import {
  allDocuments,
  useDocumentsStore,
} from '@/controllers/stores/documents.store'
import { useNotebooksStore } from '@/controllers/stores/notebooks.store'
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

/** A document's cache entries and a deleted item's photos follow its record by a moment. */
const SETTLE_MS = 1000

/** Calls back after an import, a sync or a delete, at most once a second. Returns the way to stop. */
export const watchStorage = (onChange: () => void): (() => void) => {
  let timer: ReturnType<typeof setTimeout> | undefined
  const changeSoon = (): void => {
    timer ??= setTimeout(() => {
      timer = undefined
      onChange()
    }, SETTLE_MS)
  }
  const stops = [useDocumentsStore, useNotebooksStore].map((store) =>
    store.subscribe(changeSoon),
  )
  return () => {
    clearTimeout(timer)
    stops.forEach((stop) => stop())
  }
}
