import { LRUCache } from 'lru-cache'

import type { StoredPath } from '@/@types/files'
import { recordTable } from '@/services/storage/key-value.service'

const DOCUMENT_LIMIT = 40

/**
 * The measures around the page last read, in the layout of `PageTable.slice`.
 * MMKV answers at once, so the reader's first render can have its pages.
 */
interface LastPlace {
  first: number
  values: number[]
  notedAt: number
}

const table = recordTable<LastPlace>('measures')

let order: LRUCache<string, true> | undefined

/** The files that have a place. Listing them scans all of MMKV, so it is done once. */
const notedFiles = (): LRUCache<string, true> => {
  if (order) return order
  order = new LRUCache<string, true>({
    max: DOCUMENT_LIMIT,
    dispose: (_noted, file) => table.remove(file),
  })
  const stored = Object.entries(table.all())
  stored.sort(([, a], [, b]) => a.notedAt - b.notedAt)
  for (const [file] of stored) order.set(file, true)
  return order
}

export const findLastPlace: (file: StoredPath) => LastPlace | undefined =
  table.get

export const forgetLastPlace = (file: StoredPath): void => {
  order?.delete(file)
  table.remove(file)
}

export const noteLastPlace = (
  file: StoredPath,
  first: number,
  values: number[],
): void => {
  if (order || !table.get(file)) notedFiles().set(file, true)
  try {
    table.put(file, { first, values, notedAt: Date.now() })
  } catch {
    // With a full store, the next opening reads the measures from their file.
  }
}
