import sharp from 'sharp'

import {
  annotationsIn,
  colorAt,
  differingPixels,
  draw,
  exported,
  mark,
  open,
  pdfOf,
  picture,
  stroke,
  withInk,
} from './support'

jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const WHITE = [255, 255, 255]
const RED = [0xdc, 0x26, 0x26]
const HIGHLIGHTER = { tool: 'highlighter', colorHex: '#000000', widthMm: 6 }
const INK = [
  stroke([
    [20, 70, 0.2],
    [60, 110, 0.6],
    [150, 80, 1],
  ]),
  stroke(
    [
      [20, 150],
      [160, 150],
    ],
    HIGHLIGHTER,
  ),
  stroke(
    [
      [90, 120],
      [90, 180],
    ],
    HIGHLIGHTER,
  ),
  stroke([[170, 20]], { colorHex: '#2563eb', widthMm: 5 }),
]

const near = (color) => color.map((level) => expect.closeTo(level, -0.8))

/** Pages with a black bar that reaches past a crop. */
const pagesOf = (...pages) =>
  pdfOf(
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/MediaBox[0 0 300 400]/Resources<<>>/Count ${pages.length}/Kids[${pages.map((_, at) => `${at + 4} 0 R`).join(' ')}]>>`,
    ['', '0 395 300 5 re 295 0 5 400 re f'],
    ...pages.map((own) => `<</Type/Page/Parent 2 0 R/Contents 3 0 R${own}>>`),
  )

test.each(['all', 'marked'])(
  'ink and marks look as on screen on turned, cropped and scaled pages: %s',
  async (choice) => {
    const frames = [0, 90, 180, 270].flatMap((turn) => [
      `/Rotate ${turn}`,
      `/Rotate ${turn}/CropBox[30 50 280 370]/UserUnit 2`,
    ])
    const path = pagesOf(...frames, '')
    const [inked, marked] = [await open(path), await open(path)]
    for (const page of frames.keys()) {
      await draw(inked, page, ...INK)
      await mark(marked, page)
      await mark(marked, page, {
        kind: 'underline',
        quads: [{ x: 40, y: 100, width: 100, height: 50, foot: 'bottom' }],
      })
    }
    const inkCopy = await exported(inked, choice)
    const markCopy = await exported(marked, choice)

    for (const page of frames.keys()) {
      const scale = { userUnit: 1 + (page % 2) }
      const ink = picture(inkCopy, page, scale)
      const screen = await withInk(picture(path, page, scale), INK)
      expect(await differingPixels(ink, screen)).toBeLessThan(20)
      for (const x of [50, 90])
        expect(await colorAt(ink, x, 150)).toEqual(near([166, 166, 166]))

      const marks = picture(markCopy, page, scale)
      expect(await colorAt(marks, 90, 40)).toEqual(near([175, 225, 248]))
      expect(await colorAt(marks, 90, 147)).toEqual(near([0x0e, 0xa5, 0xe9]))
      expect(await colorAt(marks, 90, 120)).toEqual(WHITE)
    }
  },
)

test('marks are standard annotations, with their notes as typed', async () => {
  const document = await open(pagesOf('/Rotate 90'))
  const note = 'Torque (12 N·m \\ 締める 🔧\n) endobj'
  const quads = [{ x: 10, y: 20, width: 30, height: 100, foot: 'left' }]
  await mark(document, 0, { kind: 'note', noteText: note, quads })
  await mark(document, 0, { kind: 'underline', createdAt: 2 })
  await draw(
    document,
    0,
    stroke([
      [10, 20],
      [30, 40],
    ]),
  )
  const AP = { '/N': expect.stringMatching(/ R$/) }
  expect(annotationsIn(await exported(document, 'all'))).toMatchObject([
    [
      {
        '/Subtype': '/Highlight',
        '/Contents': `u:${note}`,
        '/QuadPoints': [20, 40, 120, 40, 20, 10, 120, 10],
        '/F': 4,
        '/AP': AP,
      },
      { '/Subtype': '/Underline', '/AP': AP },
      { '/Subtype': '/Ink', '/InkList': [[20, 10, 40, 30]], '/AP': AP },
    ],
  ])
})

test('ink that 0.1.0 stored past its page is on each page that shows it', async () => {
  const document = await open(pagesOf('', '/CropBox[0 0 200 300]', '', ''))
  await draw(
    document,
    0,
    stroke([
      [100, 380],
      [100, 460],
    ]),
  )
  await draw(
    document,
    3,
    stroke([
      [200, -5],
      [200, -90],
    ]),
  )
  const copy = await exported(document, 'marked')
  expect(annotationsIn(copy)).toHaveLength(3)
  expect(await colorAt(picture(copy, 0), 100, 390)).toEqual(RED)
  expect(await colorAt(picture(copy, 1), 50, 30)).toEqual(RED)
  expect(await colorAt(picture(copy, 2), 200, 350)).toEqual(RED)
})

test.each(['all', 'marked'])(
  'a page grows to show ink beside it, and what was cropped stays hidden: %s',
  async (choice) => {
    const document = await open(pagesOf('/CropBox[0 0 200 300]', ''))
    await draw(
      document,
      0,
      stroke([
        [320, 100],
        [320, 200],
      ]),
    )
    const page = picture(await exported(document, choice), 0)
    expect(await sharp(page).metadata()).toMatchObject({
      width: 325,
      height: 300,
    })
    expect(await colorAt(page, 320, 150)).toEqual(RED)
    expect(await colorAt(page, 297, 150)).toEqual(WHITE)
  },
)
