import { disk } from '@/__tests__/stand-ins/expo-file-system'
import { amendDocument } from '@/controllers/stores/documents.store'
import {
  createFolder,
  useFoldersStore,
} from '@/controllers/stores/folders.store'
import { useImportsStore } from '@/controllers/stores/imports.store'
import { useNotebooksStore } from '@/controllers/stores/notebooks.store'
import { useReaderStore } from '@/controllers/stores/reader.store'
import { documentCache } from '@/services/cache/document-cache.service'
import { engine } from '@/services/engine/engine.service'
import { fileStore } from '@/services/files/file-store.service'
import { flushStrokes, saveEdit } from '@/services/ink/strokes.service'
import { addDocument } from '@/services/library/add-document.service'
import { moveItem } from '@/services/library/change-item.service'
import { deleteItems } from '@/services/library/delete-items.service'
import { duplicateItem } from '@/services/library/duplicate-item.service'
import { chunkSource } from '@/services/library/receive-file.service'
import { createNotebook } from '@/services/notebook/notebooks.service'
import { openTab } from '@/services/reader/reading.service'
import { commit, select, upsert } from '@/services/storage/database.service'
import { UNWATCHED } from '@/utils/files/stored-file.helpers'
import { itemsWithin, listItems } from '@/utils/library/library-items.helpers'

import {
  documents,
  emptyTheLibrary,
  pdfBytes,
  storedBytes,
  storedFiles,
  sweepAtNextStart,
} from './library-fixtures'

jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)

const PDF = pdfBytes()
const OWNERS = {
  strokes: 'ownerId',
  markups: 'documentId',
  bookmarks: 'documentId',
}
const TABLES = Object.keys(OWNERS)

const items = () =>
  listItems(
    useFoldersStore.getState(),
    documents(),
    Object.values(useNotebooksStore.getState()),
  )
const itemOf = (title) => items().find((item) => item.title === title)
const contentsOf = (title) =>
  itemsWithin(items(), useFoldersStore.getState(), itemOf(title).id)

/** Two rows in each table, with a different value in every column. */
const addAnnotated = async (title, details = {}) => {
  const { value } = await addDocument(
    chunkSource([PDF]),
    { title, source: 'import', ...details },
    UNWATCHED,
  )
  for (const [table, owner] of Object.entries(OWNERS)) {
    const columns = await select('SELECT name FROM pragma_table_info(?)', table)
    for (const n of [1, 2]) {
      const row = Object.fromEntries(
        columns.map(({ name }) => [name, `${title}'s ${name} ${n}`]),
      )
      await commit(upsert(table, { ...row, [owner]: value.id }))
    }
  }
  return value
}

/** For each document that has rows, those rows without their ids. */
const annotations = async () => {
  const found = {}
  for (const [table, owner] of Object.entries(OWNERS))
    for (const { id: _id, [owner]: id, ...row } of await select(
      `SELECT * FROM ${table}`,
    ))
      (found[id] ??= []).push(row)
  return found
}

/** `stall` never returns, as in a killed app, and `died` resolves once it is called. */
const crash = () => {
  let stall
  const died = new Promise((resolve) => {
    stall = () => new Promise(() => resolve())
  })
  return { stall, died }
}

beforeEach(async () => {
  emptyTheLibrary()
  await commit(...TABLES.map((table) => [`DELETE FROM ${table}`]))
})
afterEach(() => jest.restoreAllMocks())

test('a duplicate has its own file and annotations, and no tie to a server', async () => {
  const original = await addAnnotated('Manual', {
    source: 'webdav',
    remoteItemId: 'r',
  })
  amendDocument(original.id, { isAnnotatedCopy: true, isGoneFromServer: true })
  const { [original.id]: rows } = await annotations()
  expect(rows).toHaveLength(6)

  expect(await duplicateItem({ ...itemOf('Manual'), title: 'Copy' }, [])).toBe(
    true,
  )
  await deleteItems([itemOf('Manual')])

  const [copy] = documents()
  expect(copy).toMatchObject({
    title: 'Copy',
    pageCount: 3,
    sizeBytes: PDF.length,
    source: 'import',
    remoteItemId: null,
    isAnnotatedCopy: false,
  })
  expect(copy.isGoneFromServer).toBeUndefined()
  expect(storedBytes(copy.fileUri).equals(PDF)).toBe(true)
  expect(await annotations()).toEqual({ [copy.id]: rows })
})

