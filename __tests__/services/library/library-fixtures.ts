import fs from 'node:fs'
import { join } from 'node:path'

import { disk, resetDisk } from '@/__tests__/stand-ins/expo-file-system'
import { smallDocument } from '@/__tests__/stand-ins/node-side'
import { dismissArrivals } from '@/controllers/stores/arrivals.store'
import { useDocumentsStore } from '@/controllers/stores/documents.store'

export const PATIENTLY = { timeout: 60_000 }

export const pdfBytes = (pageCount = 3) => smallDocument({ pageCount })

export const documents = () => Object.values(useDocumentsStore.getState())

export const storedFiles = () => {
  const folder = join(disk.root, 'Documents/library')
  return fs.existsSync(folder)
    ? fs.readdirSync(folder).map((name) => `library/${name}`)
    : []
}

export const storedBytes = (path) =>
  fs.readFileSync(join(disk.root, 'Documents', path))

export const emptyTheLibrary = () => {
  resetDisk()
  dismissArrivals()
  useDocumentsStore.setState({}, true)
}
