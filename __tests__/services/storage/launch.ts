/** Starts the app's services afresh, on the stores that the last launch left. */
import fs from 'node:fs'
import { join } from 'node:path'

import Database from 'better-sqlite3'

import { disk, resetDisk } from '@/__tests__/stand-ins/expo-file-system'
import { sqlite } from '@/__tests__/stand-ins/expo-sqlite'
import { mmkvPackage } from '@/__tests__/stores/store-files'

export const mmkv = mmkvPackage.createMMKV()

/** The stores themselves, and packages that hold none of the app's state. */
const LASTING = [
  'expo',
  'expo-crypto',
  'expo-file-system',
  'expo-sqlite',
  'fuse.js',
  'lru-cache',
  'react',
  'react-native',
  'react-native-toast-message',
  'valibot',
  'zustand',
  'zustand/middleware',
  '@/i18n',
  '@/services/files/share.service',
].map((name) => [name, require(name)])

const MODULES = [
  'controllers/stores/documents.store',
  'controllers/stores/folders.store',
  'controllers/stores/library-view.store',
  'controllers/stores/notebooks.store',
  'controllers/stores/reader.store',
  'controllers/stores/settings.store',
  'controllers/stores/storage.store',
  'controllers/stores/tools.store',
  'services/bookmarks/bookmarks.service',
  'services/cache/document-cache.service',
  'services/cache/last-place.service',
  'services/files/file-store.service',
  'services/ink/strokes.service',
  'services/library/add-document.service',
  'services/library/change-item.service',
  'services/library/delete-items.service',
  'services/library/duplicate-item.service',
  'services/library/receive-file.service',
  'services/library/recover-library.service',
  'services/markup/marks.service',
  'services/notebook/notebook-pages.service',
  'services/notebook/notebooks.service',
  'services/reader/positions.service',
  'services/storage/index-backup.service',
  'services/sync/next-sync.service',
  'utils/library/library-items.helpers',
]

/** All that those modules export. `createMMKV` opens MMKV for this launch. */
export const launch = (createMMKV = () => mmkv) => {
  jest.resetModules()
  for (const [name, exported] of LASTING) jest.doMock(name, () => exported)
  jest.doMock('react-native-mmkv', () => ({ createMMKV }))
  // No test here opens a document.
  jest.doMock('@/services/engine/engine.service', () => ({
    engine: { close: async () => {} },
  }))
  return Object.assign({}, ...MODULES.map((path) => require(`@/${path}`)))
}

export const launchAndRecover = async () => {
  const app = launch()
  await app.recoverLibrary()
  return app
}

export const itemsOf = (app) =>
  app
    .listItems(
      app.useFoldersStore.getState(),
      app.allDocuments(),
      Object.values(app.useNotebooksStore.getState()),
    )
    .sort((a, b) => (a.title + a.id < b.title + b.id ? -1 : 1))

export const readKeys = () =>
  mmkv
    .getAllKeys()
    .map((key) => [key, mmkv.getString(key) ?? mmkv.getNumber(key)])

export const writeKeys = (entries) => {
  mmkv.clearAll()
  for (const entry of entries) mmkv.set(...entry)
}

export const eraseStores = () => {
  mmkv.clearAll()
  resetDisk()
  sqlite.database = new Database(':memory:')
}

export const libraryFiles = () => {
  const root = join(disk.root, 'Documents')
  return fs
    .readdirSync(root, { recursive: true })
    .filter((path) => fs.statSync(join(root, path)).isFile())
    .sort()
}
