import fc from 'fast-check'

import { SURFACE } from '@/constants/page-surface'
import {
  needsPatch,
  patchTiles,
  surfaceTiles,
  tileKey,
} from '@/utils/page/tiles.helpers'

const between = (min, max) => fc.double({ min, max, noNaN: true })
const sizes = fc.record({
  width: between(3, 14_400),
  height: between(3, 14_400),
})
const scales = between(0.1, 24)
const check = (property) => fc.assert(property, { seed: 7, numRuns: 300 })
const overlap = (from, length, otherFrom, otherLength) =>
  Math.max(
    0,
    Math.min(from + length, otherFrom + otherLength) -
      Math.max(from, otherFrom),
  )
const sharedArea = (a, b) =>
  overlap(a.x, a.width, b.x, b.width) * overlap(a.y, a.height, b.y, b.height)

test('a surface covers its page exactly once, within a bound at any zoom', () => {
  check(
    fc.property(sizes, scales, (size, scale) => {
      const tiles = surfaceTiles(0, size, scale)
      const { pixels } = tiles[0]
      let bottom = 0
      for (const { clip } of tiles) {
        expect(clip).toMatchObject({ x: 0, y: bottom, width: pixels.width })
        bottom += clip.height
      }
      expect(bottom).toBe(pixels.height)
      expect(pixels.width * pixels.height).toBeLessThan(
        SURFACE.maxPixels * 1.05,
      )
      if (!needsPatch(size, scale)) expect(tiles[0].scale).toBe(scale)
    }),
  )
})

test('a patch covers all of its area that lies on the page, and little else', () => {
  check(
    fc.property(
      sizes,
      scales,
      between(-0.1, 0.9),
      between(-0.1, 0.9),
      (size, scale, left, top) => {
        const screen = {
          x: left * size.width * scale,
          y: top * size.height * scale,
          width: 2000,
          height: 3000,
        }
        const area = Object.fromEntries(
          Object.entries(screen).map(([key, value]) => [key, value / scale]),
        )
        const page = {
          x: 0,
          y: 0,
          width: Math.max(1, Math.round(size.width * scale)),
          height: Math.max(1, Math.round(size.height * scale)),
        }
        const tiles = patchTiles(0, size, scale, area)
        const covered = tiles.reduce(
          (sum, { clip }) => sum + sharedArea(clip, screen),
          0,
        )
        expect(covered).toBeCloseTo(sharedArea(page, screen))
        expect(tiles.length).toBeLessThanOrEqual(12)
      },
    ),
  )
})

test('a pan keeps the tiles that stay in view', () => {
  const keysAt = (y) =>
    patchTiles(0, { width: 612, height: 792 }, 16, {
      x: 0,
      y,
      width: 60,
      height: 150,
    }).map(tileKey)
  expect(keysAt(70).slice(0, 2)).toEqual(keysAt(0).slice(1))
})
