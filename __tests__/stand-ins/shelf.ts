import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { join } from 'node:path'

import { disk } from './expo-file-system'
import { longDocument, PAGE_COUNTS } from './node-side'

/** Links a generated document into the phone's library folder, and returns a record for it. */
export const shelve = async (name) => {
  const id = randomUUID()
  const source = await longDocument(name)
  const folder = join(disk.root, 'Documents/library')
  fs.mkdirSync(folder, { recursive: true })
  fs.symlinkSync(source, join(folder, `${id}.pdf`))
  return {
    id,
    folderId: null,
    title: name,
    fileUri: `library/${id}.pdf`,
    pageCount: PAGE_COUNTS[name],
    sizeBytes: fs.statSync(source).size,
    source: 'import',
    isProtected: false,
    remoteItemId: null,
    isAnnotatedCopy: false,
    originalDocId: null,
    createdAt: 0,
    modifiedAt: 0,
  }
}
