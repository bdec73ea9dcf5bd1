import fc from 'fast-check'

import { hasPdfHeader, titleFromFileName } from '@/utils/files/pdf-file.helpers'

test.each([
  ['Pump manual.pdf', 'Pump manual'],
  ['SCAN_0001.PDF', 'SCAN_0001'],
  ['v2.1.final.pdf', 'v2.1.final'],
  ['report.pdf.pdf', 'report.pdf'],
  ['no extension', 'no extension'],
  ['  spaced .pdf ', 'spaced'],
  ['two\nlines.pdf', 'two lines'],
  ['Re\u0301sume\u0301.pdf', 'R\u00e9sum\u00e9'],
  ['👩‍🔧 整備.pdf', '👩‍🔧 整備'],
  [`"Bob's" <b>100%20.pdf`, `"Bob's" <b>100%20`],
  ['.pdf', '.pdf'],
])('%j is titled %j', (name, title) => {
  expect(titleFromFileName(name)).toBe(title)
})

test('any PDF name gives a composed, trimmed title on one line', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (stem) => {
      const title = titleFromFileName(`${stem}.pdf`)
      expect(title).toMatch(/^[^\n\r]+$/)
      expect(title).toBe(title.normalize('NFC').trim())
    }),
    { seed: 1 },
  )
})

test('a header counts within the first 1,024 bytes and no later', () => {
  const after = (junk) => Buffer.from(`${' '.repeat(junk)}%PDF-1.7`)
  fc.assert(
    fc.property(fc.nat(2048), (junk) => {
      expect(hasPdfHeader(after(junk))).toBe(junk <= 1024)
    }),
    { seed: 1, examples: [[0], [1024], [1025]] },
  )
  expect(hasPdfHeader(new Uint8Array())).toBe(false)
})
