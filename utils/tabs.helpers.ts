import type { PaneSide, Tab, TabSet } from '@/@types/pane'

export const MOST_TABS = 8

export const tabIn = ({ tabs }: TabSet, pane: PaneSide): Tab | undefined =>
  tabs.find((tab) => tab.pane === pane)

export const isSplit = (set: TabSet): boolean =>
  tabIn(set, 'right') !== undefined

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
export const without = (set: TabSet, id: string): TabSet => {
  const index = set.tabs.findIndex((tab) => tab.id === id)
  const rest = { ...set, tabs: set.tabs.filter((tab) => tab.id !== id) }
  if (!set.tabs[index]?.pane) return rest
  const next =
    rest.tabs.find(({ pane }) => pane) ?? rest.tabs[index] ?? rest.tabs.at(-1)
  return alone(rest, next?.id)
}

/** Null where there is no room: the other pane's tab stays, as pinned ones do. */
const withItemIn = (
  set: TabSet,
  pane: PaneSide,
  itemId: string,
  freshId: string,
): TabSet | null => {
  const hidden = set.tabs.find((tab) => tab.itemId === itemId && !tab.pane)
  if (hidden) return placedIn(set, hidden.id, pane)

  let { tabs } = set
  if (tabs.length >= MOST_TABS) {
    const oldest = tabs.find(
      (tab) => !tab.pinned && (tab.pane ?? pane) === pane,
    )
    if (!oldest) return null
    tabs = tabs.filter((tab) => tab !== oldest)
  }
  const fresh = { id: freshId, itemId, pinned: false, pane: null }
  return placedIn({ ...set, tabs: [...tabs, fresh] }, freshId, pane)
}

export const withOpened = (
  set: TabSet,
  itemId: string,
  freshId: string,
): TabSet | null => {
  const shown = [tabIn(set, set.activePane), ...set.tabs].find(
    (tab) => tab?.itemId === itemId && tab.pane,
  )
  return shown
    ? withShown(set, shown.id)
    : withItemIn(set, set.activePane, itemId, freshId)
}

/** A split starts on the same item, and ends on the active pane's tab. */
export const withSplitToggled = (
  set: TabSet,
  freshId: string,
): TabSet | null => {
  const current = tabIn(set, set.activePane)
  return isSplit(set) || !current
    ? alone(set, current?.id)
    : withItemIn(set, 'right', current.itemId, freshId)
}
