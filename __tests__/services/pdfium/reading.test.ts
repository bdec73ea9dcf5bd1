import fc from 'fast-check'

import { contentBounds } from '@/utils/engine/content-bounds.helpers'
import { transformPoint } from '@/utils/pdfium/page-transform.helpers'
import { lineBoxes } from '@/utils/text/text-boxes.helpers'

import {
  hasPublicFiles,
  PUBLIC_FILES,
  rawPdf,
  sourceOf,
  startEngine,
  testWith,
  valueOf,
} from './support'

let engine
beforeAll(async () => {
  engine = await startEngine()
})

const open = (file) => valueOf(engine.open(sourceOf(file)))
const FONT =
  '/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>'
/** `rawPdf` writes its own objects, the tree's root, then three objects for each page. */
const pageRef = (objectCount, page) => `${objectCount + 4 + page * 3} 0 R`

test('glyphs, links and destinations lie where the page is drawn, in any frame', () => {
  const frames = fc.record({
    rotate: fc.constantFrom(0, 90, 180, 270, -90),
    left: fc.integer({ min: -30, max: 40 }),
    top: fc.integer({ min: 160, max: 240 }),
    unit: fc.constantFrom(1, 2),
    isInherited: fc.boolean(),
  })
  fc.assert(
    fc.property(frames, ({ rotate, left, top, unit, isInherited }) => {
      const frame = `/Rotate ${rotate}/CropBox[${left} 20 190 ${top}]`
      const link = `<</Subtype/Link/Rect[60 100 120 120]/Dest[${pageRef(0, 1)}/XYZ 60 120 0]>>`
      const document = open(
        rawPdf({
          tree: `/MediaBox[0 0 200 200]${isInherited ? frame : ''}`,
          pages: [
            {},
            {
              entries: `${FONT}/UserUnit ${unit}/Annots[${link}]${isInherited ? '' : frame}`,
              contents: 'BT /F 20 Tf 60 100 Td (HE HE) Tj ET',
            },
          ],
        }),
      )
      const [size] = document.measure(1, 1)
      const address = { page: 1 }
      const ink = contentBounds(
        valueOf(document.draw({ ...address, pixels: size })),
      )
      const glyphs = valueOf(document.glyphs(address))
      const lines = lineBoxes(glyphs, 0, glyphs.text.length)
      const [{ box, target }] = valueOf(document.links(address))
      expect(glyphs.text).toBe('HE HE')
      expect(lines).toHaveLength(1)
      for (const side of ['x', 'y', 'width', 'height'])
        for (const found of [lines[0], box])
          expect(Math.abs(found[side] - ink[side])).toBeLessThan(12 * unit)
      expect(target).toEqual({
        page: 1,
        ...transformPoint(valueOf(document.transformOf(address)), {
          x: 60,
          y: 120,
        }),
      })
      document.close()
    }),
    { seed: 4, numRuns: 40 },
  )
})

test('an outline keeps every kind of destination, and survives loops and bad ones', () => {
  const page = (index) => pageRef(8, index)
  const document = open(
    rawPdf({
      pages: [{}, {}, {}],
      catalog: `/Outlines 1 0 R/Dests<</old[${page(1)}/FitH 150]>>/Names<</Dests<</Names[(new)<</D[${page(2)}/FitR 10 20 30 40]>>]>>>>`,
      objects: [
        '<</First 2 0 R>>',
        `<</Title( Two\\r\\nlines )/Dest[${page(0)}/Fit]/First 3 0 R/Next 5 0 R>>`,
        '<</Title<FEFF00DC691C>/Dest/old/Next 4 0 R>>',
        '<</Title(Action)/A<</S/GoTo/D(new)>>/First 2 0 R>>',
        '<</Title(Unknown name)/Dest(lost)/Next 6 0 R>>',
        '<</Title(No page)/Dest[1 0 R/Fit]/Next 7 0 R>>',
        '<</Title(Other file)/A<</S/GoToR/F(b.pdf)/D[1/Fit]>>/Next 8 0 R>>',
        `<</Title(Open edge)/Dest[${page(2)}/XYZ null 9999 null]/Next 5 0 R>>`,
      ],
    }),
  )
  expect(document.outline().map(Object.values)).toEqual([
    ['Two lines', 0, { page: 0, x: null, y: null }],
    ['Ü検', 1, { page: 1, x: null, y: 50 }],
    ['Action', 1, { page: 2, x: 10, y: 160 }],
    ['Unknown name', 0, null, undefined],
    ['No page', 0, null, undefined],
    [
      'Other file',
      0,
      null,
      { file: 'b.pdf', place: { page: 1, x: null, y: null } },
    ],
    ['Open edge', 0, { page: 2, x: null, y: 0 }],
  ])
  expect(open(rawPdf({ pages: [{}] })).outline()).toEqual([])
})

test('a page keeps its addresses, and drops links that lead nowhere', () => {
  const annotations = [
    '/A<</S/URI/URI(https://example.org/a?b=c)>>',
    '/A<</S/Launch/F(run.exe)>>',
    '/Dest[7/Fit]',
    '',
  ].map((target) => `<</Subtype/Link/Rect[30 40 10 20]${target}>>`)
  const document = open(
    rawPdf({ pages: [{ entries: `/Annots[${annotations.join('')}]` }] }),
  )
  expect(valueOf(document.links({ page: 0 }))).toEqual([
    {
      box: { x: 10, y: 160, width: 20, height: 20 },
      target: 'https://example.org/a?b=c',
    },
  ])
})

testWith('the public files', hasPublicFiles)(
  'the chapters of a real textbook lead to their headings',
  () => {
    const document = open(
      PUBLIC_FILES.find(({ file }) => file.startsWith('GeoTopo')).path,
    )
    const chapters = document
      .outline()
      .filter(({ title }) => /^\d /.test(title))
    expect(chapters).toHaveLength(5)
    for (const { title, destination } of chapters)
      expect(valueOf(document.glyphs(destination)).text).toContain(
        title.split(' ').at(-1),
      )
  },
)
