import fc from 'fast-check'

import { TEMPLATES } from '@/constants/notebook'
import { labels } from '@/i18n/locales/en/notebook.json'
import {
  GRID_STEP,
  MOST_RULES,
  templateMarks,
} from '@/utils/notebook/template-marks.helpers'

fc.configureGlobal({ seed: 7, numRuns: 60 })

const between = (min, max) => fc.double({ min, max, noNaN: true })
const papers = fc.record({
  width: between(400, 900),
  height: between(500, 1200),
})
const areas = (longest) =>
  fc.record({
    x: fc.integer({ min: -1e7, max: 1e7 }),
    y: fc.integer({ min: -1e7, max: 1e7 }),
    width: fc.integer({ min: 60, max: longest }),
    height: fc.integer({ min: 60, max: longest }),
  })
const LETTER = { width: 612, height: 792 }
const SLACK = 1e-6

const onPaper = (template, paper) =>
  templateMarks(template, paper, { x: 0, y: 0, ...paper })
const includesPage = (box, { x, y, width = 0, height = 0 }) =>
  x >= box.x - SLACK &&
  y >= box.y - SLACK &&
  Math.min(width, height) >= 0 &&
  x + width <= box.x + box.width + SLACK &&
  y + height <= box.y + box.height + SLACK
const overlap = (a, b) =>
  a.x < b.x + b.width &&
  b.x < a.x + a.width &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height

test.each(TEMPLATES)(
  '%s stays on any paper, and its boxes stay apart',
  (name) =>
    fc.assert(
      fc.property(papers, (paper) => {
        const marks = onPaper(name, paper)
        const sheet = { x: 0, y: 0, ...paper }
        expect(marks.filter((mark) => !includesPage(sheet, mark))).toEqual([])
        const frames = marks.filter(({ kind }) => kind === 'frame')
        expect(
          frames.filter((a) => frames.some((b) => a !== b && overlap(a, b))),
        ).toEqual([])
      }),
    ),
)

test('the templates all differ, and use exactly the translated labels', () => {
  const drawn = TEMPLATES.map((name) => onPaper(name, LETTER))
  expect(new Set(drawn.map((marks) => JSON.stringify(marks))).size).toBe(9)
  expect(new Set(drawn.flat().flatMap(({ label }) => label ?? []))).toEqual(
    new Set(Object.keys(labels)),
  )
})

test.each([
  ['lined', 8],
  ['grid', 5],
  ['dotted', 5],
])('%s has a row at every multiple of %i mm in any area', (name, mm) =>
  fc.assert(
    fc.property(areas(2000), (area) => {
      const step = (mm * 72) / 25.4
      const marks = templateMarks(name, LETTER, area)
      const rows = marks.filter(({ height }) => height === 0)
      const first = Math.floor(area.y / step) + 1
      expect(marks.every((mark) => includesPage(area, mark))).toBe(true)
      expect(
        rows.every(({ y }, n) => Math.abs(y / step - first - n) < SLACK),
      ).toBe(true)
      expect(area.y + area.height - rows.at(-1).y).toBeLessThan(step + SLACK)
      if (name === 'dotted')
        expect(rows[0].x / GRID_STEP).toBeCloseTo(
          Math.round(rows[0].x / GRID_STEP),
        )
    }),
  ),
)

test('a ruling of any area has a bounded number of lines', () =>
  fc.assert(
    fc.property(
      fc.constantFrom(...TEMPLATES),
      areas(1e8),
      (name, area) =>
        templateMarks(name, LETTER, area).length <= 2 * MOST_RULES,
    ),
  ))
