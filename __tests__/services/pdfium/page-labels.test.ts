import { existsSync } from 'node:fs'

import { R_MANUAL } from '@/scripts/system-packages'
import { printedLabel } from '@/utils/labels/page-labels.helpers'

import {
  edited,
  rawPdf,
  rewrittenByQpdf,
  sourceOf,
  startEngine,
  testWith,
  valueOf,
} from './support'

let engine
beforeAll(async () => {
  engine = await startEngine()
})

const rangesOf = (file, password?) => {
  const document = valueOf(engine.open(sourceOf(file), password))
  const ranges = document.labelRanges()
  document.close()
  return ranges
}

const labelsOf = (file, password?) => {
  const ranges = rangesOf(file, password)
  return LABELS.map((_, page) => printedLabel(ranges, page))
}

const labelled = (tree, objects = [], pageCount = LABELS.length) =>
  rawPdf({
    pages: Array(pageCount).fill({}),
    objects,
    catalog: `/PageLabels ${tree}`,
  })

const LABELS = [
  ...['Cover', 'iii', 'iv', '1', '2', undefined, 'A-9', 'A-10'],
  ...['Z', 'AA', '付録IV', undefined, 'é(1)'],
]

const BOOK = labelled('<</Kids[1 0 R 2 0 R]>>', [
  '<</Limits[0 5]/Nums[0<</P(Cover)>>1<</S/r/St 3>>3 3 0 R 5<</S/D/St 6>>]>>',
  '<</Limits[6 12]/Nums 4 0 R>>',
  '<</S/D>>',
  `[6<</S/D/P(A-)/St 9>>8<</S/A/St 26>>10<</S/R/St 4/P<FEFF4ED89332>>>
    11<<>>12<</P(\\351\\(1\\))>>]`,
])

test('labels are read in every style, through a nested tree', () => {
  expect(labelsOf(BOOK)).toEqual(LABELS)
})

test('a file that needs repair has the same labels', () => {
  const broken = edited(BOOK, /startxref\s+\d+/, 'startxref\n7')
  expect(labelsOf(broken)).toEqual(LABELS)
})

testWith('qpdf').each([
  '--object-streams=generate',
  '--encrypt key key 256 --',
  '--object-streams=generate --encrypt key key 256 --',
])('so has one that is rewritten with %s', (options) => {
  expect(labelsOf(rewrittenByQpdf(BOOK, options), 'key')).toEqual(LABELS)
})

test.each(['<</Nums[]>>', '<</Kids[1 0 R]>>', '9999 0 R', '(none)'])(
  'the tree %s gives no label',
  (tree) =>
    expect(labelsOf(labelled(tree, ['<</Kids[1 0 R]>>']))).toEqual(
      LABELS.map(() => undefined),
    ),
)

test('the labels of 30,000 pages are read without a look at the pages', () => {
  const source = sourceOf(
    labelled('<</Nums[0<</S/r>>20<</S/D>>]>>', [], 30_000),
  )
  const document = valueOf(engine.open(source))
  const bytesToOpen = source.bytes
  const ranges = document.labelRanges()
  expect(ranges).toHaveLength(2)
  expect(printedLabel(ranges, 29_999)).toBe('29980')
  expect(source.bytes - bytesToOpen).toBeLessThan(source.size / 50)
  document.close()
})

testWith('the R manual', existsSync(R_MANUAL))('the R manual', () => {
  const ranges = rangesOf(R_MANUAL)
  const labels = [0, 12, 622].map((page) => printedLabel(ranges, page))
  expect(labels).toEqual(['I', 'xii', '592'])
})
