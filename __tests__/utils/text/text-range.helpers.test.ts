import fc from 'fast-check'

import { characterAt, wordAt } from '@/utils/text/text-range.helpers'

test.each([
  ['set the (torque), then', 'q', 'torque'],
  ['it doesn’t turn', 'd', 'doesn’t'],
  ['to 1,250.5 mm.', '2', '1,250.5'],
  ['the com-\npiler runs', 'p', 'com-\npiler'],
  ['un cafe\u0301 noir', 'c', 'cafe\u0301'],
  ['a + b', '+', '+'],
  ['שלום עולם', 'ע', 'עולם'],
  ['यह किताब है', 'त', 'किताब'],
  ['긴 문서를 읽다', '서', '문서를'],
  ['この検知機構はセンサーを使う', '知', '検知機構'],
  ['この検知機構はセンサーを使う', 'サ', 'センサー'],
  ['请先关闭电源再打开PDF文件。', '电', '电'],
  ['请先关闭电源再打开PDF文件。', 'D', 'PDF'],
])('in "%s", the word at "%s" is "%s"', (text, touched, word) => {
  const { start, end } = wordAt(text, text.indexOf(touched))
  expect(text.slice(start, end)).toBe(word)
})

test('a word or character holds the place touched, and splits no character', () => {
  const texts = fc.stringOf(fc.constantFrom(...'ab1 .語𠮷😀あ\u0301'), {
    minLength: 1,
    maxLength: 200,
    size: 'max',
  })
  fc.assert(
    fc.property(texts, fc.nat(), (text, place) => {
      const index = place % text.length
      fc.pre(text[index] !== ' ')
      for (const unitAt of [wordAt, characterAt]) {
        const { start, end } = unitAt(text, index)
        expect(start <= index && index < end).toBe(true)
        expect(text.slice(start, end).isWellFormed()).toBe(true)
      }
    }),
    { seed: 5, numRuns: 500 },
  )
})
