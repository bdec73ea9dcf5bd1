import fs from 'node:fs'
import { join } from 'node:path'

import Database from 'better-sqlite3'

import { disk, resetDisk } from '@/__tests__/stand-ins/expo-file-system'
import { longDocument } from '@/scripts/documents/long-documents'

const SAMPLE = '__tests__/stores/0.1.0'
const FILE = 'library/manual.pdf'
const MEASURED_PAGES = 25

export const TAB = 'manual-tab'

/** What 0.1.0 writes for a 3,000-page manual that is open at a page. */
const manualRecords = (page, sizeBytes) => ({
  'document/manual': {
    id: 'manual',
    title: 'Manual',
    source: 'import',
    fileUri: FILE,
    sizeBytes,
    pageCount: 3000,
    isProtected: false,
    isAnnotatedCopy: false,
    folderId: null,
    originalDocId: null,
    remoteItemId: null,
    createdAt: 1799295569251,
    modifiedAt: 1799295569251,
  },
  [`measures/${FILE}`]: {
    first: page - (MEASURED_PAGES - 1) / 2,
    values: Array.from({ length: MEASURED_PAGES }, (_, n) => [
      612,
      792,
      3 + n,
    ]).flat(),
    notedAt: 1799295569356,
  },
  [`position/${TAB}`]: { page, offsetX: 0, offsetY: 0, zoom: 1, fitWidth: 612 },
  'store/reader': {
    version: 1,
    state: {
      resume: true,
      activePane: 'left',
      tabs: [{ id: TAB, itemId: 'manual', pane: 'left', pinned: false }],
    },
  },
})

/** Puts the 0.1.0 sample on the phone, with the manual left open at a page, from 0. */
export const installReleasedStore = async (page) => {
  const read = (name) => fs.readFileSync(join(SAMPLE, name))
  resetDisk()
  for (const name of ['Documents', 'Caches'])
    fs.cpSync(join(SAMPLE, name), join(disk.root, name), { recursive: true })
  const manual = join(disk.root, 'Documents', FILE)
  fs.copyFileSync(await longDocument('manual-3000'), manual)

  const values = new Map(Object.entries(JSON.parse(read('mmkv.json'))))
  const records = manualRecords(page, fs.statSync(manual).size)
  for (const [key, record] of Object.entries(records))
    values.set(key, JSON.stringify(record))
  return { values, database: new Database(read('notes.db')) }
}
