import { quoteOnPage } from '@/utils/text/text-quote.helpers'

const quoted = (text, elsewhere = '') =>
  quoteOnPage(`${text}\n\n${elsewhere}`, { start: 0, end: text.length }).quote

test.each([
  ['one \ntwo\u0003', '', 'one two'],
  ['検知\n機構', '', '検知機構'],
  ['eﬃcient at 5 m²', '', 'efficient at 5 m²'],
  ['com\u00ad\npiler', '', 'compiler'],
  ['ex\u00adtra\u00ad\nor\u00addinary', '', 'extraordinary'],
  ['com-\npiler', 'A Compiler-based tool', 'compiler'],
  ['com-\npiler', 'another com-\npiler', 'com-piler'],
  ['--with-\nblas', 'with BLAS', '--with-blas'],
  ['mixed-\nmode', '', 'mixed-mode'],
  ['re-\nsign', 'resign, or re-sign it', 're-sign'],
  ['re-\nsign', 'a presign, resigned', 're-sign'],
  ['Navier-\nStokes', '', 'Navier-Stokes'],
  ['pages 2-\n5', '25', 'pages 2-5'],
  ['32-\nand 64-\nbit', '', '32- and 64-bit'],
  ['col-\nor is', 'color', 'color is'],
  ['x <-\n1 -\n2', '', 'x <- 1 - 2'],
])('%j beside %j is quoted as %j', (text, elsewhere, quote) =>
  expect(quoted(text, elsewhere)).toBe(quote),
)

test('a part of a word is judged by the whole word', () =>
  expect(quoteOnPage('com-\npiler compiler', { start: 2, end: 7 })).toEqual({
    quote: 'mpi',
    isFinal: false,
  }))
