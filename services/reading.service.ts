import { randomUUID } from 'expo-crypto'

import type { Tab, TabSet } from '@/@types/pane'
import { forgetHistory } from '@/controllers/stores/history.store'
import { closePanel } from '@/controllers/stores/pane-mode.store'
import { activeTabOf, useReaderStore } from '@/controllers/stores/reader.store'
import { i18next } from '@/i18n'
import { tellProblem } from '@/services/notice.service'
import { forgetPosition } from '@/services/positions.service'
import {
  withOpened,
  without,
  withShown,
  withSplitToggled,
} from '@/utils/tabs.helpers'

/** Returns the active tab after the change, unless that was refused. */
const changeTabs = (
  change: (set: TabSet) => TabSet | null,
): Tab | undefined => {
  const before = useReaderStore.getState()
  const after = change(before)
  if (!after) return void tellProblem(i18next.t('reader.allPinned'))

  useReaderStore.setState(after)
  if (activeTabOf(after)?.id !== activeTabOf(before)?.id) closePanel()
  for (const { id } of before.tabs) {
    if (after.tabs.some((tab) => tab.id === id)) continue
    forgetPosition(id)
    forgetHistory(id)
  }
  return activeTabOf(after)
}

export const openTab = (itemId: string): Tab | undefined => {
  closePanel()
  return changeTabs((set) => withOpened(set, itemId, randomUUID()))
}

export const showTab = ({ id }: Tab): void =>
  void changeTabs((set) => withShown(set, id))

export const closeTab = ({ id }: Tab): void =>
  void changeTabs((set) => without(set, id))

export const togglePin = ({ id }: Tab): void =>
  void changeTabs((set) => ({
    ...set,
    tabs: set.tabs.map((tab) =>
      tab.id === id ? { ...tab, pinned: !tab.pinned } : tab,
    ),
  }))

export const toggleSplit = (): void =>
  void changeTabs((set) => withSplitToggled(set, randomUUID()))

/** Drops a deleted item's tabs and positions. */
export const forgetReading = (itemId: string): void => {
  const { tabs } = useReaderStore.getState()
  tabs.filter((tab) => tab.itemId === itemId).forEach(closeTab)
  forgetPosition(itemId)
}
