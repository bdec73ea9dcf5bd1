import fc from 'fast-check'

import {
  itemsWithin,
  listItems,
  searchTitles,
  sortItems,
  withActivity,
} from '@/utils/library/library-items.helpers'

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
  expect(titlesOf(searchTitles(items, query).items)).toEqual(found)
})

const search = (titles, query) => {
  const { items, areSimilar } = searchTitles(titled(...titles), query)
  return { titles: titlesOf(items), areSimilar }
}

test.each([
  'Boeing_737-800_Aircraft_Maintenance_Manual_Chapter_',
  'Straßenbaumaßnahmengrößenübersicht_',
  '항공기정비매뉴얼착륙장치점검절차서',
  '🔧'.repeat(20),
])('a long word such as %s27 finds its own title only', (stem) => {
  const titles = [21, 22, 27, 32].map((chapter) => stem + chapter)
  expect(search(titles, `${stem}27`)).toEqual({
    titles: [`${stem}27`],
    areSimilar: false,
  })
})

test('near misses are marked as similar, and other long titles are not found', () => {
  expect(search(['Report 2026'], 'Report 2025')).toEqual({
    titles: ['Report 2026'],
    areSimilar: true,
  })
  const rest = 'Aircraft_Maintenance_Manual_Chapter_27'
  expect(search([`Boeing_737-800_${rest}`], `Airbus_A320neo_${rest}`)).toEqual({
    titles: [],
    areSimilar: false,
  })
})

test('one wrong letter anywhere in a word of any length is a near miss', () => {
  const words = fc.hexaString({ minLength: 4, maxLength: 120, size: 'max' })
  fc.assert(
    fc.property(words, fc.nat(), (word, pick) => {
      const at = pick % word.length
      const slip = `${word.slice(0, at)}z${word.slice(at + 1)}`
      expect(search([slip, word], word).titles).toEqual([word])
      expect(search([slip], word)).toEqual({ titles: [slip], areSimilar: true })
    }),
    { seed: 5 },
  )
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

test('by last opened, what 0.1.0 left open comes after what has a time, and before the unread', () => {
  const [latest, earlier, undated, ...unread] = titled(...'ABCDE')
  const items = [
    ...unread.map((item) => withActivity(item, {}, undefined)),
    withActivity(undated, {}, 7),
    withActivity(earlier, { openedAt: 10 }, 0),
    withActivity(latest, { openedAt: 20 }, 0),
  ]
  expect(titlesOf(sortItems(items, 'opened', 'en'))).toEqual([...'ABCED'])
})

test.each([
  [undefined, 200, undefined],
  [0, 200, undefined],
  [83, 200, 0.42],
  [1, 100_000, 0.01],
  [500, 200, 1],
  [5, null, undefined],
])('page %s of %s is a share of %s', (lastPage, pageCount, share) => {
  const [item] = listItems({}, [{ id: 'a', pageCount, modifiedAt: 1 }], [])
  expect(withActivity(item, {}, lastPage).readShare).toBe(share)
})
