import { existsSync, readFileSync } from 'node:fs'

import fc from 'fast-check'

import { longDocument } from '@/scripts/documents/long-documents'
import { markOperators } from '@/scripts/documents/page-mark'
import { createPdfWriter, ref } from '@/scripts/documents/pdf-writer'
import { openHandle } from '@/services/pdfium/handle.service'
import { openRawObjects } from '@/services/pdfium/objects/raw-objects.service'
import { createPageGeometry } from '@/services/pdfium/pages/page-geometry.service'
import { startRuntime } from '@/services/pdfium/runtime.service'

import {
  drawnPageNumber,
  rawPdf,
  rewrittenByQpdf,
  sourceOf,
  startEngine,
  testWith,
  valueOf,
  wasm,
} from './support'

jest.setTimeout(120_000)

let engine
beforeAll(async () => {
  engine = await startEngine()
})

/** `null` is a page. A node's `error` is added to its Count and, if `spreads`, to those above. */
const writeTree = (shape) => {
  const parts = []
  const pdf = createPdfWriter((bytes) => parts.push(bytes))
  const pages = []
  let isSound = true
  const write = (node, parent) => {
    const id = pdf.reserve()
    const head = parent ? `/Parent ${ref(parent)}` : ''
    if (!node) {
      const mark = pdf.deflated(markOperators(pages.push(id), 612, 792))
      pdf.object(`<</Type/Page${head}/Contents ${ref(mark)}>>`, id)
      return { id, count: 1 }
    }
    const before = pages.length
    const kids = node.kids.map((kid) => write(kid, id))
    const sum = kids.reduce((total, kid) => total + kid.count, 0)
    const stated = sum + node.error
    isSound &&= stated > 0 && stated === pages.length - before
    const list = kids.map((kid) => ref(kid.id)).join(' ')
    pdf.object(`<</Type/Pages${head}/Count ${stated}/Kids[${list}]>>`, id)
    return { id, count: node.spreads ? stated : sum }
  }
  const root = write(shape, 0).id
  const entry = pdf.reserve()
  const outline = pdf.object(`<</First ${ref(entry)}/Last ${ref(entry)}>>`)
  pdf.object(`<</Title(End)/Dest[${ref(pages.at(-1))}/Fit]>>`, entry)
  pdf.finish(
    pdf.object(`<</Type/Catalog/Pages ${ref(root)}/Outlines ${ref(outline)}>>`),
  )
  return { bytes: Buffer.concat(parts), pages, isSound }
}

const trees = (error) => {
  const nodeOf = (kid, minLength) =>
    fc.record({
      kids: fc.array(kid, { minLength, maxLength: 4 }),
      error,
      spreads: fc.boolean(),
    })
  const page = fc.constant(null)
  const low = fc.oneof(page, nodeOf(page, 1))
  return nodeOf(fc.oneof(page, nodeOf(low, 0)), 1).map((root) => ({
    ...root,
    kids: [null, ...root.kids, null],
  }))
}

const expectPages = (document, pages) => {
  expect(document.pageCount).toBe(pages.length)
  expect(drawnPageNumber(document, { page: pages.length - 1 })).toBe(
    pages.length,
  )
  const measures = document.measure(0, pages.length + 5)
  expect(measures.map(({ objectNumber }) => objectNumber)).toEqual(pages)
  expect(document.outline()[0].destination.page).toBe(pages.length - 1)
}

test.each([
  ['right', fc.constant(0)],
  ['wrong', fc.constantFrom(0, 0, 0, -2, -1, 1, 4)],
])('any tree with %s counts gives its true pages', (_, error) => {
  fc.assert(
    fc.property(trees(error), (shape) => {
      const { bytes, pages, isSound } = writeTree(shape)
      const document = valueOf(engine.open(sourceOf(bytes)))
      expectPages(document, pages)
      expect(document.hasTrueCounts()).toBe(isSound)
      document.close()
      if (!isSound) return
      const trusting = valueOf(engine.open(sourceOf(bytes)))
      trusting.trustCounts()
      expectPages(trusting, pages)
      trusting.close()
    }),
    { seed: 11, numRuns: 80 },
  )
})

test('a page taken from a long tree, with no count changed, shifts no other', () => {
  const node = (kids, error = 0) => ({ kids, error, spreads: true })
  const tens = (make) => Array.from({ length: 10 }, (_, at) => make(at))
  const { bytes, pages } = writeTree(
    node(
      tens((upper) =>
        node(
          tens((lower) =>
            upper === 4 && lower === 5
              ? node(Array(9).fill(null), 1)
              : node(Array(10).fill(null)),
          ),
        ),
      ),
    ),
  )
  expect(pages).toHaveLength(999)
  expectPages(valueOf(engine.open(sourceOf(bytes))), pages)
})

const COUNT_HIGH = '../shared/pdfs/faults/count-high.pdf'
testWith(COUNT_HIGH, existsSync(COUNT_HIGH))('count-high has 12 pages', () => {
  const document = valueOf(engine.open(sourceOf(COUNT_HIGH)))
  expect(document.pageCount).toBe(12)
  expect(valueOf(document.text({ page: 11 }))).toContain('12')
})

testWith('qpdf').each([
  '',
  '--encrypt secret owner 256 --',
  '--encrypt secret owner 128 --use-aes=y --',
  '--allow-weak-crypto --encrypt secret owner 40 --',
])('pages in object streams are found directly, with "%s"', async (options) => {
  const bytes = rewrittenByQpdf(
    readFileSync(await longDocument('manual-3000')),
    `--object-streams=generate ${options}`.trim(),
  )
  const source = sourceOf(bytes)
  const document = valueOf(engine.open(source, options && 'secret'))
  expect(document.hasTrueCounts()).toBe(true)
  expect(document.measure(2500, 1)).toMatchObject([{ width: 612 }])
  expect(drawnPageNumber(document, { page: 2500 })).toBe(2501)
  expect(source.bytes).toBeLessThan(source.size / 10)
})

test('a page measures the same from its dictionary as in PDFium', async () => {
  const runtime = await startRuntime(wasm)
  runtime.PDFiumExt_Init()
  const side = fc.integer({ min: -3000, max: 90_000 }).map((n) => n / 100)
  const box = fc.oneof(
    {
      weight: 5,
      arbitrary: fc
        .tuple(side, side, side, side)
        .map((sides) => `[${sides.join(' ')}]`),
    },
    fc.constantFrom('1 0 R', '[0 0 2 0 R 50]', '[0 0 0 0]', '[1 2 3]', 'null'),
  )
  const turn = fc.constantFrom(0, 90, -90, 180, 450, 100, '2 0 R', '/No')
  const entries = fc
    .record({ MediaBox: box, CropBox: box, Rotate: turn }, { requiredKeys: [] })
    .map((written) =>
      Object.entries(written)
        .map(([key, value]) => `/${key} ${value}`)
        .join(''),
    )
  fc.assert(
    fc.property(entries, entries, (tree, own) => {
      const source = sourceOf(
        rawPdf({
          objects: ['[10 20 300 400]', '270'],
          tree,
          pages: [{ entries: own }, {}],
        }),
      )
      const [direct, walked] = [openRawObjects(source), null].map((objects) => {
        const handle = valueOf(openHandle(runtime, source, objects, ''))
        const measure = createPageGeometry(runtime, objects).measure(handle, 0)
        handle.close()
        return measure
      })
      expect(direct.width).toBeCloseTo(walked.width, 3)
      expect(direct.height).toBeCloseTo(walked.height, 3)
    }),
    { seed: 5, numRuns: 200 },
  )
})
