import fc from 'fast-check'

import {
  pagesToSample,
  printedSpan,
  textAreaOf,
} from '@/utils/documents/text-area.helpers'

fc.configureGlobal({ seed: 13, numRuns: 30 })

const [WIDTH, HEIGHT] = [400, 520]

const picture = (greyAt) => {
  const data = new Uint8ClampedArray(WIDTH * HEIGHT * 4)
  for (let at = 0; at < WIDTH * HEIGHT; at++)
    data.fill(greyAt(at % WIDTH, Math.floor(at / WIDTH)), 4 * at, 4 * at + 4)
  return { width: WIDTH, height: HEIGHT, data }
}

test('finds the print on white or grey paper, past borders and specks', () => {
  const between = (min, max) => fc.integer({ min, max })
  const sides = [between(30, 120), between(280, 380)]
  const check = (left, right, paper, border) => {
    const span = printedSpan(
      picture((x, y) => {
        const isText =
          x >= left && x < right && y > 60 && y % 9 < 3 && (x + y) % 3
        const isSpeck = (x * 31 + y * 17) % 9973 === 0
        const isBorder = x < border || y < border
        return isText || isSpeck || isBorder ? 40 : paper - ((x + y) % 12)
      }),
    )
    expect(span.left * WIDTH).toBeCloseTo(left)
    expect(span.right * WIDTH).toBeCloseTo(right)
  }
  fc.assert(fc.property(...sides, between(170, 255), between(0, 15), check))
})

test('a blank page has no print', () => {
  expect(printedSpan(picture(() => 255))).toBeNull()
  expect(textAreaOf([], 612)).toBeNull()
})

test('left and right pages keep their own margins, whatever one page does', () => {
  const samples = pagesToSample(100, 900).map((page) => ({
    page,
    ...(page % 2 ? { left: 0.1, right: 0.75 } : { left: 0.25, right: 0.9 }),
    ...(page === 100 && { left: 0, right: 1 }),
    ...(page === 101 && { right: 0.3 }),
  }))
  expect(textAreaOf(samples, 612)).toEqual({
    pageWidth: 612,
    share: expect.closeTo(0.65),
    centres: [expect.closeTo(0.575), expect.closeTo(0.425)],
  })
})

test('a longer document has no more samples', () => {
  expect(pagesToSample(50, 100_000)).toHaveLength(12)
  expect(pagesToSample(0, 2)).toEqual([0, 1])
})
