import fc from 'fast-check'

import {
  itemsWithin,
  listItems,
  searchTitles,
  sortItems,
} from '@/utils/library-items.helpers'

const titled = (...titles) =>
  listItems(
    {},
    titles.map((title, n) => ({ id: `${n}`, title, modifiedAt: n })),
    [],
  )
const titlesOf = (items) => items.map(({ title }) => title)

test.each([
  ['en', ['Ärger', 'part 2', 'Part 10', 'Zebra']],
  ['sv', ['part 2', 'Part 10', 'Zebra', 'Ärger']],
])('names sort by the rules of %s, with 2 before 10', (language, sorted) => {
  const items = titled('Part 10', 'Zebra', 'Ärger', 'part 2')
  expect(titlesOf(sortItems(items, 'name', language))).toEqual(sorted)
})

test.each([
  ['  MANUAL   pump ', ['Pump manual']],
  ['pump', ['Pump manual']],
  ['pump manaul', ['Pump manual', 'Jump manual']],
  ['resume', ['Résumé 🔧']],
  ['🔧', ['Résumé 🔧']],
  ['説明', ['取扱説明書']],
  ['!a|b (c*', ['!a|b (c*)']],
  ['xylophone', []],
])('a search for "%s" finds %j', (query, found) => {
  const items = titled(
    'Pump manual',
    'Jump manual',
    'Résumé 🔧',
    '取扱説明書',
    '!a|b (c*)',
  )
  expect(titlesOf(searchTitles(items, query))).toEqual(found)
})

test('whichever folders are gone, walking down from the top meets every item once', () => {
  const folderPlan = fc.record({ parent: fc.nat(), isGone: fc.boolean() })
  fc.assert(
    fc.property(fc.array(folderPlan), fc.array(fc.nat(12)), (plans, homes) => {
      const folders = Object.fromEntries(
        plans.flatMap(({ parent, isGone }, n) =>
          isGone
            ? []
            : [
                [
                  `f${n}`,
                  { id: `f${n}`, parentId: n ? `f${parent % n}` : null },
                ],
              ],
        ),
      )
      const records = homes.map((home, n) => ({
        id: `r${n}`,
        folderId: `f${home}`,
      }))
      const items = listItems(folders, records.slice(2), records.slice(0, 2))
      const idsOf = (some) => some.map(({ id }) => id).sort()
      const walk = (folder) => {
        const inside = items.filter(
          ({ folderId }) => folderId === (folder?.id ?? null),
        )
        const met = inside.flatMap((item) =>
          item.kind === 'folder' ? [item, ...walk(item)] : item,
        )
        if (folder) {
          expect(folder.itemCount).toBe(inside.length)
          expect(idsOf(itemsWithin(items, folders, folder.id))).toEqual(
            idsOf(met),
          )
        }
        return met
      }
      expect(idsOf(walk())).toEqual(
        idsOf([...Object.values(folders), ...records]),
      )
    }),
    { seed: 4 },
  )
})
