import fc from 'fast-check'

import { LARGEST_FILE_BYTES } from '@/constants/pdf-limits'
import { longDocument, ODD_PAGE } from '@/scripts/documents/long-documents'
import { smallDocument } from '@/scripts/documents/small-document'

import {
  drawnPageNumber,
  edited,
  rawPdf,
  rewrittenByQpdf,
  SMALL,
  sourceOf,
  startEngine,
  testWith,
  valueOf,
} from './support'

jest.setTimeout(120_000)

const GOOD = smallDocument({ pageCount: 5 })
let engine
beforeEach(async () => {
  engine = await startEngine()
})

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['a web page', Buffer.from('<html><body>Not found</body></html>')],
  ['a header alone', Buffer.from('%PDF-1.7\n')],
  ['a file cut off early', GOOD.subarray(0, 300)],
  ['a file with no pages', rawPdf({ pages: [] })],
])('%s is refused as damaged, and its source closed', (_, bytes) => {
  const source = sourceOf(bytes)
  expect(engine.open(source)).toEqual({ ok: false, problem: 'damaged' })
  expect(source.closes).toBe(1)
  expect(engine.open(sourceOf(GOOD)).ok).toBe(true)
})

test.each([
  ['has lost its last line', GOOD.subarray(0, GOOD.lastIndexOf('startxref'))],
  [
    'has a table that links to itself',
    edited(GOOD, />>\nstartxref\n(\d+)/, '/Prev $1$&'),
  ],
  ['is padded with zeros', Buffer.concat([GOOD, Buffer.alloc(10_000)])],
])('a file that %s still opens', (_, bytes) => {
  expect(
    drawnPageNumber(valueOf(engine.open(sourceOf(bytes))), { page: 4 }),
  ).toBe(5)
})

test('random damage is refused or drawn, and never stops the engine', () => {
  const damage = fc.array(
    fc.tuple(
      fc.nat(GOOD.length - 1),
      fc.constantFrom(...Buffer.from('09-<>[]()/ R\0')),
    ),
    { minLength: 1, maxLength: 40, size: 'max' },
  )
  fc.assert(
    fc.property(damage, (changes) => {
      const bytes = Buffer.from(GOOD)
      for (const [at, byte] of changes) bytes[at] = byte
      const opened = engine.open(sourceOf(bytes))
      if (!opened.ok) return expect(opened.problem).toBe('damaged')
      opened.value.measure(0, 5).forEach(({ objectNumber, width }, page) => {
        expect(width).toBeGreaterThan(0)
        opened.value.draw({ page, objectNumber, pixels: SMALL })
      })
      opened.value.close()
    }),
    { seed: 7, numRuns: 300 },
  )
})

test('a file past the size limit is refused unread', () => {
  const source = Object.assign(sourceOf(GOOD), { size: LARGEST_FILE_BYTES + 1 })
  expect(engine.open(source)).toEqual({ ok: false, problem: 'tooLarge' })
  expect(source).toMatchObject({ reads: 0, closes: 1 })
})

testWith('qpdf').each(['256', '128 --use-aes=y'])(
  'a file encrypted with %s opens with its own passwords only',
  (strength) => {
    const bytes = rewrittenByQpdf(
      GOOD,
      `--encrypt Schlüssel owner ${strength} --`,
    )
    for (const wrong of [undefined, 'schlüssel', 'x'.repeat(1e6)]) {
      expect(engine.open(sourceOf(bytes), wrong)).toEqual({
        ok: false,
        problem: 'needsPassword',
      })
    }
    expect(engine.open(sourceOf(Buffer.from('text'))).problem).toBe('damaged')
    for (const right of ['Schlüssel', 'owner']) {
      expect(
        drawnPageNumber(valueOf(engine.open(sourceOf(bytes), right)), {
          page: 3,
        }),
      ).toBe(4)
    }
  },
)

test('a bad page spoils only itself', async () => {
  const path = await longDocument('bad-page')
  const measures = valueOf(engine.open(sourceOf(path))).measure(0, 100)
  expect(measures).toHaveLength(40)
  expect(measures[ODD_PAGE - 1]).toEqual({
    width: 612,
    height: 792,
    objectNumber: 0,
  })

  const document = valueOf(engine.open(sourceOf(path)))
  for (const page of [20, ODD_PAGE - 1, 3, 39, ODD_PAGE - 1, 1, 40, -1, 30]) {
    const objectNumber = page % 2 ? undefined : measures[page]?.objectNumber
    if (measures[page]?.objectNumber) {
      expect(drawnPageNumber(document, { page, objectNumber })).toBe(page + 1)
    } else {
      expect(document.draw({ page, pixels: SMALL })).toEqual({
        ok: false,
        problem: 'badPage',
      })
    }
  }
})

test('going back to a bad page does not shift the pages after it', async () => {
  const document = valueOf(
    engine.open(sourceOf(await longDocument('bad-page'))),
  )
  document.measure(0, 10)
  document.draw({ page: ODD_PAGE - 1, pixels: SMALL })
  expect(drawnPageNumber(document, { page: 15 })).toBe(16)
  document.measure(ODD_PAGE - 1, 1)
  expect(drawnPageNumber(document, { page: 20 })).toBe(21)
})

test('a read that fails on opening throws', () => {
  const source = Object.assign(sourceOf(GOOD), { isBroken: true })
  expect(() => engine.open(source)).toThrow('The read failed')
  expect(source.closes).toBe(1)
})

test('after a failed read the engine throws, and never blames the file', async () => {
  const source = sourceOf(await longDocument('manual-3000'))
  const document = valueOf(engine.open(source))
  const request = { page: 1500, pixels: SMALL }
  source.isBroken = true
  expect(() => document.draw(request)).toThrow('The read failed')
  source.isBroken = false
  expect(() => document.draw(request)).toThrow('needs a restart')
  expect(() => engine.open(sourceOf(GOOD))).toThrow('needs a restart')
  document.close()
  expect(source.closes).toBe(1)
})

test('a closed document throws, and leaves the engine working', () => {
  const source = sourceOf(GOOD)
  const document = valueOf(engine.open(source))
  document.close()
  document.close()
  expect(source.closes).toBe(1)
  expect(() => document.measure(0, 1)).toThrow('closed')
  expect(engine.open(sourceOf(GOOD)).ok).toBe(true)
})
