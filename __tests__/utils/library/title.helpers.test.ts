import fc from 'fast-check'

import { halvesOf } from '@/utils/library/title.helpers'

test.each([
  ['Manual 21', null],
  ['Maintenance_Manual_Chapter_21', ['Maintenance_', 'Manual_Chapter_21']],
  ['Pump (updated Jan 10, 2027)', ['Pump (updated ', 'Jan 10, 2027)']],
  ['保守点検の手引き第二十一章', ['保守点検の手引', 'き第二十一章']],
  ['👩‍🔧'.repeat(9), ['👩‍🔧'.repeat(5), '👩‍🔧'.repeat(4)]],
])('"%s" is halved as %j', (title, halves) => {
  expect(halvesOf(title, 2)).toEqual(halves)
})

test('the halves are the whole title, and no accent leaves its letter', () => {
  fc.assert(
    fc.property(fc.fullUnicodeString({ maxLength: 80 }), (text) => {
      const title = `Re\u0301sume\u0301 of a long year ${text}`
      const [start, end] = halvesOf(title, 1)
      expect(start + end).toBe(title)
      expect(end).toMatch(/^\P{M}/u)
    }),
    { seed: 1, numRuns: 300 },
  )
})
