import fs from 'node:fs'
import { join } from 'node:path'

import { disk, resetDisk } from '@/__tests__/stand-ins/expo-file-system'
import { smallDocument } from '@/__tests__/stand-ins/node-side'
import {
  allDocuments,
  useDocumentsStore,
} from '@/controllers/stores/documents.store'
import { useFoldersStore } from '@/controllers/stores/folders.store'
import { dismissImportJobs } from '@/controllers/stores/imports.store'
import { useNotebooksStore } from '@/controllers/stores/notebooks.store'
import { sweepOrphanFiles } from '@/services/library/orphan-files.service'
import { commit } from '@/services/storage/database.service'
import { saveIndex } from '@/services/storage/index-backup.service'

export const PATIENTLY = { timeout: 60_000 }

export const pdfBytes = (pageCount = 3) => smallDocument({ pageCount })

export const documents = allDocuments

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
  dismissImportJobs()
  for (const store of [useDocumentsStore, useFoldersStore, useNotebooksStore])
    store.setState({}, true)
}

export const sweepAtNextStart = async () => {
  await saveIndex()
  await commit(["UPDATE orphanFiles SET launch = 'ended'"])
  return sweepOrphanFiles()
}
