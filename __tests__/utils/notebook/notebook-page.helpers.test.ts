import fc from 'fast-check'

import { PAPERS, PHOTO_LIMITS } from '@/constants/notebook'
import {
  boundedPixels,
  photoPageSize,
  photoParts,
  positionAfterEdit,
  templateAfter,
} from '@/utils/notebook/notebook-page.helpers'

const side = fc.integer({ min: 1, max: 30_000 })

test('a photo keeps its shape within the limits, and so does its page', () =>
  fc.assert(
    fc.property(side, side, (width, height) => {
      const kept = boundedPixels({ width, height })
      const longest = Math.max(width, height)
      expect(kept.width * kept.height).toBeLessThanOrEqual(PHOTO_LIMITS.pixels)
      expect(Math.max(kept.width, kept.height)).toBeLessThanOrEqual(
        Math.min(longest, PHOTO_LIMITS.side),
      )
      expect(
        Math.abs(kept.width * height - kept.height * width),
      ).toBeLessThanOrEqual(longest)

      const page = photoPageSize(kept, PAPERS.a4)
      expect(page.width / page.height).toBeCloseTo(kept.width / kept.height)
      expect(page.width).toBeLessThanOrEqual(PAPERS.a4.width)
      expect(page.height).toBeLessThan(3400)
    }),
    { seed: 7 },
  ))

test('the parts of a picture cover it, overlap, and stay few', () =>
  fc.assert(
    fc.property(side, side, (width, height) => {
      const parts = photoParts({ width, height })
      const ends = parts.map((part) => part.y + part.height)
      expect([parts[0].y, ends.at(-1)]).toEqual([0, height])
      expect(parts.length).toBeLessThanOrEqual(height > 3 * width ? 30 : 1)
      for (const [index, part] of parts.slice(1).entries())
        expect(ends[index] - part.y).toBe(Math.round(0.08 * width))
    }),
    { seed: 7 },
  ))

test.each([
  ['grid photo photo lined', 2, 'grid'],
  ['photo cornell lined', 0, 'cornell'],
  ['grid blank photo', 2, 'blank'],
  ['photo', 0, 'blank'],
])('among %s, the page after index %i is %s', (kinds, page, template) => {
  const pages = kinds
    .split(' ')
    .map((kind) =>
      kind === 'photo'
        ? { template: 'blank', imageUri: 'a.jpg' }
        : { template: kind, imageUri: null },
    )
  expect(templateAfter(pages, page)).toBe(template)
})

test.each([
  ['follows its page', 'cab', true, { page: 0, offsetY: 300 }],
  ['shows a new page', 'axbc', true, { page: 1, offsetY: 0 }],
  ['stays put in the other pane', 'axbc', false, { page: 3, offsetY: 300 }],
  ['leaves a deleted last page', 'ab', true, { page: 1, offsetY: 0 }],
])('after an edit the view %s', (_, after, active, expected) => {
  const pages = (ids) => [...ids].map((id) => ({ id }))
  const position = {
    page: 2,
    offsetX: 5,
    offsetY: 300,
    zoom: 2,
    fit: null,
  }
  expect(
    positionAfterEdit(position, pages('abc'), pages(after), active),
  ).toEqual({ ...position, ...expected })
})
