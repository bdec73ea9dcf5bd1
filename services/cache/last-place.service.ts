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

export const findLastPlace: (file: StoredPath) => LastPlace | undefined =
  table.get

export const forgetLastPlace: (file: StoredPath) => void = table.remove

export const noteLastPlace = (
  file: StoredPath,
  first: number,
  values: number[],
): void => {
  if (!table.get(file)) {
    Object.entries(table.all())
      .sort(([, a], [, b]) => b.notedAt - a.notedAt)
      .slice(DOCUMENT_LIMIT - 1)
      .forEach(([oldFile]) => table.remove(oldFile))
  }
  try {
    table.put(file, { first, values, notedAt: Date.now() })
  } catch {
    // With a full store, the next opening reads the measures from their file.
  }
}
