import fc from 'fast-check'

import { excerptOf } from '@/utils/search/excerpt.helpers'
import { findHits, patternFor } from '@/utils/search/search-pattern.helpers'

const excerpt = (text, query) => {
  const boxes = text.split('').flatMap((_, at) => [at * 5, 100, 5, 12])
  return excerptOf({ text, boxes }, findHits(text, patternFor(query))[0])
}

test.each([
  ['Das CAFÉ in der\nStraße', 'cafe', 'Das [CAFÉ] in der Straße'],
  [
    'Tighten every one of the bolts to the\nstated tor-\nque.',
    'torque',
    '…bolts to the stated [tor-que].',
  ],
  ['an un\u00ad\nseen break', 'break', 'an unseen [break]'],
  [
    'この装置には高い精度の異常検知\n機構がある',
    '検知機構',
    '…置には高い精度の異常[検知機構]がある',
  ],
])('%j shows %s as printed', (text, query, shown) => {
  const { before, hit, after, y } = excerpt(text, query)
  expect(`${before}[${hit}]${after}`).toBe(shown)
  expect(y).toBe(106)
})

test('an excerpt is one short line of whole characters', () => {
  const words = fc.stringOf(
    fc.constantFrom('a', ' ', '\n', '-', '😀', '検', '\u00ad'),
    { maxLength: 200, size: 'max' },
  )
  fc.assert(
    fc.property(words, words, (start, end) => {
      const { before, hit, after } = excerpt(`${start}Zq${end}`, 'zq')
      expect(hit).toBe('Zq')
      expect(before.length).toBeLessThan(24)
      expect(before + after).not.toMatch(/[\n\u00ad]/)
      expect(() => encodeURI(before + after)).not.toThrow()
    }),
    { seed: 3, numRuns: 200 },
  )
})
