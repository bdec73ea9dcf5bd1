import fc from 'fast-check'

import { downloadName } from '@/utils/transfer/download-name.helpers'
import { parseUploadPath } from '@/utils/transfer/upload-path.helpers'

const SEEDED = { seed: 62, numRuns: 300 }
const fileName = fc
  .oneof(fc.string(), fc.fullUnicodeString())
  .map((text) => `a${text.replace(/[/\\]/g, '')}.pdf`)

const at = (path) => new URL(path, 'https://example.com')
const nameOf = (header, asked = '/get', answered = asked) =>
  downloadName(header, at(asked), at(answered))

test.each([
  ['attachment; filename="a; \\"b\\".pdf"', 'a; "b".pdf'],
  ['inline;FILENAME=two words.pdf;', 'two words.pdf'],
  ['filename=bare.pdf', 'bare.pdf'],
  ["attachment; filename=e.pdf; filename*=UTF-8''%E2%82%AC.pdf", '€.pdf'],
  ['attachment; filename="%E6%89%8B%20.pdf"', '手 .pdf'],
  ['attachment; filename="Gr\xc3\xbc\xc3\x9fe.pdf"', 'Grüße.pdf'],
  ['attachment; filename="Grüße 100%.pdf"', 'Grüße 100%.pdf'],
  ['attachment; filename="../../up.pdf"', 'up.pdf'],
  ['attachment; filename=""', 'get'],
  ['attachment', 'get'],
])('the header %j names %j', (header, name) =>
  expect(nameOf(header)).toBe(name),
)

test.each([
  ['/a/C++%20%231.PDF?v=2#page=3', undefined, 'C++ #1.PDF'],
  ['/x7Gq', '/files/Pump.pdf', 'Pump.pdf'],
  ['/Pump.pdf', '/blobs/0f3a', 'Pump.pdf'],
  ['/pdf/1706.03762/', undefined, '1706.03762'],
  ['/?id=4', undefined, 'example.com'],
])('%s, answered by %s, names %j', (asked, answered, name) =>
  expect(nameOf(null, asked, answered)).toBe(name),
)

test('any name survives a header, an address and an upload', () => {
  fc.assert(
    fc.property(fileName, (name) => {
      const encoded = encodeURIComponent(name)
      expect(nameOf(`inline; filename*=UTF-8''${encoded}`)).toBe(name)
      expect(nameOf(null, `/files/${encoded}`)).toBe(name)
      expect(parseUploadPath(`/abc234//${encoded}?x`)).toEqual({
        code: 'abc234',
        name,
      })
    }),
    SEEDED,
  )
})

test('any header gives a name, and never a path', () => {
  const piece = fc.constantFrom(
    'filename',
    '*',
    "utf-8''",
    '%2f',
    ...'=;"\\/% \xc3a',
  )
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      expect(nameOf(`inline; filename${pieces.join('')}`)).toMatch(
        /^[^/\\]*\S$/,
      )
    }),
    { ...SEEDED, numRuns: 3000 },
  )
})
