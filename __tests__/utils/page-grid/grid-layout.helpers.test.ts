import fc from 'fast-check'

import {
  gridLayout,
  middleCell,
  offsetShowing,
  rowInSlot,
  slotTop,
  topRowAt,
} from '@/utils/page-grid/grid-layout.helpers'

const layouts = fc
  .tuple(
    fc.record({
      width: fc.integer({ min: 260, max: 630 }),
      height: fc.integer({ min: 200, max: 1200 }),
    }),
    fc.oneof(fc.integer({ min: 1, max: 60 }), fc.constant(100_000)),
    fc.double({ min: 0.05, max: 20, noNaN: true }),
  )
  .map((given) => gridLayout(...given))
const shares = fc.integer({ min: 0, max: 9973 }).map((part) => part / 9973)

const holds = (check) =>
  fc.assert(fc.property(layouts, shares, check), { seed: 7, numRuns: 300 })

const rowsAt = (layout, offset) =>
  Array.from({ length: layout.slots }, (_, slot) =>
    rowInSlot(layout, topRowAt(layout, offset), slot),
  )

test('the slots hold each row in view once, at coordinates that stay small', () =>
  holds((layout, share) => {
    const { cell, view, rowCount, maxOffset } = layout
    const offset = share * maxOffset
    const rows = rowsAt(layout, offset)
    const end = Math.ceil((offset + view.height) / cell.height)
    expect(new Set(rows).size).toBe(layout.slots)
    expect(Math.min(...rows)).toBeGreaterThanOrEqual(0)
    expect(Math.min(...rows)).toBeLessThanOrEqual(offset / cell.height)
    expect(Math.max(...rows)).toBeGreaterThanOrEqual(
      Math.min(end, rowCount) - 1,
    )
    expect(Math.max(...rows)).toBeLessThan(rowCount)
    for (const slot of rows.keys())
      expect(Math.abs(slotTop(layout, offset, slot))).toBeLessThan(2000)
    expect(layout.columns * cell.width).toBeLessThanOrEqual(view.width)
  }))

test('scrolling by one row changes at most one slot', () =>
  holds((layout, share) => {
    const offset = share * layout.maxOffset
    const before = rowsAt(layout, offset)
    const after = rowsAt(layout, offset + layout.cell.height)
    const changed = after.filter((row, slot) => row !== before[slot])
    expect(changed.length).toBeLessThanOrEqual(1)
  }))

test('any cell can be brought wholly into view', () =>
  holds((layout, share) => {
    const index = Math.round(share * (layout.cellCount - 1))
    const offset = offsetShowing(layout, index)
    const top = Math.floor(index / layout.columns) * layout.cell.height - offset
    expect(top).toBeGreaterThanOrEqual(0)
    expect(top + layout.cell.height).toBeLessThanOrEqual(layout.view.height)
    expect(
      offsetShowing(layout, middleCell(layout, offset)),
    ).toBeLessThanOrEqual(offset + layout.cell.height / 2)
  }))

test('100,000 pages mount as many cells as 100', () => {
  const mounted = (count) => {
    const layout = gridLayout({ width: 338, height: 680 }, count, 792 / 612)
    return layout.slots * layout.columns
  }
  expect([mounted(100), mounted(100_000)]).toEqual([21, 21])
})
