import fc from 'fast-check'

import { pagesPerPixel, typedPage } from '@/utils/reader/page-slider.helpers'

fc.configureGlobal({ seed: 2500 })

const pageCounts = fc.integer({ min: 2, max: 100_000 })

test('the track spans the document, and gets finer away from it', () => {
  fc.assert(
    fc.property(pageCounts, fc.nat(400), (count, distance) => {
      expect(pagesPerPixel(count, 170, 0) * 170).toBeCloseTo(count - 1)
      expect(pagesPerPixel(count, 170, distance + 1)).toBeLessThanOrEqual(
        pagesPerPixel(count, 170, distance),
      )
      expect(1 / pagesPerPixel(count, 170, 250)).toBeGreaterThan(10)
    }),
  )
})

test('a page number is read as any of the languages writes it', () => {
  const locales = fc.constantFrom('en', 'de', 'de-CH', 'fr', 'ja-u-nu-fullwide')
  fc.assert(
    fc.property(pageCounts, locales, (page, locale) => {
      const text = ` ${page.toLocaleString(locale)} `
      expect(typedPage(text, page)).toBe(page - 1)
      expect(typedPage(text, page - 1)).toBeNull()
    }),
  )
})

test.each(['', '0', '-3', '2.5', '1e3', 'ten', '12a'])(
  '%j is no page',
  (text) => expect(typedPage(text, 3000)).toBeNull(),
)
