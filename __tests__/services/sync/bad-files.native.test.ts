import './syncing-phone'

import { engineHost } from '@/__tests__/stand-ins/engine-host'
import { useSyncStore } from '@/controllers/stores/sync.store'
import { engine } from '@/services/engine/engine.service'
import { fileStore } from '@/services/files/file-store.service'
import { syncIfDue } from '@/services/sync/next-sync.service'
import { removeServer } from '@/services/sync/servers.service'

import { files, midway, put } from './stand-in-server'
import { counts, edition, library, server, sync, titled } from './sync-fixtures'

jest.mock('@/services/sync/webdav-client.service', () => ({
  createWebDavClient: jest.fn(),
}))

const HALF = edition('second').subarray(0, edition('second').length >> 1)
const CUT_UPDATE = Buffer.concat([edition('second'), Buffer.from('90 0 obj<<')])
const NONSENSE = Buffer.from('%PDF-1.7\nnonsense\n%%EOF')

const syncInBackground = () => {
  engineHost.setUp(false)
  return sync()
}
const openTheApp = () => {
  engineHost.setUp(true)
  return syncIfDue()
}

afterEach(async () => expect(await fileStore.list('cache/sync')).toEqual([]))

describe.each([
  ['foreground', sync],
  ['background', syncInBackground],
])('in the %s', (_, run) => {
  test.each([
    ['a web page', 'notPdf', Buffer.from('<html>Sign in</html>'), {}],
    ['less than was listed', 'cutOff', edition('second'), { size: 1e6 }],
    ['half an upload', 'incomplete', HALF, {}],
    ['a cut update', 'incomplete', CUT_UPDATE, {}],
    ['nonsense between the marks', 'damaged', NONSENSE, {}],
    ['a file past the limit', 'tooLarge', HALF, { size: 5e9 }],
  ])(
    '%s neither replaces nor adds a document, and is asked for again',
    async (_, problem, bytes, stamp) => {
      const paths = ['New.pdf', 'Pump.pdf']
      for (const path of paths)
        put(`/${path}`, bytes, { ...stamp, etag: 'new' })
      await run()
      expect(library()).toEqual(['Pump: first'])
      await openTheApp()
      const [logged] = useSyncStore.getState().runs
      expect(logged).toMatchObject(counts(0, 0, 2))
      for (const path of paths)
        expect(logged.failures).toContainEqual({ path, problem })
      expect(server().status).toBe('error')
      expect(library()).toEqual(['Pump: first'])

      for (const path of paths)
        put(`/${path}`, edition('second'), { etag: 'new' })
      await run()
      await openTheApp()
      expect(library()).toEqual(['New: second', 'Pump: second'])
      expect(titled('Pump').pageCount).toBe(2)
    },
  )
})

test('a background download is fetched once, and joins the Library with no network', async () => {
  for (const label of ['second', 'third']) {
    put('/Pump.pdf', edition(label))
    expect(await syncInBackground()).toMatchObject(counts(1, 0))
    expect(await syncInBackground()).toMatchObject(counts(0, 1))
  }
  expect(midway).toHaveBeenCalledTimes(2)
  expect(library()).toEqual(['Pump: first'])
  files.clear()
  await openTheApp()
  expect(library()).toEqual(['Pump: third'])
})

test('a waiting file that the system evicts is downloaded again', async () => {
  put('/Pump.pdf', edition('second'))
  await syncInBackground()
  await fileStore.remove('cache/sync')
  await openTheApp()
  await sync()
  expect(library()).toEqual(['Pump: second'])
})

test("a removed server's waiting file is dropped", async () => {
  put('/Pump.pdf', edition('second'))
  await syncInBackground()
  await removeServer(server())
  await openTheApp()
  expect(library()).toEqual(['Pump: first'])
})

test('a run goes on when the app leaves the foreground during a check', async () => {
  const { share } = engineHost
  const spy = jest.spyOn(engineHost, 'share').mockImplementation((path) => {
    void Promise.resolve(false).then(engineHost.setUp)
    return share(path)
  })
  put('/Pump.pdf', edition('second'))
  expect(await sync()).toMatchObject(counts(1, 0))
  spy.mockRestore()
  expect(library()).toEqual(['Pump: first'])
  await openTheApp()
  expect(library()).toEqual(['Pump: second'])
})

test('a file on which the engine fails replaces nothing', async () => {
  jest
    .spyOn(engine, 'call')
    .mockResolvedValueOnce({ ok: false, problem: 'engineFailed' })
  put('/Pump.pdf', NONSENSE)
  expect((await sync()).failures).toEqual([
    { path: 'Pump.pdf', problem: 'unchecked' },
  ])
  expect(library()).toEqual(['Pump: first'])
})
