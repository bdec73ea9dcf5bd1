import fc from 'fast-check'

import { RULER_WIDTH } from '@/constants/ink'
import { moved, moveLimiter } from '@/utils/ink/ink-transform.helpers'
import { rulerDegrees, straightener } from '@/utils/ink/ruler.helpers'
import {
  boxOfLines,
  caughtByLasso,
  distance,
  halfWidth,
  leftByEraser,
} from '@/utils/ink/stroke-geometry.helpers'
import { strokeOutline } from '@/utils/ink/stroke-path.helpers'
import { pageBox } from '@/utils/viewport/scene.helpers'
import { sceneAt } from '@/utils/viewport/scene-moves.helpers'

fc.configureGlobal({ seed: 5, numRuns: 300 })

const tenths = (min, max) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((value) => value / 10)
const point = fc.record({
  x: tenths(-100, 100),
  y: tenths(-100, 100),
  pressure: tenths(0, 1),
})
const line = fc.record({
  tool: fc.constantFrom('pen', 'highlighter'),
  widthMm: tenths(0.1, 10),
  points: fc.array(point, { minLength: 1, maxLength: 8 }),
})

const toSegment = (at, from, to) => {
  const [x, y] = [to.x - from.x, to.y - from.y]
  const along = ((at.x - from.x) * x + (at.y - from.y) * y) / (x * x + y * y)
  const share = Math.min(Math.max(along || 0, 0), 1)
  return distance(at, { x: from.x + x * share, y: from.y + y * share })
}
const toLine = (at, points) =>
  Math.min(...points.map((to, n) => toSegment(at, points[n - 1] ?? to, to)))
const allAlong = (points) =>
  points.flatMap((to, n) =>
    [0.2, 0.4, 0.6, 0.8, 1].map((share) => {
      const { x, y } = points[n - 1] ?? to
      return { x: x + (to.x - x) * share, y: y + (to.y - y) * share }
    }),
  )

const evenly = (points) =>
  points.flatMap((to, n) => {
    const { x, y } = points[n - 1] ?? to
    const steps = Math.ceil(10 * distance({ x, y }, to))
    return Array.from({ length: steps }, (_, step) => ({
      x: x + ((to.x - x) * step) / steps,
      y: y + ((to.y - y) * step) / steps,
    }))
  })

test('any stroke has an outline, and it stays inside its box', () => {
  fc.assert(
    fc.property(line, (stroke) => {
      const box = boxOfLines([stroke])
      const outline = strokeOutline(stroke)
      const beyond = outline.flatMap(({ x, y }) => [
        box.x - x,
        box.y - y,
        x - box.x - box.width,
        y - box.y - box.height,
      ])
      expect(outline.length).toBeGreaterThan(8)
      expect(Math.max(...beyond)).toBeLessThan(halfWidth(stroke) / 4)
    }),
  )
})

test('the eraser leaves no ink in its path, and all ink outside it', () => {
  fc.assert(
    fc.property(line, point, point, tenths(1, 30), (ink, from, to, radius) => {
      const left = leftByEraser(ink, from, to, radius) ?? [ink.points]
      const reach = radius + halfWidth(ink)
      for (const at of left.flatMap(allAlong)) {
        expect(toSegment(at, from, to)).toBeGreaterThan(0.95 * reach)
        expect(toLine(at, ink.points)).toBeLessThan(0.2)
      }
      for (const at of allAlong(ink.points)) {
        if (toSegment(at, from, to) < reach + 0.2) continue
        const gaps = left.map((piece) => toLine(at, piece))
        expect(Math.min(...gaps)).toBeLessThan(0.2)
      }
    }),
  )
})

test('a loop of any direction and number of turns catches what is mostly inside', () => {
  const turns = fc.constantFrom(1, -1, 1.25, 2, -3)
  fc.assert(
    fc.property(line, point, tenths(20, 150), turns, (ink, hub, radius, by) => {
      const loop = Array.from({ length: 200 }, (_, n) => ({
        x: hub.x + radius * Math.cos((n / 100) * Math.PI * by),
        y: hub.y + radius * Math.sin((n / 100) * Math.PI * by),
      }))
      const depths = (
        ink.points.length > 1 ? evenly(ink.points) : ink.points
      ).map((at) => radius - distance(at, hub))
      const share = (depth) =>
        depths.filter((each) => each > depth).length / depths.length
      fc.pre(share(2) > 0.6 || share(-2) < 0.4)
      expect(caughtByLasso([ink], loop)).toEqual(share(0) > 0.5 ? [ink] : [])
    }),
  )
})

test('the lasso goes by length, however slowly a part was drawn', () => {
  const slow = Array.from({ length: 50 }, (_, n) => ({ x: n / 5, y: 0 }))
  const ink = { widthMm: 1, points: [...slow, { x: 100, y: 0 }] }
  const between = (left, right) => [
    { x: left, y: -9 },
    { x: right, y: -9 },
    { x: right, y: 9 },
    { x: left, y: 9 },
  ]
  expect(caughtByLasso([ink], between(-5, 20))).toEqual([])
  expect(caughtByLasso([ink], between(20, 90))).toEqual([ink])
})

test('moved ink lands where it was dragged, and never leaves the pages', () => {
  const sizeOf = (page) => ({ width: 400 + 100 * page, height: 500 })
  const start = { page: 0, offsetX: 0, offsetY: 0, zoom: 1, fit: null }
  const scene = sceneAt({ pageCount: 3, sizeOf }, start, sizeOf(0))
  const drag = fc.record({ x: tenths(-900, 900), y: tenths(-900, 2000) })
  fc.assert(
    fc.property(point, drag, (place, wanted) => {
      const dot = { ...place, x: place.x + 200, y: place.y + 200 }
      const ink = { widthMm: 1, points: [dot] }
      const by = moveLimiter(scene, [{ page: 0, strokes: [ink] }])(wanted)
      const { page, points } = moved(scene, 0, ink, by)
      const [from, to] = [pageBox(scene, 0), pageBox(scene, page)]
      const [{ x, y }] = points
      expect(to.x + x).toBeCloseTo(from.x + dot.x + by.x, 1)
      expect(to.y + y).toBeCloseTo(from.y + dot.y + by.y, 1)
      const margins = [x, y + 5, to.width - x, to.height + 5 - y]
      expect(Math.min(...margins)).toBeGreaterThan(-0.02)
    }),
  )
})

test('a ruler puts every point on the edge where the stroke began', () => {
  const side = fc.constantFrom(-1, 1)
  fc.assert(
    fc.property(point, tenths(-7, 7), side, point, (hub, angle, sign, hand) => {
      const ruler = { ...hub, angle, length: 300 }
      const turn = (rulerDegrees(ruler) * Math.PI) / 180
      const at = (along, across) => ({
        x: hub.x + along * Math.cos(turn) - across * Math.sin(turn),
        y: hub.y + along * Math.sin(turn) + across * Math.cos(turn),
      })
      const straighten = straightener(ruler, at(50, sign * 45), 2)
      const wanted = at(hand.x, sign * (RULER_WIDTH / 2 + 2))
      expect(distance(straighten(at(hand.x, hand.y)), wanted)).toBeCloseTo(0)
      expect(straightener(ruler, at(50, sign * 70), 2)).toBeNull()
      expect(straightener(ruler, at(200, sign * 45), 2)).toBeNull()
    }),
  )
})
