import {
  sharpSpeed,
  slowShareAfter,
  speedLimit,
} from '@/utils/viewport/sharp-speed.helpers'

test('pages stay sharp up to the speed at which they can be drawn', () => {
  expect(sharpSpeed(1000, 250)).toBe(4)
  expect(sharpSpeed(500, 250)).toBe(2)
  expect(sharpSpeed(1000, 0)).toBe(6)
  expect(sharpSpeed(1000, 5000)).toBe(1.2)
  expect(sharpSpeed(1000)).toBe(2.4)
})

test('a run of slow frames lowers the limit, and a lone one does not', () => {
  const limitAfter = (...frames) =>
    speedLimit(6, frames.reduce(slowShareAfter, 0))
  expect(limitAfter(16, 80, 16, 16)).toBe(6)
  expect(limitAfter(16, 900, 16, 34)).toBe(6)
  expect(limitAfter(67, 16, 67)).toBe(2.4)
  const scroll = (slowOneIn) =>
    Array.from({ length: 120 }, (_, at) => ((at + 1) % slowOneIn ? 16 : 34))
  expect(limitAfter(...scroll(20))).toBe(6)
  expect(limitAfter(...scroll(10))).toBe(2.4)
})
