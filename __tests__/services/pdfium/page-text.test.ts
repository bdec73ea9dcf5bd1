import fc from 'fast-check'

import {
  digest,
  hasPublicFiles,
  rawPdf,
  rewrittenByQpdf,
  SMALL,
  sourceOf,
  startEngine,
  testWith,
  valueOf,
} from '@/__tests__/services/pdfium/support'
import {
  asLines,
  fontOf,
  streamOf,
  typeset,
  unicodeMap,
  withNames,
} from '@/__tests__/services/pdfium/typeset'
import { hitBoxes } from '@/utils/search/search-hits.helpers'
import { patternFor } from '@/utils/search/search-pattern.helpers'

let engine
beforeAll(async () => {
  engine = await startEngine()
})

const open = (file) => valueOf(engine.open(sourceOf(file)))

/** Search and selection have to agree on it. */
const textOf = (file) => {
  const document = open(file)
  const { text, boxes } = valueOf(document.glyphs({ page: 0 }))
  expect(valueOf(document.text({ page: 0 }))).toBe(text)
  expect(boxes).toHaveLength(text.length * 4)
  document.close()
  return text
}

testWith('the public test files', hasPublicFiles).each([
  ['grave', 'pièce', 1],
  ['grave', 'après', 1],
  ['lam-alef', 'السلامة', 1],
  ['lam-alef', 'السالمة', 0],
  ['spaced', 'caution', 1],
  ['ligname', 'filter', 1],
])('in %s.pdf, %s is found %i times', (name, query, count) => {
  const document = open(`../shared/pdfs/faults/${name}.pdf`)
  const hits = hitBoxes(
    valueOf(document.glyphs({ page: 0 })),
    patternFor(query),
  )
  expect(hits.filter((boxes) => boxes.length > 0)).toHaveLength(count)
})

describe('accents', () => {
  const font = withNames(
    '16/dotlessi 18/grave/acute/caron 24/cedilla 94/circumflex 127/dieresis',
  )
  test.each([
    ['[(na)28(\\177)305(\\020ve)] TJ', 'naïve'],
    ['[(Fran)-55(\\030)388(cois)] TJ', 'François'],
    ['[(voil)-55(\\022)388(a tout)] TJ', 'voilà tout'],
    ['[(cafe)388(\\023)-55(s)] TJ', 'cafés'],
    ['(x) Tj 11 3 Td (\\022) Tj -2 -3 Td (A la une) Tj', 'x À la une'],
    ['(run \\022ls\\022 or x^y) Tj', 'run `ls` or xˆy'],
  ])('%s reads %s', (operators, text) => {
    for (const rotate of [0, 90])
      expect(textOf(typeset(operators, { font, rotate }))).toBe(text)
  })
})

describe('ligatures that have only a name', () => {
  const font = withNames('0/c_t 2/f_f_i 10/T_h 13/f_l.alt 200/uni00730074/g7')
  const operators = '(\\012e o\\002ce \\015ow a\\000 la\\310 \\311) Tj'
  const text = 'The office flow act last É'

  test('are spelled out, whatever their codes', () =>
    expect(textOf(typeset(operators, { font }))).toBe(text))

  testWith('qpdf').each([
    '--object-streams=generate',
    '--object-streams=generate --encrypt  owner 256 --',
  ])('also after qpdf %s', (options) =>
    expect(textOf(rewrittenByQpdf(typeset(operators, { font }), options))).toBe(
      text,
    ),
  )

  test('each font has its own, also inside a form', () => {
    const form = streamOf(
      'BT /G 12 Tf 10 50 Td (\\013ow) Tj ET',
      '/Subtype/Form/BBox[0 0 200 200]/Resources<</Font<</G 2 0 R>>/XObject<</X 1 0 R>>>>',
    )
    const file = rawPdf({
      objects: [form, withNames('11/f_l', 'Arial')],
      pages: [
        {
          entries: `/Resources<</Font<</F${withNames('11/f_i', 'ABCDEF+Serif')}/M${withNames('11/x1', 'Courier')}>>/XObject<</X 1 0 R>>>>`,
          contents:
            "BT /F 12 Tf 20 TL 10 150 Td (\\013t) Tj /M 12 Tf (a\\013) ' ET /X Do",
        },
      ],
    })
    expect(textOf(file)).toBe('fit\na\u000b\nflow')
  })
})

