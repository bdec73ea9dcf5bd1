import type { Activity } from '@/@types/library'
import { recordTable } from '@/services/storage/key-value.service'

// These times are kept apart from an item's record, whose every change redraws
// its reader and costs a transaction.
const table = recordTable<Activity>('activity')

const noteNow = (itemId: string, moment: keyof Activity): void => {
  try {
    table.put(itemId, { ...table.get(itemId), [moment]: Date.now() })
  } catch {
    // A full store must not stop the reading.
  }
}

export const findActivity: (itemId: string) => Activity | undefined = table.get

export const noteOpened = (itemId: string): void => noteNow(itemId, 'openedAt')

/** For a change to a document's ink, marks or bookmarks. */
export const noteAnnotated = (documentId: string): void =>
  noteNow(documentId, 'annotatedAt')

export const forgetActivity = (itemId: string): void => table.remove(itemId)
