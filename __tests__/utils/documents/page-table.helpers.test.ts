import fc from 'fast-check'

import {
  createPageTable,
  flattenMeasures,
} from '@/utils/documents/page-table.helpers'

const FIRST = 1000
const PAGES = Array.from({ length: 60 }, (_, index) => FIRST + index)
const measure = fc.record({
  width: fc.constantFrom(612, 595.276),
  height: fc.constantFrom(792, 14_400),
  objectNumber: fc.nat(4_000_000),
})
const batches = fc.array(
  fc.tuple(
    fc.integer({ min: FIRST, max: FIRST + 50 }),
    fc.array(measure, { minLength: 1, maxLength: 10 }),
  ),
  { minLength: 1 },
)

test('a table keeps what it is given across blocks, reports real changes, and copies whole', () => {
  fc.assert(
    fc.property(batches, (given) => {
      const table = createPageTable()
      const expected = new Map()
      for (const [first, measures] of given) {
        const before = PAGES.map(table.sizeOf)
        const hasChanged = table.put(first, flattenMeasures(measures))
        if (expected.size > 0)
          expect(hasChanged).toBe(
            PAGES.some((page, index) => table.sizeOf(page) !== before[index]),
          )
        measures.forEach((one, index) => expected.set(first + index, one))
      }
      const copy = createPageTable()
      copy.put(FIRST, table.slice(FIRST, PAGES.length))
      expect(PAGES.map(copy.measureOf)).toEqual(
        PAGES.map((page) => expected.get(page)),
      )
    }),
    { seed: 7 },
  )
})
