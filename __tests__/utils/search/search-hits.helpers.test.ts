import fc from 'fast-check'

import {
  hitAtIndex,
  hitBeside,
  indexOfHit,
  positionShowing,
  runningTotals,
  totalOf,
  UNREAD,
} from '@/utils/search/search-hits.helpers'
import { lineBoxes } from '@/utils/text/text-boxes.helpers'
import { pageBox } from '@/utils/viewport/scene.helpers'
import { sceneAt } from '@/utils/viewport/scene-moves.helpers'

const SEEDED = { seed: 5, numRuns: 200 }

test('steps visit every hit in order, wrap, and undo each other', () =>
  fc.assert(
    fc.property(fc.int32Array({ min: 0, max: 3, minLength: 1 }), (counts) => {
      const total = counts.reduce((sum, count) => sum + count)
      const totals = runningTotals(counts)
      expect(totalOf(totals)).toBe(total)
      let hit = hitBeside(counts, { page: 0, onPage: -1 }, 1)
      expect(hit === null).toBe(total === 0)
      for (let step = 0; step < 2 * total; step++) {
        expect(indexOfHit(totals, hit)).toBe(step % total)
        expect(hitAtIndex(totals, step % total)).toEqual(hit)
        const next = hitBeside(counts, hit, 1)
        expect(hitBeside(counts, next, -1)).toEqual(hit)
        hit = next
      }
    }),
    SEEDED,
  ))

test('a step never passes over a page that is still unread', () => {
  const counts = Int32Array.of(1, UNREAD, 2)
  const first = { page: 0, onPage: 0 }
  expect(hitBeside(counts, first, 1)).toBeNull()
  expect(hitBeside(counts, first, -1)).toEqual({ page: 2, onPage: 1 })
  expect(hitAtIndex(runningTotals(counts), 1)).toEqual({ page: 2, onPage: 0 })
})

test('a hit anywhere ends up in view and above the sheet, at any zoom', () => {
  const column = { pageCount: 300, sizeOf: () => ({ width: 600, height: 800 }) }
  const view = { width: 360, height: 640 }
  const clearHeight = 520
  const pages = fc.constantFrom(0, 1, 150, 299)
  const zooms = fc.constantFrom(0.58, 1, 4, 8)
  fc.assert(
    fc.property(
      pages,
      pages,
      zooms,
      fc.nat(560),
      fc.nat(788),
      (from, page, zoom, x, y) => {
        const start = {
          page: from,
          offsetX: 0,
          offsetY: 0,
          zoom,
          fit: null,
        }
        const before = sceneAt(column, start, view)
        const hit = {
          page,
          column,
          boxes: [{ x, y, width: 40, height: 12 }],
        }
        const position = positionShowing(before, hit, clearHeight)
        const corner = pageBox(sceneAt(column, position ?? start, view), page)
        expect(corner.x + x * zoom).toBeGreaterThanOrEqual(0)
        expect(corner.x + (x + 40) * zoom).toBeLessThanOrEqual(view.width)
        expect(corner.y + y * zoom).toBeGreaterThanOrEqual(0)
        expect(corner.y + (y + 12) * zoom).toBeLessThanOrEqual(clearHeight)
      },
    ),
    SEEDED,
  )
})

test('a range has a box for each line and for each column of a table', () => {
  const glyphs = {
    text: 'a b c\nde',
    boxes: [
      [0, 0],
      null,
      [8, 0],
      null,
      [90, 0],
      null,
      [0, 11],
      [5, 11],
    ].flatMap((corner) => (corner ? [...corner, 5, 12] : [0, 0, 0, 0])),
  }
  expect(lineBoxes(glyphs, 0, 8).map(Object.values)).toEqual([
    [0, 0, 13, 12],
    [90, 0, 5, 12],
    [0, 11, 10, 12],
  ])
})
