import fc from 'fast-check'

import { afterEdgeTap } from '@/utils/reader/page-turn.helpers'
import { pageBox } from '@/utils/viewport/scene.helpers'
import { OPENING_POSITION, sceneAt } from '@/utils/viewport/scene-moves.helpers'

fc.configureGlobal({ seed: 13, numRuns: 300 })

const between = (min, max) => fc.integer({ min, max })
const size = (min, max) =>
  fc.record({ width: between(min, max), height: between(min, max) })
const columnOf = (sizes) => ({
  pageCount: 1000,
  sizeOf: (page) => sizes[page % sizes.length],
})
const LETTER = columnOf([{ width: 612, height: 792 }])
const AT_500 = { ...OPENING_POSITION, page: 500, offsetY: 0 }

test('no part of a page passes unseen, either way', () => {
  const sizes = fc.array(size(300, 1200), { minLength: 1, maxLength: 4 })
  const start = fc.record({
    offsetY: between(0, 290),
    zoom: between(5, 30).map((tenths) => tenths / 10),
    fit: fc.constantFrom(null, 'width', 'page'),
  })
  const ways = fc.constantFrom(1, -1)
  const covers = fc.constantFrom(0, 58, 116)
  const walk = (sizes, view, at, way, covered) => {
    const column = columnOf(sizes)
    let scene = sceneAt(column, { ...AT_500, ...at }, view)
    const clear = view.height - covered
    for (let tap = 0; tap < 8; tap++) {
      const next = sceneAt(column, afterEdgeTap(scene, way, covered), view)
      const [upper, lower] = way === 1 ? [scene, next] : [next, scene]
      const { page } = lower.position
      const moved = pageBox(upper, page).y - pageBox(lower, page).y
      expect(moved).toBeGreaterThan(0)
      for (let each = upper.position.page; each <= page; each++) {
        const { y, height } = pageBox(upper, each)
        const unseen = Math.min(y + height, moved) - Math.max(y, clear)
        expect(unseen).toBeLessThan(1.01)
      }
      scene = next
    }
  }
  fc.assert(fc.property(sizes, size(300, 1200), start, ways, covers, walk))
})

test('a page that is all in view is turned', () => {
  const scene = sceneAt(LETTER, AT_500, { width: 390, height: 755 })
  expect(afterEdgeTap(scene, 1, 58)).toMatchObject({ page: 501, offsetY: 0 })
  expect(afterEdgeTap(scene, -1, 58)).toMatchObject({ page: 499, offsetY: 0 })
})

test('sideways, a step is the uncovered screen less a line', () => {
  const scene = sceneAt(LETTER, AT_500, { width: 844, height: 345 })
  const { page, offsetY, zoom } = afterEdgeTap(scene, 1, 58)
  expect(page).toBe(500)
  expect(offsetY).toBeCloseTo((345 - 58) / zoom - 20)
})
