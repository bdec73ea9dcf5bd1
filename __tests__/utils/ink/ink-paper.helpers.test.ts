import fc from 'fast-check'

import { overhangOf, piecesOnPaper } from '@/utils/ink/ink-paper.helpers'
import { distance } from '@/utils/ink/stroke-geometry.helpers'
import { pageBox } from '@/utils/viewport/scene.helpers'
import { sceneAt, scrolled } from '@/utils/viewport/scene-moves.helpers'

const sizeOf = (page) => ({ width: 200 + 100 * page, height: 200 })
const column = { pageCount: 3, sizeOf }
const view = { width: 600, height: 800 }
const start = { page: 0, offsetX: 0, offsetY: -10, zoom: 1, fit: null }
const scene = sceneAt(column, start, view)

const at = (x, y) => ({ x, y, pressure: 0.5 })
const lengthOf = (points) =>
  points.reduce((sum, to, n) => sum + distance(points[n - 1] ?? to, to), 0)

test('a line begun in the gap above a page is all on that page', () => {
  expect(piecesOnPaper(scene, [at(300, 211), at(300, 300)])).toEqual([
    { page: 1, points: [at(150, 0), at(150, 80)] },
  ])
})

test('each page gets just the length of line that passed over it', () => {
  const point = fc.tuple(fc.nat(599), fc.nat(799))
  fc.assert(
    fc.property(fc.array(point, { minLength: 1, maxLength: 5 }), (places) => {
      const path = places.map(([x, y]) => at(x + 0.5, y + 0.5))
      const pieces = piecesOnPaper(scene, path)
      for (const page of [0, 1, 2]) {
        const { x, y, width, height } = pageBox(scene, page)
        const onIt = (across, down) =>
          Math.min(across, down, width - across, height - down) >= 0
        let wanted = 0
        path.slice(1).forEach((to, n) => {
          const from = path[n]
          for (let share = 0.0005; share < 1; share += 0.001) {
            const across = from.x + (to.x - from.x) * share - x
            if (onIt(across, from.y + (to.y - from.y) * share - y))
              wanted += distance(from, to) / 1000
          }
        })
        const own = pieces.flatMap((one) =>
          one.page === page ? [one.points] : [],
        )
        expect(own.flat().every((each) => onIt(each.x, each.y))).toBe(true)
        const kept = own.reduce((sum, points) => sum + lengthOf(points), 0)
        expect(Math.abs(kept - wanted)).toBeLessThan(4)
      }
    }),
    { seed: 3 },
  )
})

test.each([
  ['left of', 1, at(-140, 100)],
  ['right of', 0, at(450, 100)],
  ['above', 0, at(100, -180)],
  ['below', 2, at(100, 600)],
])(
  'ink that 0.1.0 stored %s the pages can be scrolled to up close',
  (_, page, dot) => {
    const overhang = overhangOf(column, page, [{ widthMm: 1, points: [dot] }])
    const close = sceneAt(column, { ...start, page, zoom: 8 }, view, {
      overhang,
    })
    const placeIn = (now) => {
      const { x, y } = pageBox(now, page)
      return { x: x + 8 * dot.x - 300, y: y + 8 * dot.y - 400 }
    }
    const { x, y } = placeIn(scrolled(close, placeIn(close)))
    expect(Math.abs(x)).toBeLessThan(300)
    expect(Math.abs(y)).toBeLessThan(400)
  },
)

test('ink that only hangs over an edge leaves a fitted page still', () => {
  const line = { widthMm: 5, points: [at(-5, 50), at(100, 50)] }
  expect(overhangOf(column, 0, [line])).toBe(0)
})
