import './syncing-phone'

import { documents } from '@/__tests__/services/library/library-fixtures'
import { engineHost } from '@/__tests__/stand-ins/engine-host'
import { disk } from '@/__tests__/stand-ins/expo-file-system'
import { sqlite } from '@/__tests__/stand-ins/expo-sqlite'
import { standInClient } from '@/__tests__/stand-ins/webdav-client'
import {
  amendDocument,
  findDocument,
} from '@/controllers/stores/documents.store'
import {
  amendFolder,
  createFolder,
  removeFolder,
} from '@/controllers/stores/folders.store'
import { useOpenMark } from '@/controllers/stores/marks.store'
import { removeServer } from '@/services/sync/servers.service'
import { stopSync } from '@/services/sync/sync.service'
import { createWebDavClient } from '@/services/sync/webdav-client.service'

import {
  addServer,
  annotate,
  counts,
  deleteDocument,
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

const URL = 'http://127.0.0.1'
const midway = jest.fn()
let files
let lastEtag = 0

const put = (href, bytes, stamp) =>
  files.set(href, {
    href,
    bytes,
    size: bytes.length,
    etag: String(++lastEtag),
    lastModified: 0,
    ...stamp,
  })

beforeEach(async () => {
  files = new Map()
  midway.mockReset()
  createWebDavClient.mockImplementation(() =>
    standInClient([...files.values()], midway),
  )
  put('/Pump.pdf', edition('first'))
  await addServer({ url: URL })
  await sync()
  midway.mockClear()
})

test.each([
  ['the same etag', { etag: 'a' }, { etag: 'a', lastModified: 5 }, 0],
  ['a new etag', { etag: 'a' }, { etag: 'b' }, 1],
  ['the same date and size', { etag: null }, { etag: null }, 0],
  ['a new date', { etag: null }, { etag: null, lastModified: 5 }, 1],
  ['a new size', { etag: null }, { etag: null, size: 9 }, 1],
  [
    'nothing to go by',
    { etag: null, lastModified: null },
    { etag: null, lastModified: null },
    1,
  ],
])('a file with %s', async (_, before, after, downloads) => {
  put('/Pump.pdf', edition('second'), { lastModified: 1, ...before })
  await sync()
  midway.mockClear()
  put('/Pump.pdf', edition('second'), { lastModified: 1, ...after })
  expect(await sync()).toMatchObject(counts(0, 1))
  expect(midway).toHaveBeenCalledTimes(downloads)
})

test('a replaced document keeps its id, name and folder', async () => {
  const { id } = titled('Pump')
  amendDocument(id, { title: 'Mine', folderId: createFolder('Desk', null).id })
  put('/Pump.pdf', edition('second'))
  expect(await sync()).toMatchObject(counts(1, 0))
  expect(library()).toEqual(['Desk/Mine: second'])
  expect(findDocument(id)).toMatchObject({ pageCount: 2, source: 'webdav' })
})

describe('an annotated copy', () => {
  const BOTH = ['Pump (updated): second', 'Pump: first']

  test.each(['strokes', 'markups', 'bookmarks'])(
    'with %s made during the download is kept',
    async (table) => {
      const before = titled('Pump')
      midway.mockImplementation(() => annotate(before, table))
      put('/Pump.pdf', edition('second'))
      await sync()
      expect(library()).toEqual(BOTH)
      expect(titled('Pump')).toEqual({ ...before, isAnnotatedCopy: true })
    },
  )

  test('whose first stroke ends just after the check is kept', async () => {
    const prepare = sqlite.database.prepare.bind(sqlite.database)
    const spy = jest
      .spyOn(sqlite.database, 'prepare')
      .mockImplementation((sql) => {
        if (sql.includes('FROM strokes')) void annotate(titled('Pump'))
        return prepare(sql)
      })
    put('/Pump.pdf', edition('second'))
    await sync()
    spy.mockRestore()
    expect(library()).toEqual(BOTH)
  })

  test('whose first note is still being typed is kept', async () => {
    useOpenMark.setState({ open: { mark: { documentId: titled('Pump').id } } })
    put('/Pump.pdf', edition('second'))
    await sync()
    expect(library()).toEqual(BOTH)
  })

  test('hands over to its update, which may be annotated in turn', async () => {
    await annotate(titled('Pump'))
    for (const label of ['second', 'third']) {
      put('/Pump.pdf', edition(label))
      await sync()
    }
    expect(library()).toEqual(['Pump (updated): third', 'Pump: first'])
    await annotate(documents().find(({ originalDocId }) => originalDocId))
    put('/Pump.pdf', edition('fourth'))
    await sync()
    expect(library()).toEqual([
      'Pump (updated): fourth',
      'Pump (updated): third',
      'Pump: first',
    ])
  })

  test('gets no update for the same bytes, but does for one late byte', async () => {
    const long = Buffer.concat([edition('first'), Buffer.alloc(3e6, ' ')])
    put('/Long.pdf', long)
    await sync()
    await annotate(titled('Long'))
    put('/Long.pdf', long)
    expect(await sync()).toMatchObject(counts(0, 2))
    put('/Long.pdf', Buffer.from(long).fill('\n', long.length - 1))
    expect(await sync()).toMatchObject(counts(1, 1))
    expect(documents()).toHaveLength(3)
  })
})

describe.each([
  ['foreground', true],
  ['background', false],
])('in the %s', (_, isEngineUp) => {
  const half = edition('second').subarray(0, edition('second').length >> 1)
  beforeEach(() => engineHost.setUp(isEngineUp))

  test.each([
    ['a web page', 'notPdf', Buffer.from('<html>Sign in</html>'), {}],
    ['less than was listed', 'cutOff', half, { size: half.length * 2 }],
    ['half an upload', 'damaged', half, {}],
    ['a file past the limit', 'tooLarge', half, { size: 5e9 }],
  ])(
    '%s replaces nothing, and is asked for again',
    async (_, problem, bytes, stamp) => {
      put('/Pump.pdf', bytes, { ...stamp, etag: 'new' })
      expect(await sync()).toMatchObject({
        ...counts(0, 0, 1),
        failures: [{ path: 'Pump.pdf', problem }],
      })
      expect(library()).toEqual(['Pump: first'])
      put('/Pump.pdf', edition('second'), { etag: 'new' })
      await sync()
      expect(library()).toEqual(['Pump: second'])
      expect(titled('Pump').pageCount).toBe(isEngineUp ? 2 : null)
    },
  )
})

test('a file that the engine cannot open replaces nothing', async () => {
  put('/Pump.pdf', Buffer.from('%PDF-1.7\nnonsense\n%%EOF\n'))
  expect(await sync()).toMatchObject(counts(0, 0, 1))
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
  expect(titled('Pump').pageCount).toBeNull()
})

test('a document that was deleted, even during its download, comes again', async () => {
  await deleteDocument(titled('Pump'))
  expect(await sync()).toMatchObject(counts(1, 0))
  midway.mockImplementation(() => deleteDocument(titled('Pump')))
  put('/Pump.pdf', edition('second'))
  await sync()
  expect(library()).toEqual(['Pump: second'])
})

test('a mirrored folder is followed through a rename, and a deleted target stops the run', async () => {
  const target = createFolder('Work', null)
  await editServer({ localFolderId: target.id })
  put('/Fans/A.pdf', edition('first'))
  await sync()
  amendFolder(titled('A').folderId, { name: 'Blowers' })
  put('/Fans/B.pdf', edition('first'))
  await sync()
  expect(library()).toEqual([
    'Pump: first',
    'Work/Blowers/A: first',
    'Work/Blowers/B: first',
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

test('a namesake in another remote folder replaces nothing', async () => {
  put('/Other/Pump.pdf', edition('second'))
  await editServer({ remotePath: 'Other' })
  await sync()
  expect(library()).toEqual(['Pump: first', 'Pump: second'])
})

test.each([
  ['cancelled', () => void stopSync(server().id)],
  ['diskFull', () => (disk.freeBytes = 10)],
])(
  'a run that ends as %s keeps its finished files',
  async (problem, interrupt) => {
    for (const name of 'ABC') put(`/${name}.pdf`, edition('first'))
    midway.mockReturnValueOnce().mockImplementationOnce(interrupt)
    expect(await sync()).toMatchObject({ ...counts(1, 1), problem })
    expect(library()).toEqual(['A: first', 'Pump: first'])
  },
)

test('a second start joins the run under way', async () => {
  put('/Fan.pdf', edition('first'))
  const [first, second] = await Promise.all([sync(), sync()])
  expect(second).toBe(first)
  expect(midway).toHaveBeenCalledTimes(1)
})
