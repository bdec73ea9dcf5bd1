import fs from 'node:fs'
import { join } from 'node:path'

import { select } from '@/services/storage/database.service'
import * as keyValue from '@/services/storage/key-value.service'

import { databaseOf, keysOf, STORES } from './store-files'

const SOURCE = ['app', 'components', 'controllers', 'hooks', 'i18n', 'services']
const WAYS_INTO_MMKV = /recordTable|createRecordStore|storeBacking/

const releases = fs
  .readdirSync(STORES, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name)

test.each(releases)('the store of %s has its test', (release) => {
  expect(fs.readdirSync(STORES)).toContain(`${release}.native.test.ts`)
})

test('every table has a row in some released store', async () => {
  const listing = "SELECT name FROM sqlite_schema WHERE type = 'table'"
  const filled = releases.map(databaseOf).flatMap((database) =>
    database
      .prepare(listing)
      .pluck()
      .all()
      .filter((name) => database.prepare(`SELECT 1 FROM ${name}`).get()),
  )
  const tables = (await select(listing)).map(({ name }) => name)
  expect(tables).toContain('strokes')
  expect(tables.filter((name) => !filled.includes(name))).toEqual([])
})

test('every kind of MMKV key is in some released store', () => {
  const kinds = []
  const { recordTable } = keyValue
  jest.spyOn(keyValue, 'recordTable').mockImplementation((kind) => {
    kinds.push(kind)
    return recordTable(kind)
  })
  jest.spyOn(keyValue, 'storeBacking').mockReturnValue({
    getItem: (name) => void kinds.push(`store/${name}`),
  })
  // Each module names its kinds as it loads.
  jest.resetModules()
  jest.doMock('@/services/storage/key-value.service', () => keyValue)
  SOURCE.flatMap((folder) =>
    fs
      .readdirSync(folder, { recursive: true })
      .map((name) => join(folder, name)),
  )
    .filter((path) => /\.tsx?$/.test(path))
    .filter((path) => WAYS_INTO_MMKV.test(fs.readFileSync(path, 'utf8')))
    .forEach((path) => require(`@/${path}`))

  const stored = releases
    .flatMap((release) => Object.keys(keysOf(release)))
    .map((key) => (key.startsWith('store/') ? key : key.split('/')[0]))
  expect(kinds).toEqual(expect.arrayContaining(['document', 'store/settings']))
  expect(kinds.filter((kind) => !stored.includes(kind))).toEqual([])
})
