import { existsSync } from 'node:fs'

import { longDocument } from '@/scripts/documents/long-documents'
import { R_MANUAL } from '@/scripts/system-packages'
import { createPainter } from '@/services/pdfium/drawing.service'
import { installFallbackFonts } from '@/services/pdfium/fonts.service'
import { openHandle } from '@/services/pdfium/handle.service'
import { openRawObjects } from '@/services/pdfium/objects/raw-objects.service'
import { createPagePool } from '@/services/pdfium/pages/page-pool.service'
import { startRuntime } from '@/services/pdfium/runtime.service'

import {
  digest,
  edited,
  hasPublicFiles,
  PUBLIC_FILES,
  rawPdf,
  readFont,
  rewrittenByQpdf,
  sourceOf,
  startEngine,
  testWith,
  valueOf,
  wasm,
} from './support'

jest.setTimeout(120_000)

const pixels = { width: 400, height: 520 }
let engine, runtime, paint

beforeAll(async () => {
  engine = await startEngine()
  runtime = await startRuntime(wasm)
  runtime.PDFiumExt_Init()
  installFallbackFonts(runtime, readFont)
  paint = createPainter(runtime)
})

/** Draws a few pages by index, from the file as it is, with no block cache. */
const drawPlainly = (file, password) => {
  const source = sourceOf(file)
  const open = () => valueOf(openHandle(runtime, source, null, password))
  const pool = createPagePool(runtime, open(), open)
  const { pageCount } = pool.handle()
  const pages = [...new Set([pageCount - 1, 0, pageCount >> 1])].map((page) =>
    valueOf(
      pool.withPage({ page }, (loaded) => ({
        page,
        objectNumber: runtime.EPDFPage_GetObjectNumber(loaded.pointer),
        picture: digest(paint(loaded, { page, pixels })),
      })),
    ),
  )
  pool.close()
  source.close()
  return { pageCount, pages }
}

const expectPlainPixels = (file, password = '') => {
  const { pageCount, pages } = drawPlainly(file, password)
  for (const knowsNumber of [() => true, () => false, (turn) => turn !== 1]) {
    const document = valueOf(engine.open(sourceOf(file), password))
    expect(document.pageCount).toBe(pageCount)
    pages.forEach(({ page, objectNumber, picture }, turn) => {
      const address = knowsNumber(turn) ? { page, objectNumber } : { page }
      document.draw({ ...address, pixels: { width: 40, height: 52 } })
      expect(digest(valueOf(document.draw({ ...address, pixels })))).toBe(
        picture,
      )
    })
    for (const { page, objectNumber } of pages) {
      expect(document.measure(page, 1)).toMatchObject([{ objectNumber }])
    }
    document.close()
  }
}

const usesSlots = (bytes, password = '') => {
  const source = sourceOf(bytes)
  const handle = valueOf(
    openHandle(runtime, source, openRawObjects(source), password),
  )
  const { index } = handle.walkTo(0)
  handle.close()
  return index > 0
}

/** Its pages depend on the catalog (a hidden layer, a form) and on the tree's root. */
const DEPENDENT = rawPdf({
  objects: [
    '<</Type/OCG/Name(Hidden)>>',
    '<</Type/Font/Subtype/Type1/BaseFont/Courier>>',
    '<</Type/Annot/Subtype/Widget/FT/Tx/T(name)/V(Value)/F 4/Rect[20 20 180 50]>>',
  ],
  catalog:
    '/Lang(a \\) >> (b))/OCProperties<</OCGs[1 0 R]/D<</OFF[1 0 R]>>>>/AcroForm<</Fields[3 0 R]/NeedAppearances true/DA(/F 18 Tf 1 0 0 rg)/DR<</Font<</F 2 0 R>>>>>>',
  tree: '/MediaBox[0 0 200 300]/Rotate 90/Resources<</Font<</F 2 0 R>>/Properties<</L 1 0 R>>>>',
  pages: [1, 2, 3, 4].map((number) => ({
    entries: number === 4 ? '/Annots[3 0 R]' : '',
    contents: `/OC/L BDC 0 0 200 200 re f EMC BT/F 40 Tf 20 220 Td(${number})Tj ET`,
  })),
})

describe('the shortcuts give the pixels of the plain way', () => {
  testWith('../shared/pdfs', hasPublicFiles).each(PUBLIC_FILES)(
    '$file',
    ({ path, password }) => expectPlainPixels(path, password),
  )

  testWith('the R manual', existsSync(R_MANUAL))('the R manual', () =>
    expectPlainPixels(R_MANUAL),
  )

  test.each([
    'manual-3000',
    'mixed-sizes',
    'scan-500mb',
    'long-page',
    'bad-page',
  ])('%s', async (name) => expectPlainPixels(await longDocument(name)))

  testWith('qpdf').each([
    '--object-streams=generate',
    '--linearize',
    '--linearize --object-streams=generate',
    '--qdf',
    '--encrypt secret owner 256 --',
    '--encrypt secret owner 128 --use-aes=y -- --object-streams=generate',
  ])('a file from qpdf %s', (options) => {
    const bytes = rewrittenByQpdf(DEPENDENT, options)
    expect(usesSlots(bytes, 'secret')).toBe(true)
    expectPlainPixels(bytes, 'secret')
  })

  const withLayerShown = () => {
    const text = DEPENDENT.toString('latin1')
    const [, size, root, previous] =
      /Size (\d+)\/Root (\d+)[^]*startxref\s+(\d+)/.exec(text)
    const body = `${root} 0 obj<</Type/Catalog/Pages 4 0 R>>endobj\n`
    const entry = `${String(text.length).padStart(10, '0')} 00000 n \n`
    return Buffer.from(
      `${text}${body}xref\n${root} 1\n${entry}trailer<</Size ${size}/Root ${root} 0 R/Prev ${previous}>>\nstartxref\n${text.length + body.length}\n%%EOF`,
      'latin1',
    )
  }

  test.each([
    ['layers, a form and inherited entries', DEPENDENT, true],
    ['an update of its own', withLayerShown(), true],
    [
      'pages of no Type',
      edited(DEPENDENT, /Type\/Page\//g, 'Typo/Page/'),
      true,
    ],
    ['bytes before the header', edited(DEPENDENT, /^/, 'junk\n'), true],
    ['too small a Size', edited(DEPENDENT, /Size \d+/, 'Size 3'), true],
    [
      'a wrong startxref',
      edited(DEPENDENT, /startxref\n\d+/, 'startxref\n20'),
      false,
    ],
    [
      'a wrong first offset',
      edited(DEPENDENT, '0000000015 0', '0000000025 0'),
      false,
    ],
    [
      'a mislabelled root',
      edited(DEPENDENT, '/Pages/Count 4', '/Page /Count 4'),
      true,
    ],
  ])('a file with %s', (_, bytes, isSlotted) => {
    expect(usesSlots(bytes)).toBe(isSlotted)
    expectPlainPixels(bytes)
  })
})
