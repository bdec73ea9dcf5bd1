import fc from 'fast-check'

import { longDocument } from '@/scripts/documents/long-documents'

import {
  inkIn,
  rawPdf,
  readFont,
  sourceOf,
  startEngine,
  valueOf,
} from './support'

jest.setTimeout(120_000)

const SQUARE = { width: 200, height: 200 }

const drawAlone = async (plan) => {
  const fontsRead = []
  const engine = await startEngine({
    readFont: (name) => {
      fontsRead.push(name)
      return readFont(name)
    },
  })
  const document = valueOf(engine.open(sourceOf(rawPdf(plan))))
  const ink = inkIn(valueOf(document.draw({ page: 0, pixels: SQUARE })))
  return { ink, fontsRead }
}

const named = (kind, name, glyphs) =>
  `/Subtype/${kind}/BaseFont/${name}/FirstChar 65/LastChar 66/Widths[920 720]/Encoding<</BaseEncoding/WinAnsiEncoding/Differences[65${glyphs}]>>/FontDescriptor<</FontName/${name}/Flags 32>>`
const composite = (encoding, ordering) =>
  `/Subtype/Type0/BaseFont/Absent/Encoding/${encoding}/DescendantFonts[<</Type/Font/Subtype/CIDFontType2/BaseFont/Absent/CIDSystemInfo<</Registry(Adobe)/Ordering(${ordering})/Supplement 2>>>>]`
const EUROPEAN = ['LiberationSans-Regular.ttf']
const EAST_ASIAN = ['DroidSansFallback.ttf']

test.each([
  ['A symbol', '/Subtype/Type1/BaseFont/ZapfDingbats', '3435', []],
  [
    'Bold',
    named('Type1', 'Helvetica-Bold', '/A/B'),
    '4142',
    ['LiberationSans-Bold.ttf'],
  ],
  [
    'Code',
    named('Type1', 'Courier-BoldOblique', '/A/B'),
    '4142',
    ['LiberationMono-BoldItalic.ttf'],
  ],
  [
    'Cyrillic',
    named('Type1', 'Times-Italic', '/afii10024/afii10049'),
    '4142',
    ['LiberationSerif-Italic.ttf'],
  ],
  [
    'Cyrillic in TrueType',
    named('TrueType', 'ArialMT', '/uni0416/uni042F'),
    '4142',
    EUROPEAN,
  ],
  ['Greek', named('TrueType', 'Absent', '/Sigma/Psi'), '4142', EUROPEAN],
  [
    'Polish',
    named('Type1', 'Helvetica', '/Aogonek/Zdotaccent'),
    '4142',
    EUROPEAN,
  ],
  ['Chinese', composite('UniGB-UCS2-H', 'GB1'), '624b518c', EAST_ASIAN],
  ['Japanese', composite('UniJIS-UCS2-H', 'Japan1'), '8aac3042', EAST_ASIAN],
  ['Korean', composite('UniKS-UCS2-H', 'Korea1'), 'd55cae00', EAST_ASIAN],
  [
    'Latin in a Chinese font',
    composite('UniGB-UCS2-H', 'GB1'),
    '00410038',
    [...EAST_ASIAN, ...EUROPEAN],
  ],
])(
  '%s draws without an embedded font, and reads only the fonts that it needs',
  async (_, font, codes, needed) => {
    const { ink, fontsRead } = await drawAlone({
      pages: [
        {
          entries: `/Resources<</Font<</F<</Type/Font${font}>>>>>>`,
          contents: `BT/F 60 Tf 20 80 Td<${codes}>Tj ET`,
        },
      ],
    })
    expect(ink).toBeGreaterThan(400)
    expect(fontsRead).toEqual(needed)
  },
)

test.each([
  ['an annotation', '/Subtype/Square/C[0 0 0]/IC[0 0 0]', ''],
  [
    'a form value',
    '/Subtype/Widget/FT/Tx/T(a)/V(Value)/DA(/Helv 40 Tf 0 g)',
    '/AcroForm<</Fields[1 0 R]>>',
  ],
])('%s is drawn', async (_, entries, catalog) => {
  const { ink } = await drawAlone({
    objects: [`<</Type/Annot/F 4/Rect[20 20 180 80]${entries}>>`],
    catalog,
    pages: [{ entries: '/Annots[1 0 R]' }],
  })
  expect(ink).toBeGreaterThan(300)
})

test.each(['mixed-sizes', 'scan-500mb'])(
  'a clip of %s matches that part of the whole page',
  async (name) => {
    const engine = await startEngine()
    const document = valueOf(engine.open(sourceOf(await longDocument(name))))
    const request = { page: 4, pixels: { width: 900, height: 700 } }
    const whole = valueOf(document.draw(request)).data.slice()
    const side = fc.integer({ min: 1, max: 200 })
    fc.assert(
      fc.property(
        fc.record({
          x: fc.nat(700),
          y: fc.nat(500),
          width: side,
          height: side,
        }),
        (clip) => {
          const { data } = valueOf(document.draw({ ...request, clip }))
          const rows = Array.from({ length: clip.height }, (_, row) => {
            const start = ((clip.y + row) * 900 + clip.x) * 4
            return Buffer.from(whole.subarray(start, start + clip.width * 4))
          })
          // Scaling a picture can round the other way by one level.
          const expected = Buffer.concat(rows)
          expect(data).toHaveLength(expected.length)
          expect(
            data.findIndex(
              (value, at) =>
                value > expected[at] + 1 || value < expected[at] - 1,
            ),
          ).toBe(-1)
        },
      ),
      { seed: 5, numRuns: 40 },
    )
  },
)
