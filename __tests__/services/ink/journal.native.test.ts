import { sqlite } from '@/__tests__/stand-ins/expo-sqlite'
import * as database from '@/services/storage/database.service'
import * as keyValue from '@/services/storage/key-value.service'

/** The strokes' service as a new run of the app has it, over the same stores. */
const launch = () => {
  jest.resetModules()
  jest.doMock('@/services/storage/database.service', () => database)
  jest.doMock('@/services/storage/key-value.service', () => keyValue)
  return require('@/services/ink/strokes.service')
}
const stallSqlite = (stalled) =>
  sqlite.database.pragma(`query_only = ${stalled}`)

const stroke = (id, pageIndex = 0) => ({
  id,
  ownerId: 'manual',
  pageIndex,
  tool: 'pen',
  colorHex: '#000000',
  widthMm: 1,
  points: [{ x: 1, y: 2, pressure: 0.5 }],
  createdAt: 1,
})
const idsByPage = ({ readStrokes }) =>
  Promise.all(
    [0, 1].map(async (pageIndex) =>
      (await readStrokes({ ownerId: 'manual', pageIndex })).map(({ id }) => id),
    ),
  )

test('an erase, a move and an undo outlive two runs that never reach SQLite', async () => {
  const [erased, moved, undone] = ['erased', 'moved', 'undone'].map((id) =>
    stroke(id),
  )
  const first = launch()
  await first.saveEdit({ removed: [], added: [erased, moved] })

  stallSqlite(true)
  first.saveEdit({
    removed: [erased],
    added: [stroke('left'), stroke('right')],
  })
  // More than nine, so that the order of the keys shows.
  for (let page = 0; page < 12; page++)
    first.saveEdit({ removed: [moved], added: [stroke('moved', page % 2)] })
  await first.saveEdit({ removed: [], added: [undone] })
  const second = launch()
  await second.saveEdit({ removed: [undone], added: [] })
  const wanted = [['left', 'right'], ['moved']]
  expect(await idsByPage(second)).toEqual(wanted)

  stallSqlite(false)
  expect(await idsByPage(launch())).toEqual(wanted)
  expect(await database.select('SELECT id FROM strokes')).toHaveLength(3)
  expect(keyValue.recordTable('ink-edit').all()).toEqual({})
})

test('strokes come back the oldest first, and those of one moment in the order saved', async () => {
  const { saveEdit, readStrokes } = launch()
  const added = Array.from({ length: 40 }, (_, n) => ({
    ...stroke(`${99 - n}`, 7),
    createdAt: n % 2 ? 1 : 2,
  }))
  await saveEdit({ removed: [], added })
  expect(await readStrokes({ ownerId: 'manual', pageIndex: 7 })).toEqual([
    ...added.filter(({ createdAt }) => createdAt === 1),
    ...added.filter(({ createdAt }) => createdAt === 2),
  ])
})