test('copied strokes get ids that spread over the batches they are drawn in', async () => {
  const { id } = await addAnnotated('Manual')
  const [row] = await select('SELECT * FROM strokes')
  for (let n = 0; n < 50; n++)
    await commit(upsert('strokes', { ...row, id: n }))
  await duplicateItem(itemOf('Manual'), [])
  const starts = await select(
    'SELECT DISTINCT substr(id, 1, 2) FROM strokes WHERE ownerId != ?',
    id,
  )
  expect(starts.length).toBeGreaterThan(10)
})

test('a stroke whose save failed is still duplicated, and deleted', async () => {
  const { id } = await addAnnotated('Manual')
  const failToSave = async (strokeId) => {
    const [row] = await select('SELECT * FROM strokes WHERE ownerId = ?', id)
    const added = [{ ...row, id: strokeId, points: [] }]
    await commit(['PRAGMA query_only = ON'])
    expect(await saveEdit({ removed: [], added })).toBe(false)
    await commit(['PRAGMA query_only = OFF'])
  }
  await failToSave('before the copy')
  await duplicateItem({ ...itemOf('Manual'), title: 'Copy' }, [])
  await failToSave('before the delete')
  await deleteItems([itemOf('Manual')])
  await flushStrokes()
  expect(await select('SELECT ownerId FROM strokes')).toEqual(
    Array(3).fill({ ownerId: itemOf('Copy').id }),
  )
})

test('a duplicate that fills the disk says so, and leaves nothing', async () => {
  const { id, fileUri } = await addAnnotated('Manual')
  disk.freeBytes = 10
  expect(await duplicateItem(itemOf('Manual'), [])).toBe(false)
  expect(Object.values(useImportsStore.getState().jobs)).toMatchObject([
    { problem: 'diskFull' },
  ])
  expect(storedFiles()).toEqual([fileUri])
  expect(Object.keys(await annotations())).toEqual([id])
})

test('a duplicate that a crash cuts short is swept away', async () => {
  const { id, fileUri } = await addAnnotated('Manual')
  const { stall, died } = crash()
  jest.spyOn(fileStore, 'copyOf').mockReturnValueOnce(stall)
  void duplicateItem(itemOf('Manual'), [])
  await died
  expect(Object.keys(await annotations())).toHaveLength(2)

  await sweepAtNextStart()
  expect(storedFiles()).toEqual([fileUri])
  expect(Object.keys(await annotations())).toEqual([id])
})

test.each([
  ['a delete', deleteItems],
  [
    'the start after a delete that crashed',
    async (doomed) => {
      const { stall, died } = crash()
      jest.spyOn(engine, 'close').mockImplementationOnce(stall)
      void deleteItems(doomed)
      await died
      await sweepAtNextStart()
    },
  ],
])('%s removes the file, annotations, tabs and caches', async (_, remove) => {
  const kept = await addAnnotated('Kept')
  const { id, fileUri } = await addAnnotated('Doomed')
  const cached = { file: fileUri, shelf: 'text', name: '0' }
  await documentCache.write(cached, PDF)
  openTab(id)

  await remove([itemOf('Doomed')])
  expect(documents()).toEqual([kept])
  expect(storedFiles()).toEqual([kept.fileUri])
  expect(Object.keys(await annotations())).toEqual([kept.id])
  expect(useReaderStore.getState().tabs).toEqual([])
  expect(await documentCache.read(cached)).toBeNull()
})

describe('a folder', () => {
  beforeEach(async () => {
    const inner = createFolder('Inner', createFolder('Outer', null).id)
    await addAnnotated('Manual', { folderId: inner.id })
    await createNotebook(
      { title: 'Log', folderId: inner.id, kind: 'notebook', paperSize: 'a4' },
      'lined',
    )
  })

  test.each(['Outer', 'Inner'])('cannot move into %s', (target) => {
    expect(() => moveItem(itemOf('Outer'), itemOf(target).id)).toThrow()
    expect(itemOf('Outer').folderId).toBeNull()
  })

  test('is duplicated and deleted with all that is in it', async () => {
    await duplicateItem(
      { ...itemOf('Outer'), title: 'Copy' },
      contentsOf('Outer'),
    )
    await deleteItems([itemOf('Outer'), ...contentsOf('Outer')])

    const inner = itemOf('Inner').id
    expect(items()).toMatchObject([
      { title: 'Copy', folderId: null },
      { title: 'Inner', folderId: itemOf('Copy').id },
      { title: 'Manual', folderId: inner },
      { title: 'Log', folderId: inner },
    ])
    expect(Object.keys(await annotations())).toEqual([itemOf('Manual').id])
  })
})
