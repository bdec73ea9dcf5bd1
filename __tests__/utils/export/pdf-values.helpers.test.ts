import fc from 'fast-check'

import {
  mapStrings,
  numbers,
  stringBytes,
} from '@/utils/export/pdf-values.helpers'
import {
  inverseOf,
  pageTransform,
  transformPoint,
} from '@/utils/pdfium/page-transform.helpers'
import { splitArray } from '@/utils/pdfium/pdf-syntax.helpers'

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 15 })

const spellings = (bytes) => {
  const text = Buffer.from(bytes).toString('latin1')
  return [
    `(${text.replace(/[\\()]/g, '\\$&')})`,
    `(${[...bytes].map((byte) => `\\${byte.toString(8)}\\\n`).join('')})`,
    `< ${Buffer.from(bytes).toString('hex').toUpperCase()}\n>`,
  ]
}

test('a string has the same bytes however it is spelled, and rewriting touches nothing else', () =>
  check(fc.uint8Array({ maxLength: 40 }), (bytes) => {
    const written = `[${spellings(bytes).join('')} 1 0 R<</A/B>> % (no string\n]`
    const items = splitArray(mapStrings(written, (found) => found.reverse()))
    expect(items.splice(3)).toEqual(['1 0 R', '<</A/B>>'])
    for (const item of items)
      expect([...stringBytes(item)]).toEqual([...bytes].reverse())
  }))

test('a number has no exponent', () =>
  check(fc.double({ min: -1e9, max: 1e9, noNaN: true }), (value) => {
    expect(numbers([value])).toMatch(/^-?\d+(\.\d+)?$/)
  }))

test('a page point goes back to where it was in user space', () => {
  const place = fc.integer({ min: -5000, max: 5000 })
  check(
    fc.record({
      box: fc.record({ left: place, bottom: place, right: place, top: place }),
      quarterTurns: fc.nat(3),
      userUnit: fc.integer({ min: 1, max: 75 }),
    }),
    fc.record({ x: place, y: place }),
    (frame, point) => {
      const matrix = pageTransform(frame)
      const back = transformPoint(
        inverseOf(matrix),
        transformPoint(matrix, point),
      )
      expect(back).toEqual({
        x: expect.closeTo(point.x),
        y: expect.closeTo(point.y),
      })
    },
  )
})