test.each([
  [{ a: 'س', b: 'لا', c: 'م' }, 'سلام'],
  [{ a: 'ا', b: 'لأ', c: 'م' }, 'الأم'],
  [{ a: 'ا', b: 'لم', c: 'د' }, 'المد'],
  [{ a: 'ﺳ', b: 'ﻼ', c: 'ﻡ' }, 'سلام'],
  [{ a: 'ا', b: 'ل', c: 'م' }, 'الم'],
])('the Arabic glyphs %j read %s', (texts, word) => {
  const objects = [unicodeMap(texts)]
  const font = fontOf('/ToUnicode 1 0 R')
  expect(textOf(typeset('(cba) Tj', { font, objects }))).toBe(word)
})

describe('letter spacing', () => {
  const spaced = (text, room) =>
    `[${[...text].map((letter) => `(${letter})`).join(-room)}] TJ`

  test('a heading reads as its words, however far apart its letters are', () =>
    fc.assert(
      fc.property(
        fc.constantFrom('WARNING', 'SAFETY FIRST', 'Chapter 12', 'NOTICE:'),
        fc.integer({ min: 20, max: 800 }),
        (heading, room) => {
          expect(textOf(typeset(spaced(heading, room)))).toBe(heading)
        },
      ),
      { seed: 3, numRuns: 60 },
    ))

  test.each([
    ['[(W)-60(A)-170(R)-170(N)-170(I)-170(N)-170(G)] TJ', 'WARNING'],
    ['(D A N G E R   Z O N E) Tj', 'DANGER ZONE'],
    ['(T) Tj 11 0 Td (I) Tj 8 0 Td (P) Tj', 'TIP'],
    ['[(be)-600(v)-200(e)-200(r)-200(y)-600(careful)] TJ', 'be very careful'],
  ])('%s reads %s', (operators, text) =>
    expect(textOf(typeset(operators))).toBe(text),
  )

  test.each([
    '(A B C D E F) Tj',
    '(an m x n x p array) Tj',
    '(If x is a) Tj',
    '(the vowels a e i o u are short) Tj',
    '(1 2 4 8) Tj',
    '(Y N N Y N) Tj',
    '/C 12 Tf (c a t) Tj',
  ])('%s stays apart', (operators) =>
    expect(textOf(typeset(operators))).toBe(/\((.*)\)/.exec(operators)[1]),
  )

  test("a table's cells stay apart", () =>
    expect(textOf(typeset(spaced('GRADE', 2500)))).toBe('G R A D E'))
})

describe('hyphens at the end of a line', () => {
  const options = {
    font: fontOf('/ToUnicode 1 0 R'),
    objects: [unicodeMap({ '=': '\u00ad' })],
  }

  test('a soft one is told from a hard one, and the page draws as before', () => {
    const document = open(
      typeset(asLines('a com=', 'piler to re-', 'sign'), options),
    )
    const draw = () =>
      digest(valueOf(document.draw({ page: 0, pixels: SMALL })))
    const before = draw()
    expect(valueOf(document.glyphs({ page: 0 })).text).toBe(
      'a com\u00ad\npiler to re-\nsign',
    )
    expect(draw()).toBe(before)
  })

  test('a soft one and the hyphen printed for it are one', () =>
    expect(textOf(typeset(asLines('a com=-', 'piler'), options))).toBe(
      'a com\u00ad\npiler',
    ))

  test('none is soft in a font that calls them all so', () =>
    expect(textOf(typeset(asLines('a built=in re=', 'sign'), options))).toBe(
      'a built-in re-\nsign',
    ))
})
