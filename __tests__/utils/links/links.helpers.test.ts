import fc from 'fast-check'

import { linkNear, outsideAddress } from '@/utils/links/links.helpers'

test.each([
  [' HTTPS://example.com/A b ', 'https://example.com/A%20b'],
  ['www.example.com', 'https://www.example.com'],
  ['mailto:desk@example.com', 'mailto:desk@example.com'],
  ['http://example.com/\u202efdp', 'http://example.com/%E2%80%AEfdp'],
  ['javascript:alert(1)', null],
  ['file:///manual.pdf', null],
  ['tel:5550100', null],
  ['', null],
])('the outside address %j opens as %j', (written, opened) => {
  expect(outsideAddress(written)).toBe(opened)
})

test('a tap goes to the nearest link within reach', () => {
  const links = [0, 16].map((y) => ({
    box: { x: 0, y, width: 50, height: 10 },
  }))
  expect(linkNear(links, { x: 20, y: 12 }, 8)).toBe(links[0])
  expect(linkNear(links, { x: 20, y: 14 }, 8)).toBe(links[1])
  expect(linkNear(links, { x: 60, y: 5 }, 8)).toBeUndefined()
})

test('in lines whose boxes overlap, a tap goes to the nearest line, in any order', () => {
  const lines = fc.record({
    height: fc.integer({ min: 8, max: 30 }),
    order: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
    line: fc.nat(3),
    x: fc.integer({ min: 0, max: 40 }),
    miss: fc.integer({ min: -5, max: 5 }),
  })
  fc.assert(
    fc.property(lines, ({ height, order, line, x, miss }) => {
      const links = order.map((page) => ({
        box: { x: 0, y: page * 12 - height / 2, width: 40, height },
        target: page,
      }))
      expect(linkNear(links, { x, y: line * 12 + miss }, 8).target).toBe(line)
    }),
    { seed: 5 },
  )
})

test('a link inside another wins over all of its own box', () => {
  const links = [
    { box: { x: 0, y: 0, width: 200, height: 200 } },
    { box: { x: 98, y: 98, width: 30, height: 10 } },
  ]
  expect(linkNear(links, { x: 100, y: 100 }, 8)).toBe(links[1])
  expect(linkNear(links, { x: 90, y: 100 }, 8)).toBe(links[0])
})
