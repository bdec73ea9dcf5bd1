import { randomUUID } from 'expo-crypto'

import type { Tab, TabSet } from '@/@types/pane'
import { forgetHistory, recordJump } from '@/controllers/stores/history.store'
import { closePanel } from '@/controllers/stores/pane-mode.store'
import { activeTabOf, useReaderStore } from '@/controllers/stores/reader.store'
import { i18next } from '@/i18n'
import { forgetActivity, noteOpened } from '@/services/library/activity.service'
import {
  forgetPosition,
  keepForItem,
  tabPosition,
  wasReadLast,
} from '@/services/reader/positions.service'
import { showErrorToast } from '@/services/ui/toast.service'
import {
  listedTabs,
  withOpened,
  without,
  withPinned,
  withShown,
  withSplitToggled,
  withTwinsMerged,
} from '@/utils/reader/tabs.helpers'

/** A twin's page stays one step back in the history of the tab that remains. */
const handOver = (gone: Tab, remaining: Tab): void => {
  const left = tabPosition(gone)
  if (left && left.page !== tabPosition(remaining)?.page)
    recordJump(remaining.id, left)
}

/** Returns the active tab after the change, unless that was refused. */
const changeTabs = (
  change: (set: TabSet) => TabSet | null,
): Tab | undefined => {
  const before = useReaderStore.getState()
  const changed = change(before)
  if (!changed) return void showErrorToast(i18next.t('reader.allPinned'))
  const after = withTwinsMerged(changed, wasReadLast)
  const gone = before.tabs.filter(
    ({ id }) => !after.tabs.some((tab) => tab.id === id),
  )
  for (const tab of gone) {
    const isTwin = ({ itemId }: Tab): boolean => itemId === tab.itemId
    const remaining = listedTabs(after).find(isTwin)
    if (remaining) handOver(tab, remaining)
    keepForItem(remaining ?? listedTabs(before).find(isTwin) ?? tab)
  }

  useReaderStore.setState(after)
  if (activeTabOf(after)?.id !== activeTabOf(before)?.id) closePanel()
  for (const { id } of gone) {
    forgetPosition(id)
    forgetHistory(id)
  }
  return activeTabOf(after)
}

export const openTab = (itemId: string): Tab | undefined => {
  closePanel()
  const tab = changeTabs((set) => withOpened(set, itemId, randomUUID()))
  if (tab) noteOpened(itemId)
  return tab
}

export const showTab = ({ id, itemId }: Tab): void => {
  changeTabs((set) => withShown(set, id))
  noteOpened(itemId)
}

export const closeTab = ({ itemId }: Pick<Tab, 'itemId'>): void =>
  void changeTabs((set) => without(set, itemId))

export const togglePin = ({ itemId, pinned }: Tab): void =>
  void changeTabs((set) => withPinned(set, itemId, !pinned))

export const toggleSplit = (): void =>
  void changeTabs((set) => withSplitToggled(set, randomUUID()))

/** 0.1.0 stored hidden twins, which would take the room of other documents. */
export const mergeStoredTwins = (): void => {
  const set = useReaderStore.getState()
  if (listedTabs(set).length < set.tabs.length) changeTabs((same) => same)
}

/** Drops a deleted item's tabs and positions. */
export const forgetReading = (itemId: string): void => {
  const { tabs } = useReaderStore.getState()
  if (tabs.some((tab) => tab.itemId === itemId)) closeTab({ itemId })
  forgetPosition(itemId)
  forgetActivity(itemId)
}
