import {
  forgetHistory,
  recordJump,
  reviseHistory,
  stepHistory,
  useHistoryStore,
} from '@/controllers/stores/history.store'
import { recordTable } from '@/services/storage/key-value.service'

const FIT = { pageWidth: 612, share: 0.7, centres: [0.48, 0.52] }
const at = (page) => ({ page, offsetX: 0, offsetY: 9, zoom: 1.5, fit: FIT })
const restart = () => useHistoryStore.setState({}, true)

const walk = (tabId, way, from) => {
  const there = stepHistory(tabId, way, at(from))
  return there ? [there.page, ...walk(tabId, way, there.page)] : []
}

test('the history holds the last 50 positions, both ways and over restarts', () => {
  for (let page = 0; page < 70; page++) {
    recordJump('long', at(page))
    restart()
  }
  const back = walk('long', 'back', 70)
  expect([back.length, back[0], back.at(-1)]).toEqual([50, 69, 20])
  restart()
  const forward = walk('long', 'forward', 20)
  expect([forward.length, forward.at(-1)]).toEqual([50, 70])
})

test('a jump ends the way forward', () => {
  recordJump('short', at(1))
  stepHistory('short', 'back', at(2))
  recordJump('short', at(1))
  expect(walk('short', 'forward', 3)).toEqual([])
})

test("a notebook's stored positions follow its pages' new order", () => {
  recordJump('notebook', at(1))
  restart()
  reviseHistory('notebook', (position) => ({ ...position, page: 4 }))
  restart()
  expect(stepHistory('notebook', 'back', at(0))).toEqual(at(4))
})

test('a forgotten or damaged history is empty after a restart', () => {
  recordJump('closed', at(1))
  forgetHistory('closed')
  recordTable('history').put('damaged', { back: [{ page: -1 }], forward: [] })
  restart()
  expect(walk('closed', 'back', 2)).toEqual([])
  expect(walk('damaged', 'back', 2)).toEqual([])
})
