import fc from 'fast-check'

import { largestTiledScale } from '@/utils/native-tiles.helpers'
import { pixelsAt } from '@/utils/page-pixels.helpers'

const side = fc.integer({ min: 20, max: 14_400 })
const tilesAt = (size, scale) => {
  const { width, height } = pixelsAt(size, scale)
  return Math.ceil(width / 256) * Math.ceil(height / 256)
}

test('any page fits 120 tiles at its largest scale, and not at a larger one', () => {
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), (size) => {
      const scale = largestTiledScale(size)
      expect(tilesAt(size, scale)).toBeLessThanOrEqual(120)
      expect(tilesAt(size, scale * 1.01)).toBeGreaterThan(120)
    }),
    { seed: 7 },
  )
})
