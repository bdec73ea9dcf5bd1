import * as expoSqlite from 'expo-sqlite'

import { DatabaseNotOpened, select } from '@/services/storage/database.service'

test('work fails once SQLite is overdue, and goes on if it opens after all', async () => {
  jest.useFakeTimers()
  const database = await expoSqlite.openDatabaseAsync('notes.db')
  let load
  jest
    .spyOn(expoSqlite, 'openDatabaseAsync')
    .mockReturnValueOnce(new Promise((resolve) => (load = resolve)))

  const queries = Promise.allSettled([select('SELECT 1'), select('SELECT 2')])
  await jest.advanceTimersByTimeAsync(20_000)
  expect(await queries).toEqual(
    Array(2).fill({
      status: 'rejected',
      reason: expect.any(DatabaseNotOpened),
    }),
  )

  load(database)
  await jest.advanceTimersByTimeAsync(0)
  expect(await select('SELECT 3 AS three')).toEqual([{ three: 3 }])
})
