import { stepHistory } from '@/controllers/stores/history.store'
import { activeTabOf, useReaderStore } from '@/controllers/stores/reader.store'
import {
  rememberTabPosition,
  tabPosition,
} from '@/services/reader/positions.service'
import {
  closeTab,
  forgetReading,
  mergeStoredTwins,
  openTab,
  showTab,
  togglePin,
  toggleSplit,
} from '@/services/reader/reading.service'
import { listedTabs, tabIn } from '@/utils/reader/tabs.helpers'

const ITEMS = [...'ABCDEFGH']
const state = useReaderStore.getState
const current = () => activeTabOf(state())
const listed = () => listedTabs(state()).map(({ itemId }) => itemId)
const readTo = (tab, page) =>
  rememberTabPosition(tab, {
    page,
    offsetX: 0,
    offsetY: 0,
    zoom: 1,
    fit: null,
  })
const pageOnOpening = (itemId) => tabPosition(openTab(itemId)).page

/** The left pane is at page 700, and the right one has since gone to page 3. */
const splitApart = () => {
  readTo(openTab('A'), 700)
  toggleSplit()
  expect(tabPosition(current()).page).toBe(700)
  readTo(current(), 3)
}

beforeEach(() => ITEMS.forEach(forgetReading))

test.each([
  ['left', 700, 3],
  ['right', 3, 700],
])('a split that ends on the %s keeps page %d', (pane, kept, other) => {
  splitApart()
  showTab(tabIn(state(), pane))
  toggleSplit()
  expect(state().tabs).toHaveLength(1)
  expect(stepHistory(current().id, 'back', {}).page).toBe(other)
  closeTab(current())
  expect(pageOnOpening('A')).toBe(kept)
})

test('a document that leaves one pane goes on from the other', () => {
  splitApart()
  openTab('B')
  expect(state().tabs).toHaveLength(2)
  closeTab(tabIn(state(), 'left'))
  expect(pageOnOpening('A')).toBe(700)
})

test('a document closed in both panes reopens where the active one was', () => {
  splitApart()
  showTab(tabIn(state(), 'left'))
  closeTab(current())
  expect(state().tabs).toEqual([])
  expect(pageOnOpening('A')).toBe(700)
})

test.each([false, true])('a split needs no free tab, pinned: %s', (pinned) => {
  for (const itemId of ITEMS) {
    openTab(itemId)
    if (pinned) togglePin(current())
  }
  openTab('C')
  toggleSplit()
  expect(tabIn(state(), 'right').itemId).toBe('C')
  expect(listed()).toEqual(ITEMS)
  toggleSplit()
  expect(state().tabs).toMatchObject(
    ITEMS.map((itemId) => ({ itemId, pinned })),
  )
})

test('twins that 0.1.0 stored become one tab, at the place on screen or read last', () => {
  const tabs = [
    { id: 'a1', itemId: 'A', pinned: true, pane: null },
    { id: 'b1', itemId: 'B', pinned: false, pane: null },
    { id: 'a2', itemId: 'A', pinned: false, pane: null },
    { id: 'b2', itemId: 'B', pinned: false, pane: 'left' },
  ]
  useReaderStore.setState({ tabs, activePane: 'left' })
  readTo(tabs[0], 1)
  readTo(tabs[2], 700)
  readTo(tabs[3], 40)
  readTo(tabs[1], 2)

  mergeStoredTwins()
  expect(state().tabs).toEqual([{ ...tabs[2], pinned: true }, tabs[3]])
  for (const tab of state().tabs) closeTab(tab)
  expect(['A', 'B'].map(pageOnOpening)).toEqual([700, 40])
})
