import './syncing-phone'

import { documents } from '@/__tests__/services/library/library-fixtures'
import { disk } from '@/__tests__/stand-ins/expo-file-system'
import { sqlite } from '@/__tests__/stand-ins/expo-sqlite'
import {
  amendDocument,
  findDocument,
} from '@/controllers/stores/documents.store'
import { createFolder } from '@/controllers/stores/folders.store'
import { useOpenMark } from '@/controllers/stores/marks.store'
import { stopSync } from '@/services/sync/sync.service'
import { formatDay } from '@/utils/common/date.helpers'

import { files, midway, put } from './stand-in-server'
import {
  annotate,
  counts,
  deleteDocument,
  edition,
  editServer,
  flagged,
  library,
  minutesLater,
  server,
  sync,
  titled,
} from './sync-fixtures'

jest.mock('@/services/sync/webdav-client.service', () => ({
  createWebDavClient: jest.fn(),
}))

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

  test('has an update whose title tells the date of its last change', async () => {
    await annotate(titled('Pump'))
    for (const days of [0, 3, 40]) {
      put('/Pump.pdf', edition(`day ${days}`))
      const { finishedAt } = await minutesLater(days * 24 * 60, sync)
      expect(documents().map(({ title }) => title)).toEqual([
        'Pump',
        `Pump (updated ${formatDay(finishedAt, 'en')})`,
      ])
    }
  })

  test('is flagged with its update when the file leaves the server', async () => {
    await annotate(titled('Pump'))
    put('/Pump.pdf', edition('second'))
    await sync()
    files.clear()
    await sync()
    expect(flagged()).toHaveLength(2)
    put('/Pump.pdf', edition('second'))
    await sync()
    expect(flagged()).toEqual([])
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

test('a document that was deleted, even during its download, comes again', async () => {
  await deleteDocument(titled('Pump'))
  expect(await sync()).toMatchObject(counts(1, 0))
  midway.mockImplementation(() => deleteDocument(titled('Pump')))
  put('/Pump.pdf', edition('second'))
  await sync()
  expect(library()).toEqual(['Pump: second'])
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
