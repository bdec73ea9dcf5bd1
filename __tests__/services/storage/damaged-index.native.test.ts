import { sqlite } from '@/__tests__/stand-ins/expo-sqlite'
import { installStore, keysOf } from '@/__tests__/stores/store-files'
import { RECORD_SHAPES, STORE_SHAPES } from '@/services/storage/record-shapes'
import { FORMAT } from '@/services/storage/schema'

import {
  eraseStores,
  itemsOf,
  launch,
  launchAndRecover,
  libraryFiles,
  mmkv,
  readKeys,
} from './launch'

const MANUAL = '9b178511-a68d-4075-8b5e-ed3251e0e21d'
const NOTEBOOK = 'e1df2298-928b-44fe-b67e-278673bcf209'
const MANUAL_FILE = 'library/f39c64b2-8df9-4f08-8640-aa7b26a2082f.pdf'
const KEYS = Object.keys(keysOf('0.1.0'))

const titlesOf = (app) => itemsOf(app).map(({ title }) => title)
const notesOn = async (app, id) => ({
  strokes: (await app.readStrokes({ ownerId: id, pageIndex: 1 })).length,
  marks: (await app.readPageMarks(id, 1)).length,
  bookmarks: (await app.listBookmarks(id)).length,
})
const ALL_NOTES = { strokes: 1, marks: 1, bookmarks: 1 }

beforeEach(() => {
  eraseStores()
  installStore('0.1.0')
})

test('MMKV keeps its default file, and saves what it can of a damaged one', () => {
  const createMMKV = jest.fn(() => mmkv)
  launch(createMMKV)
  expect(createMMKV.mock.calls).toEqual([
    [{ id: 'mmkv.default', recoveryStrategy: 'recover-on-error' }],
  ])
})

test('a lost index comes back with titles, folders and annotations', async () => {
  const first = await launchAndRecover()
  first.amendDocument(MANUAL, { title: 'Renamed', folderId: null })
  await first.saveIndex()
  const files = libraryFiles()
  mmkv.clearAll()

  const app = await launchAndRecover()
  expect(itemsOf(app)).toHaveLength(5)
  expect(itemsOf(app)).toEqual(itemsOf(first))
  expect(await notesOn(app, MANUAL)).toEqual(ALL_NOTES)
  expect(libraryFiles()).toEqual(files)
  expect(itemsOf(launch())).toEqual(itemsOf(first))
})

test('with no backup either, files and pages come back under new titles', async () => {
  const first = await launchAndRecover()
  await first.duplicateItem(
    itemsOf(first).find(({ id }) => id === MANUAL),
    [],
  )
  const copy = first.allDocuments().at(-1)
  mmkv.clearAll()
  sqlite.database.exec("UPDATE indexBackup SET record = '{'")

  const app = await launchAndRecover()
  expect(titlesOf(app)).toEqual([
    'Recovered document 1',
    'Recovered document 2',
    'Recovered document 3',
    'Recovered notebook 1',
  ])
  expect(app.findDocument(copy.id).fileUri).toBe(copy.fileUri)
  expect(await notesOn(app, copy.id)).toEqual(ALL_NOTES)
  expect(app.findNotebook(NOTEBOOK)).toMatchObject({
    pageCount: 2,
    paperSize: 'letter',
  })
  expect(itemsOf(await launchAndRecover())).toEqual(itemsOf(app))
})

test('a record that was cut short before it had a backup still leads to its annotations', async () => {
  const key = `document/${MANUAL}`
  mmkv.set(key, mmkv.getString(key).slice(0, -20))
  const app = await launchAndRecover()
  expect(itemsOf(app)).toHaveLength(5)
  expect(app.findDocument(MANUAL)).toMatchObject({
    title: 'Recovered document 1',
    fileUri: MANUAL_FILE,
  })
})

