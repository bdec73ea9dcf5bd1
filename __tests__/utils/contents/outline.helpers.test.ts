import fc from 'fast-check'

import {
  chapterRows,
  expandedFor,
  firstPlaceIn,
  sectionAt,
  sectionInView,
  shownEntries,
} from '@/utils/contents/outline.helpers'
import { matchingEntries } from '@/utils/contents/outline-filter.helpers'

/** Each entry is at most one level below the one before, and starts a new page. */
const outlines = fc.array(fc.nat(4), { minLength: 50 }).map((wishes) => {
  let depth = -1
  return wishes.map((wish, index) => {
    depth = Math.min(wish, depth + 1)
    return { title: '', depth, destination: { page: index, x: null, y: 100 } }
  })
})

const ancestorsOf = (outline, index) => {
  const parent = outline
    .slice(0, index)
    .findLastIndex(({ depth }) => depth < outline[index].depth)
  return parent < 0 ? [] : [parent, ...ancestorsOf(outline, parent)]
}

test('a long outline opens on the current section, and on no other branch', () => {
  fc.assert(
    fc.property(outlines, fc.nat(49), (outline, page) => {
      expect(sectionAt(outline, { page, y: 99 })).toBe(page - 1)
      expect(sectionAt(outline, { page, y: 100 })).toBe(page)

      const open = ancestorsOf(outline, page)
      expect(shownEntries(outline, expandedFor(outline, page))).toEqual(
        [...outline.keys()].filter((index) =>
          ancestorsOf(outline, index).every((one) => open.includes(one)),
        ),
      )
    }),
    { seed: 1426 },
  )
})

const entry = (title, depth, page?, y = null) => ({
  title,
  depth,
  destination: page === undefined ? null : { page, x: null, y },
})

const BOOK = [
  entry('Part One', 0),
  entry('glm', 1, 599, 500),
  entry('Fitting with lm', 1, 600, 72),
  entry('lm.fit', 2, 600, 600),
  entry('Équations', 0, 602, 400),
  entry('LM', 1, 10),
]

test('the top of a page belongs to the section that opens it, or else runs on', () => {
  const titleAt = (page, y) => BOOK[sectionInView(BOOK, page, y)]?.title
  expect(titleAt(600, 0)).toBe('Fitting with lm')
  expect(titleAt(600, 600)).toBe('lm.fit')
  expect(titleAt(602, 0)).toBe('lm.fit')
  expect(titleAt(11, 0)).toBe('LM')
  expect(titleAt(9, 0)).toBeUndefined()
})

test.each([
  ['lm', ['LM', 'lm.fit', 'Fitting with lm', 'glm']],
  [' lm  FIT', ['Fitting with lm', 'lm.fit']],
  ['equa', ['Équations']],
  ['.*', []],
])('the filter %j finds %j', (query, titles) =>
  expect(matchingEntries(BOOK, query).map((at) => BOOK[at].title)).toEqual(
    titles,
  ),
)

test('an entry without a place leads to the first one under it', () => {
  expect(firstPlaceIn(BOOK, 0)).toBe(BOOK[1].destination)
  expect(firstPlaceIn([entry('Empty', 0), BOOK[4]], 0)).toBeNull()
})

test.each([
  [
    [0, 1, 2, 0, 1],
    [0, 3],
  ],
  [
    [0, 1, 2, 1, 2],
    [0, 1, 3],
  ],
  [[0, 0, 0], []],
])('of the depths %j, the chapters are the rows %j', (depths, rows) => {
  const outline = depths.map((depth) => entry('', depth))
  expect(chapterRows(outline, [...outline.keys()])).toEqual(rows)
})
