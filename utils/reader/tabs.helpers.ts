import type { PaneSide, Tab, TabSet } from '@/@types/pane'

export const MOST_TABS = 8

export const tabIn = ({ tabs }: TabSet, pane: PaneSide): Tab | undefined =>
  tabs.find((tab) => tab.pane === pane)

export const isSplit = (set: TabSet): boolean =>
  tabIn(set, 'right') !== undefined

/**
 * A document in both panes has two tabs, each with its own place. These twins
 * are listed and counted as one: the active pane's.
 */
export const listedTabs = (set: TabSet): Tab[] => {
  const current = tabIn(set, set.activePane)
  const byItem = new Map<string, Tab>()
  for (const tab of set.tabs)
    if (!byItem.has(tab.itemId) || tab === current) byItem.set(tab.itemId, tab)
  return [...byItem.values()]
}

/** Twins last only while both are shown. What remains has their pin and first place. */
export const withTwinsMerged = (
  { tabs, activePane }: TabSet,
  wasReadLast: (tab: Tab) => boolean,
): TabSet => ({
  activePane,
  tabs: tabs.flatMap((first) => {
    const twins = tabs.filter(({ itemId }) => itemId === first.itemId)
    if (twins.length === 1) return first
    if (twins[0] !== first) return []
    const shown = twins.filter(({ pane }) => pane)
    const kept = shown.length > 0 ? shown : [twins.find(wasReadLast) ?? first]
    const pinned = twins.some((tab) => tab.pinned)
    return kept.map((tab) => (tab.pinned === pinned ? tab : { ...tab, pinned }))
  }),
})

export const withPinned = (
  set: TabSet,
  itemId: string,
  pinned: boolean,
): TabSet => ({
  ...set,
  tabs: set.tabs.map((tab) =>
    tab.itemId === itemId ? { ...tab, pinned } : tab,
  ),
})

const placedIn = ({ tabs }: TabSet, id: string, pane: PaneSide): TabSet => ({
  activePane: pane,
  tabs: tabs.map((tab) => {
    if (tab.id === id) return { ...tab, pane }
    return tab.pane === pane ? { ...tab, pane: null } : tab
  }),
})

const alone = ({ tabs }: TabSet, id?: string): TabSet => ({
  activePane: 'left',
  tabs: tabs.map((tab) => ({ ...tab, pane: tab.id === id ? 'left' : null })),
})

/** Shows a tab in the active pane, or activates the pane that already shows it. */
export const withShown = (set: TabSet, id: string): TabSet => {
  const pane = set.tabs.find((tab) => tab.id === id)?.pane
  return pane ? { ...set, activePane: pane } : placedIn(set, id, set.activePane)
}

/** A closed pane ends the split. A lone one goes on to the next tab. */
export const without = (set: TabSet, itemId: string): TabSet => {
  const isClosed = (tab: Tab): boolean => tab.itemId === itemId
  const rest = { ...set, tabs: set.tabs.filter((tab) => !isClosed(tab)) }
  if (!set.tabs.some((tab) => isClosed(tab) && tab.pane)) return rest
  const next =
    rest.tabs.find(({ pane }) => pane) ??
    rest.tabs[set.tabs.findIndex(isClosed)] ??
    rest.tabs.at(-1)
  return alone(rest, next?.id)
}

const withFresh = (
  set: TabSet,
  pane: PaneSide,
  { id, itemId }: Pick<Tab, 'id' | 'itemId'>,
): TabSet => {
  const fresh = { id, itemId, pinned: false, pane: null }
  return placedIn({ ...set, tabs: [...set.tabs, fresh] }, id, pane)
}

/** Null where there is no room: the other pane's tab stays, as pinned ones do. */
export const withOpened = (
  set: TabSet,
  itemId: string,
  freshId: string,
): TabSet | null => {
  const listed = listedTabs(set)
  const open = listed.find((tab) => tab.itemId === itemId)
  if (open) return withShown(set, open.id)

  const { activePane } = set
  let { tabs } = set
  if (listed.length >= MOST_TABS) {
    const beside = tabs.find(({ pane }) => pane && pane !== activePane)
    const oldest = listed.find(
      (tab) => !tab.pinned && tab.itemId !== beside?.itemId,
    )
    if (!oldest) return null
    tabs = tabs.filter((tab) => tab.itemId !== oldest.itemId)
  }
  return withFresh({ activePane, tabs }, activePane, { id: freshId, itemId })
}

/** A split starts with a twin of the shown tab, and ends on the active pane's. */
export const withSplitToggled = (set: TabSet, freshId: string): TabSet => {
  const current = tabIn(set, set.activePane)
  return isSplit(set) || !current
    ? alone(set, current?.id)
    : withFresh(set, 'right', { id: freshId, itemId: current.itemId })
}
