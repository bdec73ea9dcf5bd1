import type { Tab } from '@/@types/pane'
import type { Position } from '@/@types/viewport'
import { useReaderStore } from '@/controllers/stores/reader.store'
import { i18next } from '@/i18n'
import { recordTable } from '@/services/storage/key-value.service'
import { showErrorToast } from '@/services/ui/toast.service'

/** Format 1 knew one fit, and gave it as the width that filled the pane. */
type FirstPosition = Omit<Position, 'fit'> & { fitWidth: number | null }

// Each tab has a position, and each item has the last one, for its next tab.
const table = recordTable<Position | FirstPosition>('position')

const readPosition = (tabOrItemId: string): Position | undefined => {
  const stored = table.get(tabOrItemId)
  if (!stored || 'fit' in stored) return stored
  const { fitWidth, ...place } = stored
  return { ...place, fit: fitWidth === null ? null : 'width' }
}

let failing = false

export const tabPosition = ({ id, itemId }: Tab): Position | undefined =>
  readPosition(id) ?? readPosition(itemId)

/** A full store is reported once, and never interrupts the reading. */
export const rememberTabPosition = (tab: Tab, position: Position): void => {
  // A pane reports once more as it unmounts, which may be after its tab has closed.
  if (!useReaderStore.getState().tabs.some(({ id }) => id === tab.id)) return
  try {
    table.put(tab.id, position)
    table.put(tab.itemId, position)
    failing = false
  } catch {
    if (!failing) showErrorToast(i18next.t('reader.positionNotSaved'))
    failing = true
  }
}

/** The page at which an item opens next. */
export const lastPageOf = (itemId: string): number | undefined =>
  table.get(itemId)?.page

export const wasReadLast = ({ id, itemId }: Tab): boolean =>
  JSON.stringify(table.get(id)) === JSON.stringify(table.get(itemId))

/** Makes an open tab's place the one at which its item opens next. */
export const keepForItem = (tab: Tab): void => {
  const position = readPosition(tab.id)
  if (position) rememberTabPosition(tab, position)
}

export const forgetPosition = (tabOrItemId: string): void =>
  table.remove(tabOrItemId)
