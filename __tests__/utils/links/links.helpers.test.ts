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
