import fc from 'fast-check'

import { pageChoices } from '@/utils/labels/page-choices.helpers'
import {
  hasLetters,
  labelIn,
  pagesLabelled,
} from '@/utils/labels/page-labels.helpers'

const range = (page, style, prefix = '', start = 1) => ({
  page,
  style,
  prefix,
  start,
})

const PAGE_COUNT = 200
const books = fc
  .uniqueArray(
    fc.record({
      page: fc.nat(PAGE_COUNT + 20),
      style: fc.constantFrom('D', 'R', 'r', 'A', 'a'),
      prefix: fc.constantFrom('', 'A-', '1', 'x', '付録'),
      start: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 4000 })),
    }),
    { selector: ({ page }) => page },
  )
  .map((ranges) => ranges.sort((one, other) => one.page - other.page))

test('a label leads to exactly the pages that bear it', () => {
  fc.assert(
    fc.property(books, fc.nat(PAGE_COUNT - 1), (ranges, page) => {
      const labels = Array.from({ length: PAGE_COUNT }, (_, each) => {
        const within = ranges.findLast((one) => one.page <= each)
        return within && labelIn(within, each).toLowerCase()
      })
      fc.pre(labels[page] !== undefined)
      expect(pagesLabelled(ranges, labels[page], PAGE_COUNT)).toEqual(
        [...labels.keys()].filter((each) => labels[each] === labels[page]),
      )
    }),
    { seed: 592 },
  )
})

const MANUAL = [
  range(0, 'R'),
  range(1, 'r'),
  range(31, 'D'),
  range(2000, 'D', 'A-'),
  range(2100, null, 'Back cover'),
  range(2101, 'D', '1.', 100),
  range(2200, 'D', '', 1000),
]

/** Page numbers count from 1 here, and a file's page has a star. */
const offered = (text, current = 0, ranges = MANUAL) =>
  pageChoices(text, ranges, { pageCount: 2400, current })
    .map(({ page, label }) => `${page + 1}${label === null ? '*' : ''}`)
    .join(' ')

test.each([
  ['592', '623 592*'],
  [' ５９２ ', '623 592*'],
  ['1,500', '1531 1500*'],
  ['2400', '2400*'],
  ['xii', '13'],
  ['XII', '13'],
  ['i', '2 1'],
  ['I', '1 2'],
  ['A-3', '2003'],
  ['a – 3', '2003'],
  ['back cover', '2101'],
  ['1.150', '2152 1181 2351 1150*'],
  ...['', '0', '2401', 'iiii', 'xxxi', 'A-', 'A-101', '1e2'].map((text) => [
    text,
    '',
  ]),
])('%j offers %j', (text, pages) => expect(offered(text)).toBe(pages))

test('of the pages with one label, the nearest comes first', () => {
  expect(offered('1001', 2300)).toBe('2202 1032 1001*')
})

test('a label that is the number of its page is one choice', () => {
  expect(offered('7', 0, [range(0, 'D')])).toBe('7*')
})

test('only labels with more than digits need letter keys', () => {
  expect(hasLetters([range(0, 'D'), range(4, 'D', '2'), range(9, null)])).toBe(
    false,
  )
  expect(hasLetters([range(0, 'r')])).toBe(true)
  expect(hasLetters([range(0, 'D', '3-')])).toBe(true)
})
