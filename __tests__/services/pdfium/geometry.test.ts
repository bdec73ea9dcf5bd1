import fc from 'fast-check'

import { transformPoint } from '@/utils/pdfium/page-transform.helpers'

import {
  edited,
  rawPdf,
  rewrittenByQpdf,
  sourceOf,
  startEngine,
  testWith,
  valueOf,
} from './support'

let engine
beforeAll(async () => {
  engine = await startEngine()
})

const between = (min, max) => fc.integer({ min, max })

test('the size and the transform agree with where PDFium draws', () => {
  const pages = fc.record({
    left: between(-300, 300),
    bottom: between(-300, 300),
    width: between(60, 200),
    height: between(60, 200),
    overhang: between(0, 50),
    rotate: fc.constantFrom(0, 90, 180, 270, -90, 450),
    unit: fc.constantFrom(1, 0.5, 2.5, 72),
    typeKey: fc.constantFrom('Type', 'Typo'),
    x: between(5, 55),
    y: between(5, 55),
  })
  fc.assert(
    fc.property(
      pages,
      ({
        left,
        bottom,
        width,
        height,
        overhang,
        rotate,
        unit,
        typeKey,
        x,
        y,
      }) => {
        const spot = { x: left + x, y: bottom + y }
        const [right, top] = [left + width, bottom + height]
        const bytes = rawPdf({
          tree: `/MediaBox[${left - 9} ${bottom - 20} ${right} ${top + 30}]/Rotate ${rotate}`,
          pages: [
            {},
            {
              entries: `/CropBox[${right + overhang} ${top} ${left} ${bottom}]/UserUnit ${unit}`,
              contents: `1 0 0 rg ${spot.x - 1} ${spot.y - 1} 2 2 re f`,
            },
          ],
        })
        const document = valueOf(
          engine.open(sourceOf(edited(bytes, /Type(?=\/Page\/)/g, typeKey))),
        )
        const pixels =
          rotate % 180 ? { width: height, height: width } : { width, height }
        expect(document.measure(1, 1)).toMatchObject([
          { width: pixels.width * unit, height: pixels.height * unit },
        ])

        const shown = transformPoint(
          valueOf(document.transformOf({ page: 1 })),
          spot,
        )
        const { data } = valueOf(document.draw({ page: 1, pixels }))
        const at = ((shown.y / unit) * pixels.width + shown.x / unit) * 4
        expect([...data.subarray(at, at + 4)]).toEqual([255, 0, 0, 255])
        document.close()
      },
    ),
    { seed: 11, numRuns: 100 },
  )
}, 30_000)

describe('UserUnit', () => {
  const widthsIn = (bytes) =>
    valueOf(engine.open(sourceOf(bytes), 'secret'))
      .measure(0, 9)
      .map(({ width }) => width)
  const pdfWith = (...entries) =>
    rawPdf({
      objects: ['3'],
      pages: entries.map((text) => ({ entries: text })),
    })
  const SAME_BOXES = pdfWith(
    '',
    '/UserUnit 2',
    '/UserUnit 1 0 R',
    '/UserUnit -1',
    '/Note(/UserUnit 9)',
  )
  const OTHER_BOXES = pdfWith('', '/MediaBox[0 0 50 50]/UserUnit 1 0 R', '')

  test('belongs to each page', () => {
    expect(widthsIn(SAME_BOXES)).toEqual([200, 400, 600, 200, 200])
  })

  test('is found in a file that needs repair', () => {
    expect(widthsIn(edited(OTHER_BOXES, 'startxref', ''))).toEqual([
      200, 150, 200,
    ])
  })

  testWith('qpdf')('is found in object streams, encrypted or not', () => {
    const packing = '--object-streams=generate'
    expect(widthsIn(rewrittenByQpdf(SAME_BOXES, packing))).toEqual([
      200, 400, 600, 200, 200,
    ])
    expect(
      widthsIn(
        rewrittenByQpdf(
          OTHER_BOXES,
          `${packing} --encrypt secret owner 256 --`,
        ),
      ),
    ).toEqual([200, 150, 200])
  })
})

test('a page whose CropBox misses its MediaBox still has a size', () => {
  const bytes = rawPdf({ pages: [{ entries: '/CropBox[300 300 400 400]' }] })
  const document = valueOf(engine.open(sourceOf(bytes)))
  expect(document.measure(0, 1)).toMatchObject([{ width: 612, height: 792 }])
  expect(document.draw({ page: 0, pixels: { width: 9, height: 9 } }).ok).toBe(
    true,
  )
})
