import './syncing-phone'

import { documents } from '@/__tests__/services/library/library-fixtures'
import { sqlite } from '@/__tests__/stand-ins/expo-sqlite'
import { useSyncStore } from '@/controllers/stores/sync.store'
import { select } from '@/services/storage/database.service'
import { stopSync } from '@/services/sync/sync.service'

import { midway, put } from './stand-in-server'
import { counts, edition, library, server, sync } from './sync-fixtures'

jest.mock('@/services/sync/webdav-client.service', () => ({
  createWebDavClient: jest.fn(),
}))

const COUNT = 70

/** Holds up the last download, and resolves with what lets it go on. */
const stallTheLast = () =>
  new Promise((resolve) =>
    midway.mockImplementation(
      () => midway.mock.calls.length === COUNT && new Promise(resolve),
    ),
  )

const until = async (isMet) => {
  while (!isMet()) await new Promise((resolve) => setTimeout(resolve, 20))
}

// They have one name and the same bytes, so none may be taken for another.
beforeEach(() => {
  for (let number = 0; number < COUNT; number++)
    put(`/${number}/Manual.pdf`, edition('first'))
})

afterEach(async () => {
  jest.restoreAllMocks()
  expect(await select('SELECT * FROM orphanFiles')).toEqual([])
})

test('many small files share their transactions, and each has its document and its etag', async () => {
  const prepare = jest.spyOn(sqlite.database, 'prepare')
  expect(await sync()).toMatchObject(counts(COUNT, 1))
  const writesTo = (table) =>
    prepare.mock.calls.filter(([sql]) => sql.includes(`INTO ${table}`)).length
  for (const table of ['orphanFiles', 'remoteItems', 'syncRuns'])
    expect(writesTo(table)).toBeLessThan(COUNT / 3)
  expect(new Set(library()).size).toBe(COUNT + 1)
  expect(await sync()).toMatchObject(counts(0, COUNT + 1))
  expect(midway).toHaveBeenCalledTimes(COUNT)
})

test('while a download stalls, it is named, and the files before it are listed and logged', async () => {
  const stalled = stallTheLast()
  const run = sync()
  const goOn = await stalled
  await until(() => documents().length === COUNT)
  await until(
    () => useSyncStore.getState().running[server().id].number === COUNT,
  )
  expect(
    await select('SELECT downloaded FROM syncRuns ORDER BY rowid DESC LIMIT 1'),
  ).toEqual([{ downloaded: COUNT - 1 }])
  goOn()
  expect(await run).toMatchObject(counts(COUNT, 1))
})

test('Stop keeps the files that were waiting for their group', async () => {
  midway.mockImplementation(() => {
    if (midway.mock.calls.length === 10) void stopSync(server().id)
  })
  const { problem, downloaded } = await sync()
  expect(problem).toBe('cancelled')
  expect(downloaded).toBeGreaterThanOrEqual(6)
  expect(library()).toHaveLength(downloaded + 1)
  expect(await sync()).toMatchObject(counts(COUNT - downloaded, downloaded + 1))
})

test('a group that finds no room ends the run, is not counted, and leaves no file', async () => {
  sqlite.database.exec(`CREATE TRIGGER isFull BEFORE INSERT ON remoteItems
    BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`)
  const run = await sync().finally(() =>
    sqlite.database.exec('DROP TRIGGER isFull'),
  )
  expect(run).toMatchObject({ problem: 'diskFull', downloaded: 0 })
  expect(library()).toEqual(['Pump: first'])
  expect(await sync()).toMatchObject(counts(COUNT, 1))
})
