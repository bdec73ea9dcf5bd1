import fc from 'fast-check'

import {
  joinDictionary,
  splitDictionary,
  undoPngFilters,
} from '@/utils/pdfium/pdf-syntax.helpers'

const { entries } = fc.letrec((tie) => ({
  value: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(
      '12',
      '-.5',
      'true',
      '/Name',
      '/',
      '7 0 R',
      '<4a4B>',
      '<>',
      '()',
      '(a (>>) \\) % \\\\)',
    ),
    fc
      .array(tie('value'), { maxLength: 4 })
      .map((items) => `[${items.join(' ')}]`),
    tie('entries').map(joinDictionary),
  ),
  entries: fc.uniqueArray(
    fc.tuple(fc.stringMatching(/^[A-Z][a-z0-9#.]{0,5}$/), tie('value')),
    { maxLength: 4, selector: ([key]) => key },
  ),
}))

test('a dictionary splits into its entries, however they are spaced', () => {
  const gaps = fc.constantFrom('', ' ', '\r\n', '\0', ' % a >> comment\n')
  fc.assert(
    fc.property(entries, gaps, (written, gap) => {
      const body = written.map(([key, value]) => `/${key} ${gap}${value}${gap}`)
      expect([...splitDictionary(`${gap}<<${body.join('')}>> stream`)]).toEqual(
        written,
      )
    }),
    { seed: 2, numRuns: 300 },
  )
})

test('a dictionary that is cut short gives null', () => {
  fc.assert(
    fc.property(entries.map(joinDictionary), fc.nat(), (text, anywhere) => {
      expect(splitDictionary(text.slice(0, anywhere % text.length))).toBeNull()
    }),
    { seed: 2, numRuns: 300 },
  )
})

test('PNG filters None and Up are undone, and others refused', () => {
  const rows = Uint8Array.of(2, 1, 200, 2, 0, 100, 0, 5, 6)
  expect(undoPngFilters(rows, 2)).toEqual(Uint8Array.of(1, 200, 1, 44, 5, 6))
  expect(undoPngFilters(Uint8Array.of(4, 1, 2), 2)).toBeNull()
})
