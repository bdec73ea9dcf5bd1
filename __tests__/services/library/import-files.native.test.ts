import { waitFor } from '@testing-library/react-native'

import { willPick } from '@/__tests__/stand-ins/document-picker'
import { sqlite } from '@/__tests__/stand-ins/expo-sqlite'
import { useDocumentsStore } from '@/controllers/stores/documents.store'
import {
  dismissImportJobs,
  useImportsStore,
} from '@/controllers/stores/imports.store'
import { fileStore } from '@/services/files/file-store.service'
import { pickedFiles } from '@/services/files/picked-files.service'
import { importFiles } from '@/services/library/import-files.service'
import { recoverLibrary } from '@/services/library/recover-library.service'
import { reservePath } from '@/services/library/unfinished-imports.service'
import { commit, select } from '@/services/storage/database.service'

import {
  documents,
  emptyTheLibrary,
  PATIENTLY,
  pdfBytes,
  storedFiles,
} from './library-fixtures'

jest.mock('expo-document-picker', () =>
  require('@/__tests__/stand-ins/document-picker'),
)
jest.mock('@/services/engine/engine-host.service', () =>
  require('@/__tests__/stand-ins/engine-host'),
)

const PDF = pdfBytes()
const TITLES = Array.from({ length: 60 }, (_, n) => `Manual ${n}`)

const jobs = () => Object.values(useImportsStore.getState().jobs)
const notes = () => select('SELECT * FROM orphanFiles')
const eventually = (check) => waitFor(check, PATIENTLY)
const importAll = () => {
  willPick(...TITLES.map((title) => ({ name: `${title}.pdf`, bytes: PDF })))
  return importFiles(null)
}

beforeEach(async () => {
  await recoverLibrary()
  emptyTheLibrary()
})

test('many files arrive in order and in groups, each backed up before it is listed', async () => {
  const backedUp = sqlite.database
    .prepare('SELECT record FROM indexBackup WHERE id = ?')
    .pluck()
  const listings = []
  const stop = useDocumentsStore.subscribe((records) =>
    listings.push(
      Object.values(records).every(
        (record) => backedUp.get(record.id) === JSON.stringify(record),
      ),
    ),
  )
  await importAll()
  await eventually(() => expect(jobs()).toEqual([]))
  stop()

  expect(documents()).toMatchObject(
    TITLES.map((title) => ({ title, pageCount: 3 })),
  )
  expect(listings).not.toContain(false)
  expect(listings.length).toBeLessThan(TITLES.length)
  expect(await notes()).toEqual([])
})

test('Cancel all leaves no file and no note, even of those already checked', async () => {
  const { sourceOf } = pickedFiles
  const spy = jest.spyOn(pickedFiles, 'sourceOf')
  spy.mockImplementation((asset) => (...copy) => {
    if (asset.name === 'Manual 10.pdf') dismissImportJobs()
    return sourceOf(asset)(...copy)
  })
  await importAll()
  await eventually(() => expect(jobs()).toEqual([]))
  await eventually(async () => expect(await notes()).toEqual([]))
  spy.mockRestore()
  expect(storedFiles().sort()).toEqual(
    documents()
      .map(({ fileUri }) => fileUri)
      .sort(),
  )
  expect(documents().length).toBeLessThanOrEqual(10)
})

test('the next start names, once, each file that had not arrived', async () => {
  const names = ['Bob\'s "half".pdf', 'Waiting 🔧.pdf']
  const [begun] = await Promise.all([...names, undefined].map(reservePath))
  await fileStore.writeAll(begun, PDF.subarray(0, 99))
  await recoverLibrary()
  expect(jobs()).toEqual([])

  await commit(["UPDATE orphanFiles SET launch = 'ended'"])
  await recoverLibrary()
  await recoverLibrary()
  expect(jobs()).toMatchObject(
    names.map((name) => ({ name, problem: 'interrupted' })),
  )
  expect(storedFiles()).toEqual([])
  expect(await notes()).toEqual([])
})
