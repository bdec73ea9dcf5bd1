import { NAMED_ACTIONS } from '@/constants/links'
import { utf16Hex } from '@/scripts/documents/pdf-writer'

import { rawPdf, sourceOf, startEngine, valueOf } from './support'

let engine
beforeAll(async () => {
  engine = await startEngine()
})

/** One page, with a link and an outline entry, and "intro" as a name of its own. */
const openWith = (entries) =>
  valueOf(
    engine.open(
      sourceOf(
        rawPdf({
          pages: [
            { entries: `/Annots[<</Subtype/Link/Rect[0 0 90 30]${entries}>>]` },
          ],
          catalog: '/Outlines 1 0 R/Names<</Dests<</Names[(intro)[0/Fit]]>>>>',
          objects: ['<</First 2 0 R>>', `<</Title(T)${entries}>>`],
        }),
      ),
    ),
  )

const linksWith = (entries) => valueOf(openWith(entries).links({ page: 0 }))

const ACTIONS = [
  ...NAMED_ACTIONS.map((named) => [`/S/Named/N/${named}`, { named }]),
  ['/S/Named/N/Print', undefined],
  ['/S/JavaScript/JS(1)/N/NextPage', undefined],
  ['/S/GoToR/F(two.pdf)/D(intro)', { file: 'two.pdf', place: 'intro' }],
  ['/S/GoToR/F(two.pdf)/D/other', { file: 'two.pdf', place: 'other' }],
  [
    '/S/GoToR/F(../two.pdf)/D[40/XYZ 30 150 0]',
    { file: '../two.pdf', place: { page: 40, x: 30, y: 150 } },
  ],
  [
    `/S/GoToR/F<</Type/Filespec/F(x.pdf)/UF<FEFF${utf16Hex('вал.pdf')}>>>/D[0/Fit]`,
    { file: 'вал.pdf', place: { page: 0, x: null, y: null } },
  ],
  ['/S/GoToR/F(two.pdf)', { file: 'two.pdf', place: null }],
  ['/S/GoToR/F(two.pdf)/D[]', { file: 'two.pdf', place: null }],
  ['/S/GoToR/D(intro)', undefined],
  ['/S/Launch/F(two.PDF)', { file: 'two.PDF', place: null }],
]

test.each(ACTIONS)('the action %s gives %j', (action, wanted) => {
  expect(openWith(`/A<<${action}>>`).outline()[0].action).toEqual(wanted)
  expect(linksWith(`/A<<${action}>>`)[0]?.target).toEqual(wanted)
})

test('a link that wraps covers only its lines, unless they stray from its box', () => {
  const boxesWith = (corners) =>
    linksWith(`/Dest(intro)/QuadPoints[${corners}]`).map(({ box }) => box)
  expect(boxesWith('60 30 90 30 60 20 90 20  0 0 20 0 20 10 0 10')).toEqual([
    { x: 60, y: 170, width: 30, height: 10 },
    { x: 0, y: 190, width: 20, height: 10 },
  ])
  for (const corners of ['0 0 120 0 120 10 0 10', '1 2 3'])
    expect(boxesWith(corners)).toEqual([
      { x: 0, y: 170, width: 90, height: 30 },
    ])
})

test("another file's place is found by name or by page, in page points", () => {
  const document = openWith('')
  const top = { page: 0, x: null, y: null }
  expect(document.destination('intro')).toEqual(top)
  expect(document.destination({ page: 0, x: 30, y: 150 })).toEqual({
    page: 0,
    x: 30,
    y: 50,
  })
  for (const place of ['gone', 'x'.repeat(200_000), { ...top, page: 1 }])
    expect(document.destination(place)).toBeNull()
})
