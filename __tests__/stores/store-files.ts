/** Moves all that a phone stores between the stand-ins and a release's folder. */
import fs from 'node:fs'
import { join } from 'node:path'

import Database from 'better-sqlite3'

import { disk } from '@/__tests__/stand-ins/expo-file-system'
import { sqlite } from '@/__tests__/stand-ins/expo-sqlite'
import { keychain } from '@/__tests__/stand-ins/sync-modules'

export const STORES = '__tests__/stores'
const FOLDERS = ['Documents', 'Caches']

const mmkv = jest.requireActual('react-native-mmkv').createMMKV()

/** Mock react-native-mmkv with this. */
export const mmkvPackage = { createMMKV: () => mmkv }

const read = (release, name) => fs.readFileSync(join(STORES, release, name))

export const keysOf = (release) => JSON.parse(read(release, 'mmkv.json'))
export const databaseOf = (release) => new Database(read(release, 'notes.db'))

/** Puts a copy on the phone. The app reads MMKV as it loads, so call it in that mock. */
export const installStore = (release) => {
  for (const entry of Object.entries(keysOf(release))) mmkv.set(...entry)
  for (const entry of Object.entries(
    JSON.parse(read(release, 'secure-store.json')),
  ))
    keychain.set(...entry)
  sqlite.database = databaseOf(release)
  for (const name of FOLDERS)
    fs.cpSync(join(STORES, release, name), join(disk.root, name), {
      recursive: true,
    })
  return mmkvPackage
}

/** Throws if the release has a store already. */
export const saveStore = (release) => {
  const folder = join(STORES, release)
  const writeJson = (name, entries) =>
    fs.writeFileSync(
      join(folder, name),
      `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
    )
  fs.mkdirSync(folder)
  writeJson(
    'mmkv.json',
    mmkv
      .getAllKeys()
      .sort()
      .map((key) => [key, mmkv.getString(key) ?? mmkv.getNumber(key)]),
  )
  writeJson('secure-store.json', keychain)
  fs.writeFileSync(join(folder, 'notes.db'), sqlite.database.serialize())
  for (const name of FOLDERS)
    fs.cpSync(join(disk.root, name), join(folder, name), { recursive: true })
}
