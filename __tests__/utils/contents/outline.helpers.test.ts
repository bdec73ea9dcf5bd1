import fc from 'fast-check'

import {
  expandedFor,
  sectionAt,
  shownEntries,
} from '@/utils/contents/outline.helpers'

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
