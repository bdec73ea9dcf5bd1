import { recordJump, stepHistory } from '@/controllers/stores/history.store'

const walk = (tabId, way, from) => {
  const there = stepHistory(tabId, way, { page: from })
  return there ? [there.page, ...walk(tabId, way, there.page)] : []
}

test('the history holds the last 50 positions, both ways', () => {
  for (let page = 0; page < 70; page++) recordJump('long', { page })
  const back = walk('long', 'back', 70)
  expect([back.length, back[0], back.at(-1)]).toEqual([50, 69, 20])
  const forward = walk('long', 'forward', 20)
  expect([forward.length, forward.at(-1)]).toEqual([50, 70])
})

test('a jump ends the way forward', () => {
  recordJump('short', { page: 1 })
  stepHistory('short', 'back', { page: 2 })
  recordJump('short', { page: 1 })
  expect(walk('short', 'forward', 3)).toEqual([])
})
