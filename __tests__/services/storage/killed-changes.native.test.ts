import { sqlite } from '@/__tests__/stand-ins/expo-sqlite'
import { smallDocument } from '@/__tests__/stand-ins/node-side'
import { installStore } from '@/__tests__/stores/store-files'
import { UNWATCHED } from '@/utils/files/stored-file.helpers'

import {
  eraseStores,
  itemsOf,
  launch,
  launchAndRecover,
  libraryFiles,
  mmkv,
  readKeys,
  writeKeys,
} from './launch'

const PDF = smallDocument({ pageCount: 1 })

const titled = (app, start) =>
  itemsOf(app).find(({ title }) => title.startsWith(start))
const idsOf = (items) => items.map(({ id }) => id)
const count = (from) =>
  sqlite.database.prepare(`SELECT count(*) FROM ${from}`).pluck().get()

const add = async (app) => {
  const source = app.chunkSource([PDF.subarray(0, 99), PDF.subarray(99)])
  const { value } = await app.receiveFile(source, UNWATCHED)
  await app.recordDocument(value, { title: 'New', source: 'link' })
}

const duplicate = (start) => (app) =>
  app.duplicateItem({ ...titled(app, start), title: 'Copy' }, [])

/** Runs a change in an app that dies at its nth write. Tells what was listed, and whether it died. */
const killAt = async (steps, change) => {
  let died
  let listed
  const death = new Promise((resolve) => (died = resolve))
  const isDead = () => steps < 0
  const step = () => {
    if (--steps >= 0) return
    listed ??= itemsOf(app)
    died()
    throw new Error('Killed')
  }
  const mortal =
    (act) =>
    (...args) => (step(), act(...args))
  const { database } = sqlite
  const app = launch(() => ({
    ...mmkv,
    set: mortal(mmkv.set),
    remove: mortal(mmkv.remove),
  }))
  for (const name of ['openWriter', 'remove', 'copyOf'])
    app.fileStore[name] = mortal(app.fileStore[name])
  database.prepare = mortal(database.prepare.bind(database))
  await Promise.race([death, change(app).catch(() => {})])
  // The dead app's promises run out, and change nothing.
  await new Promise((resolve) => setTimeout(resolve, 5))
  delete database.prepare
  return { listed: listed ?? itemsOf(app), wasKilled: isDead() }
}

const expectAllWhole = async (app) => {
  const documents = app.allDocuments()
  const files = documents.map(({ fileUri }) => fileUri)
  for (const { fileUri, sizeBytes } of documents)
    expect(await app.fileStore.readAll(fileUri)).toHaveLength(sizeBytes)
  const notebooks = Object.keys(app.useNotebooksStore.getState())
  for (const id of notebooks) {
    const pages = await app.readPages(id)
    expect(pages).toHaveLength(2)
    files.push(pages[0].imageUri)
  }
  expect(libraryFiles()).toEqual(files.sort())
  const manuals = documents.filter(({ pageCount }) => pageCount === 3).length
  expect(count('notebookPages')).toBe(2 * notebooks.length)
  expect(count('strokes')).toBe(2 * manuals + notebooks.length)
  expect(count('markups')).toBe(manuals)
  expect(count('bookmarks')).toBe(manuals)
  expect(titled(app, 'Recovered')).toBeUndefined()
}

const startFromSample = async () => {
  eraseStores()
  installStore('0.1.0')
  const app = await launchAndRecover()
  await app.flushStrokes()
  return app
}

describe.each([
  ['a phone, which keeps every write to MMKV', false],
  ['a browser, which loses the last ones', true],
])('killed at each step on %s', (_, lags) => {
  test.each([
    ['an import', add, 6],
    ["a document's copy", duplicate('Pump'), 6],
    ["a notebook's copy", duplicate('Physik'), 6],
    ['a delete', (app) => app.deleteItems(itemsOf(app)), 0],
  ])('%s leaves each item whole or gone', async (_, change, countAfter) => {
    let app
    let steps = 0
    for (let wasKilled = true; wasKilled; steps++) {
      await startFromSample()
      const keys = readKeys()
      const end = await killAt(steps, change)
      wasKilled = end.wasKilled
      if (lags) writeKeys(keys)

      app = await launchAndRecover()
      await expectAllWhole(app)
      if (countAfter > 0)
        expect(idsOf(itemsOf(app))).toEqual(
          expect.arrayContaining(idsOf(end.listed)),
        )
    }
    expect(steps).toBeGreaterThan(5)
    expect(itemsOf(app)).toHaveLength(countAfter)
  })
})

test('a change to a stale record keeps what that record had missed', async () => {
  const first = await startFromSample()
  const keys = readKeys()
  const [{ id: renamed }, deleted] = ['Pump', 'Valve'].map((start) =>
    titled(first, start),
  )
  first.amendDocument(renamed, { title: 'Renamed' })
  await first.deleteItems([deleted])
  writeKeys(keys)

  const app = launch()
  app.amendDocument(renamed, { folderId: null })
  app.amendDocument(deleted.id, { folderId: null })
  await app.saveIndex()
  for (const { allDocuments } of [app, await launchAndRecover()])
    expect(allDocuments()).toMatchObject([{ title: 'Renamed', folderId: null }])
})

test('a document that was deleted while SQLite had no room stays deleted', async () => {
  const first = await startFromSample()
  sqlite.database.pragma('query_only = ON')
  await first.deleteItems([titled(first, 'Valve')])
  sqlite.database.pragma('query_only = OFF')

  const app = await launchAndRecover()
  expect(titled(app, 'Valve')).toBeUndefined()
  await expectAllWhole(app)
})
