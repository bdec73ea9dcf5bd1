import './syncing-phone'
import '@/services/sync/background-task.service'

import { changeNetwork } from '@/__tests__/stand-ins/expo-network'
import { sqlite } from '@/__tests__/stand-ins/expo-sqlite'
import { tasks, wakeInBackground } from '@/__tests__/stand-ins/sync-modules'
import { useSyncStore } from '@/controllers/stores/sync.store'
import { ACCOUNT, startWebDav } from '@/e2e/support/webdav-server'
import { syncIfDue } from '@/services/sync/next-sync.service'
import { stopSync } from '@/services/sync/sync.service'

import {
  addServer,
  counts,
  edition,
  editServer,
  library,
  minutesLater,
  server,
  sync,
} from './sync-fixtures'

let dav

const runs = () => useSyncStore.getState().runs
const answer = (path, status, body) =>
  dav.overrides.set(path, (response) => response.writeHead(status).end(body))

beforeEach(async () => {
  changeNetwork({ isConnected: true })
  dav = await startWebDav()
  dav.put('/A.pdf', edition('first'))
  dav.put('/Sub/B.pdf', edition('first'))
  await addServer({ url: dav.url })
})
afterEach(() => dav.close())

describe('the schedule', () => {
  test('costs nothing while it is off', async () => {
    const spy = jest.spyOn(sqlite.database, 'prepare')
    expect(await syncIfDue()).toBe(false)
    expect(spy).not.toHaveBeenCalled()
    spy.mockRestore()
    expect(tasks.registered.size).toBe(0)
  })

  test('runs by background fetch once the interval has passed', async () => {
    await editServer({ schedule: 'hourly' })
    expect(await wakeInBackground()).toEqual([2])
    dav.put('/A.pdf', edition('second'))
    expect(await minutesLater(59, wakeInBackground)).toEqual([1])
    expect(await minutesLater(61, wakeInBackground)).toEqual([2])
    expect(library()).toEqual(['A: second', 'Sub/B: first'])
  })

  test('pauses on a refused sign-in until the server is edited', async () => {
    await editServer({ schedule: 'hourly', password: 'wrong' })
    await syncIfDue()
    expect(server()).toMatchObject({
      status: 'error',
      lastError: 'signInRefused',
      isPaused: true,
    })
    await minutesLater(600, syncIfDue)
    expect(dav.requests).toHaveLength(1)
    await editServer({ password: ACCOUNT.password })
    expect(server()).toMatchObject({ status: 'idle', lastError: null })
    expect(await syncIfDue()).toBe(true)
  })

  test.each([
    ['monthly', 0],
    ['off', 16],
  ])(
    '%s, retries after a run with no connection',
    async (schedule, minutes) => {
      await editServer({ schedule })
      changeNetwork({ isConnected: false })
      await sync()
      expect(server()).toMatchObject({ status: 'error', lastError: 'offline' })
      changeNetwork({ isConnected: true })
      expect(await minutesLater(minutes, syncIfDue)).toBe(true)
      expect(server()).toMatchObject({ status: 'ok', lastError: null })
    },
  )
})

test('the log keeps the last 20 runs', async () => {
  const runs = []
  for (let count = 0; count < 22; count++) runs.unshift(await sync())
  expect(useSyncStore.getState().runs).toEqual(runs.slice(0, 20))
  expect(dav.downloads()).toHaveLength(2)
})

test('the last success is kept after 20 failed runs', async () => {
  await sync()
  const success = await sync()
  answer('/', 500)
  for (let count = 0; count < 22; count++) await sync()
  expect(runs().slice(20)).toEqual([success])
})

describe('a monthly server', () => {
  const PORTAL = '<html>Accept our terms</html>'
  beforeEach(() => editServer({ schedule: 'monthly' }))

  test.each([
    ['a captive portal', () => answer('/', 200, PORTAL)],
    ['a portal that forbids', () => answer('/', 403, PORTAL)],
    [
      'a portal that begins midway',
      () =>
        dav.overrides.set('/A.pdf', (response) => {
          answer('/', 200, PORTAL)
          response.end(PORTAL.repeat(999))
        }),
    ],
    ['Stop', () => dav.overrides.set('/A.pdf', () => stopSync(server().id))],
  ])('is due 15 minutes after %s', async (_, hinder) => {
    hinder()
    await syncIfDue()
    dav.overrides.clear()
    expect(await minutesLater(14, syncIfDue)).toBe(false)
    expect(await minutesLater(16, syncIfDue)).toBe(true)
    expect(library()).toEqual(['A: first', 'Sub/B: first'])
  })

  test('waits its month where one file is no PDF', async () => {
    dav.put('/A.pdf', Buffer.from(PORTAL))
    expect(await sync()).toMatchObject(counts(1, 0, 1))
    await minutesLater(600, syncIfDue)
    expect(runs()).toHaveLength(1)
  })

  test.each(['Locked/', 'Locked/C.pdf'])(
    'brings the other files where %s answers 401, then pauses and names it',
    async (path) => {
      dav.put('/Locked/C.pdf', edition('first'))
      dav.put('/Sub/Z/D.pdf', edition('first'))
      dav.put('/Z/E.pdf', edition('first'))
      for (let count = 0; count < 21; count++)
        dav.put(`/Empty ${count}.pdf`, Buffer.alloc(0))
      answer(`/${path}`, 401)
      expect(await sync()).toMatchObject({
        ...counts(4, 0, 22),
        problem: 'signInRefused',
      })
      expect(runs()[0].failures[0]).toEqual({ path, problem: 'signInRefused' })
      expect(server().isPaused).toBe(true)
    },
  )

  test('stops trying a password that is revoked midway', async () => {
    dav.overrides.set('/A.pdf', (response) => {
      answer('/', 401)
      response.writeHead(401).end()
    })
    expect((await sync()).problem).toBe('signInRefused')
    expect(dav.downloads()).toEqual(['GET /A.pdf'])
  })
})
