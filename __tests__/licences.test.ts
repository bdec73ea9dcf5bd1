import licences from '@/assets/licences.json'
import { dependencies } from '@/package.json'
import { gatherLicences } from '@/scripts/gather-licences'

test('the list is what `npx tsx scripts/write-licences.ts` would write today', () => {
  expect(licences).toEqual(gatherLicences())
})

test('it holds every dependency, their own dependencies, PDFium and the fonts', () => {
  expect(licences.flatMap(({ names }) => names)).toEqual(
    expect.arrayContaining([
      ...Object.keys(dependencies),
      'scheduler',
      'PDFium',
      'Source Sans 3',
      'Liberation Fonts',
      'Droid Sans Fallback',
    ]),
  )
  expect(licences.filter(({ licence, text }) => !licence || !text)).toEqual([])
})
