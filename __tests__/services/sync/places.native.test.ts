import './syncing-phone'

import {
  amendDocument,
  findDocument,
} from '@/controllers/stores/documents.store'
import {
  amendFolder,
  createFolder,
  removeFolder,
  useFoldersStore,
} from '@/controllers/stores/folders.store'
import { removeServer } from '@/services/sync/servers.service'

import { midway, put, URL } from './stand-in-server'
import {
  addServer,
  annotate,
  counts,
  edition,
  editServer,
  library,
  server,
  sync,
  titled,
} from './sync-fixtures'

jest.mock('@/services/sync/webdav-client.service', () => ({
  createWebDavClient: jest.fn(),
}))

const folderNames = () =>
  Object.values(useFoldersStore.getState())
    .map(({ name }) => name)
    .sort()

test('a mirrored folder is followed through a rename, and a deleted target stops the run', async () => {
  const target = createFolder('Work', null)
  await editServer({ localFolderId: target.id })
  put('/Fans/A.pdf', edition('first'))
  await sync()
  amendFolder(titled('A').folderId, { name: 'Blowers' })
  put('/Fans/B.pdf', edition('first'))
  await sync()
  expect(library()).toEqual([
    'Work/Blowers/A: first',
    'Work/Blowers/B: first',
    'Work/Pump: first',
  ])
  removeFolder(target.id)
  expect((await sync()).problem).toBe('targetMissing')
})

test('a new host, a new path, and adding a server again duplicate nothing', async () => {
  const { id } = titled('Pump')
  await editServer({ url: 'http://localhost', password: 'new' })
  expect(await sync()).toMatchObject(counts(0, 1))
  expect(midway).not.toHaveBeenCalled()

  put('/dav/Pump.pdf', edition('first'))
  await editServer({ remotePath: 'dav' })
  expect(await sync()).toMatchObject(counts(0, 1))

  await removeServer(server())
  expect(library()).toEqual(['Pump: first'])
  await addServer({ url: `${URL}/dav` })
  await sync()
  put('/dav/Pump.pdf', edition('second'))
  await sync()
  expect(library()).toEqual(['Pump: second'])
  expect(findDocument(id).isGoneFromServer).toBe(false)
})

test('a new target gets the whole tree, apart from what the user has moved', async () => {
  put('/Fans/Axial%20%C3%A9/A.pdf', edition('first'))
  put('/Valves/B.pdf', edition('first'))
  await sync()
  amendDocument(titled('B').id, { folderId: createFolder('Desk', null).id })
  await editServer({ localFolderId: createFolder('Work', null).id })
  put('/Fans/C.pdf', edition('first'))
  await sync()
  expect(library()).toEqual([
    'Desk/B: first',
    'Work/Fans/Axial é/A: first',
    'Work/Fans/C: first',
    'Work/Pump: first',
  ])
  expect(folderNames()).toEqual(['Axial é', 'Desk', 'Fans', 'Valves', 'Work'])
})

test('a server that is added again goes on with its documents, whatever has changed', async () => {
  put('/Fans/A.pdf', edition('first'))
  await sync()
  await annotate(titled('Pump'))
  put('/Pump.pdf', edition('second'))
  await sync()
  await removeServer(server())
  put('/Pump.pdf', edition('third'))
  put('/Fans/A.pdf', edition('third'))
  await addServer({ url: URL, localFolderId: createFolder('Work', null).id })
  await sync()
  expect(library()).toEqual([
    'Work/Fans/A: third',
    'Work/Pump (updated): third',
    'Work/Pump: first',
  ])
  expect(folderNames()).toEqual(['Fans', 'Work'])
})

test.each([{ url: 'http://localhost' }, { url: URL, username: 'other' }])(
  "%j replaces none of a removed server's documents",
  async (settings) => {
    await removeServer(server())
    put('/Pump.pdf', edition('second'))
    await addServer(settings)
    await sync()
    expect(library()).toEqual(['Pump: first', 'Pump: second'])
  },
)
