import fc from 'fast-check'

import {
  countHits,
  findHits,
  patternFor,
} from '@/utils/search/search-pattern.helpers'
import { foldText } from '@/utils/text/text-folding.helpers'

const SEEDED = { seed: 11, numRuns: 400 }

const found = (text, query) =>
  findHits(text, patternFor(query)).map(({ start, end }) =>
    text.slice(start, end),
  )

test.each([
  ['cafe', 'Café, CAFE\u0301', ['Café', 'CAFE']],
  ['naïve', 'na¨ıve naive', ['na¨ıve', 'naive']],
  ['strasse', 'Straße STRAẞE', ['Straße', 'STRAẞE']],
  ['οδος', 'ΟΔΌΣ οδός', ['ΟΔΌΣ', 'οδός']],
  ['lodz', 'Łódź', ['Łódź']],
  ['office', 'an oﬃce', ['oﬃce']],
  ["don't", 'don’t', ['don’t']],
  [
    'torque',
    'tor\u00adque tor‐\nque tor que tor-que',
    ['tor\u00adque', 'tor‐\nque'],
  ],
  ['javascript', 'Java\u00adScript', ['Java\u00adScript']],
  [
    'trace-based',
    'trace\u00adbased Trace-Based tracebased',
    ['trace\u00adbased', 'Trace-Based'],
  ],
  ['-o', 'meth\u00adod cc −o', ['−o']],
  ['oil  pump', 'oil \npump oilpump', ['oil \npump']],
  ['f(x, y)', 'f (x,y)', ['f (x,y)']],
  ['1.5', '1.5 1. 5 125', ['1.5']],
  ['.*', 'a.* b', ['.*']],
  ['検知機構', '検知機\n構', ['検知機\n構']],
  ['ガス', 'ｶﾞｽ カス', ['ｶﾞｽ']],
  ['たか', 'たが たか', ['たか']],
  ['하나', '하난 하나', ['하나']],
  ['שלום', 'שָׁלוֹם', ['שָׁלוֹם']],
  ['كتب', 'كَتَب', ['كَتَب']],
  ['ab', '😀 𝐀𝐁', ['𝐀𝐁']],
])('%s is found in %j', (query, text, hits) =>
  expect(found(text, query)).toEqual(hits),
)

test('a query needs two characters', () => {
  for (const query of ['', ' a ', '😀', 'ß', 'e\u0301', '\u200b\u200b'])
    expect(patternFor(query)).toBeNull()
})

const anyText = (maxLength) =>
  fc
    .array(
      fc.oneof(
        {
          weight: 6,
          arbitrary: fc.constantFrom(...'abAB1. \n-‐\u00ad\u0301ﬁİΣ½検한ﷺ'),
        },
        fc.fullUnicode(),
        fc.char16bits(),
      ),
      { maxLength, size: 'max' },
    )
    .map((characters) => characters.join(''))

test('any page has as many highlights as were counted, in order and on one line of the cache', () =>
  fc.assert(
    fc.property(
      anyText(40),
      anyText(4),
      anyText(40),
      (before, query, after) => {
        const pattern = patternFor(query)
        fc.pre(pattern !== null)
        const text = before + query + after
        const hits = findHits(text, pattern)
        expect(foldText(text)).not.toContain('\n')
        expect(hits).toHaveLength(countHits(foldText(text), pattern))
        hits.forEach(({ start, end }, index) => {
          expect(start).toBeGreaterThanOrEqual(hits[index - 1]?.start ?? 0)
          expect(end).toBeGreaterThan(start)
          expect(end).toBeLessThanOrEqual(text.length)
        })
      },
    ),
    SEEDED,
  ))

test('a phrase is found on exactly its own glyphs, however it is set and whatever comes before', () => {
  const disguised = fc
    .tuple(
      ...[
        ['o', 'Ö', 'ø', 'o\u0302', '𝐨'],
        ['ffi', 'ﬃ', 'ﬀí', 'f\u00adﬁ'],
        ['c', 'Ç', 'ｃ'],
        ['e', 'É'],
        [' ', '\n', ' \n', '\u00a0'],
        ['2', '²', '２'],
      ].map((ways) => fc.constantFrom(...ways)),
    )
    .map((parts) => parts.join(''))
  fc.assert(
    fc.property(anyText(60), disguised, (before, phrase) => {
      expect(findHits(`${before}${phrase} x`, patternFor('Office 2'))).toEqual([
        { start: before.length, end: before.length + phrase.length },
      ])
    }),
    SEEDED,
  )
})

test.each([
  ['lm', 'Fillmore lm(y) glm lm.fit lm_x lm2 LM', 3],
  ['cafe', 'café cafés décafé', 1],
  ['кот', 'кот котёл скот', 1],
  ['or', 'col-\nor or-\nder either-or or', 2],
  ['torque', 'tor-\nque tor-\nques', 1],
  ['script', 'Java-\nScript', 1],
  ['aa', 'aaa aa', 1],
  ['1.5', '1.5 11.5 1.55', 1],
  ['(x)', 'f(x)g', 1],
  ['検知', '異常検知機構', 1],
  ['pdf', 'このPDFを', 1],
  ['𝐱𝐲', '𐌰xy xy', 1],
])('as whole words, %s is in %j %i times', (query, text, count) => {
  expect(countHits(foldText(text), patternFor(query, true))).toBe(count)
})

test('any query makes a pattern for whole words, which finds the query itself', () =>
  fc.assert(
    fc.property(
      fc.oneof(fc.asciiString(), fc.string16bits(), fc.fullUnicodeString()),
      (query) => {
        const [plain, whole] = [false, true].map((on) => patternFor(query, on))
        fc.pre(plain !== null)
        const text = foldText(` ${query} `)
        expect(countHits(text, whole)).toBe(countHits(text, plain))
      },
    ),
    SEEDED,
  ))