const withFields = (json, value) => {
  const fill = (record) =>
    Object.fromEntries(Object.keys(record).map((field) => [field, value]))
  const record = JSON.parse(json)
  return JSON.stringify(
    record.state ? { ...record, state: fill(record.state) } : fill(record),
  )
}

test.each([
  ['cut short', (json) => `${json.slice(0, 9)}"`],
  ['null', () => 'null'],
  ['a list', () => '[]'],
  ['an empty object', () => '{}'],
  ['fields of another type', (json) => withFields(json, [null])],
])('with every record %s, the Library is whole', async (_, damage) => {
  const first = await launchAndRecover()
  await first.readStrokes({ ownerId: MANUAL, pageIndex: 2 })
  const files = libraryFiles()
  for (const key of KEYS) mmkv.set(key, damage(`${keysOf('0.1.0')[key]}`))
  for (const kind of Object.keys(RECORD_SHAPES))
    mmkv.set(`${kind}/1`, damage('{"id":"1","added":[]}'))

  const app = await launchAndRecover()
  expect(itemsOf(app)).toEqual(itemsOf(first))
  expect(libraryFiles()).toEqual(files)
  expect(await notesOn(app, MANUAL)).toEqual(ALL_NOTES)
  expect(app.tabPosition({ id: 'tab', itemId: MANUAL })).toBeUndefined()
  expect(app.findLastPlace(MANUAL_FILE)).toBeUndefined()
  expect(app.documentCache.sizeBytes()).toBe(0)
  for (const store of Object.values(app).filter((one) => one?.persist))
    expect(store.getState()).toEqual(store.getInitialState())
})

test('a bad setting costs no other', () => {
  const state = { language: 'tlh', edgeTap: false }
  mmkv.set('store/settings', JSON.stringify({ state, version: 1 }))
  expect(launch().usePreferences.getState()).toMatchObject({
    language: null,
    edgeTap: false,
  })
})

test('each store is checked at the version that it writes', () => {
  const written = Object.values(launch())
    .flatMap((one) => one?.persist?.getOptions() ?? [])
    .map(({ name, version }) => [name, { version }])
  expect(written).toHaveLength(Object.keys(STORE_SHAPES).length)
  expect(STORE_SHAPES).toMatchObject(Object.fromEntries(written))
})

test('finding one record reads no other', () => {
  const getString = jest.fn(mmkv.getString)
  const app = launch(() => ({ ...mmkv, getString }))
  expect(app.findDocument(MANUAL).fileUri).toBe(MANUAL_FILE)
  expect(
    getString.mock.calls.flat().filter((key) => !key.startsWith('store/')),
  ).toEqual([`document/${MANUAL}`])
})

describe('a newer release', () => {
  const newerStore = (name) => () =>
    mmkv.set(`store/${name}`, '{"state":{},"version":99}')

  test.each([
    ['MMKV', () => mmkv.set('format', FORMAT + 1)],
    ['SQLite', () => sqlite.database.pragma(`user_version = ${FORMAT + 1}`)],
    ...Object.keys(STORE_SHAPES).map((name) => [name, newerStore(name)]),
  ])('that wrote %s is told apart, and nothing changes', async (_, raise) => {
    raise()
    mmkv.set('sync/dueAt', '0')
    const stored = () => [
      readKeys(),
      libraryFiles(),
      sqlite.database.serialize().toString('hex'),
    ]
    const before = stored()

    const app = launch()
    // As when the system wakes the app with no screen.
    expect(await app.syncIfDue()).toBe(false)
    await app.recoverLibrary()
    expect(app.useStorageStore.getState().isNewer).toBe(true)
    app.setResume(false)
    app.removeDocument(MANUAL)
    await expect(app.saveIndex()).rejects.toThrow('newer release')
    expect(stored()).toEqual(before)
  })

  test('can tell from MMKV alone that this one has been there', async () => {
    await launchAndRecover()
    expect(mmkv.getNumber('format')).toBe(FORMAT)
  })
})
