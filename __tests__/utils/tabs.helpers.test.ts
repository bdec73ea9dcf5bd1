import fc from 'fast-check'

import {
  MOST_TABS,
  tabIn,
  withOpened,
  without,
  withShown,
  withSplitToggled,
} from '@/utils/tabs.helpers'

const ACTIONS = {
  open: (set, pick, id) => withOpened(set, `item ${pick}`, id),
  split: (set, _, id) => withSplitToggled(set, id),
  show: (set, pick) => set.tabs[pick] && withShown(set, set.tabs[pick].id),
  close: (set, pick) => without(set, set.tabs[pick]?.id),
  pin: (set, pick) => ({
    ...set,
    tabs: set.tabs.map((tab, n) =>
      n <= pick ? { ...tab, pinned: true } : tab,
    ),
  }),
}

const steps = fc.array(
  fc.tuple(
    fc.constantFrom('open', 'open', ...Object.keys(ACTIONS)),
    fc.nat(11),
  ),
  { minLength: 60 },
)

test('any use leaves sound panes, at most 8 tabs, and every pinned one', () => {
  fc.assert(
    fc.property(steps, (actions) => {
      let set = { tabs: [], activePane: 'left' }
      actions.forEach(([name, pick], step) => {
        const after = ACTIONS[name](set, pick, `tab ${step}`)
        if (!after) return
        const panes = after.tabs.flatMap(({ pane }) => pane ?? []).sort()
        expect(after.tabs.length).toBeLessThanOrEqual(MOST_TABS)
        if (after.tabs.length > 0) {
          expect(['left', 'left,right']).toContain(panes.join())
          expect(panes).toContain(after.activePane)
        }
        if (name === 'open') {
          expect(tabIn(after, after.activePane).itemId).toBe(`item ${pick}`)
        }
        const lost = set.tabs.filter(
          ({ id, pinned }) =>
            pinned && !after.tabs.some((tab) => tab.id === id),
        )
        if (name !== 'close') expect(lost).toEqual([])
        set = after
      })
    }),
    { seed: 8, numRuns: 60 },
  )
})
