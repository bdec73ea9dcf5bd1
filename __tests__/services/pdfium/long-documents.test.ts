import fc from 'fast-check'

import {
  longDocument,
  ODD_PAGE,
  PAGE_COUNTS,
} from '@/scripts/documents/long-documents'
import { smallDocument } from '@/scripts/documents/small-document'
import { FEWEST_SLOTS } from '@/services/pdfium/pages/page-slots.service'

import { drawnPageNumber, sourceOf, startEngine, valueOf } from './support'

jest.setTimeout(120_000)

const MIB = 2 ** 20
let engine
beforeEach(async () => {
  engine = await startEngine()
})

const measureAll = async (name) => {
  const path = await longDocument(name)
  const source = sourceOf(path)
  const document = valueOf(engine.open(source))
  const measures = []
  while (measures.length < document.pageCount) {
    measures.push(...document.measure(measures.length, 256))
  }
  document.close()
  expect(measures).toHaveLength(PAGE_COUNTS[name])
  const addressOf = (page) => ({
    page,
    objectNumber: measures[page].objectNumber,
  })
  return { path, source, addressOf }
}

test.each(['manual-30000', 'scan-500mb'])(
  '%s reopens at a far page in a few reads',
  async (name) => {
    const { path, addressOf } = await measureAll(name)
    const source = sourceOf(path)
    const page = (PAGE_COUNTS[name] * 5) / 6
    expect(drawnPageNumber(valueOf(engine.open(source)), addressOf(page))).toBe(
      page + 1,
    )
    expect(source.reads).toBeLessThan(25)
    expect(source.bytes).toBeLessThan(2 * MIB)
  },
)

test.each([
  ['manual-30000', 0.25 * MIB],
  ['scan-500mb', 0.6 * MIB],
])('%s finds and draws a first far page in few bytes', async (name, limit) => {
  const source = sourceOf(await longDocument(name))
  const document = valueOf(engine.open(source))
  const opening = source.bytes
  const page = (PAGE_COUNTS[name] * 5) / 6
  document.trustCounts()
  expect(document.measure(page, 8)).toHaveLength(8)
  expect(drawnPageNumber(document, { page })).toBe(page + 1)
  expect(source.bytes - opening).toBeLessThan(limit)
})

test('checking the counts leaves most of a file unread', async () => {
  const source = sourceOf(await longDocument('manual-30000'))
  const document = valueOf(engine.open(source))
  expect(document.hasTrueCounts()).toBe(true)
  expect(source.bytes).toBeLessThan(2.5 * MIB)
})

test('following a link to a far page reads no page in between', () => {
  const links = [{ page: 1, line: 0, to: { page: 2900, top: 100 } }]
  const source = sourceOf(smallDocument({ pageCount: 3000, links }))
  const document = valueOf(engine.open(source))
  const [{ target }] = valueOf(document.links({ page: 0 }))
  expect(target).toMatchObject({ page: 2899, y: 100 })
  expect(source.bytes).toBeLessThan(source.size / 3)
})

test('measuring takes few reads of a text file, and few bytes of a scan', async () => {
  expect((await measureAll('manual-3000')).source.reads).toBeLessThan(50)
  expect((await measureAll('scan-500mb')).source.bytes).toBeLessThan(12 * MIB)
})

test('jumps land on the right page for longer than the slots last', async () => {
  const { path, addressOf } = await measureAll('manual-3000')
  const source = sourceOf(path)
  const document = valueOf(engine.open(source))
  for (const page of fc.sample(fc.noBias(fc.nat(2999)), {
    seed: 3,
    numRuns: FEWEST_SLOTS + 150,
  })) {
    const before = source.bytes
    expect(drawnPageNumber(document, addressOf(page))).toBe(page + 1)
    expect(source.bytes - before).toBeLessThan(MIB)
  }
})

test('text is read for longer than the slots of a long file last, in a bounded heap', async () => {
  const source = sourceOf(await longDocument('manual-100000'))
  const document = valueOf(engine.open(source))
  document.trustCounts()
  const opening = source.bytes
  for (let page = 90_000; page < 94_000; page++)
    expect(valueOf(document.text({ page }))).toContain(`Page ${page + 1}`)
  // Each opening reads the cross-reference again.
  expect(source.bytes - opening).toBeLessThan(2 * opening + 6 * MIB)
  expect(engine.heapBytes()).toBeLessThan(48 * MIB)
}, 300_000)

test('the heap stays flat over 1,000 scanned pages', async () => {
  const source = sourceOf(await longDocument('scan-500mb'))
  const document = valueOf(engine.open(source))
  document.measure(0, 1000)
  // Loading a page reads its picture. Decoding every one would take a minute.
  const visit = (from, to) => {
    for (let page = from; page < to; page++) {
      if (page >= 60 && page % 100 < 97) valueOf(document.transformOf({ page }))
      else expect(drawnPageNumber(document, { page })).toBe(page + 1)
    }
    return engine.heapBytes()
  }
  const early = visit(0, 100)
  expect(visit(100, 1000)).toBeLessThanOrEqual(early * 1.2)
  expect(source.bytes).toBeGreaterThan(engine.heapBytes() * 3)
})

test('the heap stays flat over 100 openings', async () => {
  const path = await longDocument('manual-3000')
  const heaps = Array.from({ length: 100 }, (_, page) => {
    const document = valueOf(engine.open(sourceOf(path)))
    document.measure(200, 1)
    valueOf(document.draw({ page, pixels: { width: 400, height: 500 } }))
    document.close()
    return engine.heapBytes()
  })
  expect(heaps[99]).toBe(heaps[0])
})

test('objects past 2 GiB are read', () => {
  // A small file with a gap after its header, and its offsets moved to match.
  const gap = 3 * 2 ** 30
  const moved = smallDocument({ pageCount: 3 })
    .toString('latin1')
    .replace(
      /\d{10}(?= 00000 n)|(?<=startxref\n)\d+/g,
      (offset) => `${Number(offset) + gap}`,
    )
  const source = {
    size: gap + moved.length,
    read: (offset, into) =>
      into.forEach((_, at) => {
        into[at] = moved.charCodeAt(
          offset + at < 9 ? offset + at : offset + at - gap,
        )
      }),
    close: () => {},
  }
  const document = valueOf(engine.open(source))
  document.measure(0, 3)
  expect(drawnPageNumber(document, { page: 2 })).toBe(3)
})

test('a slow page reports progress throughout', async () => {
  let reports = 0
  const watched = await startEngine({}, () => reports++)
  const document = valueOf(
    watched.open(sourceOf(await longDocument('slow-page'))),
  )
  valueOf(
    document.draw({ page: ODD_PAGE - 1, pixels: { width: 20, height: 26 } }),
  )
  expect(reports).toBeGreaterThan(100)
})

test('warming up ends, and can be interrupted by real work', () => {
  expect(engine.warmUp()).toBe(true)
  const document = valueOf(
    engine.open(sourceOf(smallDocument({ pageCount: 2 }))),
  )
  expect(Array.from({ length: 30 }, engine.warmUp).at(-1)).toBe(false)
  expect(drawnPageNumber(document, { page: 1 })).toBe(2)
})
