import fc from 'fast-check'

import {
  sourceOf,
  startEngine,
  valueOf,
} from '@/__tests__/services/pdfium/support'
import { rowByRow, typeset } from '@/__tests__/services/pdfium/typeset'
import { quadsOf } from '@/utils/markup/selection.helpers'
import { inkedIn } from '@/utils/text/text-boxes.helpers'
import { withLines } from '@/utils/text/text-lines.helpers'
import { passageUnder } from '@/utils/text/text-under.helpers'

let engine
beforeAll(async () => {
  engine = await startEngine()
})

const linedText = (operators, options?) => {
  const document = valueOf(engine.open(sourceOf(typeset(operators, options))))
  const glyphs = valueOf(document.glyphs({ page: 0 }))
  document.close()
  return withLines(glyphs)
}
const linesOf = (operators, options?) =>
  linedText(operators, options).text.trimEnd().split('\n')

const COLUMNS = [
  [
    'North valve opens first',
    'and feeds the upper tank',
    'until the float has risen',
    'to the painted line.',
    'Then it closes for good.',
  ],
  [
    'South motor runs later',
    'and drains the lower sump',
    'when the alarm has rung',
    'for a whole minute.',
  ],
  ['West fan turns all day', 'and cools both of them', 'unless it is winter.'],
]
const rowsOf = (columns) =>
  columns[0].map((_, row) => columns.map((column) => column[row]))

test('columns that are written row by row are read one after the other', () =>
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 3 }),
      fc.integer({ min: 142, max: 200 }),
      fc.constantFrom({}, { stagger: 5 }, { rotate: 90 }),
      (count, pitch, { stagger, rotate }) => {
        const columns = COLUMNS.slice(0, count)
        const heading =
          'A heading that runs across the gutters of all the columns of this page'
        const closing = `${heading}, and on to its far edge`
        const lefts = [40, 40 + pitch, 40 + 2 * pitch]
        const rows = [[heading], ...rowsOf(columns), [closing]]
        expect(linesOf(rowByRow(lefts, rows, stagger), { rotate })).toEqual([
          heading,
          ...columns.flat(),
          closing,
        ])
      },
    ),
    { seed: 7, numRuns: 40 },
  ))

test.each([
  [
    'figures',
    ['Bolt size and grade of steel', '12 Nm'],
    ['the bolts that hold the lid', '20 Nm'],
    ['the nuts below the pump', '45 Nm'],
  ],
  [
    'sentences',
    ['The pump does not start', 'Check the main fuse first'],
    ['The pump is very loud', 'Bleed the air from the pipe'],
    ['The housing gets too hot', 'Clean the fan and its cover'],
  ],
  [
    'terms',
    ['transmogrification', 'turns one thing into another'],
    ['counterbalancing', 'keeps the two sides level'],
    ['standardisation', 'makes all the parts alike'],
  ],
  [
    'code',
    ['n1 <- length[y1] + 1;', 'n2 <- length[y2] + 1'],
    ['yb1 <- mean[y1] * 2;', 'yb2 <- mean[y2] * 2'],
    ['s1 <- var[y1] / 10.5;', 's2 <- var[y2] / 10.5'],
  ],
])('a table of %s is read by rows', (_, ...rows) =>
  expect(linesOf(rowByRow([60, 260], rows))).toEqual(
    rows.map((cells) => cells.join(' ')),
  ),
)

test("a selection's quads give its text back", () => {
  const pages = [0, 90].map((rotate) =>
    linedText(rowByRow([40, 182, 324], rowsOf(COLUMNS)), { rotate }),
  )
  fc.assert(
    fc.property(
      fc.constantFrom(...pages),
      fc.nat(),
      fc.nat(),
      (text, ...ends) => {
        const inked = inkedIn(text, { start: 0, end: text.text.length })
        const [start, last] = ends
          .map((end) => inked[end % inked.length])
          .sort((a, b) => a - b)
        const range = { start, end: last + 1 }
        const passage = passageUnder(text, quadsOf({ page: 0, text, ...range }))
        expect(passage.onPage).toEqual(range)
        expect(passage.text.slice(passage.range.start, passage.range.end)).toBe(
          text.text.slice(start, last + 1),
        )
      },
    ),
    { seed: 7 },
  )
})
