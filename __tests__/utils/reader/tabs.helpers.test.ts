import fc from 'fast-check'

import {
  listedTabs,
  MOST_TABS,
  tabIn,
  withOpened,
  without,
  withPinned,
  withShown,
  withSplitToggled,
  withTwinsMerged,
} from '@/utils/reader/tabs.helpers'

const ACTIONS = {
  open: (set, pick, id) => withOpened(set, `item ${pick}`, id),
  split: (set, _, id) => withSplitToggled(set, id),
  show: (set, pick) => set.tabs[pick] && withShown(set, set.tabs[pick].id),
  close: (set, pick) => without(set, set.tabs[pick]?.itemId),
  pin: (set, pick) =>
    set.tabs
      .slice(0, pick)
      .reduce((each, { itemId }) => withPinned(each, itemId, true), set),
}

const itemsOf = (set) => listedTabs(set).map(({ itemId }) => itemId)

const steps = fc.array(
  fc.tuple(
    fc.constantFrom('open', 'open', ...Object.keys(ACTIONS)),
    fc.nat(11),
  ),
  { minLength: 60 },
)

test('any use leaves sound panes, at most 8 documents, every pinned one and no hidden twin', () => {
  fc.assert(
    fc.property(steps, (actions) => {
      let set = { tabs: [], activePane: 'left' }
      actions.forEach(([name, pick], step) => {
        const changed = ACTIONS[name](set, pick, `tab ${step}`)
        if (name === 'split') expect(itemsOf(changed)).toEqual(itemsOf(set))
        if (!changed) return
        const after = withTwinsMerged(changed, () => false)
        for (const { itemId } of after.tabs.filter(({ pane }) => !pane))
          expect(
            after.tabs.filter((tab) => tab.itemId === itemId),
          ).toHaveLength(1)
        const panes = after.tabs.flatMap(({ pane }) => pane ?? []).sort()
        expect(itemsOf(after).length).toBeLessThanOrEqual(MOST_TABS)
        if (after.tabs.length > 0) {
          expect(['left', 'left,right']).toContain(panes.join())
          expect(panes).toContain(after.activePane)
        }
        if (name === 'open') {
          expect(tabIn(after, after.activePane).itemId).toBe(`item ${pick}`)
        }
        const lost = set.tabs.filter(
          ({ itemId, pinned }) =>
            pinned &&
            !after.tabs.some((tab) => tab.itemId === itemId && tab.pinned),
        )
        if (name !== 'close') expect(lost).toEqual([])
        set = after
      })
    }),
    { seed: 8, numRuns: 60 },
  )
})
