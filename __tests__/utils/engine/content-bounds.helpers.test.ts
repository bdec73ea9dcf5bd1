import fc from 'fast-check'

import { contentBounds } from '@/utils/engine/content-bounds.helpers'

const [width, height] = [23, 17]
const paperWith = (specks) => {
  const data = new Uint8ClampedArray(8 + width * height * 4)
    .subarray(8)
    .fill(255)
  for (const [x, y, channel] of specks)
    data[(y * width + x) * 4 + channel] = 254
  return { data, width, height }
}

test('the box holds the faintest speck, and no spare row or column', () => {
  const speck = fc.tuple(fc.nat(width - 1), fc.nat(height - 1), fc.nat(2))
  fc.assert(
    fc.property(fc.array(speck, { minLength: 1 }), (specks) => {
      const [xs, ys] = [0, 1].map((axis) => specks.map((one) => one[axis]))
      const [x, y] = [Math.min(...xs), Math.min(...ys)]
      expect(contentBounds(paperWith(specks))).toEqual({
        x,
        y,
        width: Math.max(...xs) - x + 1,
        height: Math.max(...ys) - y + 1,
      })
    }),
    { seed: 7 },
  )
})

test('blank paper keeps one pixel, as a bitmap cannot be empty', () => {
  expect(contentBounds(paperWith([]))).toEqual({
    x: 0,
    y: 0,
    width: 1,
    height: 1,
  })
})
