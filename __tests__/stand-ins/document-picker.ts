/** The system's picker: iOS copies each file to the app's inbox, Android lends a URI. */
import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'

import { Platform } from 'react-native'

import { providedFiles } from './blob-util'
import { disk } from './expo-file-system'

export const INBOX = join(disk.root, 'tmp')

const hand = ({ name, bytes, size = bytes.length, chunks = () => [bytes] }) => {
  if (Platform.OS === 'ios') {
    fs.writeFileSync(join(INBOX, name), bytes)
    return { name, size, uri: pathToFileURL(join(INBOX, name)).href }
  }
  const uri = `content://com.android.providers.downloads.documents/document/msf%3A${randomUUID()}`
  providedFiles.set(uri, chunks)
  return { name, size, uri }
}

export const getDocumentAsync = jest.fn(async () => ({
  canceled: true,
  assets: null,
}))

/** What the user picks next. `chunks` is how an Android provider serves the file. */
export const willPick = (...files) =>
  getDocumentAsync.mockImplementationOnce(async () => ({
    canceled: false,
    assets: files.map(hand),
  }))
