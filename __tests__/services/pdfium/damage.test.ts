import { deflateSync } from 'node:zlib'

import fc from 'fast-check'

import {
  edited,
  hasPublicFiles,
  PUBLIC_FILES,
  rawPdf,
  rewrittenByQpdf,
  SMALL,
  sourceOf,
  startEngine,
  testWith,
  valueOf,
} from './support'

let engine
beforeAll(async () => {
  engine = await startEngine()
})

const LINES = Array.from(
  { length: 400 },
  (_, n) => `${(n * 37) % 191} ${(n * n) % 193} 3 3 re f`,
).join('\n')
const stream = (data, entries = '') =>
  `<<${entries}/Length ${data.length}>>\nstream\n${data}\nendstream`
const packed = (content) => deflateSync(content).toString('latin1')
const flate = (data) => stream(data, '/Filter/FlateDecode')
const zeroed = (data, from = 0, length = data.length - from) =>
  data.slice(0, from) + '\0'.repeat(length) + data.slice(from + length)
const picture = (data) =>
  stream(
    data,
    '/Subtype/Image/Width 99/Height 99/BitsPerComponent 8/ColorSpace/DeviceGray/Filter/FlateDecode',
  )

/** The first page has the given contents, and the second is sound. */
const fileWith = (objects, contents = '1 0 R') =>
  rawPdf({
    objects,
    pages: [
      { entries: `/Contents ${contents}/Resources<</XObject<</X 2 0 R>>>>` },
      { contents: LINES },
    ],
  })

const damageIn = (bytes, password?) => {
  const document = valueOf(engine.open(sourceOf(bytes), password))
  document.draw({ page: 0, pixels: SMALL })
  const found = [0, 1].map((page) => document.isDamaged({ page }))
  document.close()
  return found
}

test.each([
  ['zeroed content', [flate(zeroed(packed(LINES)))]],
  ['zeroed plain content', [stream(zeroed(LINES))]],
  ['plain content zeroed in part', [stream(zeroed(LINES, 900, 512))]],
  ['content that does not inflate', [flate('this was never deflated')]],
  ['no such content object', [], '99 0 R'],
  ['no such object in a list', ['[98 0 R 99 0 R]']],
  [
    'one zeroed stream of two',
    [stream(LINES), flate(zeroed(packed(LINES)))],
    '[1 0 R 2 0 R]',
  ],
  ['a missing scan', [stream('/X Do'), 'null']],
  ['a zeroed scan', [stream('/X Do'), picture(zeroed(packed(LINES)))]],
])('a page with %s is damaged', (_, objects, contents = '1 0 R') => {
  expect(damageIn(fileWith(objects, contents))).toEqual([true, false])
})

test.each([
  ['no contents', [], 'null'],
  ['an empty list', [], '[]'],
  ['a null object', ['null']],
  ['an empty stream', [stream('')]],
  ['an empty stream that names a filter', [flate('')]],
  ['deflated emptiness', [flate(packed(''))]],
  ['operators that paint nothing', [flate(packed('q BT ET Q % /X Do'))]],
  ['a wrong length', [flate(packed('q Q')).replace(/Length \d+/, 'Length 2')]],
  ['another filter', [stream('712051>', '/Filter/ASCIIHexDecode')]],
  ['content that deflates to zeros', [flate(packed(' '.repeat(400_000)))]],
  ['a black scan', [stream('/X Do'), picture(packed('\0'.repeat(400_000)))]],
  [
    'a black inline picture',
    [stream(`BI /W 9/H 9/BPC 8/CS/G ID ${'\0'.repeat(81)} EI`)],
  ],
])('a page with %s is sound', (_, objects, contents = '1 0 R') => {
  expect(damageIn(fileWith(objects, contents))).toEqual([false, false])
})

test('a zeroed stretch anywhere in a content object is noticed', () => {
  const object = `1 0 obj\n${flate(packed(LINES))}`
  const text = fileWith([flate(packed(LINES))]).toString('latin1')
  fc.assert(
    fc.property(fc.nat(object.length - 64), (at) => {
      const damaged = zeroed(text, text.indexOf(object) + at, 64)
      expect(damageIn(Buffer.from(damaged, 'latin1'))).toEqual([true, false])
    }),
    { seed: 3, numRuns: 60 },
  )
})

test.each([
  ['blank', flate(packed('q Q')), '1 0 R', false],
  ['without its content', 'null', '99 0 R', true],
  ['zeroed in part', flate(zeroed(packed(LINES), 300, 64)), '1 0 R', true],
])('in a file that needs repair, a page %s', (_, object, to, isDamaged) => {
  const bytes = fileWith([object], to)
  const tableLost = edited(bytes, /startxref[^]*/, '')
  const shifted = edited(bytes, '1 0 obj', `%${'x'.repeat(2 ** 20 - 21)}\n$&`)
  for (const file of [tableLost, shifted])
    expect(damageIn(file)).toEqual([isDamaged, false])
})

testWith('qpdf')('zeroed content is noticed in an encrypted file', () => {
  const bytes = rewrittenByQpdf(
    rawPdf({ pages: [{ contents: LINES }, {}] }),
    '--encrypt open owner 256 --',
  )
  expect(damageIn(bytes, 'open')).toEqual([false, false])
  const damaged = edited(bytes, /(?<=stream\n[^]{200})[^]{64}/, '\0'.repeat(64))
  expect(damageIn(damaged, 'open')).toEqual([true, false])
})

testWith('the public files', hasPublicFiles)(
  'no page of a sound public file is called damaged',
  () => {
    for (const { path, password } of PUBLIC_FILES) {
      const opened = engine.open(sourceOf(path), password ?? undefined)
      if (!opened.ok) continue
      const pages = [...Array(opened.value.pageCount).keys()]
      const damaged = pages.filter((page) => opened.value.isDamaged({ page }))
      expect({ path, damaged }).toEqual({ path, damaged: [] })
      opened.value.close()
    }
  },
)
