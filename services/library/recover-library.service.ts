// Its records are restored with the others, so it must have been loaded.
import '@/controllers/stores/folders.store'

import pLimit from 'p-limit'

import { findDocument } from '@/controllers/stores/documents.store'
import { findNotebook } from '@/controllers/stores/notebooks.store'
import { useReaderStore } from '@/controllers/stores/reader.store'
import { sweepSharedCopies } from '@/services/files/share.service'
import { sweepOrphanFiles } from '@/services/library/orphan-files.service'
import { recoverStrayFiles } from '@/services/library/stray-files.service'
import { reportUnfinishedImports } from '@/services/library/unfinished-imports.service'
import { sweepNotebooks } from '@/services/notebook/notebook-cleanup.service'
import { recoverStrayPages } from '@/services/notebook/stray-pages.service'
import { forgetReading } from '@/services/reader/reading.service'
import { saveIndex } from '@/services/storage/index-backup.service'

const closeStrayTabs = (): void => {
  for (const { itemId } of useReaderStore.getState().tabs)
    if (!findDocument(itemId) && !findNotebook(itemId)) forgetReading(itemId)
}

const recover = async (): Promise<void> => {
  await saveIndex()
  // On a full disk this can fail, and the sweep is what makes room.
  await reportUnfinishedImports().catch(() => {})
  await sweepOrphanFiles()
  await sweepNotebooks()
  await recoverStrayFiles()
  await recoverStrayPages()
  closeStrayTabs()
  await sweepSharedCopies()
}

const queue = pLimit(1)

/**
 * Restores the index, ends the changes that a kill cut short, and lists what no
 * record names. Whatever fails waits for the next start.
 */
export const recoverLibrary = (): Promise<void> =>
  queue(recover).catch(() => {})
